import { area, line } from 'd3-shape';
import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { useAppTheme } from '../../theme/theme';
import type { Position } from './ChartMarks';

interface ChartSeriesProps {
  positions: Position[];
  baselineY: number;
  isForecast?: boolean;
}

/** A line with a translucent area beneath it, through which the grid stays visible. */
export function ChartSeries({
  positions,
  baselineY,
  isForecast = false,
}: ChartSeriesProps): ReactElement {
  const { colors } = useAppTheme();
  const coordinates = positions.map(({ x, y }): [number, number] => [x, y]);
  return (
    <>
      <Path
        d={area().y0(baselineY)(coordinates) ?? ''}
        fill={colors.accent}
        fillOpacity={isForecast ? 0.08 : 0.2}
      />
      <Path
        d={line()(coordinates) ?? ''}
        fill="none"
        stroke={colors.chartPrimary}
        strokeWidth={2.25}
        strokeLinejoin="round"
        strokeDasharray={isForecast ? [5, 5] : undefined}
      />
    </>
  );
}
