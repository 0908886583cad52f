import { scaleLinear } from 'd3-scale';
import { sortBy, uniqBy } from 'es-toolkit/array';
import { useState, type ReactElement } from 'react';
import { Circle, Line } from 'react-native-svg';
import { AXIS_LABEL_HEIGHT } from '../../domain/barGeometry';
import { addDays } from '../../domain/calendar';
import type { CurvePoint, ForgettingCurve } from '../../domain/forgettingCurve';
import { DUE_RETENTION } from '../../domain/retention';
import { GRADE_NAMES } from '../../domain/scheduler';
import { useFormatters } from '../../hooks/useFormatters';
import { useTranslation } from '../../hooks/useTranslation';
import { selectDatePattern } from '../../i18n/formatters';
import { useToday } from '../../store/learnerStore';
import { GRADE_CHART_COLORS } from '../../theme/colors';
import { useAppTheme } from '../../theme/theme';
import { AnimatedChartLayer, ChartCanvas, ChartLayer } from './ChartCanvas';
import { ChartLabel, GridLine, PointMarker, VALUE_AXIS_WIDTH, type Position } from './ChartMarks';
import { ChartSelector } from './ChartSelector';
import { ChartSeries } from './ChartSeries';
import { ChartTooltip, TOOLTIP_HEIGHT } from './ChartTooltip';

const HEIGHT = 216;
const BASELINE_Y = HEIGHT - AXIS_LABEL_HEIGHT;
const DATE_LABEL_WIDTH = 58;

/** Keeps each of `dayOffsets`, in order of priority, whose label overlaps no earlier one. */
function selectDateTicks(dayOffsets: number[], scaleX: (dayOffset: number) => number): number[] {
  const ticks: number[] = [];
  for (const dayOffset of dayOffsets) {
    if (ticks.every(tick => Math.abs(scaleX(tick) - scaleX(dayOffset)) >= DATE_LABEL_WIDTH)) {
      ticks.push(dayOffset);
    }
  }
  return ticks;
}

/** Lists the points that a tap can select, in chronological order. */
function useSelectablePoints(curve: ForgettingCurve): (CurvePoint & { description: string })[] {
  const { t } = useTranslation();
  const { formatShortDate, formatPercent } = useFormatters();
  const today = useToday();
  const describeDate = (dayOffset: number, detail: string): string =>
    `${formatShortDate(addDays(today, dayOffset), today)} · ${detail}`;
  const { todayPoint, duePoint, reviews } = curve;
  const points = [
    { ...todayPoint, description: `${t('common.today')} · ${formatPercent(todayPoint.retention)}` },
    { ...duePoint, description: describeDate(duePoint.dayOffset, t('cardDetail.legend.due')) },
    ...reviews.map(({ dayOffset, grade }) => ({
      dayOffset,
      retention: 1,
      description: describeDate(dayOffset, t(`common.grades.${GRADE_NAMES[grade]}`)),
    })),
  ];
  return sortBy(
    uniqBy(points, point => point.dayOffset),
    ['dayOffset'],
  );
}

export function RetentionChart({ curve }: { curve: ForgettingCurve }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { formatDate, formatPercent } = useFormatters();
  const today = useToday();
  const points = useSelectablePoints(curve);
  const [selectedOffset, setSelectedOffset] = useState(0);
  const dayOffsets = points.map(point => point.dayOffset);
  // A new date or a new grade can remove the selected point. Today always has one.
  const selectedIndex = dayOffsets.indexOf(
    dayOffsets.includes(selectedOffset) ? selectedOffset : 0,
  );
  const selectedPoint = points[selectedIndex];
  const { reviews, pastPoints, forecastPoints, todayPoint, duePoint } = curve;
  const [startOffset, ...laterOffsets] = reviews.map(review => review.dayOffset);
  const endOffset = forecastPoints[forecastPoints.length - 1].dayOffset;
  const tickOffsets = [0, duePoint.dayOffset, startOffset, ...laterOffsets.reverse()];
  const tickPattern = selectDatePattern(endOffset - startOffset);

  function renderChart(width: number): ReactElement {
    const scaleX = scaleLinear(
      [startOffset, endOffset],
      [VALUE_AXIS_WIDTH + 10, width - DATE_LABEL_WIDTH / 2],
    );
    const scaleY = scaleLinear([0, 1], [BASELINE_Y, TOOLTIP_HEIGHT]);
    const getPosition = (point: CurvePoint): Position => ({
      x: scaleX(point.dayOffset),
      y: scaleY(point.retention),
    });
    const todayPosition = getPosition(todayPoint);
    return (
      <>
        <ChartLayer>
          {[0, DUE_RETENTION, 1].map(retention => (
            <GridLine
              key={retention}
              y={scaleY(retention)}
              width={width}
              label={formatPercent(retention)}
              isThreshold={retention === DUE_RETENTION}
            />
          ))}
          {selectDateTicks(tickOffsets, scaleX).map(dayOffset => (
            <ChartLabel
              key={dayOffset}
              x={scaleX(dayOffset)}
              y={HEIGHT - 4}
              text={formatDate(addDays(today, dayOffset), tickPattern)}
              isEmphasized={dayOffset === 0}
            />
          ))}
        </ChartLayer>
        <AnimatedChartLayer baselineY={BASELINE_Y}>
          <ChartSeries positions={pastPoints.map(getPosition)} baselineY={BASELINE_Y} />
          <ChartSeries
            isForecast
            positions={forecastPoints.map(getPosition)}
            baselineY={BASELINE_Y}
          />
          <Line
            x1={todayPosition.x}
            x2={todayPosition.x}
            y1={todayPosition.y}
            y2={BASELINE_Y}
            stroke={colors.chartPrimary}
          />
          <PointMarker radius={5.5} {...getPosition(duePoint)} />
          <PointMarker isSelected radius={7} {...todayPosition} />
          {reviews.map(({ dayOffset, grade }) => (
            <Circle
              key={dayOffset}
              cx={scaleX(dayOffset)}
              cy={scaleY(1)}
              r={5.5}
              fill={GRADE_CHART_COLORS[GRADE_NAMES[grade]]}
              stroke={colors.surface}
            />
          ))}
        </AnimatedChartLayer>
        <ChartTooltip
          text={selectedPoint.description}
          chartWidth={width}
          {...getPosition(selectedPoint)}
        />
        <ChartSelector
          label={t('cardDetail.curve')}
          points={points.map(getPosition)}
          selectedIndex={selectedIndex}
          selectedDescription={selectedPoint.description}
          onSelect={index => setSelectedOffset(points[index].dayOffset)}
        />
      </>
    );
  }

  return <ChartCanvas height={HEIGHT}>{renderChart}</ChartCanvas>;
}
