import { ASSUMED_RECALL_RATE, ReviewForecast } from './reviewForecast.js';
import type { StudyPlanTarget } from './schemas.js';
import type { SubjectProgress } from './subjectProgress.js';

/** A subject with 50% wrong answers weighs twice as much as one with none. */
const WEAKNESS_WEIGHT = 2;

export type TargetCounts = Omit<StudyPlanTarget, 'subjectId' | 'reason' | 'wrongPercent'>;

/** One subject's outstanding cards while a plan is simulated day by day. */
export class SubjectWorkload {
  readonly weight: number;
  /** Indexed by priority - 1. */
  unseenCounts: number[];
  backlogCount: number;
  private dueCount = 0;
  private followUpCount = 0;
  private readonly forecast = new ReviewForecast();

  constructor(readonly progress: SubjectProgress) {
    this.weight = 1 + WEAKNESS_WEIGHT * (progress.weakness ?? 1 - ASSUMED_RECALL_RATE);
    this.unseenCounts = progress.unseenCounts;
    this.backlogCount = progress.backlogReps.length;
    progress.backlogReps.forEach(reps => this.forecast.addDueCard(reps));
  }

  /** Returns the number of reviews, real and estimated, that fall due on the day. */
  startDay(dayIndex: number): number {
    const dueReps = this.progress.dueRepsByDay.get(dayIndex) ?? [];
    dueReps.forEach(reps => this.forecast.addDueCard(reps));
    this.dueCount = dueReps.length;
    this.followUpCount = this.forecast.collectFollowUps(dayIndex);
    return this.dueCount + this.followUpCount;
  }

  /** The day's reviews beyond `reviewCount` carry over into the backlog. */
  finishDay(
    dayIndex: number,
    reviewCount: number,
    backlogCount: number,
    newCount: number,
  ): TargetCounts {
    const pendingCount = this.dueCount + this.followUpCount + this.backlogCount;
    const reviewedCount = reviewCount + backlogCount;
    this.forecast.recordStudy(
      dayIndex,
      pendingCount === 0 ? 1 : reviewedCount / pendingCount,
      newCount,
    );
    this.backlogCount = pendingCount - reviewedCount;
    this.removeUnseenCards(newCount);
    const dueCount = Math.min(this.dueCount, reviewCount);
    return {
      targetCards: reviewedCount + newCount,
      dueCount,
      backlogCount,
      newCount,
      followUpCount: reviewCount - dueCount,
    };
  }

  /** In priority order, as the app presents a subject's new cards. */
  private removeUnseenCards(count: number): void {
    let remainingCount = count;
    this.unseenCounts = this.unseenCounts.map(unseenCount => {
      const removedCount = Math.min(unseenCount, remainingCount);
      remainingCount -= removedCount;
      return unseenCount - removedCount;
    });
  }
}
