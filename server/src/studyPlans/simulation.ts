import { apportionCount, sumValues } from './apportion.js';
import type { SubjectProgress } from './subjectProgress.js';
import { SubjectWorkload, type TargetCounts } from './subjectWorkload.js';

const MAX_CARDS_PER_DAY = 150;
// Every new card is due again the next day, so more than half a day's cards cannot be sustained.
const MAX_NEW_CARDS_PER_DAY = MAX_CARDS_PER_DAY / 2;
const MIN_NEW_CARDS_PER_DAY = 10;
const BACKLOG_SPREAD_DAYS = 7;
const MIN_BACKLOG_SHARE = 30;
// The reviews of about 8,500 cards fill every day, so more cards would be simulated up to any date.
const MAX_SIMULATED_DAYS = 5 * 365;

/** Each count of days starts from today. */
export interface Timeline {
  daysUntilExam: number;
  daysUntilFinalReview: number;
  /** The days in which an on-track plan finishes the unseen cards. */
  daysUntilDeadline: number;
  listedDayCount: number;
}

interface Strategy {
  /** New cards as a multiple of the even pace to the deadline. Above 1, they are front-loaded. */
  paceFactor: number;
  isPriorityFirst: boolean;
}

export interface SimulatedTarget {
  progress: SubjectProgress;
  counts: TargetCounts;
  /** At the start of the day. */
  unseenCount: number;
}

export interface Simulation {
  days: SimulatedTarget[][];
  leftOutCardCount: number;
  /** -1 when no day has a new card. */
  lastNewCardDayIndex: number;
}

function countUnseenCards(workloads: SubjectWorkload[]): number[] {
  return workloads.map(workload => sumValues(workload.unseenCounts));
}

function calculateBacklogShare(backlogCount: number, remainingDayCount: number): number {
  return Math.max(
    MIN_BACKLOG_SHARE,
    Math.ceil(backlogCount / Math.min(BACKLOG_SPREAD_DAYS, remainingDayCount)),
  );
}

function calculateNewCardPace(
  unseenCount: number,
  remainingDayCount: number,
  paceFactor: number,
): number {
  const pace = Math.ceil((paceFactor * unseenCount) / Math.max(1, remainingDayCount));
  return Math.min(MAX_NEW_CARDS_PER_DAY, Math.max(MIN_NEW_CARDS_PER_DAY, pace));
}

function apportionByPriority(
  total: number,
  workloads: SubjectWorkload[],
  weights: number[],
): number[] {
  let newCounts = workloads.map(() => 0);
  for (const priorityIndex of [0, 1, 2]) {
    const unseenCounts = workloads.map(workload => workload.unseenCounts[priorityIndex] ?? 0);
    const shares = apportionCount(total - sumValues(newCounts), unseenCounts, weights);
    newCounts = newCounts.map((count, index) => count + (shares[index] ?? 0));
  }
  return newCounts;
}

/** Fills the day with its due cards, then a share of the backlog, then new cards. */
function simulateDay(
  workloads: SubjectWorkload[],
  dayIndex: number,
  timeline: Timeline,
  strategy: Strategy,
): SimulatedTarget[] {
  const isFinalReview = dayIndex >= timeline.daysUntilFinalReview;
  const weights = workloads.map(workload => workload.weight);
  let capacity = isFinalReview ? Infinity : MAX_CARDS_PER_DAY;

  const reviewCounts = apportionCount(
    capacity,
    workloads.map(workload => workload.startDay(dayIndex)),
    weights,
  );
  capacity -= sumValues(reviewCounts);

  const overdueCounts = workloads.map(workload => workload.backlogCount);
  const backlogShare = calculateBacklogShare(
    sumValues(overdueCounts),
    timeline.daysUntilExam - dayIndex,
  );
  const backlogCounts = apportionCount(Math.min(capacity, backlogShare), overdueCounts, weights);
  capacity -= sumValues(backlogCounts);

  const unseenCounts = countUnseenCards(workloads);
  const pace = calculateNewCardPace(
    sumValues(unseenCounts),
    timeline.daysUntilDeadline - dayIndex,
    strategy.paceFactor,
  );
  const newTotal = isFinalReview ? 0 : Math.min(capacity, pace);
  const newCounts = strategy.isPriorityFirst
    ? apportionByPriority(newTotal, workloads, weights)
    : apportionCount(newTotal, unseenCounts, weights);

  return workloads.map((workload, index) => ({
    progress: workload.progress,
    unseenCount: unseenCounts[index] ?? 0,
    counts: workload.finishDay(
      dayIndex,
      reviewCounts[index] ?? 0,
      backlogCounts[index] ?? 0,
      newCounts[index] ?? 0,
    ),
  }));
}

/** Simulates the listed days, and further days for as long as they can introduce unseen cards. */
export function simulatePlan(
  subjects: SubjectProgress[],
  timeline: Timeline,
  strategy: Strategy,
): Simulation {
  const workloads = subjects.map(progress => new SubjectWorkload(progress));
  const days: SimulatedTarget[][] = [];
  let unseenCount: number;
  do {
    days.push(simulateDay(workloads, days.length, timeline, strategy));
    unseenCount = sumValues(countUnseenCards(workloads));
  } while (
    days.length < timeline.listedDayCount ||
    (unseenCount > 0 && days.length < Math.min(timeline.daysUntilFinalReview, MAX_SIMULATED_DAYS))
  );
  return {
    days,
    leftOutCardCount: unseenCount,
    lastNewCardDayIndex: days.findLastIndex(targets =>
      targets.some(target => target.counts.newCount > 0),
    ),
  };
}
