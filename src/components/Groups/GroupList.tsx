import { useNavigation } from '@react-navigation/native';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';
import { getWeekStart } from '../../domain/calendar';
import { useTranslation } from '../../hooks/useTranslation';
import type { GroupRanking } from '../../services/groups';
import { useToday } from '../../store/learnerStore';
import { ListCard } from '../ListCard';
import { ListRow } from '../ListRow';
import { StateView } from '../StateView';

function GroupCard({ ranking }: { ranking: GroupRanking }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { group, members, totalReviews, weekStart } = ranking;
  const isRanked = weekStart === getWeekStart(useToday()) && totalReviews > 0;
  const ownRank = members.find(member => member.isSelf)?.rank;
  const memberCount = t('groups.memberCount', { count: members.length });
  return (
    <ListCard>
      <ListRow
        icon={UsersRound}
        tone="inverse"
        title={group.name}
        subtitle={
          isRanked && ownRank
            ? t('groups.standing', { members: memberCount, count: ownRank, ordinal: true })
            : memberCount
        }
        onPress={() => navigation.navigate('GroupRanking', { groupId: group.id })}
      />
    </ListCard>
  );
}

export function GroupList({ rankings }: { rankings: GroupRanking[] }): ReactElement {
  const { t } = useTranslation();
  if (rankings.length === 0) {
    return (
      <StateView
        artwork="groups"
        title={t('groups.empty.title')}
        message={t('groups.empty.message')}
      />
    );
  }
  return (
    <>
      {rankings.map(ranking => (
        <GroupCard key={ranking.group.id} ranking={ranking} />
      ))}
    </>
  );
}
