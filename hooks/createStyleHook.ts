// Themed style sheets, for the parts that a list repeats. Tamagui resolves an element's styles at every render,
// which is most of the cost of a row or a chip.
import { StyleSheet } from 'react-native';
import { type Palette, PALETTES, type ThemeName } from '../constants/theme';
import { useThemeName } from './usePalette';

/** The hook returns the current theme's sheet. `defineStyles` is called once per theme. */
export function createStyleHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  defineStyles: (palette: Palette) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const sheets: Partial<Record<ThemeName, Styles>> = {};
  const getSheet = (themeName: ThemeName): Styles =>
    (sheets[themeName] ??= StyleSheet.create(defineStyles(PALETTES[themeName])));
  return function useStyles() {
    return getSheet(useThemeName());
  };
}
