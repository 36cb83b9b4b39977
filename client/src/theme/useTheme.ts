import { StyleSheet, useColorScheme } from 'react-native';

import { DARK_COLORS, LIGHT_COLORS, type ThemeColors } from './colors';

export function useIsDarkTheme(): boolean {
  return useColorScheme() === 'dark';
}

export function useColors(): ThemeColors {
  return useIsDarkTheme() ? DARK_COLORS : LIGHT_COLORS;
}

/** Builds one style sheet per theme, and returns a hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: ThemeColors) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(LIGHT_COLORS));
  const darkStyles = StyleSheet.create(buildStyles(DARK_COLORS));
  return function useStyles() {
    return useIsDarkTheme() ? darkStyles : lightStyles;
  };
}
