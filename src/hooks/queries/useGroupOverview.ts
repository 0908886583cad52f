import {
  fetchGroupOverview,
  groupOverviewCache,
  type GroupOverview,
} from '../../services/groupOverview';
import { useIsPremium } from '../../store/learnerStore';
import { useServerQuery, type ServerQuery } from './useServerQuery';

const REFRESH_INTERVAL_MS = 60_000;

export function useGroupOverview(): ServerQuery<GroupOverview> {
  const isPremium = useIsPremium();
  return useServerQuery(groupOverviewCache, services => fetchGroupOverview(services, isPremium), {
    parameters: [isPremium],
    refetchIntervalMs: REFRESH_INTERVAL_MS,
  });
}
