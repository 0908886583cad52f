import { countDaysBetween } from '../calendar.js';

const MIN_ATTEMPT_COUNT = 10;

export interface PlannerCard {
  subjectId: string;
  /** The theory's priority, from 1 (highest) to 3. */
  priority: number;
  /** Null when the card was never self-graded. */
  dueAt: string | null;
  intervalDays: number;
  reps: number;
  /** Whether the card was self-graded today, for the first time or again. */
  todayActivity: 'none' | 'introduced' | 'reviewed';
}

/** A subject's answers of the last 30 days. */
export interface AnswerTotals {
  subjectId: string;
  attemptCount: number;
  correctCount: number;
}

/** A subject at the start of today, so that recalculating at noon does not add a second day's work. */
export interface SubjectProgress {
  subjectId: string;
  weakness: number | null;
  cardCount: number;
  /** Indexed by priority - 1. */
  unseenCounts: number[];
  /** The `reps` of each card that was due before today. */
  backlogReps: number[];
  /** The `reps` of each other card, by days from today to its due date. */
  dueRepsByDay: Map<number, number[]>;
}

function calculateWeakness(totals: AnswerTotals | undefined): number | null {
  if (!totals || totals.attemptCount < MIN_ATTEMPT_COUNT) {
    return null;
  }
  return (totals.attemptCount - totals.correctCount) / totals.attemptCount;
}

export function isUnseenAtDayStart(card: PlannerCard): boolean {
  return card.dueAt === null || card.todayActivity === 'introduced';
}

function addDueCard(progress: SubjectProgress, dayIndex: number, reps: number): void {
  const dueReps = progress.dueRepsByDay.get(dayIndex) ?? [];
  dueReps.push(reps);
  progress.dueRepsByDay.set(dayIndex, dueReps);
}

function addCard(progress: SubjectProgress, card: PlannerCard, today: string): void {
  progress.cardCount += 1;
  if (isUnseenAtDayStart(card)) {
    progress.unseenCounts[card.priority - 1] = (progress.unseenCounts[card.priority - 1] ?? 0) + 1;
    return;
  }
  if (card.todayActivity === 'reviewed') {
    addDueCard(progress, 0, Math.max(0, card.reps - 1));
    return;
  }
  const dayIndex = countDaysBetween(today, card.dueAt ?? today);
  // A card scheduled from a date after tomorrow was graded with a wrong clock, and counts as due.
  const isScheduledFromFuture = dayIndex - card.intervalDays > 1;
  if (dayIndex < 0) {
    progress.backlogReps.push(card.reps);
  } else {
    addDueCard(progress, isScheduledFromFuture ? 0 : dayIndex, card.reps);
  }
}

/** Weakest first, then by id, so that ties break the same way for any order of `cards`. */
export function summarizeSubjects(
  cards: PlannerCard[],
  answerTotals: AnswerTotals[],
  today: string,
): SubjectProgress[] {
  const progressBySubject = new Map<string, SubjectProgress>();
  for (const card of cards) {
    const { subjectId } = card;
    const progress = progressBySubject.get(subjectId) ?? {
      subjectId,
      weakness: calculateWeakness(answerTotals.find(totals => totals.subjectId === subjectId)),
      cardCount: 0,
      unseenCounts: [0, 0, 0],
      backlogReps: [],
      dueRepsByDay: new Map(),
    };
    addCard(progress, card, today);
    progressBySubject.set(subjectId, progress);
  }
  return [...progressBySubject.values()].sort(
    (left, right) =>
      (right.weakness ?? 0) - (left.weakness ?? 0) || left.subjectId.localeCompare(right.subjectId),
  );
}
