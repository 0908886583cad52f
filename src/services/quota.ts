import { listChallengeScores } from '../database/challengeRunRepository';
import { getTotals } from '../database/hourlyStatisticsRepository';
import { calculateQuota, getAccessTier, type Quota } from '../domain/quota';
import { getEarliestTimestamp } from '../domain/timestamp';
import { getToday } from './localTime';
import { getProfile } from './profile';
import type { Services } from './services';

/** Returns the earlier of the account's and this device's trial start. */
export async function getTrialStart(services: Services): Promise<string | null> {
  const profile = await getProfile(services);
  return getEarliestTimestamp([
    profile.trialStartedAt,
    services.settings.getState().trialStartedAt,
  ]);
}

/** Usage is counted from the day's answers and runs, so it cannot drift from them. */
export async function getQuota(services: Services): Promise<Quota> {
  const { database, clock, settings } = services;
  const today = getToday(clock);
  const [trialStartedAt, totals, challengeScores] = await Promise.all([
    getTrialStart(services),
    getTotals(database, today, today),
    listChallengeScores(database, today),
  ]);
  const tier = getAccessTier(trialStartedAt, settings.getState().entitlement, clock.getEpochMs());
  return calculateQuota(tier, {
    cardsUsed: totals.reviewCount,
    challengesUsed: challengeScores.length,
  });
}
