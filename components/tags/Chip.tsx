// A pressable chip, drawn 32 points high inside a 44-point target, with an optional remove button.
import type { PropsWithChildren, ReactElement, Ref } from 'react';
import { ScrollView, StyleSheet, Text, View } from 'react-native';
import { TEXT_STYLES } from '../../constants/fonts';
import { ABSOLUTE_FILL, CONTROL_RADIUS } from '../../constants/layout';
import type { ColorPair } from '../../constants/theme';
import type { TagColor } from '../../core/models';
import { usePalette, useTagColors } from '../../hooks/usePalette';
import { formatNumber } from '../../utils/formatCount';
import { Icon, type IconName } from '../Icon';
import { Touchable, type TouchableProps } from '../Touchable';

export const CHIP_GAP = 6;

const styles = StyleSheet.create({
  chip: { flexDirection: 'row', alignItems: 'center', maxWidth: 280 },
  background: { ...ABSOLUTE_FILL, top: 6, bottom: 6, borderRadius: CONTROL_RADIUS },
  content: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 4, padding: 10 },
  contentWithIcon: { paddingLeft: 8 },
  label: { ...TEXT_STYLES.chip, flexShrink: 1, userSelect: 'none' },
  excludedLabel: { textDecorationLine: 'line-through' },
  count: { ...TEXT_STYLES.meta, flexShrink: 0, userSelect: 'none' },
});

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
  const borderStyle = appearance === 'suggested' ? 'dashed' : 'solid';
  return (
    <View style={styles.chip}>
      <View
        testID={`chip-${appearance}`}
        style={[
          styles.background,
          { backgroundColor: fill, borderColor: border, borderWidth: border ? 1 : 0, borderStyle },
        ]}
      />
      <Touchable aria-label={label} {...props} style={{ flexShrink: 1 }}>
        <View style={[styles.content, icon && styles.contentWithIcon]}>
          {icon && <Icon name={icon} size={14} tint={text} />}
          <Text
            numberOfLines={1}
            style={[styles.label, appearance === 'excluded' && styles.excludedLabel, { color: text }]}
          >
            {label}
          </Text>
          {count !== undefined && <Text style={[styles.count, { color: text }]}>{formatNumber(count)}</Text>}
        </View>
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
    </View>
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
