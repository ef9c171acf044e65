import type { TextStyle } from 'react-native';

export type ColorScheme = 'light' | 'dark';

/** Colors that are the same in both schemes: the accent, the blueprint canvas and the keypad. */
const FIXED_COLORS = {
  accent: '#FF6A13',
  onAccent: '#16191D',
  canvas: '#10294A',
  canvasLine: '#EAF2FF',
  canvasMuted: '#A9C3E6',
  canvasTrack: '#33496A',
  rebar: '#FFB37A',
  canvasError: '#FFB4AC',
  keypad: '#1D2127',
  keypadDigit: '#3B424D',
  keypadFunction: '#2A3038',
  keypadText: '#F3F1EC',
  keypadAccent: '#FFB37A',
  scrim: 'rgba(8, 12, 18, 0.6)',
};

const LIGHT_COLORS = {
  ...FIXED_COLORS,
  background: '#F3F1EC',
  surface: '#FFFFFF',
  surfaceMuted: '#E8E4DC',
  surfaceRaised: '#FFFFFF',
  border: '#E0DCD3',
  text: '#16191D',
  textMuted: '#5A616B',
  accentText: '#B23F00',
  accentBorder: '#D9530A',
  accentTint: '#FFF2E8',
  riskLow: '#14663A',
  riskLowFill: '#DFF3E6',
  riskModerate: '#7A4E00',
  riskModerateFill: '#FFEFC7',
  riskHigh: '#A8201A',
  riskHighFill: '#FDE3E0',
};

export type ColorName = keyof typeof LIGHT_COLORS;

const DARK_COLORS: Record<ColorName, string> = {
  ...FIXED_COLORS,
  background: '#111418',
  surface: '#1D2127',
  surfaceMuted: '#262B33',
  surfaceRaised: '#434B57',
  border: '#323842',
  text: '#F3F1EC',
  textMuted: '#A7AEB8',
  accentText: '#FFB37A',
  accentBorder: '#FF6A13',
  accentTint: '#33231A',
  riskLow: '#8FE0AE',
  riskLowFill: '#12301F',
  riskModerate: '#FFD37A',
  riskModerateFill: '#3A2B08',
  riskHigh: '#FFB4AC',
  riskHighFill: '#43140F',
};

/** PostScript names, which are also the file names in assets/fonts. */
const FONTS = {
  regular: 'Barlow-Regular',
  medium: 'Barlow-Medium',
  semiBold: 'Barlow-SemiBold',
  numberMedium: 'BarlowSemiCondensed-Medium',
  numberSemiBold: 'BarlowSemiCondensed-SemiBold',
  numberBold: 'BarlowSemiCondensed-Bold',
};

export const SCREEN_MARGIN = 16;
export const CORNER_RADIUS = 14;
export const TOUCH_TARGET_SIZE = 48;

export type TextVariant =
  | 'hero'
  | 'heading'
  | 'number'
  | 'button'
  | 'title'
  | 'body'
  | 'bodyStrong'
  | 'caption'
  | 'captionStrong'
  | 'label';

export interface Theme {
  scheme: ColorScheme;
  colors: Record<ColorName, string>;
  fonts: typeof FONTS;
  typography: Record<TextVariant, TextStyle & { fontSize: number }>;
  /** Multiplier already applied to `typography`, on top of the system's text size. */
  textScale: number;
}

declare module 'styled-components/native' {
  export interface DefaultTheme extends Theme {
    scheme: ColorScheme;
  }
}

function createTypography(textScale: number): Theme['typography'] {
  function createStyle(
    fontFamily: string,
    fontSize: number,
    lineHeight: number,
  ): TextStyle & { fontSize: number } {
    return { fontFamily, fontSize: fontSize * textScale, lineHeight: lineHeight * textScale };
  }
  const tabularFigures: TextStyle = { fontVariant: ['tabular-nums'] };

  return {
    hero: { ...createStyle(FONTS.numberBold, 72, 78), ...tabularFigures },
    heading: { ...createStyle(FONTS.numberBold, 34, 40), ...tabularFigures },
    number: { ...createStyle(FONTS.numberBold, 22, 28), ...tabularFigures },
    button: createStyle(FONTS.numberBold, 20, 24),
    title: createStyle(FONTS.semiBold, 17, 22),
    body: createStyle(FONTS.medium, 16, 22),
    bodyStrong: createStyle(FONTS.semiBold, 16, 22),
    caption: createStyle(FONTS.medium, 14, 19),
    captionStrong: createStyle(FONTS.semiBold, 14, 19),
    label: {
      ...createStyle(FONTS.numberSemiBold, 13, 17),
      letterSpacing: 0.8,
      textTransform: 'uppercase',
    },
  };
}

export function createTheme(scheme: ColorScheme, textScale: number): Theme {
  return {
    scheme,
    colors: scheme === 'dark' ? DARK_COLORS : LIGHT_COLORS,
    fonts: FONTS,
    typography: createTypography(textScale),
    textScale,
  };
}
