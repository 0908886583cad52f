import { Mutex } from 'async-mutex';
import { isEqual } from 'es-toolkit/predicate';
import { defineMetadataEntry } from '../database/metadataRepository';
import { fetchGroupRankings, fetchMemberships, type GroupRanking, type Membership } from './groups';
import type { Services } from './services';

export interface GroupOverview {
  userId: string | null;
  memberships: Membership[];
  /** Absent when the overview was fetched without premium. */
  rankings?: GroupRanking[];
}

const overviewEntry = defineMetadataEntry<GroupOverview>('groupOverview');

// A slow refresh must not overwrite the result of a later one.
const refreshMutex = new Mutex();

function getUserId({ session }: Services): string | null {
  return session.getState().owner?.userId ?? null;
}

/** Returns null unless the current account has fetched an overview on this device. */
export async function findCachedGroupOverview(services: Services): Promise<GroupOverview | null> {
  const overview = await overviewEntry.getValue(services.database);
  return overview?.userId === getUserId(services) ? overview : null;
}

/** Fetches every group of the learner, and caches the result for offline use. */
export function refreshGroupOverview(
  services: Services,
  isPremium: boolean,
): Promise<GroupOverview> {
  const { database } = services;
  return refreshMutex.runExclusive(async () => {
    const rankings = isPremium ? await fetchGroupRankings(services) : null;
    const memberships = rankings?.map(({ group }) => group) ?? (await fetchMemberships(services));
    const overview = { userId: getUserId(services), memberships, ...(rankings && { rankings }) };
    await database.runTransaction(async transaction => {
      // Each commit makes the local queries read again.
      if (!isEqual(overview, await overviewEntry.getValue(database))) {
        transaction.addStatements(overviewEntry.buildUpdate(overview));
      }
    });
    return overview;
  });
}
