import type { SubjectId } from '../domain/catalog';
import type { GradeName } from '../domain/scheduler';

export const LIGHT_COLORS = {
  backgroundTop: '#FFF176',
  backgroundMiddle: '#FFF9C4',
  backgroundBottom: '#FFFFFF',
  surface: '#FFFFFF',
  surfaceMuted: '#F4F3EE',
  surfaceInverse: '#1A1A2E',
  border: '#E9E7DF',
  borderStrong: '#8A8A96',
  textPrimary: '#1A1A2E',
  textMuted: '#5C5C6B',
  textOnInverse: '#FFFFFF',
  textOnInverseMuted: '#BDBDD2',
  actionPrimary: '#111114',
  textOnAction: '#FFFFFF',
  accent: '#FFD700',
  textOnAccent: '#1A1A2E',
  accentSubtle: '#FFF6C7',
  textOnAccentSubtle: '#6B5400',
  success: '#17724A',
  successSubtle: '#DFF4E8',
  danger: '#BB2D26',
  dangerSubtle: '#FDE9E7',
  warning: '#944E00',
  warningSubtle: '#FFEED5',
  info: '#2451C6',
  infoSubtle: '#E4EBFF',
  surfaceRaised: '#FFFFFF',
  trackInverse: '#41415C',
  actionDisabled: '#E6E5DF',
  skeletonFill: '#E9E7DF',
  chartPrimary: '#1A1A2E',
  scrim: '#111114B3',
  iconOnAction: '#FFD700',
  outline: '#1A1A2E0D',
  track: '#1A1A2E1F',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
  backgroundTop: '#121212',
  backgroundMiddle: '#121212',
  backgroundBottom: '#121212',
  surface: '#1E1E1E',
  surfaceMuted: '#2A2A2A',
  surfaceInverse: '#25253F',
  border: '#333333',
  borderStrong: '#7C7C84',
  textPrimary: '#F5F5F5',
  textMuted: '#B0B0B0',
  textOnInverse: '#FFFFFF',
  textOnInverseMuted: '#BDBDD2',
  actionPrimary: '#FFD700',
  textOnAction: '#111114',
  accent: '#FFD700',
  textOnAccent: '#1A1A2E',
  accentSubtle: '#38320F',
  textOnAccentSubtle: '#FFE566',
  success: '#6FD8A2',
  successSubtle: '#173326',
  danger: '#FF9A90',
  dangerSubtle: '#3D201E',
  warning: '#FFBE6B',
  warningSubtle: '#3A2A14',
  info: '#9DB8FF',
  infoSubtle: '#1E2947',
  surfaceRaised: '#2A2A2A',
  trackInverse: '#41415C',
  actionDisabled: '#2A2A2A',
  skeletonFill: '#303030',
  chartPrimary: '#BDBDD2',
  scrim: '#000000B3',
  iconOnAction: '#111114',
  outline: '#2A2A2A',
  track: '#FFFFFF24',
};

/** A text or icon colour, and a background on which it meets WCAG AA. */
export interface ColorPair {
  foreground: string;
  background: string;
}

export const LIGHT_SUBJECT_COLORS: Record<SubjectId, ColorPair> = {
  psychology: { foreground: '#6A42CC', background: '#EFEAFC' },
  curriculum: { foreground: '#1D5FC9', background: '#E6EFFC' },
  evaluation: { foreground: '#0B736B', background: '#DFF4F1' },
  administration: { foreground: '#485A7A', background: '#E9EDF4' },
  sociology: { foreground: '#AF4A0A', background: '#FEEDE0' },
  philosophy: { foreground: '#99309F', background: '#F8E8F9' },
  history: { foreground: '#825528', background: '#F5ECE1' },
  methods: { foreground: '#22752F', background: '#E3F4E3' },
  research: { foreground: '#6A6A00', background: '#F2F3D3' },
  counseling: { foreground: '#BB285A', background: '#FCE8EF' },
};

export const DARK_SUBJECT_COLORS: Record<SubjectId, ColorPair> = {
  psychology: { foreground: '#BBA4FF', background: '#BBA4FF29' },
  curriculum: { foreground: '#8DB8FF', background: '#8DB8FF29' },
  evaluation: { foreground: '#5FD4C7', background: '#5FD4C729' },
  administration: { foreground: '#AAB9D4', background: '#AAB9D429' },
  sociology: { foreground: '#FFAB70', background: '#FFAB7029' },
  philosophy: { foreground: '#E79CEC', background: '#E79CEC29' },
  history: { foreground: '#DAB48A', background: '#DAB48A29' },
  methods: { foreground: '#86D98F', background: '#86D98F29' },
  research: { foreground: '#D2D666', background: '#D2D66629' },
  counseling: { foreground: '#FF97B9', background: '#FF97B929' },
};

export const GRADE_CHART_COLORS: Record<GradeName, string> = {
  dontKnow: '#E5574D',
  unsure: '#D67C0E',
  knewIt: '#279F69',
  perfect: '#4673E8',
};
