// The overlay's message: what was saved and, by name, what was not.
import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable } from 'react-native';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { CONTROL_RADIUS, FLEX_FILL } from '../../constants/layout';
import type { CaptureSession } from '../../hooks/useCaptures';
import { usePalette } from '../../hooks/usePalette';
import { formatCount } from '../../utils/formatCount';

type Outcome = CaptureSession['outcome'];

const FAILURE_MESSAGES = { unreadable: 'couldn’t be read', disk_full: 'not enough storage' };

export function describeCapture(outcome: Outcome): { title: string; detail: string } {
  if (outcome.type === 'saving') return { title: 'Saving…', detail: 'One moment' };
  if (outcome.type === 'refused') return { title: 'Not saved', detail: outcome.message };
  const { items, failures } = outcome;
  if (items.length > 0) {
    return {
      title: 'Saved to queue',
      detail: formatCount(items.length, 'item') + (items.length > 1 ? ' in one bundle' : ''),
    };
  }
  return failures.length > 0
    ? { title: 'Not saved', detail: 'Try sharing again.' }
    : { title: 'Nothing to save', detail: 'The share had no link, text or file in it.' };
}

export function CaptureStatus({
  outcome,
  onDismiss,
}: {
  outcome: Outcome;
  onDismiss: () => unknown;
}): ReactElement {
  const palette = usePalette();
  const { title, detail } = describeCapture(outcome);
  const isFailure = outcome.type === 'refused' || (outcome.type === 'finished' && outcome.items.length === 0);
  const failures = outcome.type === 'finished' ? outcome.failures : [];
  return (
    <>
      <Row gap={8}>
        <Pressable accessible={false} tabIndex={-1} style={FLEX_FILL} onPress={onDismiss}>
          <Row gap={12}>
            <Row
              width={44}
              height={44}
              justifyContent="center"
              borderRadius={22}
              backgroundColor={isFailure ? '$destructive' : '$confirm'}
            >
              {outcome.type === 'saving' ? (
                <ActivityIndicator color={palette.confirmText} aria-hidden />
              ) : (
                <Icon
                  name={isFailure ? 'alert' : 'checkmark'}
                  size={24}
                  color={isFailure ? 'destructiveText' : 'confirmText'}
                />
              )}
            </Row>
            <Column flex={1} role="status">
              <Text variant="title">{title}</Text>
              <Text variant="meta">{detail}</Text>
            </Column>
          </Row>
        </Pressable>
        <Button
          label={isFailure ? 'Close' : 'Done'}
          tone={isFailure ? 'input' : 'prominent'}
          onPress={onDismiss}
        />
      </Row>
      {failures.length > 0 && (
        <Column
          role="alert"
          gap={2}
          padding={12}
          borderRadius={CONTROL_RADIUS}
          backgroundColor="$destructive"
        >
          <Text variant="chip">{`${formatCount(failures.length, 'file')} not saved`}</Text>
          <Text variant="meta" color="$text">
            {failures
              .map(({ name, reason }) => `${name ?? 'Unnamed file'}: ${FAILURE_MESSAGES[reason]}`)
              .join('\n')}
          </Text>
        </Column>
      )}
    </>
  );
}
