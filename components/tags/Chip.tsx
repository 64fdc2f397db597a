// A pressable chip, drawn 32 points high inside a 44-point target, with an optional remove button.
import type { PropsWithChildren, ReactElement, Ref } from 'react';
import { ScrollView } from 'react-native';
import { ABSOLUTE_FILL, CONTROL_RADIUS } from '../../constants/layout';
import type { ColorPair } from '../../constants/theme';
import type { TagColor } from '../../core/models';
import { usePalette, useTagColors } from '../../hooks/usePalette';
import { formatNumber } from '../../utils/formatCount';
import { Icon, type IconName } from '../Icon';
import { Column, Row } from '../Stack';
import { Text } from '../Text';
import { Touchable, type TouchableProps } from '../Touchable';

export const CHIP_GAP = 6;

/** "suggested" is the dashed outline of a tag that AI proposes. */
type ChipAppearance = TagColor | 'plain' | 'selected' | 'excluded' | 'action' | 'suggested';

interface ChipProps extends Omit<TouchableProps, 'children' | 'style'> {
  label: string;
  appearance: ChipAppearance;
  icon?: IconName;
  count?: number;
  removal?: { label: string; onPress: () => unknown };
}

export function Chip({ label, appearance, icon, count, removal, ...props }: ChipProps): ReactElement {
  const palette = usePalette();
  const colorsByAppearance: Record<ChipAppearance, ColorPair & { border?: string }> = {
    ...useTagColors(),
    plain: { fill: palette.input, text: palette.text },
    action: { fill: palette.neutral, text: palette.text },
    selected: { fill: palette.prominent, text: palette.text, border: palette.accent },
    excluded: { fill: palette.destructive, text: palette.destructiveText },
    suggested: { fill: 'transparent', text: palette.accentText, border: palette.accent },
  };
  const { fill, text, border } = colorsByAppearance[appearance];
  return (
    <Row maxWidth={280} flexShrink={0}>
      <Column
        {...ABSOLUTE_FILL}
        testID={`chip-${appearance}`}
        top={6}
        bottom={6}
        borderRadius={CONTROL_RADIUS}
        backgroundColor={fill}
        borderColor={border}
        borderWidth={border ? 1 : 0}
        borderStyle={appearance === 'suggested' ? 'dashed' : 'solid'}
      />
      <Touchable aria-label={label} {...props} style={{ flexShrink: 1 }}>
        <Row
          justifyContent="center"
          gap={4}
          paddingLeft={icon ? 8 : 10}
          paddingRight={10}
          paddingVertical={10}
        >
          {icon && <Icon name={icon} size={14} tint={text} />}
          <Text
            variant="chip"
            color={text}
            numberOfLines={1}
            flexShrink={1}
            userSelect="none"
            textDecorationLine={appearance === 'excluded' ? 'line-through' : 'none'}
          >
            {label}
          </Text>
          {count !== undefined && (
            <Text variant="meta" color={text} userSelect="none">
              {formatNumber(count)}
            </Text>
          )}
        </Row>
      </Touchable>
      {removal && (
        <Touchable
          aria-label={removal.label}
          onPress={removal.onPress}
          style={{ alignItems: 'center', marginLeft: -12, marginRight: -CHIP_GAP }}
        >
          <Icon name="close" size={15} tint={text} />
        </Touchable>
      )}
    </Row>
  );
}

interface ChipStripProps extends PropsWithChildren {
  /** The space before the first chip and after the last. */
  inset?: number;
  ref?: Ref<ScrollView>;
}

/** One scrolling line of chips. */
export function ChipStrip({ inset = 0, ref, children }: ChipStripProps): ReactElement {
  return (
    <ScrollView
      ref={ref}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={{ flexGrow: 0, flexShrink: 0 }}
      contentContainerStyle={{ gap: CHIP_GAP, paddingHorizontal: inset }}
    >
      {children}
    </ScrollView>
  );
}
