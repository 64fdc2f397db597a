// A tag as a small coloured label that is not a control.
import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';
import { TEXT_STYLES } from '../../constants/fonts';
import type { Tag } from '../../core/models';
import { useTagColors } from '../../hooks/usePalette';

const styles = StyleSheet.create({
  label: {
    ...TEXT_STYLES.chip,
    flexShrink: 1,
    paddingHorizontal: 6,
    paddingVertical: 1,
    borderRadius: 6,
    overflow: 'hidden',
  },
});

export function TagLabel({ tag }: { tag: Pick<Tag, 'name' | 'color'> }): ReactElement {
  const { fill, text } = useTagColors()[tag.color];
  return (
    <Text numberOfLines={1} style={[styles.label, { backgroundColor: fill, color: text }]}>
      {tag.name}
    </Text>
  );
}
