import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { addDays, getWeekStart } from '../../domain/calendar';
import { useFormatters } from '../../hooks/useFormatters';
import { useTranslation } from '../../hooks/useTranslation';
import type { GroupRanking } from '../../services/groups';
import { useToday } from '../../store/learnerStore';
import { layout } from '../../theme/layout';
import { AppText } from '../AppText';
import { Divider } from '../Divider';
import { SectionHeader } from '../SectionHeader';
import { SurfaceCard } from '../SurfaceCard';
import { RankingRow } from './RankingRow';

export function RankingCard({ ranking }: { ranking: GroupRanking }): ReactElement {
  const { t } = useTranslation();
  const { formatDateRange } = useFormatters();
  const { members, totalReviews, weekStart } = ranking;
  // A cached ranking can be from an earlier week.
  const isCurrentWeek = weekStart === getWeekStart(useToday());
  return (
    <>
      <SectionHeader
        title={t(isCurrentWeek ? 'groups.ranking.title' : 'groups.ranking.earlierTitle')}
        detail={formatDateRange(weekStart, addDays(weekStart, 6))}
      />
      <SurfaceCard style={styles.card}>
        <View role="list">
          {members.map(member => (
            <RankingRow key={member.memberId} member={member} />
          ))}
        </View>
        <Divider />
        <View style={layout.spreadRow}>
          <AppText variant="footnote">
            {t('groups.ranking.total', {
              count: totalReviews,
              members: t('groups.memberCount', { count: members.length }),
            })}
          </AppText>
          <AppText variant="footnote" color="textMuted">
            {t('groups.ranking.reset')}
          </AppText>
        </View>
      </SurfaceCard>
    </>
  );
}

const styles = StyleSheet.create({ card: { paddingTop: 6 } });
