import { sumBy } from 'es-toolkit/math';
import { countStreakDays } from '../database/hourlyStatisticsRepository';
import { listRetentionGroups } from '../database/queueRepository';
import type { Language } from '../domain/catalog';
import type { ChallengeScore } from '../domain/challenge';
import { countQueuedCards } from '../domain/queue';
import { calculateRetention } from '../domain/retention';
import { getFinalReview, type FinalReview } from './finalReview';
import { getToday } from './localTime';
import { getQueueStatus, type QueueStatus } from './reviewQueue';
import type { Services } from './services';
import { getDailyTheory, type TheoryDetail } from './theories';

export interface MemorySummary {
  studiedCardCount: number;
  /** From 0 to 1; null until a card has been studied. */
  meanStrength: number | null;
}

export interface RoutineProgress {
  isTheoryDone: boolean;
  isChallengeDone: boolean;
  isReviewDone: boolean;
}

export interface HomeSummary extends QueueStatus {
  finalReview: FinalReview | null;
  routine: RoutineProgress;
  dailyTheory: TheoryDetail | null;
  /** Today's best run that has an answer. */
  bestChallengeScore: ChallengeScore | null;
  streakDays: number;
  memory: MemorySummary;
}

async function getMemorySummary({ database, clock }: Services): Promise<MemorySummary> {
  const groups = await listRetentionGroups(database, getToday(clock));
  const studiedCardCount = sumBy(groups, group => group.cardCount);
  const totalStrength = sumBy(
    groups,
    group => group.cardCount * calculateRetention(group.elapsedRatio, 1),
  );
  return {
    studiedCardCount,
    meanStrength: studiedCardCount === 0 ? null : totalStrength / studiedCardCount,
  };
}

export function getStreakDays({ database, clock }: Services): Promise<number> {
  return countStreakDays(database, getToday(clock));
}

export async function getHomeSummary(services: Services, language: Language): Promise<HomeSummary> {
  const [queueStatus, dailyTheory, streakDays, memory] = await Promise.all([
    getQueueStatus(services),
    getDailyTheory(services, language),
    getStreakDays(services),
    getMemorySummary(services),
  ]);
  const { challengeScores, queueSize } = queueStatus;
  const finalReview = await getFinalReview(services, queueStatus);
  const bestChallengeScore = challengeScores.find(score => score.answeredCount > 0) ?? null;
  const routine = {
    isTheoryDone: dailyTheory?.lastReadOn === getToday(services.clock),
    isChallengeDone: bestChallengeScore !== null,
    isReviewDone: countQueuedCards(queueSize) === 0,
  };
  return {
    ...queueStatus,
    finalReview,
    routine,
    dailyTheory,
    bestChallengeScore,
    streakDays,
    memory,
  };
}
