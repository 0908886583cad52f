import type { LocalTime } from './calendar';
import { GRADE, type Grade } from './scheduler';

/** The modes in which the learner grades their own recall. */
export type ReviewMode = 'review' | 'weak' | 'theory';

export const MAX_MS_TAKEN = 120_000;

/** Immutable, except that `isVoided` and `isMarkedWeak` may change from false to true. */
export interface ReviewLog extends LocalTime {
  id: string;
  cardId: string;
  /** A challenge answer has `knewIt` when correct and `dontKnow` otherwise. */
  grade: Grade;
  mode: ReviewMode | 'challenge';
  /** Null when the learner revealed the answer without giving one. */
  correct: boolean | null;
  hintsUsed: number;
  msTaken: number;
  /** ISO 8601 UTC instant with milliseconds. */
  at: string;
  isVoided: boolean;
  isMarkedWeak: boolean;
}

export function isMiss(log: ReviewLog): boolean {
  return log.mode === 'challenge'
    ? !log.correct || log.hintsUsed > 0
    : log.grade === GRADE.dontKnow;
}

/** Returns the union by id with OR on the flags, so order and repetition do not matter. */
export function mergeLogs(logs: ReviewLog[]): ReviewLog[] {
  const logsById = new Map<string, ReviewLog>();
  for (const log of logs) {
    const knownLog = logsById.get(log.id) ?? log;
    logsById.set(log.id, {
      ...knownLog,
      isVoided: knownLog.isVoided || log.isVoided,
      isMarkedWeak: knownLog.isMarkedWeak || log.isMarkedWeak,
    });
  }
  return [...logsById.values()];
}

/** Returns the logs that are not voided, in `(at, id)` order. */
export function sortEffectiveLogs(logs: ReviewLog[]): ReviewLog[] {
  return logs
    .filter(log => !log.isVoided)
    .sort((first, second) => {
      const isFirstEarlier = first.at === second.at ? first.id < second.id : first.at < second.at;
      return isFirstEarlier ? -1 : 1;
    });
}
