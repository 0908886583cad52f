import { createContext, useContext } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';
import type { SubjectId } from '../domain/catalog';
import {
  DARK_COLORS,
  DARK_SUBJECT_COLORS,
  LIGHT_COLORS,
  LIGHT_SUBJECT_COLORS,
  type ColorPair,
  type Colors,
} from './colors';

export type Tone =
  | SubjectId
  | 'neutral'
  | 'surface'
  | 'inverse'
  | 'accent'
  | 'accentSubtle'
  | 'success'
  | 'danger'
  | 'warning'
  | 'info';

export interface Theme {
  isDark: boolean;
  colors: Colors;
  tones: Record<Tone, ColorPair>;
  elevation: Record<'card' | 'hero' | 'floating', ViewStyle>;
}

function createTheme(isDark: boolean): Theme {
  const colors = isDark ? DARK_COLORS : LIGHT_COLORS;
  const createElevation = (boxShadow: string): ViewStyle => ({
    borderWidth: 1,
    borderColor: colors.outline,
    ...(isDark ? {} : { boxShadow }),
  });
  return {
    isDark,
    colors,
    tones: {
      ...(isDark ? DARK_SUBJECT_COLORS : LIGHT_SUBJECT_COLORS),
      neutral: { foreground: colors.textPrimary, background: colors.surfaceMuted },
      surface: { foreground: colors.textPrimary, background: colors.surface },
      inverse: { foreground: colors.accent, background: colors.surfaceInverse },
      accent: { foreground: colors.textOnAccent, background: colors.accent },
      accentSubtle: { foreground: colors.textOnAccentSubtle, background: colors.accentSubtle },
      success: { foreground: colors.success, background: colors.successSubtle },
      danger: { foreground: colors.danger, background: colors.dangerSubtle },
      warning: { foreground: colors.warning, background: colors.warningSubtle },
      info: { foreground: colors.info, background: colors.infoSubtle },
    },
    elevation: {
      card: createElevation('0 4px 14px rgba(60, 50, 0, 0.07)'),
      hero: createElevation('0 8px 20px rgba(26, 26, 46, 0.16)'),
      floating: createElevation('0 6px 22px rgba(26, 26, 46, 0.15)'),
    },
  };
}

export const LIGHT_THEME = createTheme(false);
export const DARK_THEME = createTheme(true);

export const AppThemeContext = createContext(LIGHT_THEME);

export function useAppTheme(): Theme {
  return useContext(AppThemeContext);
}

/** Returns a hook for a style sheet that is created once for each theme. */
export function createStyleHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (theme: Theme) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(createStyles(LIGHT_THEME));
  const darkStyles = StyleSheet.create(createStyles(DARK_THEME));
  return function useStyles(): Styles {
    return useAppTheme().isDark ? darkStyles : lightStyles;
  };
}
