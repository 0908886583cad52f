import type { LocalDate } from './calendar';
import { isMiss, sortEffectiveLogs, type ReviewLog } from './reviewLog';
import { getNextSchedule, isDue, NEW_SCHEDULE, type Grade, type Schedule } from './scheduler';
import { INITIAL_WEAK_FLAG_STATE, updateWeakFlag } from './weakFlag';

/** The `first…` and `last…` fields describe self-grades, and are null until there is one. */
export interface CardState extends Schedule {
  cardId: string;
  lastGrade: Grade | null;
  lastReviewedAt: string | null;
  firstReviewedOn: LocalDate | null;
  lastReviewedOn: LocalDate | null;
  /** The date of the latest grade given while the card was due. */
  lastDueReviewOn: LocalDate | null;
  isWeak: boolean;
  /** Lapses plus missed challenge answers. */
  missCount: number;
}

/** Derives a card's state from all of its logs, given in any order. */
export function replayLogs(cardId: string, logs: ReviewLog[]): CardState {
  const effectiveLogs = sortEffectiveLogs(logs);
  let schedule = NEW_SCHEDULE;
  let weakFlag = INITIAL_WEAK_FLAG_STATE;
  let lastDueReviewOn: LocalDate | null = null;
  for (const log of effectiveLogs) {
    if (log.mode !== 'challenge') {
      lastDueReviewOn = isDue(schedule, log.localDate) ? log.localDate : lastDueReviewOn;
      schedule = getNextSchedule(schedule, log.grade, log.localDate);
    }
    weakFlag = updateWeakFlag(weakFlag, log, schedule.lapses);
  }

  const selfGrades = effectiveLogs.filter(log => log.mode !== 'challenge');
  const lastSelfGrade = selfGrades.at(-1);
  return {
    cardId,
    ...schedule,
    lastGrade: lastSelfGrade?.grade ?? null,
    lastReviewedAt: lastSelfGrade?.at ?? null,
    firstReviewedOn: selfGrades.at(0)?.localDate ?? null,
    lastReviewedOn: lastSelfGrade?.localDate ?? null,
    lastDueReviewOn,
    isWeak: weakFlag.isWeak,
    missCount: effectiveLogs.filter(isMiss).length,
  };
}
