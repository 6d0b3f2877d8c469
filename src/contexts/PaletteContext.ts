import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { palettes, type Palette } from '../theme/palettes';

export const PaletteContext = createContext(palettes.light);

export const usePalette = () => useContext(PaletteContext);

/** Makes a hook for styles that follow the palette, built once for each. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  describe: (palette: Palette) => Styles,
): () => Styles {
  const built = new Map<Palette, Styles>();
  return function useStyles() {
    const palette = usePalette();
    const styles = built.get(palette) ?? StyleSheet.create(describe(palette));
    built.set(palette, styles);
    return styles;
  };
}
