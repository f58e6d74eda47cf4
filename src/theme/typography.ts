import type { TextStyle } from 'react-native';

/** Each weight is a family of its own, named as its file is, which resolves on both platforms. */
export const FONTS = {
  regular: 'Inter-Regular',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
  extraBold: 'Inter-ExtraBold',
  mono: 'JetBrainsMono-Regular',
  monoBold: 'JetBrainsMono-Bold',
} as const;

export const TEXT_VARIANTS = {
  display: { fontFamily: FONTS.extraBold, fontSize: 28, lineHeight: 33, letterSpacing: -0.5 },
  title: { fontFamily: FONTS.bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.2 },
  heading: { fontFamily: FONTS.bold, fontSize: 16, lineHeight: 22 },
  subheading: { fontFamily: FONTS.semiBold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 22 },
  label: { fontFamily: FONTS.semiBold, fontSize: 14, lineHeight: 20 },
  detail: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: FONTS.semiBold, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: FONTS.semiBold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
  badge: { fontFamily: FONTS.extraBold, fontSize: 12, lineHeight: 16, letterSpacing: 0.3 },
  partLabel: { fontFamily: FONTS.monoBold, fontSize: 22, lineHeight: 28 },
  code: { fontFamily: FONTS.monoBold, fontSize: 15, lineHeight: 20 },
  counter: { fontFamily: FONTS.mono, fontSize: 13, lineHeight: 18 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_VARIANTS;

/** The largest system text size that layouts follow, and the lower one for fixed-size shapes. */
export const MAX_FONT_SCALE = 2;
export const MAX_COMPACT_FONT_SCALE = 1.3;
