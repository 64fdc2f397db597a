// Auto-sort above the Queue's list: its button, progress and result, or why AI tagging is paused.
import type { ReactElement } from 'react';
import { Button, IconButton } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { ProgressBar } from '../../components/ProgressBar';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { SCREEN_PADDING } from '../../constants/layout';
import type { AutoSortPlan } from '../../core/ai/autoSort';
import { type AutoSortProgress, useAiAutoSort } from '../../hooks/useAiAutoSort';
import { useAiSettings } from '../../hooks/useAiSettings';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { requestConfirmation } from '../../hooks/useConfirmation';
import { useQueueCount } from '../../hooks/useCounts';
import { useIsSelecting } from '../../hooks/useSelection';
import { formatNumber } from '../../utils/formatCount';
import { describePlan, describeRecipient, describeResult } from './aiMessages';

function KeyNotice({ isRejected }: { isRejected: boolean }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Notice
      icon={isRejected ? 'alert-circle-outline' : 'key-outline'}
      tone={isRejected ? 'destructive' : 'neutral'}
      message={isRejected ? 'Key rejected. AI tagging is paused.' : 'Add your API key to get suggested tags.'}
      action={{ label: 'Settings', onPress: () => navigation.navigate('Tabs', { screen: 'Settings' }) }}
    />
  );
}

function ProgressRow({
  completedCount,
  totalCount,
  onCancel,
}: AutoSortProgress & { onCancel: () => void }): ReactElement {
  return (
    <Row gap={12}>
      <Column flex={1} gap={6}>
        <Text variant="chip">
          Sorting…{totalCount > 0 && ` ${formatNumber(completedCount)} of ${formatNumber(totalCount)}`}
        </Text>
        <ProgressBar label="Auto-sort" fraction={completedCount / Math.max(1, totalCount)} />
      </Column>
      <Button label="Cancel" aria-label="Cancel auto-sort" tone="input" onPress={onCancel} />
    </Row>
  );
}

export function AutoSortBar(): ReactElement | null {
  const settings = useAiSettings();
  const hasEntries = Boolean(useQueueCount());
  const isSelecting = useIsSelecting();
  const { progress, result, startRun, cancelRun, undoRun, dismissResult } = useAiAutoSort();
  if (!settings || settings.provider === 'off') return null;
  const { keyState } = settings;
  const confirmPlan = (plan: AutoSortPlan): Promise<boolean> =>
    requestConfirmation({
      title: 'Auto-sort the queue?',
      message: describePlan(plan, describeRecipient(settings)),
      confirmLabel: plan.unsentIds.length > 0 ? 'Send and sort' : 'Sort',
    });

  return (
    <Column gap={8} paddingHorizontal={SCREEN_PADDING} paddingTop={10}>
      {keyState !== 'present' && <KeyNotice isRejected={keyState === 'rejected'} />}
      {progress && <ProgressRow {...progress} onCancel={cancelRun} />}
      {!progress && hasEntries && keyState === 'present' && (
        <Button
          label="Auto-sort"
          icon="sparkles-outline"
          disabled={isSelecting}
          onPress={() => startRun(confirmPlan)}
        />
      )}
      {result && (
        <Row marginRight={-8}>
          <Column flex={1}>
            <Notice
              icon={result.failure ? 'alert-circle-outline' : 'checkmark-circle-outline'}
              tone={result.failure ? 'chip' : 'confirm'}
              message={describeResult(result)}
              action={result.undoSteps.length > 0 ? { label: 'Undo', onPress: undoRun } : undefined}
            />
          </Column>
          <IconButton label="Dismiss result" icon="close" onPress={dismissResult} />
        </Row>
      )}
    </Column>
  );
}
