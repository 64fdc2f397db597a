// All text, in the app's type scale.
import { styled, Text as TamaguiText } from '@tamagui/core';

export const Text = styled(TamaguiText, {
  name: 'Text',
  color: '$text',
  fontFamily: '$body',
  fontSize: 15,
  lineHeight: 21,
  textAlign: 'left',
  variants: {
    variant: {
      heading: { fontFamily: '$bold', fontSize: 22, lineHeight: 28, letterSpacing: -0.4 },
      title: { fontFamily: '$semibold', fontSize: 17, lineHeight: 23, letterSpacing: -0.2 },
      strong: { fontFamily: '$semibold', letterSpacing: -0.1 },
      label: { fontFamily: '$medium' },
      chip: { fontFamily: '$medium', fontSize: 13, lineHeight: 18 },
      meta: { fontSize: 13, lineHeight: 18, color: '$secondaryText' },
    },
  } as const,
});

/** A style, because Tamagui drops the `userSelect` prop on Android and iOS. */
export const SELECTABLE_TEXT = { userSelect: 'text' } as const;
