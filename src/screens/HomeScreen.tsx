import type { ReactElement } from 'react';
import { SyncBanner } from '../components/Account/SyncBanner';
import { DoneHero } from '../components/Home/DoneHero';
import { HomeAppBar } from '../components/Home/HomeAppBar';
import { HomeNotices } from '../components/Home/HomeNotices';
import { MemoryStrengthCard } from '../components/Home/MemoryStrengthCard';
import { QueueHero } from '../components/Home/QueueHero';
import { RoutineList } from '../components/Home/RoutineList';
import { PlaceholderCard, PlaceholderList } from '../components/LoadingPlaceholder';
import { OfflineBanner } from '../components/OfflineBanner';
import { QueryView } from '../components/QueryView';
import { ScreenContainer, ScreenScroll } from '../components/Screen';
import { countQueuedCards } from '../domain/queue';
import { useHomeSummary } from '../hooks/queries/useHomeSummary';
import { useIsOnline } from '../hooks/useIsOnline';
import { useStartDailyReview } from '../hooks/useStartDailyReview';
import { useTranslation } from '../hooks/useTranslation';

const PLACEHOLDER = (
  <>
    <PlaceholderCard bodyHeight={156} />
    <PlaceholderList rowCount={3} />
    <PlaceholderList rowCount={1} />
  </>
);

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const summaryQuery = useHomeSummary();
  const startDailyReview = useStartDailyReview();

  return (
    <ScreenContainer header={<HomeAppBar streakDays={summaryQuery.data?.streakDays} />}>
      <ScreenScroll>
        <SyncBanner />
        {!isOnline && <OfflineBanner message={t('home.offlineMessage')} />}
        <QueryView query={summaryQuery} placeholder={PLACEHOLDER}>
          {summary => (
            <>
              {countQueuedCards(summary.queueSize) > 0 ? (
                <QueueHero summary={summary} onStartReview={startDailyReview} />
              ) : (
                <DoneHero summary={summary} />
              )}
              <HomeNotices summary={summary} />
              <RoutineList summary={summary} onStartReview={startDailyReview} />
              <MemoryStrengthCard memory={summary.memory} />
            </>
          )}
        </QueryView>
      </ScreenScroll>
    </ScreenContainer>
  );
}
