import Sun from 'lucide-react-native/icons/sun';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import type { GoldenHour } from '../../domain/timeOfDay';
import { useFormatters } from '../../hooks/useFormatters';
import { useTranslation } from '../../hooks/useTranslation';
import type { StudyOverview } from '../../services/statistics';
import { useIsPremium } from '../../store/learnerStore';
import { layout } from '../../theme/layout';
import { createStyleHook, useAppTheme } from '../../theme/theme';
import { RADII } from '../../theme/tokens';
import { AppText } from '../AppText';
import { AccuracyHeatmap, HeatmapLegend } from '../Charts/AccuracyHeatmap';
import { ExampleBadge, PremiumBadge, UnlockButton } from '../LockedPreview';
import { SurfaceCard } from '../SurfaceCard';

const EXAMPLE_GOLDEN_HOURS: GoldenHour[] = [
  { hour: 7, accuracy: 0.91, answerCount: 146 },
  { hour: 20, accuracy: 0.86, answerCount: 284 },
];

function GoldenHourList({ goldenHours }: { goldenHours: GoldenHour[] }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { formatHourRange, formatPercent } = useFormatters();
  if (goldenHours.length === 0) {
    return (
      <AppText variant="bodySmall" color="textMuted">
        {t('stats.goldenHours.empty')}
      </AppText>
    );
  }
  return (
    <View style={layout.grid}>
      {goldenHours.map(({ hour, accuracy, answerCount }) => (
        <View accessible key={hour} style={styles.tile}>
          <AppText variant="label" weight="bold">
            {formatHourRange(hour)}
          </AppText>
          <AppText variant="labelSmall" weight="medium" color="textOnAccentSubtle">
            {`${formatPercent(accuracy)} · ${t('stats.answerCount', { count: answerCount })}`}
          </AppText>
        </View>
      ))}
    </View>
  );
}

export const TimeOfDayCard = memo(function TimeOfDayCardView({
  heatmap,
  goldenHours,
}: Pick<StudyOverview, 'heatmap' | 'goldenHours'>): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const isPremium = useIsPremium();
  return (
    <SurfaceCard>
      <View style={layout.spreadRow}>
        <AppText role="heading" variant="heading">
          {t('stats.timeOfDay.title')}
        </AppText>
        <HeatmapLegend />
      </View>
      <AccuracyHeatmap rows={heatmap} />
      <View style={[layout.spreadRow, styles.separated]}>
        <View style={layout.row}>
          <Sun size={18} color={colors.textOnAccentSubtle} />
          <AppText role="heading" variant="label" maxFontSizeMultiplier={1.5}>
            {t(isPremium ? 'stats.goldenHours.title' : 'stats.goldenHours.lockedTitle')}
          </AppText>
        </View>
        {!isPremium && (
          <View style={layout.row}>
            <ExampleBadge />
            <PremiumBadge />
          </View>
        )}
      </View>
      <GoldenHourList goldenHours={isPremium ? goldenHours : EXAMPLE_GOLDEN_HOURS} />
      {!isPremium && <UnlockButton isSmall />}
    </SurfaceCard>
  );
});

const useStyles = createStyleHook(({ colors }) => ({
  separated: { marginTop: 4 },
  tile: {
    flexGrow: 1,
    flexBasis: 140,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: RADII.input,
    backgroundColor: colors.accentSubtle,
  },
}));
