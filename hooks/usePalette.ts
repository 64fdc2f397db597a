// The current theme's colours, for views that Tamagui does not style.
import { useColorScheme } from 'react-native';
import { type ColorPair, type Palette, PALETTES, TAG_COLOR_PAIRS, type ThemeName } from '../constants/theme';
import type { TagColor } from '../core/models';

export function useThemeName(): ThemeName {
  return useColorScheme() === 'dark' ? 'dark' : 'light';
}

export function usePalette(): Palette {
  return PALETTES[useThemeName()];
}

export function useTagColors(): Record<TagColor, ColorPair> {
  return TAG_COLOR_PAIRS[useThemeName()];
}
