import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactElement } from 'react';
import { InviteCodeCard } from '../../components/Groups/InviteCodeCard';
import { RankingCard } from '../../components/Groups/RankingCard';
import { RankingsQueryView } from '../../components/Groups/RankingsQueryView';
import { IconButton } from '../../components/IconButton';
import { AppBar, ScreenContainer, ScreenScroll } from '../../components/Screen';
import { useGroupOverview } from '../../hooks/queries/useGroupOverview';
import { useTranslation } from '../../hooks/useTranslation';

export function GroupRankingScreen({
  route,
}: StaticScreenProps<{ groupId: string }>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const overviewQuery = useGroupOverview();
  const groupRanking = overviewQuery.data?.rankings?.find(
    ({ group }) => group.id === route.params.groupId,
  );
  const settingsButton = (
    <IconButton
      icon={Ellipsis}
      label={t('groups.settings.title')}
      onPress={() => navigation.navigate('GroupSettings', route.params)}
    />
  );
  return (
    <ScreenContainer
      header={<AppBar title={groupRanking?.group.name} trailing={groupRanking && settingsButton} />}
    >
      <ScreenScroll>
        <RankingsQueryView query={overviewQuery} data={groupRanking}>
          {ranking => (
            <>
              <RankingCard ranking={ranking} />
              <InviteCodeCard group={ranking.group} />
            </>
          )}
        </RankingsQueryView>
      </ScreenScroll>
    </ScreenContainer>
  );
}
