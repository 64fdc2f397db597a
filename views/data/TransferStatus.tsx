// The progress of an export or import with its Cancel button, and then its outcome.
import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { ProgressBar } from '../../components/ProgressBar';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { SCREEN_PADDING } from '../../constants/layout';
import type { ExportResult } from '../../core/archive/exportArchive';
import type { TransferState } from '../../hooks/useDataTransfer';
import { describeOutcome } from './describeOutcome';

const PROGRESS_LABELS = { export: 'Exporting', import: 'Importing' };

const NOTICE_STYLES = {
  success: { tone: 'confirm', icon: 'checkmark-circle-outline' },
  info: { tone: 'neutral', icon: 'information-circle-outline' },
  warning: { tone: 'chip', icon: 'warning-outline' },
  error: { tone: 'destructive', icon: 'alert-circle-outline' },
} as const;

interface TransferStatusProps {
  state: TransferState;
  onShare: (result: ExportResult) => Promise<void>;
}

export function TransferStatus({ state, onShare }: TransferStatusProps): ReactElement {
  const messages = state.phase === 'running' ? [] : describeOutcome(state);
  const announcement = messages.map(({ text }) => text).join(' ');
  useEffect(() => {
    if (announcement !== '') AccessibilityInfo.announceForAccessibility(announcement);
  }, [announcement]);

  if (state.phase === 'running') {
    const label = PROGRESS_LABELS[state.operation];
    return (
      <Row gap={12} paddingHorizontal={SCREEN_PADDING} paddingBottom={SCREEN_PADDING}>
        <Column flex={1} gap={4}>
          <Text variant="chip">
            {state.fraction > 0 ? `${label}… ${Math.round(state.fraction * 100)}%` : 'Preparing…'}
          </Text>
          <ProgressBar label={label} fraction={state.fraction} />
          <Text variant="meta">Keep Tagnook open</Text>
        </Column>
        <Button label="Cancel" tone="input" onPress={state.cancelTransfer} />
      </Row>
    );
  }
  const shareAction =
    state.phase === 'exported' ? { label: 'Share', onPress: () => onShare(state.result) } : undefined;
  return (
    <Column gap={6} paddingHorizontal={SCREEN_PADDING} paddingBottom={SCREEN_PADDING}>
      {messages.map(({ severity, text }, index) => (
        <Notice
          key={index}
          {...NOTICE_STYLES[severity]}
          message={text}
          action={index === 0 ? shareAction : undefined}
        />
      ))}
    </Column>
  );
}
