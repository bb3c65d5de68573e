import type { TextStyle } from 'react-native';

// A weight is selected by family name, because Android ignores `fontWeight` on custom fonts.
export const fonts = {
  medium: 'Manrope_500Medium',
  bold: 'Manrope_700Bold',
  extraBold: 'Manrope_800ExtraBold',
  mono: 'JetBrainsMono_500Medium',
  monoBold: 'JetBrainsMono_700Bold',
} as const;

export const typography = {
  display: { fontFamily: fonts.extraBold, fontSize: 26, lineHeight: 33, letterSpacing: -0.5 },
  heading: { fontFamily: fonts.extraBold, fontSize: 22, lineHeight: 28, letterSpacing: -0.4 },
  titleLarge: { fontFamily: fonts.extraBold, fontSize: 18, lineHeight: 24 },
  title: { fontFamily: fonts.extraBold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.medium, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: fonts.bold, fontSize: 15, lineHeight: 21 },
  label: { fontFamily: fonts.bold, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: fonts.medium, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: fonts.bold, fontSize: 13, lineHeight: 18 },
  pill: { fontFamily: fonts.extraBold, fontSize: 12, lineHeight: 16 },
  figureHero: { fontFamily: fonts.monoBold, fontSize: 38, lineHeight: 46, letterSpacing: -1 },
  figureLarge: { fontFamily: fonts.monoBold, fontSize: 26, lineHeight: 32 },
  figure: { fontFamily: fonts.monoBold, fontSize: 17, lineHeight: 23, letterSpacing: -0.3 },
  figureSmall: { fontFamily: fonts.monoBold, fontSize: 14, lineHeight: 19 },
  mono: { fontFamily: fonts.mono, fontSize: 12, lineHeight: 17 },
  overline: {
    fontFamily: fonts.monoBold,
    fontSize: 11,
    lineHeight: 15,
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
