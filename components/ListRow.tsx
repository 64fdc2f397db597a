// The rows of a Section or a sheet: plain, pressable, one of several options, or a switch.
import type { ReactElement, ReactNode } from 'react';
import { SCREEN_PADDING } from '../constants/layout';
import type { ColorName } from '../constants/theme';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { Toggle, type ToggleProps, ToggleTrack } from './Toggle';
import { Touchable } from './Touchable';

interface ListRowProps {
  label: string;
  description?: string;
  icon?: IconName;
  /** The fill behind the icon. */
  iconFill?: ColorName;
  trailing?: ReactNode;
}

export function ListRow({
  label,
  description,
  icon,
  iconFill = 'chip',
  trailing,
}: ListRowProps): ReactElement {
  return (
    <Row minHeight={52} gap={12} paddingHorizontal={SCREEN_PADDING} paddingVertical={8}>
      {icon && (
        <Row
          width={32}
          height={32}
          justifyContent="center"
          borderRadius={16}
          backgroundColor={`$${iconFill}`}
        >
          <Icon name={icon} size={17} />
        </Row>
      )}
      <Column flex={1}>
        <Text variant="label" numberOfLines={3}>
          {label}
        </Text>
        {description !== undefined && <Text variant="meta">{description}</Text>}
      </Column>
      {trailing}
    </Row>
  );
}

export function ActionRow({
  onPress,
  disabled,
  ...props
}: ListRowProps & { onPress: () => unknown; disabled?: boolean }): ReactElement {
  return (
    <Touchable onPress={onPress} disabled={disabled}>
      <ListRow trailing={<Icon name="chevron-forward" size={17} color="secondaryText" />} {...props} />
    </Touchable>
  );
}

export function OptionRow({
  isSelected,
  onPress,
  ...props
}: ListRowProps & { isSelected: boolean; onPress: () => unknown }): ReactElement {
  return (
    <Touchable role="radio" aria-checked={isSelected} onPress={onPress}>
      <Column backgroundColor={isSelected ? '$confirm' : undefined}>
        <ListRow trailing={isSelected && <Icon name="checkmark" color="confirmText" />} {...props} />
      </Column>
    </Touchable>
  );
}

export function SwitchRow({ isOn, onChange, disabled, ...props }: ListRowProps & ToggleProps): ReactElement {
  return (
    <Toggle label={props.label} isOn={isOn} onChange={onChange} disabled={disabled}>
      <ListRow trailing={<ToggleTrack isOn={isOn} />} {...props} />
    </Toggle>
  );
}
