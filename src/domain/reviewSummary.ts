import { sumBy } from 'es-toolkit/math';
import { countDaysBetween, type LocalDate } from './calendar';
import type { ReviewLog } from './reviewLog';
import { GRADE, GRADE_NAMES } from './scheduler';

export interface GradedCard {
  log: ReviewLog;
  dueAt: LocalDate;
}

export interface DueGroup {
  firstDate: LocalDate;
  lastDate: LocalDate;
  cardCount: number;
}

interface ReviewSummary {
  /** Indexed by grade. */
  gradeCounts: number[];
  dueGroups: DueGroup[];
  missedCardIds: string[];
  msTaken: number;
}

const DUE_GROUP_DAY_RANGES = [
  [-Infinity, 1],
  [2, 7],
  [8, 30],
  [31, Infinity],
];

function groupDueDates(dueDates: LocalDate[], today: LocalDate): DueGroup[] {
  return DUE_GROUP_DAY_RANGES.map(([minDays, maxDays]) =>
    dueDates
      .filter(date => {
        const dayCount = countDaysBetween(today, date);
        return dayCount >= minDays && dayCount <= maxDays;
      })
      .sort(),
  )
    .filter(dates => dates.length > 0)
    .map(dates => ({
      firstDate: dates[0],
      lastDate: dates[dates.length - 1],
      cardCount: dates.length,
    }));
}

export function summarizeReview(gradedCards: GradedCard[], today: LocalDate): ReviewSummary {
  const logs = gradedCards.map(card => card.log);
  return {
    gradeCounts: GRADE_NAMES.map(name => logs.filter(log => log.grade === GRADE[name]).length),
    dueGroups: groupDueDates(
      gradedCards.map(card => card.dueAt),
      today,
    ),
    missedCardIds: logs.filter(log => log.grade === GRADE.dontKnow).map(log => log.cardId),
    msTaken: sumBy(logs, log => log.msTaken),
  };
}
