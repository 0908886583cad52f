import { sumBy } from 'es-toolkit/math';
import { listChallengeScores, type ChallengeScore } from '../database/challengeRunRepository';
import { countStreakDays, getTotals } from '../database/hourlyStatisticsRepository';
import { listRetentionGroups } from '../database/queueRepository';
import type { AnswerTotals } from '../domain/answerTotals';
import type { Language } from '../domain/catalog';
import { countQueuedCards, limitQueueSize, type QueueSize } from '../domain/queue';
import { calculateMemoryStrength } from '../domain/retention';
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
  /** Cut to the remaining quota. */
  queueSize: QueueSize;
  finalReview: FinalReview | null;
  routine: RoutineProgress;
  dailyTheory: TheoryDetail | null;
  /** Today's best run that has an answer. */
  bestChallengeScore: ChallengeScore | null;
  todayTotals: AnswerTotals;
  streakDays: number;
  memory: MemorySummary;
}

async function getMemorySummary({ database, clock }: Services): Promise<MemorySummary> {
  const today = getToday(clock);
  const groups = await listRetentionGroups(database);
  const studiedCardCount = sumBy(groups, group => group.cardCount);
  const totalStrength = sumBy(
    groups,
    group => group.cardCount * calculateMemoryStrength(group, today),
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
  const today = getToday(services.clock);
  const [queueStatus, finalReview, dailyTheory, challengeScores, todayTotals, streakDays, memory] =
    await Promise.all([
      getQueueStatus(services),
      getFinalReview(services),
      getDailyTheory(services, language),
      listChallengeScores(services.database, today),
      getTotals(services.database, today, today),
      getStreakDays(services),
      getMemorySummary(services),
    ]);
  const bestChallengeScore = challengeScores.find(score => score.answeredCount > 0) ?? null;
  const queueSize = limitQueueSize(queueStatus.queueSize, queueStatus.quota.remainingCardCount);
  const routine = {
    isTheoryDone: dailyTheory?.lastReadOn === today,
    isChallengeDone: bestChallengeScore !== null,
    isReviewDone: countQueuedCards(queueSize) === 0,
  };
  return {
    ...queueStatus,
    queueSize,
    finalReview,
    routine,
    dailyTheory,
    bestChallengeScore,
    todayTotals,
    streakDays,
    memory,
  };
}
