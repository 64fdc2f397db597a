// The bundled Inter faces. Each weight is its own family, which is how Android addresses a font file.
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';

export const FONT_ASSETS = { Inter_400Regular, Inter_500Medium, Inter_600SemiBold, Inter_700Bold };

export const FONT_FAMILIES = {
  body: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const satisfies Record<string, keyof typeof FONT_ASSETS>;

export const TEXT_STYLES = {
  body: { fontFamily: FONT_FAMILIES.body, fontSize: 15, lineHeight: 21 },
  heading: { fontFamily: FONT_FAMILIES.bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.4 },
  title: { fontFamily: FONT_FAMILIES.semibold, fontSize: 17, lineHeight: 23, letterSpacing: -0.2 },
  strong: { fontFamily: FONT_FAMILIES.semibold, fontSize: 15, lineHeight: 21, letterSpacing: -0.1 },
  label: { fontFamily: FONT_FAMILIES.medium, fontSize: 15, lineHeight: 21 },
  chip: { fontFamily: FONT_FAMILIES.medium, fontSize: 13, lineHeight: 18 },
  meta: { fontFamily: FONT_FAMILIES.body, fontSize: 13, lineHeight: 18 },
} as const;
