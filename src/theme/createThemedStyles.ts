import type { ImageStyle, TextStyle, ViewStyle } from 'react-native';

import { darkColors, lightColors, useIsDarkTheme, type ThemeColors } from './colors';

type NamedStyles = Record<string, ViewStyle | TextStyle | ImageStyle>;

/** Builds the styles once per theme and returns a hook that selects the current ones. */
export function createThemedStyles<const Styles extends NamedStyles>(
  buildStyles: (colors: ThemeColors) => Styles,
): () => Styles {
  const darkStyles = buildStyles(darkColors);
  const lightStyles = buildStyles(lightColors);

  return function useStyles() {
    'use no memo';
    return useIsDarkTheme() ? darkStyles : lightStyles;
  };
}
