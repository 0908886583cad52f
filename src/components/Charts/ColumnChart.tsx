import { scaleLinear } from 'd3-scale';
import { useState, type ReactElement, type ReactNode } from 'react';
import { AXIS_LABEL_HEIGHT } from '../../domain/barGeometry';
import { AnimatedChartLayer, ChartCanvas, ChartLayer } from './ChartCanvas';
import { ChartLabel, GridLine, VALUE_AXIS_WIDTH, type Position } from './ChartMarks';
import { ChartSelector } from './ChartSelector';
import { ChartTooltip, TOOLTIP_HEIGHT } from './ChartTooltip';

const COLUMN_CHART_HEIGHT = 164;

const BASELINE_Y = COLUMN_CHART_HEIGHT - AXIS_LABEL_HEIGHT;
const TICK_COUNT = 3;
// The selected marker is wider than the last column of a month.
const END_PADDING = 6;

export interface ChartColumn {
  /** Null draws no mark. */
  value: number | null;
  /** Null leaves the column unlabelled on a dense axis. */
  axisLabel: string | null;
  /** Called only for the selected column. Screen readers read the description. */
  getLabels(): { tooltip: string; description: string };
}

interface ColumnPlot {
  /** One for each column that has a value. */
  marks: (Position & { isSelected: boolean })[];
  columnWidth: number;
  baselineY: number;
}

export interface ChartProps {
  /** Names the chart for screen readers. */
  label: string;
  columns: ChartColumn[];
}

interface ColumnChartProps extends ChartProps {
  /** Extended to round values. */
  domain: [number, number];
  formatTick: (value: number) => string;
  renderMarks: (plot: ColumnPlot) => ReactNode;
}

/** The axes, selection and tooltip of a chart. The last value is selected until a tap. */
export function ColumnChart({
  label,
  columns,
  domain,
  formatTick,
  renderMarks,
}: ColumnChartProps): ReactElement {
  const [tappedIndex, setTappedIndex] = useState<number | null>(null);
  const lastValueIndex = columns.map(column => column.value !== null).lastIndexOf(true);
  const selectedIndex = tappedIndex ?? Math.max(0, lastValueIndex);
  const scaleY = scaleLinear(domain, [BASELINE_Y, TOOLTIP_HEIGHT]).nice(TICK_COUNT);

  function renderChart(width: number): ReactElement {
    const scaleX = scaleLinear([0, columns.length], [VALUE_AXIS_WIDTH, width - END_PADDING]);
    const points = columns.map((column, index) => ({
      ...column,
      x: scaleX(index + 0.5),
      y: column.value === null ? BASELINE_Y : scaleY(column.value),
      isSelected: index === selectedIndex,
    }));
    const selectedPoint = points[selectedIndex];
    const { tooltip, description } = selectedPoint.getLabels();
    return (
      <>
        <ChartLayer>
          {scaleY.ticks(TICK_COUNT).map(tick => (
            <GridLine key={tick} y={scaleY(tick)} width={width} label={formatTick(tick)} />
          ))}
          {points.map(
            ({ x, axisLabel, isSelected }) =>
              axisLabel !== null && (
                <ChartLabel
                  key={x}
                  x={x}
                  y={COLUMN_CHART_HEIGHT - 4}
                  text={axisLabel}
                  isEmphasized={isSelected}
                />
              ),
          )}
        </ChartLayer>
        <AnimatedChartLayer baselineY={BASELINE_Y}>
          {renderMarks({
            marks: points.filter(point => point.value !== null),
            columnWidth: scaleX(1) - scaleX(0),
            baselineY: BASELINE_Y,
          })}
        </AnimatedChartLayer>
        <ChartTooltip x={selectedPoint.x} y={selectedPoint.y} text={tooltip} chartWidth={width} />
        <ChartSelector
          label={label}
          points={points}
          selectedIndex={selectedIndex}
          selectedDescription={description}
          onSelect={setTappedIndex}
        />
      </>
    );
  }

  return <ChartCanvas height={COLUMN_CHART_HEIGHT}>{renderChart}</ChartCanvas>;
}
