// Gives Tamagui the palettes and fonts of constants/.
import { createFont, createTamagui, createTokens } from '@tamagui/core';
import { FONT_FAMILIES } from './constants/fonts';
import { PALETTES } from './constants/theme';

const BODY_METRICS = { size: { true: 15 }, lineHeight: { true: 21 } };

export const tamaguiConfig = createTamagui({
  fonts: {
    body: createFont({ family: FONT_FAMILIES.body, ...BODY_METRICS }),
    medium: createFont({ family: FONT_FAMILIES.medium, ...BODY_METRICS }),
    semibold: createFont({ family: FONT_FAMILIES.semibold, ...BODY_METRICS }),
    bold: createFont({ family: FONT_FAMILIES.bold, ...BODY_METRICS }),
  },
  themes: PALETTES,
  tokens: createTokens({ size: { true: 0 }, space: { true: 0 }, radius: { true: 0 }, zIndex: { true: 0 } }),
  settings: {
    defaultFont: 'body',
    disableSSR: true,
    styleCompat: 'react-native',
  },
});

type TagnookConfig = typeof tamaguiConfig;

declare module '@tamagui/core' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Tamagui reads its types from this interface.
  interface TamaguiCustomConfig extends TagnookConfig {}
}
