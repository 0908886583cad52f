import { sumValues } from './apportion.js';

export const ASSUMED_RECALL_RATE = 0.85;

/**
 * The days until the next review, indexed by a card's consecutive passes. They assume an ease factor
 * of 1.9: lapses lower it, and the cards that lapse make up most of the load.
 */
const INTERVAL_DAYS_BY_REPS = [1, 1, 6, 11, 21, 40, 76, 144];
const MAX_REPS = INTERVAL_DAYS_BY_REPS.length - 1;

/** Expected, and so fractional, numbers of cards, indexed by consecutive passes. */
type CountsByReps = number[];

function createCounts(): CountsByReps {
  return INTERVAL_DAYS_BY_REPS.map(() => 0);
}

function addCount(counts: CountsByReps, reps: number, count: number): void {
  const index = Math.min(reps, MAX_REPS);
  counts[index] = (counts[index] ?? 0) + count;
}

/**
 * Estimates the reviews that studying one subject generates on later days. This is a load model
 * of an average learner, and schedules no card: SM-2 exists only in the app.
 */
export class ReviewForecast {
  private readonly followUpsByDay: (CountsByReps | undefined)[] = [];
  private readonly pendingCounts = createCounts();
  private roundingError = 0;

  /** Adds a card that its real schedule makes due. */
  addDueCard(reps: number): void {
    addCount(this.pendingCounts, reps, 1);
  }

  /** Makes the day's estimated reviews pending, and returns their whole number. */
  collectFollowUps(dayIndex: number): number {
    const followUps = this.followUpsByDay[dayIndex] ?? [];
    followUps.forEach((count, reps) => addCount(this.pendingCounts, reps, count));
    const exactCount = sumValues(followUps) + this.roundingError;
    const roundedCount = Math.max(0, Math.round(exactCount));
    this.roundingError = exactCount - roundedCount;
    return roundedCount;
  }

  recordStudy(dayIndex: number, reviewedFraction: number, newCount: number): void {
    let studiedTotal = 0;
    for (let reps = 0; reps <= MAX_REPS; reps += 1) {
      const pendingCount = this.pendingCounts[reps] ?? 0;
      const studiedCount = pendingCount * reviewedFraction + (reps === 0 ? newCount : 0);
      this.pendingCounts[reps] = pendingCount * (1 - reviewedFraction);
      this.addFollowUps(dayIndex, reps + 1, studiedCount * ASSUMED_RECALL_RATE);
      studiedTotal += studiedCount;
    }
    this.addFollowUps(dayIndex, 0, studiedTotal * (1 - ASSUMED_RECALL_RATE));
  }

  private addFollowUps(dayIndex: number, reps: number, count: number): void {
    const dueDayIndex = dayIndex + (INTERVAL_DAYS_BY_REPS[Math.min(reps, MAX_REPS)] ?? 1);
    this.followUpsByDay[dueDayIndex] ??= createCounts();
    addCount(this.followUpsByDay[dueDayIndex], reps, count);
  }
}
