import type { TextStyle } from 'react-native';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 } as const;

export const radii = { card: 16, control: 12, round: 999 } as const;

export const MIN_TOUCH_SIZE = 44;

/** PostScript names, which both platforms resolve without a `fontWeight`. */
export const fonts = {
  medium: 'Barlow-Medium',
  semiBold: 'Barlow-SemiBold',
  bold: 'Barlow-Bold',
  extraBold: 'Barlow-ExtraBold',
  figure: 'BarlowCondensed-Bold',
} as const;

function createFigureStyle(fontSize: number): TextStyle {
  return {
    fontFamily: fonts.figure,
    fontSize,
    lineHeight: Math.round(fontSize * 1.2),
    fontVariant: ['tabular-nums'],
  };
}

export const typography = {
  display: { fontFamily: fonts.extraBold, fontSize: 34, lineHeight: 41, letterSpacing: -0.5 },
  title: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 25 },
  heading: { fontFamily: fonts.bold, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: fonts.medium, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: fonts.bold, fontSize: 15, lineHeight: 20 },
  caption: { fontFamily: fonts.semiBold, fontSize: 13, lineHeight: 17 },
  captionStrong: { fontFamily: fonts.bold, fontSize: 13, lineHeight: 17 },
  label: {
    fontFamily: fonts.bold,
    fontSize: 11,
    lineHeight: 14,
    letterSpacing: 0.7,
    textTransform: 'uppercase',
  },
  figureSmall: createFigureStyle(24),
  figure: createFigureStyle(30),
  figureLarge: createFigureStyle(40),
  figureHero: createFigureStyle(50),
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
