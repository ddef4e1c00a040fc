import { StyleSheet, useColorScheme } from 'react-native';
import { PALETTES, type Palette } from '@/constants/tokens';

export function useScheme(): 'light' | 'dark' {
  return useColorScheme() === 'dark' ? 'dark' : 'light';
}

export function usePalette(): Palette {
  return PALETTES[useScheme()];
}

/** Builds a style sheet once for each scheme, and returns the hook that picks the current one. */
export function themedStyles<T extends StyleSheet.NamedStyles<T>>(build: (palette: Palette) => T): () => T {
  const sheets = { light: StyleSheet.create(build(PALETTES.light)), dark: StyleSheet.create(build(PALETTES.dark)) };
  return function useThemedStyles() {
    return sheets[useScheme()];
  };
}
