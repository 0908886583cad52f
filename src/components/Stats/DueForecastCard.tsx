import { sumBy } from 'es-toolkit/math';
import { memo, type ReactElement } from 'react';
import { useFormatters } from '../../hooks/useFormatters';
import { useTranslation } from '../../hooks/useTranslation';
import type { StudyOverview } from '../../services/statistics';
import { LabeledBarChart } from '../Charts/LabeledBarChart';
import { StatsCard } from './StatsCard';

export const DueForecastCard = memo(function DueForecastCardView({
  dueForecast,
}: Pick<StudyOverview, 'dueForecast'>): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const totalCount = sumBy(dueForecast, day => day.cardCount);
  return (
    <StatsCard
      title={t('stats.forecast.title', { dayCount: dueForecast.length })}
      detail={t('common.cardCount', { count: totalCount })}
      isEmpty={totalCount === 0}
      emptyMessage={t('stats.forecast.empty')}
    >
      <LabeledBarChart
        values={dueForecast.map(({ date, cardCount }, index) => ({
          label: index === 0 ? t('common.today') : formatDate(date, 'weekday'),
          value: cardCount,
        }))}
      />
    </StatsCard>
  );
});
