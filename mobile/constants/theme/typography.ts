import type { TextStyle } from 'react-native';

/** Android selects a bundled weight by family name, so styles set no `fontWeight`. */
export const fonts = {
  regular: 'Inter_400Regular',
  semiBold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  extraBold: 'Inter_800ExtraBold',
} as const;

/** The largest system text scale that the layouts follow. */
export const MAX_FONT_SCALE = 1.3;

export const typography = {
  display: { fontFamily: fonts.extraBold, fontSize: 38, lineHeight: 44, letterSpacing: -0.3 },
  largeTitle: { fontFamily: fonts.extraBold, fontSize: 32, lineHeight: 39, letterSpacing: -0.8 },
  title: { fontFamily: fonts.extraBold, fontSize: 26, lineHeight: 32, letterSpacing: -0.6 },
  heading: { fontFamily: fonts.extraBold, fontSize: 22, lineHeight: 28, letterSpacing: -0.4 },
  section: { fontFamily: fonts.extraBold, fontSize: 18, lineHeight: 24, letterSpacing: -0.3 },
  label: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 22, letterSpacing: -0.1 },
  bodyLarge: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 23 },
  body: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  bodyStrong: { fontFamily: fonts.bold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 17 },
  captionStrong: { fontFamily: fonts.bold, fontSize: 12, lineHeight: 17 },
  overline: {
    fontFamily: fonts.semiBold,
    fontSize: 12,
    lineHeight: 17,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
