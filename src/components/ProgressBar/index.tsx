import { clamp } from 'es-toolkit/math';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorPair } from '../../theme/colors';
import { useAppTheme, type Tone } from '../../theme/theme';
import { RADII } from '../../theme/tokens';

export interface ProgressProps {
  /** From 0 to 1. */
  ratio: number;
  /** Use `inverse` on a navy card. The default is navy, or gold in the dark theme. */
  tone?: Tone;
  thickness?: number;
}

export function useProgressColors(tone: Tone | undefined): ColorPair {
  const { colors, tones, isDark } = useAppTheme();
  if (tone === undefined) {
    return { foreground: isDark ? colors.accent : colors.chartPrimary, background: colors.track };
  }
  return tone === 'inverse' ? { ...tones.inverse, background: colors.trackInverse } : tones[tone];
}

/** Hidden from screen readers: adjacent text must state the value. */
export function ProgressBar({ ratio, tone, thickness = 6 }: ProgressProps): ReactElement {
  const { foreground, background } = useProgressColors(tone);
  return (
    <View aria-hidden style={[styles.track, { height: thickness, backgroundColor: background }]}>
      <View
        style={[
          styles.fill,
          { width: `${clamp(ratio, 0, 1) * 100}%`, backgroundColor: foreground },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: RADII.pill, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: RADII.pill },
});
