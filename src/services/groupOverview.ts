import { fetchGroupRankings, fetchMemberships, type GroupRanking, type Membership } from './groups';
import { defineServerCache } from './serverCache';
import type { Services } from './services';

export interface GroupOverview {
  memberships: Membership[];
  /** Absent when the overview was fetched without premium. */
  rankings?: GroupRanking[];
}

export const groupOverviewCache = defineServerCache<GroupOverview>('groupOverview');

/** Fetches every group at once, so that each of them is available offline. */
export async function fetchGroupOverview(
  services: Services,
  isPremium: boolean,
): Promise<GroupOverview> {
  if (!isPremium) {
    return { memberships: await fetchMemberships(services) };
  }
  const rankings = await fetchGroupRankings(services);
  return { memberships: rankings.map(({ group }) => group), rankings };
}
