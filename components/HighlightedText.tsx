// Text segments with their search matches marked. Use it inside a Text, whose font it inherits.
import { Text as TamaguiText } from '@tamagui/core';
import type { ReactNode } from 'react';
import type { TextSegment } from '../core/models';

export function HighlightedText({ segments }: { segments: readonly TextSegment[] }): ReactNode {
  return segments.map(({ text, isMatch }, index) =>
    isMatch ? (
      <TamaguiText key={index} testID="search-match" backgroundColor="$prominent" color="$text">
        {text}
      </TamaguiText>
    ) : (
      text
    ),
  );
}
