import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { addDays } from '../../domain/calendar';
import type { ForgettingCurve } from '../../domain/forgettingCurve';
import { useFormatters } from '../../hooks/useFormatters';
import { useTranslation } from '../../hooks/useTranslation';
import { selectDatePattern } from '../../i18n/formatters';
import type { Metric } from '../../i18n/statisticsDescriptions';
import { useToday } from '../../store/learnerStore';
import { layout } from '../../theme/layout';
import { AppText } from '../AppText';
import { RetentionChart } from '../Charts/RetentionChart';
import { SurfaceCard } from '../SurfaceCard';
import { CurveLegend } from './CurveLegend';

function CurveMetric({ label, value, align }: Metric & { align: 'left' | 'right' }): ReactElement {
  return (
    <View accessible aria-label={`${label}: ${value}`} style={align === 'right' && layout.fill}>
      <AppText variant="footnote" color="textMuted" align={align}>
        {label}
      </AppText>
      <AppText variant="titleLarge" align={align}>
        {value}
      </AppText>
    </View>
  );
}

export function ForgettingCurveCard({ curve }: { curve: ForgettingCurve }): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatPercent } = useFormatters();
  const today = useToday();
  const dueOffset = curve.duePoint.dayOffset;
  const dueLabel =
    dueOffset < 0
      ? t('cardDetail.overdue', { count: -dueOffset })
      : t('cardDetail.nextReview', { count: dueOffset });
  return (
    <SurfaceCard style={styles.card}>
      <View style={layout.row}>
        <CurveMetric
          align="left"
          label={t('cardDetail.memoryToday')}
          value={formatPercent(curve.todayPoint.retention)}
        />
        <CurveMetric
          align="right"
          label={dueLabel}
          value={formatDate(addDays(today, dueOffset), selectDatePattern(dueOffset))}
        />
      </View>
      <RetentionChart curve={curve} />
      <CurveLegend />
      <AppText variant="labelSmall" weight="regular" color="textMuted" align="center">
        {t('cardDetail.explanation')}
      </AppText>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({ card: { gap: 8 } });
