import { createContext, use } from 'react';
import { useColorScheme } from 'react-native';

export const darkColors = {
  background: '#090B13',
  card: '#121627',
  fill: '#1B2138',
  separator: '#262D47',
  text: '#EEF2FC',
  secondaryText: '#9AA8C4',
  primary: '#3DDCFF',
  onPrimary: '#04121A',
  award: '#FFCB57',
  awardFill: '#26211A',
  live: '#FF6B93',
  success: '#4ADE94',
  error: '#FF7A70',
};

export type ThemeColors = typeof darkColors;
export type ColorName = keyof ThemeColors;

export const lightColors: ThemeColors = {
  background: '#F3F6FB',
  card: '#FFFFFF',
  fill: '#E7EDF6',
  separator: '#D8E0EC',
  text: '#0A1120',
  secondaryText: '#4B5F7E',
  primary: '#0063C2',
  onPrimary: '#FFFFFF',
  award: '#7D6000',
  awardFill: '#F5F0E0',
  live: '#C2184F',
  success: '#0B7442',
  error: '#B92B20',
};

/** Colours for content drawn over a photo, the same in both themes. */
export const overlayColors = {
  text: '#FFFFFF',
  scrim: '#000000B8',
  transparentScrim: '#00000000',
  backdrop: '#000000',
};

/** True inside a screen that is dark in both themes. */
export const ForcedDarkThemeContext = createContext(false);

export function useIsDarkTheme(): boolean {
  const isForced = use(ForcedDarkThemeContext);
  return useColorScheme() === 'dark' || isForced;
}

export function useThemeColors(): ThemeColors {
  return useIsDarkTheme() ? darkColors : lightColors;
}

/** Sets the alpha channel of a `#RRGGBB` or `#RRGGBBAA` colour. `opacity` is from 0 to 1. */
export function applyOpacity(color: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return color.slice(0, 7) + alpha.toString(16).padStart(2, '0');
}
