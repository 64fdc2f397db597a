// Shows the question of `requestConfirmation`.
import type { ReactElement } from 'react';
import { FLEX_FILL } from '../constants/layout';
import { resolveConfirmation, useConfirmation } from '../hooks/useConfirmation';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Row } from './Stack';
import { Text } from './Text';

export function ConfirmationSheet(): ReactElement | null {
  const { request } = useConfirmation();
  if (!request) return null;
  return (
    <Sheet title={request.title} onClose={() => resolveConfirmation(false)}>
      <Text color="$secondaryText">{request.message}</Text>
      <Row gap={8} marginTop={4}>
        <Button label="Cancel" tone="input" style={FLEX_FILL} onPress={() => resolveConfirmation(false)} />
        <Button
          label={request.confirmLabel}
          tone={request.isDestructive ? 'destructive' : 'prominent'}
          style={FLEX_FILL}
          onPress={() => resolveConfirmation(true)}
        />
      </Row>
    </Sheet>
  );
}
