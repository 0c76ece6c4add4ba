import type { TextStyle } from 'react-native';

export const fontFamilies = {
  regular: 'SpaceGrotesk_400Regular',
  semiBold: 'SpaceGrotesk_600SemiBold',
  bold: 'SpaceGrotesk_700Bold',
} as const;

const { regular, semiBold, bold } = fontFamilies;

export const textStyles = {
  display: { fontFamily: bold, fontSize: 56, lineHeight: 62, letterSpacing: -2 },
  largeTitle: { fontFamily: bold, fontSize: 34, lineHeight: 41, letterSpacing: -0.7 },
  title: { fontFamily: bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  subtitle: { fontFamily: bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.3 },
  heading: { fontFamily: bold, fontSize: 20, lineHeight: 25, letterSpacing: -0.3 },
  bodyStrong: { fontFamily: semiBold, fontSize: 17, lineHeight: 22, letterSpacing: -0.1 },
  body: { fontFamily: regular, fontSize: 17, lineHeight: 23 },
  detailStrong: { fontFamily: semiBold, fontSize: 15, lineHeight: 20 },
  detail: { fontFamily: regular, fontSize: 15, lineHeight: 20 },
  label: { fontFamily: semiBold, fontSize: 13, lineHeight: 18 },
  footnote: { fontFamily: regular, fontSize: 13, lineHeight: 18 },
  overline: {
    fontFamily: semiBold,
    fontSize: 13,
    lineHeight: 18,
    letterSpacing: 0.5,
    textTransform: 'uppercase',
  },
  caption: { fontFamily: semiBold, fontSize: 12, lineHeight: 16 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textStyles;
