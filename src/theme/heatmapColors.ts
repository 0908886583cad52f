import type { ColorPair } from './colors';

interface HeatmapLevel {
  minPercent: number;
  light: ColorPair;
  dark: ColorPair;
}

/** In ascending order of accuracy. */
export const HEATMAP_LEVELS: HeatmapLevel[] = [
  {
    minPercent: 0,
    light: { foreground: '#1A1A2E', background: '#FFF6C7' },
    dark: { foreground: '#F5F5F5', background: '#38320F' },
  },
  {
    minPercent: 70,
    light: { foreground: '#1A1A2E', background: '#FFE770' },
    dark: { foreground: '#F5F5F5', background: '#6B5A00' },
  },
  {
    minPercent: 80,
    light: { foreground: '#1A1A2E', background: '#F7C600' },
    dark: { foreground: '#111114', background: '#C9A900' },
  },
  {
    minPercent: 90,
    light: { foreground: '#FFFFFF', background: '#1A1A2E' },
    dark: { foreground: '#111114', background: '#FFE566' },
  },
];
