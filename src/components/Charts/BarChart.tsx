import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { createBarPath } from '../../domain/barGeometry';
import { useFormatters } from '../../hooks/useFormatters';
import { useAppTheme } from '../../theme/theme';
import { ColumnChart, type ChartProps } from './ColumnChart';

// A shorter axis would have fractional ticks.
const MIN_AXIS_MAXIMUM = 3;

/** Plots counts. Give it a new `key` when the columns change meaning, to reset its selection. */
export function BarChart({ label, columns }: ChartProps): ReactElement {
  const { colors, isDark } = useAppTheme();
  const { formatNumber } = useFormatters();
  return (
    <ColumnChart
      label={label}
      columns={columns}
      domain={[0, Math.max(MIN_AXIS_MAXIMUM, ...columns.map(column => column.value ?? 0))]}
      formatTick={formatNumber}
      renderMarks={({ marks, columnWidth, baselineY }) =>
        marks.map(({ x, y, isSelected }) => (
          <Path
            key={x}
            d={createBarPath({ centerX: x, columnWidth, top: y, bottom: baselineY })}
            fill={isSelected ? colors.accent : colors.chartPrimary}
            stroke={isSelected && !isDark ? colors.chartPrimary : 'none'}
            strokeWidth={1.5}
          />
        ))
      }
    />
  );
}
