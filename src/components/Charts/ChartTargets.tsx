import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { createStyleHook } from '../../theme/theme';
import { RADII } from '../../theme/tokens';

export interface ChartTarget {
  x: number;
  /** Read by screen readers. */
  description: string;
}

interface ChartTargetsProps {
  /** In ascending order of `x`. */
  targets: ChartTarget[];
  chartWidth: number;
  onSelect: (index: number) => void;
}

/** Covers the chart with full-height buttons, so that any tap selects the nearest target. */
export function ChartTargets({ targets, chartWidth, onSelect }: ChartTargetsProps): ReactElement {
  const styles = useStyles();
  const midpoints = targets.slice(1).map((target, index) => (targets[index].x + target.x) / 2);
  const edges = [0, ...midpoints, chartWidth];
  return (
    <View style={[StyleSheet.absoluteFill, styles.row]}>
      {targets.map((target, index) => (
        <Pressable
          key={index}
          role="button"
          aria-label={target.description}
          onPress={() => onSelect(index)}
          style={({ pressed }) => [
            { width: edges[index + 1] - edges[index] },
            pressed && styles.pressed,
          ]}
        />
      ))}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  row: { flexDirection: 'row' },
  pressed: { borderRadius: RADII.small, backgroundColor: colors.track, opacity: 0.5 },
}));
