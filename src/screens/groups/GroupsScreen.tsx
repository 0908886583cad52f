import Plus from 'lucide-react-native/icons/plus';
import Ticket from 'lucide-react-native/icons/ticket';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { AddGroupSheet, type AddGroupMethod } from '../../components/Groups/AddGroupSheet';
import { GroupList } from '../../components/Groups/GroupList';
import { LockedGroupsView } from '../../components/Groups/LockedGroupsView';
import { RankingsQueryView } from '../../components/Groups/RankingsQueryView';
import { IconButton } from '../../components/IconButton';
import { LargeAppBar, ScreenContainer, ScreenScroll } from '../../components/Screen';
import { useGroupOverview } from '../../hooks/queries/useGroupOverview';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useTranslation } from '../../hooks/useTranslation';
import { useIsPremium } from '../../store/learnerStore';

function UnlockedGroupsView(): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const overviewQuery = useGroupOverview();
  const [method, setMethod] = useState<AddGroupMethod | null>(null);
  const createAction = {
    icon: Plus,
    label: t('groups.create.title'),
    isDisabled: !isOnline,
    onPress: () => setMethod('create'),
  };
  return (
    <ScreenContainer
      header={
        <LargeAppBar
          title={t('common.tabs.groups')}
          trailing={
            Boolean(overviewQuery.data?.rankings?.length) && <IconButton {...createAction} />
          }
        />
      }
    >
      <ScreenScroll>
        <RankingsQueryView query={overviewQuery} data={overviewQuery.data?.rankings}>
          {rankings => (
            <>
              <GroupList rankings={rankings} />
              {rankings.length === 0 && <Button {...createAction} />}
              <Button
                variant="outline"
                icon={Ticket}
                label={t('groups.join.action')}
                isDisabled={!isOnline}
                onPress={() => setMethod('join')}
              />
            </>
          )}
        </RankingsQueryView>
      </ScreenScroll>
      {method && <AddGroupSheet method={method} onClose={() => setMethod(null)} />}
    </ScreenContainer>
  );
}

export function GroupsScreen(): ReactElement {
  return useIsPremium() ? <UnlockedGroupsView /> : <LockedGroupsView />;
}
