import { listChallengeScores } from '../database/challengeRunRepository';
import { getTotals } from '../database/hourlyStatisticsRepository';
import type { AnswerTotals } from '../domain/answerTotals';
import type { ChallengeScore } from '../domain/challenge';
import type { Profile } from '../domain/profile';
import { calculateQuota, getAccessTier, type Quota } from '../domain/quota';
import { getEarliestTimestamp } from '../domain/timestamp';
import { getToday } from './localTime';
import { getProfile } from './profile';
import type { Services } from './services';

/** The quota with its inputs, so that a screen reads each of them once. */
export interface DailyStatus {
  profile: Profile;
  todayTotals: AnswerTotals;
  /** Today's runs, highest score first. */
  challengeScores: ChallengeScore[];
  quota: Quota;
}

function selectTrialStart({ settings }: Services, profile: Profile): string | null {
  return getEarliestTimestamp([profile.trialStartedAt, settings.getState().trialStartedAt]);
}

/** Returns the earlier of the account's and this device's trial start. */
export async function getTrialStart(services: Services): Promise<string | null> {
  return selectTrialStart(services, await getProfile(services));
}

/** Usage is counted from the day's answers and runs, so it cannot drift from them. */
export async function getDailyStatus(services: Services): Promise<DailyStatus> {
  const { database, clock, settings } = services;
  const today = getToday(clock);
  const [profile, todayTotals, challengeScores] = await Promise.all([
    getProfile(services),
    getTotals(database, today, today),
    listChallengeScores(database, today),
  ]);
  const trialStartedAt = selectTrialStart(services, profile);
  const tier = getAccessTier(trialStartedAt, settings.getState().entitlement, clock.getEpochMs());
  const quota = calculateQuota(tier, {
    cardsUsed: todayTotals.reviewCount,
    challengesUsed: challengeScores.length,
  });
  return { profile, todayTotals, challengeScores, quota };
}

export async function getQuota(services: Services): Promise<Quota> {
  return (await getDailyStatus(services)).quota;
}
