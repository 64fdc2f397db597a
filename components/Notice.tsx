// A tinted line of information with an optional action.
import type { ReactElement } from 'react';
import { CONTROL_HEIGHT, CONTROL_RADIUS, SCREEN_PADDING } from '../constants/layout';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

interface NoticeProps {
  icon: IconName;
  message: string;
  tone?: 'chip' | 'neutral' | 'confirm' | 'destructive';
  action?: { label: string; onPress: () => unknown };
}

export function Notice({ icon, message, tone = 'neutral', action }: NoticeProps): ReactElement {
  return (
    <Row
      minHeight={CONTROL_HEIGHT}
      gap={8}
      paddingLeft={SCREEN_PADDING}
      paddingRight={action ? 4 : SCREEN_PADDING}
      borderRadius={CONTROL_RADIUS}
      backgroundColor={`$${tone}`}
    >
      <Icon name={icon} size={17} />
      <Text variant="meta" color="$text" flex={1} paddingVertical={8} aria-live="polite">
        {message}
      </Text>
      {action && <Button tone="plain" {...action} />}
    </Row>
  );
}
