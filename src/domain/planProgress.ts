import { sortBy } from 'es-toolkit/array';
import { clamp, sumBy } from 'es-toolkit/math';
import type { SubjectId } from './catalog';
import type { CardCounts } from './queue';

/** The server's limit for a day before the final review. */
const MAX_CARDS_PER_DAY = 150;

type PlanReason =
  | 'weakest'
  | 'weak'
  | 'backlog'
  | 'highPriority'
  | 'mostlyUnseen'
  | 'newCards'
  | 'finalReview'
  | 'dueOnly';

interface PlanTarget {
  subjectId: string;
  /** Reviews and new cards together. */
  targetCards: number;
  newCount: number;
  reason: PlanReason;
  wrongPercent: number | null;
}

interface PlanDay {
  isFinalReview: boolean;
  targets: PlanTarget[];
}

export interface SubjectCardCounts extends CardCounts {
  subjectId: SubjectId;
  seenCount: number;
}

/** `dueCount` and `newCount` are the cards that are left. */
interface PlanCounts {
  doneCount: number;
  dueCount: number;
  newCount: number;
}

export interface TargetProgress extends PlanCounts, Pick<PlanTarget, 'reason' | 'wrongPercent'> {
  subjectId: SubjectId;
}

const EMPTY_TARGET = {
  targetCards: 0,
  newCount: 0,
  reason: 'dueOnly',
  wrongPercent: null,
} as const;

export function countRemainingCards({ dueCount, newCount }: PlanCounts): number {
  return dueCount + newCount;
}

export function countTargetCards(counts: PlanCounts): number {
  return counts.doneCount + countRemainingCards(counts);
}

export function sumPlanCounts(targets: PlanCounts[]): PlanCounts {
  return {
    doneCount: sumBy(targets, target => target.doneCount),
    dueCount: sumBy(targets, target => target.dueCount),
    newCount: sumBy(targets, target => target.newCount),
  };
}

function calculateTargetProgress(
  day: PlanDay,
  counts: SubjectCardCounts,
  minDueCount: number,
): TargetProgress {
  const { subjectId, introducedTodayCount, rescheduledTodayCount } = counts;
  const { targetCards, newCount, reason, wrongPercent } =
    day.targets.find(target => target.subjectId === subjectId) ?? EMPTY_TARGET;
  return {
    subjectId,
    reason,
    wrongPercent,
    doneCount: introducedTodayCount + rescheduledTodayCount,
    dueCount: clamp(targetCards - newCount - rescheduledTodayCount, minDueCount, counts.dueCount),
    newCount: clamp(newCount - introducedTodayCount, 0, counts.unseenCount),
  };
}

/**
 * Fits today's targets to the cards on this device, largest first. A cached day only estimates its
 * reviews, so every card that fell due today is included as long as the daily limit allows.
 */
export function calculateDayProgress(
  day: PlanDay,
  subjects: SubjectCardCounts[],
): TargetProgress[] {
  const extendedTargets = subjects.map(counts =>
    calculateTargetProgress(day, counts, counts.dueCount - counts.backlogCount),
  );
  const isWithinLimit =
    day.isFinalReview || sumBy(extendedTargets, countTargetCards) <= MAX_CARDS_PER_DAY;
  const targets = isWithinLimit
    ? extendedTargets
    : subjects.map(counts => calculateTargetProgress(day, counts, 0));
  return sortBy(
    targets.filter(target => countTargetCards(target) > 0),
    [target => -countTargetCards(target)],
  );
}

/** Returns the targets of a later day, with nothing done. */
export function listEstimatedTargets({ targets }: PlanDay): TargetProgress[] {
  return targets.map(({ subjectId, targetCards, newCount, reason, wrongPercent }) => ({
    subjectId: subjectId as SubjectId,
    reason,
    wrongPercent,
    doneCount: 0,
    dueCount: targetCards - newCount,
    newCount,
  }));
}

/** Takes the cards that fell due today before any backlog. `dueCards` are most overdue first. */
export function selectPlannedDueCards<Card extends { subjectId: SubjectId; dueAt: string }>(
  dueCards: Card[],
  targets: TargetProgress[],
  today: string,
): Card[] {
  const prioritizedCards = [
    ...dueCards.filter(card => card.dueAt >= today),
    ...dueCards.filter(card => card.dueAt < today),
  ];
  const selectedCards = new Set(
    targets.flatMap(({ subjectId, dueCount }) =>
      prioritizedCards.filter(card => card.subjectId === subjectId).slice(0, dueCount),
    ),
  );
  return dueCards.filter(card => selectedCards.has(card));
}
