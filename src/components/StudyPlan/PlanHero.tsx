import Check from 'lucide-react-native/icons/check';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { countDaysBetween } from '../../domain/calendar';
import { useFormatters } from '../../hooks/useFormatters';
import { useTranslation } from '../../hooks/useTranslation';
import type { ActivePlan } from '../../services/studyPlan';
import { useToday } from '../../store/learnerStore';
import { layout } from '../../theme/layout';
import { AppThemeContext, DARK_THEME } from '../../theme/theme';
import { AppText } from '../AppText';
import { Badge } from '../Badge';
import { HeroCount } from '../HeroCount';
import { ProgressBar } from '../ProgressBar';
import { SurfaceCard } from '../SurfaceCard';

export function PlanHero({ plan }: { plan: ActivePlan }): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatShortDate } = useFormatters();
  const today = useToday();
  const { examDate, allSeenDate, isOnTrack, leftOutCardCount, seenCardCount, totalCardCount } =
    plan;
  const dayCount = countDaysBetween(today, examDate);
  return (
    <SurfaceCard variant="hero">
      <View>
        <View style={layout.spreadRow}>
          <AppText variant="footnote" color="textOnInverseMuted">
            {t('studyPlan.examOn', { date: formatDate(examDate, 'shortWeekdayMonthDay') })}
          </AppText>
          {/* The card is navy in both themes. */}
          <AppThemeContext value={DARK_THEME}>
            {isOnTrack ? (
              <Badge tone="success" icon={Check} label={t('studyPlan.onTrack')} />
            ) : (
              <Badge tone="warning" icon={Flag} label={t('studyPlan.tight')} />
            )}
          </AppThemeContext>
        </View>
        <HeroCount count={dayCount} unit={t('studyPlan.daysToGo', { count: dayCount })} />
      </View>
      <ProgressBar tone="inverse" ratio={seenCardCount / Math.max(1, totalCardCount)} />
      <View style={layout.spreadRow}>
        <AppText variant="footnote" color="textOnInverseMuted">
          {t('studyPlan.seen', { seenCardCount, totalCardCount })}
        </AppText>
        {allSeenDate !== null && (
          <AppText variant="footnote" color="textOnInverseMuted">
            {t('studyPlan.allSeenBy', { date: formatShortDate(allSeenDate, today) })}
          </AppText>
        )}
      </View>
      {!isOnTrack && (
        <AppText variant="footnote" color="textOnInverse">
          {t('studyPlan.leftOut', { count: leftOutCardCount })}
        </AppText>
      )}
    </SurfaceCard>
  );
}
