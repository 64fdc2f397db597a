// A tag as a small coloured label that is not a control.
import type { ReactElement } from 'react';
import type { Tag } from '../../core/models';
import { useTagColors } from '../../hooks/usePalette';
import { Text } from '../Text';

export function TagLabel({ tag }: { tag: Pick<Tag, 'name' | 'color'> }): ReactElement {
  const { fill, text } = useTagColors()[tag.color];
  return (
    <Text
      variant="chip"
      numberOfLines={1}
      flexShrink={1}
      paddingHorizontal={6}
      paddingVertical={1}
      borderRadius={6}
      overflow="hidden"
      backgroundColor={fill}
      color={text}
    >
      {tag.name}
    </Text>
  );
}
