import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useGroupOverview } from '../../hooks/queries/useGroupOverview';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useTranslation } from '../../hooks/useTranslation';
import { leaveGroup } from '../../services/groups';
import { layout } from '../../theme/layout';
import { AppText } from '../AppText';
import { ExampleBadge, LockedPreview, PremiumBadge, UnlockButton } from '../LockedPreview';
import { OfflineBanner } from '../OfflineBanner';
import { LargeAppBar, ScreenContainer, ScreenScroll } from '../Screen';
import { SettingsSection } from '../Settings/SettingsSection';
import { SurfaceCard } from '../SurfaceCard';
import { GroupActionRow } from './GroupActionRow';
import { RankingRow } from './RankingRow';

const EXAMPLE_MEMBERS = [
  { rank: 1, weeklyReviews: 386, masteredPct: 47, isSelf: false },
  { rank: 2, weeklyReviews: 312, masteredPct: 38, isSelf: true },
  { rank: 3, weeklyReviews: 274, masteredPct: 41, isSelf: false },
] as const;

/** The groups that the learner joined before premium ended. */
function MembershipList(): ReactElement | null {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const memberships = useGroupOverview().data?.memberships ?? [];
  if (memberships.length === 0) {
    return null;
  }
  return (
    <>
      {!isOnline && <OfflineBanner message={t('groups.offline.banner')} />}
      <SettingsSection title={t('groups.locked.memberships')}>
        {memberships.map(({ id, name }) => (
          <GroupActionRow
            key={id}
            action="leave"
            name={name}
            title={name}
            value={t('groups.locked.leave')}
            runAction={services => leaveGroup(services, id)}
          />
        ))}
      </SettingsSection>
    </>
  );
}

export function LockedGroupsView(): ReactElement {
  const { t } = useTranslation();
  return (
    <ScreenContainer
      header={<LargeAppBar title={t('common.tabs.groups')} trailing={<PremiumBadge />} />}
      footer={<UnlockButton />}
    >
      <ScreenScroll>
        <MembershipList />
        <LockedPreview
          artwork="groups"
          title={t('groups.locked.title')}
          message={t('groups.locked.message')}
        >
          <SurfaceCard style={styles.example}>
            <View style={layout.spreadRow}>
              <AppText variant="label">{t('groups.ranking.title')}</AppText>
              <ExampleBadge />
            </View>
            <View role="list">
              {EXAMPLE_MEMBERS.map(member => (
                <RankingRow
                  key={member.rank}
                  member={{ ...member, nickname: t(`groups.locked.nicknames.rank${member.rank}`) }}
                />
              ))}
            </View>
          </SurfaceCard>
        </LockedPreview>
      </ScreenScroll>
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({ example: { gap: 6, paddingBottom: 6 } });
