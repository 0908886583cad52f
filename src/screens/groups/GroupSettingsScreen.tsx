import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { GroupActionRow } from '../../components/Groups/GroupActionRow';
import { OwnerSections } from '../../components/Groups/OwnerSections';
import { RankingsQueryView } from '../../components/Groups/RankingsQueryView';
import { ListCard } from '../../components/ListCard';
import { AppBar, ScreenContainer, ScreenScroll } from '../../components/Screen';
import { useGroupOverview } from '../../hooks/queries/useGroupOverview';
import { useTranslation } from '../../hooks/useTranslation';
import { deleteGroup, leaveGroup, type Group } from '../../services/groups';

function ExitActions({ group }: { group: Group }): ReactElement {
  const navigation = useNavigation();
  const rowProps = {
    name: group.name,
    onSuccess: () => navigation.dispatch(StackActions.popToTop()),
  };
  return (
    <ListCard>
      <GroupActionRow
        action="leave"
        runAction={services => leaveGroup(services, group.id)}
        {...rowProps}
      />
      {group.isOwner && (
        <GroupActionRow
          action="delete"
          runAction={services => deleteGroup(services, group.id)}
          {...rowProps}
        />
      )}
    </ListCard>
  );
}

export function GroupSettingsScreen({
  route,
}: StaticScreenProps<{ groupId: string }>): ReactElement {
  const { t } = useTranslation();
  const overviewQuery = useGroupOverview();
  const groupRanking = overviewQuery.data?.rankings?.find(
    ({ group }) => group.id === route.params.groupId,
  );
  return (
    <ScreenContainer header={<AppBar title={t('groups.settings.title')} />}>
      <ScreenScroll>
        <RankingsQueryView query={overviewQuery} data={groupRanking}>
          {ranking => (
            <>
              {ranking.group.isOwner && <OwnerSections ranking={ranking} />}
              <ExitActions group={ranking.group} />
            </>
          )}
        </RankingsQueryView>
      </ScreenScroll>
    </ScreenContainer>
  );
}
