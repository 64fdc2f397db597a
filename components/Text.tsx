// All text, in the app's type scale.
import { styled, Text as TamaguiText } from '@tamagui/core';
import { Platform } from 'react-native';
import { TEXT_STYLES } from '../constants/fonts';

/** A phone takes a text's direction from its content; a browser must be told to. */
const DIRECTION_PROPS: object = Platform.OS === 'web' ? { dir: 'auto', textAlign: 'start' } : {};

export const Text = styled(TamaguiText, {
  name: 'Text',
  color: '$text',
  ...TEXT_STYLES.body,
  fontFamily: '$body',
  ...DIRECTION_PROPS,
  variants: {
    variant: {
      heading: { ...TEXT_STYLES.heading, fontFamily: '$bold' },
      title: { ...TEXT_STYLES.title, fontFamily: '$semibold' },
      strong: { ...TEXT_STYLES.strong, fontFamily: '$semibold' },
      label: { ...TEXT_STYLES.label, fontFamily: '$medium' },
      chip: { ...TEXT_STYLES.chip, fontFamily: '$medium' },
      meta: { ...TEXT_STYLES.meta, fontFamily: '$body', color: '$secondaryText' },
    },
  } as const,
});

/** A style, because Tamagui drops the `userSelect` prop on Android and iOS. */
export const SELECTABLE_TEXT = { userSelect: 'text' } as const;
