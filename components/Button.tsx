// Pastel buttons with dark text: a labelled one, and a round one that shows only an icon.
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { CONTROL_HEIGHT, CONTROL_RADIUS } from '../constants/layout';
import { usePalette } from '../hooks/usePalette';
import { Icon, type IconName } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

/** "plain" has no fill. */
type ButtonTone = 'prominent' | 'neutral' | 'confirm' | 'destructive' | 'input' | 'plain';

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  tone?: ButtonTone;
  icon?: IconName;
  /** Shows a spinner in place of the icon. */
  isBusy?: boolean;
}

export function Button({ label, tone = 'neutral', icon, isBusy, ...props }: ButtonProps): ReactElement {
  const palette = usePalette();
  const color = tone === 'plain' ? 'accentText' : 'text';
  return (
    <Touchable aria-label={label} aria-busy={isBusy} {...props}>
      <Row
        minHeight={CONTROL_HEIGHT}
        justifyContent="center"
        gap={6}
        paddingHorizontal={tone === 'plain' ? 8 : 12}
        paddingVertical={4}
        borderRadius={CONTROL_RADIUS}
        backgroundColor={tone === 'plain' ? undefined : `$${tone}`}
      >
        {isBusy ? (
          <ActivityIndicator size="small" color={palette[color]} aria-hidden />
        ) : (
          icon && <Icon name={icon} size={18} color={color} />
        )}
        <Text variant="label" color={`$${color}`} textAlign="center" flexShrink={1}>
          {label}
        </Text>
      </Row>
    </Touchable>
  );
}

/** `label` is the accessible name. */
export function IconButton({
  label,
  tone = 'plain',
  icon,
  ...props
}: Omit<ButtonProps, 'isBusy'> & { icon: IconName }): ReactElement {
  return (
    <Touchable aria-label={label} {...props}>
      <Row
        width={36}
        height={36}
        alignSelf="center"
        justifyContent="center"
        borderRadius={18}
        backgroundColor={tone === 'plain' ? undefined : `$${tone}`}
      >
        <Icon name={icon} size={tone === 'plain' ? 22 : 19} />
      </Row>
    </Touchable>
  );
}
