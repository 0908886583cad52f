import type { ReactElement } from 'react';
import { useFormatters } from '../../hooks/useFormatters';
import { PointMarker } from './ChartMarks';
import { ChartSeries } from './ChartSeries';
import { ColumnChart, type ChartProps } from './ColumnChart';

// A shorter axis would exaggerate small changes.
const MAX_AXIS_MINIMUM = 0.6;

/** Plots ratios from 0 to 1 as percentages. Its `key` works as BarChart's does. */
export function LineChart({ label, columns }: ChartProps): ReactElement {
  const { formatPercent } = useFormatters();
  return (
    <ColumnChart
      label={label}
      columns={columns}
      domain={[Math.min(MAX_AXIS_MINIMUM, ...columns.map(column => column.value ?? 1)), 1]}
      formatTick={formatPercent}
      renderMarks={({ marks, columnWidth, baselineY }) => (
        <>
          <ChartSeries positions={marks} baselineY={baselineY} />
          {marks.map(({ x, y, isSelected }) => (
            <PointMarker
              key={x}
              x={x}
              y={y}
              radius={isSelected ? 5.5 : Math.min(3.5, columnWidth / 4)}
              isSelected={isSelected}
            />
          ))}
        </>
      )}
    />
  );
}
