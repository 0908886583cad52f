import { Fragment, type ReactElement } from 'react';
import { Line, Path } from 'react-native-svg';
import { AXIS_LABEL_HEIGHT, layOutLabeledBars, type LabeledValue } from '../../domain/barGeometry';
import { useAppTheme } from '../../theme/theme';
import { AnimatedChartLayer, ChartCanvas, ChartLayer } from './ChartCanvas';
import { ChartLabel } from './ChartMarks';

const HEIGHT = 112;
const BASELINE_Y = HEIGHT - AXIS_LABEL_HEIGHT;

/** A few bars that each show their value, and so need no value axis or selection. */
export function LabeledBarChart({ values }: { values: LabeledValue[] }): ReactElement {
  const { colors } = useAppTheme();
  const description = values.map(({ label, value }) => `${label} ${value}`).join(', ');

  function renderChart(width: number): ReactElement {
    const bars = layOutLabeledBars(values, width, HEIGHT);
    return (
      <>
        <ChartLayer>
          <Line x2={width} y1={BASELINE_Y} y2={BASELINE_Y} stroke={colors.border} />
          {bars.map(bar => (
            <ChartLabel key={bar.label} x={bar.centerX} y={bar.labelY} text={bar.label} />
          ))}
        </ChartLayer>
        <AnimatedChartLayer baselineY={BASELINE_Y}>
          {bars.map(bar => (
            <Fragment key={bar.label}>
              <Path d={bar.path} fill={colors.chartPrimary} />
              <ChartLabel isEmphasized x={bar.centerX} y={bar.valueY} text={String(bar.value)} />
            </Fragment>
          ))}
        </AnimatedChartLayer>
      </>
    );
  }

  return (
    <ChartCanvas height={HEIGHT} description={description}>
      {renderChart}
    </ChartCanvas>
  );
}
