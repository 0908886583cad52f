import type { TextStyle } from 'react-native';

// Each name is both the asset's file name (Android) and its PostScript name (iOS).
export const FONT_FAMILIES = {
  regular: 'Pretendard-Regular',
  medium: 'Pretendard-Medium',
  semiBold: 'Pretendard-SemiBold',
  bold: 'Pretendard-Bold',
  extraBold: 'Pretendard-ExtraBold',
} as const;

export type FontWeightName = keyof typeof FONT_FAMILIES;

function createTextStyle(
  fontSize: number,
  lineHeight: number,
  weight: FontWeightName,
  letterSpacing: number = 0,
): TextStyle {
  return { fontSize, lineHeight, fontFamily: FONT_FAMILIES[weight], letterSpacing };
}

export const TYPOGRAPHY = {
  display: createTextStyle(56, 60, 'extraBold', -2),
  headline: createTextStyle(34, 40, 'extraBold', -1),
  titleLarge: createTextStyle(28, 34, 'extraBold', -0.6),
  prompt: createTextStyle(28, 38, 'bold', -0.6),
  title: createTextStyle(22, 30, 'bold', -0.4),
  heading: createTextStyle(17, 24, 'bold', -0.2),
  bodyLarge: createTextStyle(16, 24, 'regular'),
  label: createTextStyle(15, 20, 'semiBold', -0.1),
  bodySmall: createTextStyle(14, 20, 'regular'),
  footnote: createTextStyle(13, 18, 'medium'),
  labelSmall: createTextStyle(12, 16, 'semiBold'),
};

export type TextVariant = keyof typeof TYPOGRAPHY;

export const SPACING = {
  screenPadding: 20,
  cardPadding: 16,
  flashcardPadding: 24,
  stackGap: 12,
  gridGap: 10,
} as const;

export const RADII = {
  small: 8,
  input: 12,
  button: 16,
  card: 20,
  tabBar: 24,
  large: 28,
  pill: 999,
} as const;

export const SIZES = {
  touchTarget: 44,
  control: 56,
  appBar: 56,
  tabBar: 68,
  gradeBar: 96,
} as const;

export const MOTION = {
  reducedDurationMs: 100,
  placeholderDelayMs: 150,
  fadeDurationMs: 200,
  cardDurationMs: 240,
  modalDurationMs: 300,
  chartDurationMs: 400,
  pulseDurationMs: 1500,
  snackbarTimeoutMs: 2500,
} as const;
