import { orderBy } from 'es-toolkit/array';
import { listSubjectTotals } from '../../database/hourlyStatisticsRepository';
import { listMostMissedCards, type MissedCard } from '../../database/missedCardRepository';
import type { Language, SubjectId } from '../../domain/catalog';
import { getPeriod } from '../../domain/period';
import { getToday } from '../localTime';
import { getProfile } from '../profile';
import type { Services } from '../services';
import { getPeriodStatistics, type PeriodStatistics } from '../statistics';

interface SubjectAccuracy {
  subjectId: SubjectId;
  /** From 0 to 1. */
  accuracy: number;
  answerCount: number;
}

export interface WeeklyReport extends PeriodStatistics {
  /** 0 for this week, -1 for last week, and so on. */
  weekOffset: number;
  nickname: string | null;
  /** Most accurate first. */
  subjects: SubjectAccuracy[];
  missedCards: MissedCard[];
}

export async function getWeeklyReport(
  services: Services,
  weekOffset: number,
  language: Language,
): Promise<WeeklyReport> {
  const { database, clock } = services;
  const week = getPeriod('week', getToday(clock), weekOffset);
  const [statistics, { nickname }, subjectTotals, missedCards] = await Promise.all([
    getPeriodStatistics(services, week),
    getProfile(services),
    listSubjectTotals(database, week.startDate, week.endDate),
    listMostMissedCards(database, week, language),
  ]);
  const subjects = subjectTotals.map(({ subjectId, answerCount, correctCount }) => ({
    subjectId,
    accuracy: correctCount / answerCount,
    answerCount,
  }));
  return {
    ...statistics,
    weekOffset,
    nickname,
    subjects: orderBy(subjects, ['accuracy', 'answerCount'], ['desc', 'desc']),
    missedCards,
  };
}

/** Returns the last finished week, or this week when the last one has no answer. */
export async function getDefaultWeeklyReport(
  services: Services,
  language: Language,
): Promise<WeeklyReport> {
  const lastWeekReport = await getWeeklyReport(services, -1, language);
  return lastWeekReport.totals.answerCount > 0
    ? lastWeekReport
    : getWeeklyReport(services, 0, language);
}
