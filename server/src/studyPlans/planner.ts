import { addDays, countDaysBetween } from '../calendar.js';
import { sumValues } from './apportion.js';
import { selectReason, type ReasonContext } from './reasons.js';
import type { StudyPlan, StudyPlanDay } from './schemas.js';
import {
  simulatePlan,
  type SimulatedTarget,
  type Simulation,
  type Timeline,
} from './simulation.js';
import {
  isUnseenAtDayStart,
  summarizeSubjects,
  type AnswerTotals,
  type PlannerCard,
  type SubjectProgress,
} from './subjectProgress.js';

const MAX_FINAL_REVIEW_DAYS = 14;
const FINAL_REVIEW_DIVISOR = 5;
const DEADLINE_MARGIN_DAYS = 7;
// The plan is recalculated every night, and later days would only be estimates.
const MAX_LISTED_DAYS = 28;
// High enough that only the daily limits bound the new cards.
const MAX_PACE_FACTOR = 1000;
const PACE_FACTORS = [1.5, 2.5, MAX_PACE_FACTOR];

export interface PlannerInput {
  today: string;
  /** After `today`. */
  examDate: string;
  cards: PlannerCard[];
  answerTotals: AnswerTotals[];
  previousPlan?: Pick<StudyPlan, 'startDate' | 'examDate' | 'finalReviewStartDate'>;
}

type CalculatedPlan = Omit<StudyPlan, 'generatedAt' | 'trigger'>;

/**
 * A fifth of the time left recedes every night and would never arrive. So the previous plan's date
 * stays, unless it has arrived while cards are still unseen.
 */
function countDaysUntilFinalReview({ today, examDate, cards, previousPlan }: PlannerInput): number {
  if (previousPlan?.examDate === examDate && previousPlan.startDate <= today) {
    const dayCount = countDaysBetween(today, previousPlan.finalReviewStartDate);
    if (dayCount > 0 || !cards.some(isUnseenAtDayStart)) {
      return Math.max(0, dayCount);
    }
  }
  const daysUntilExam = countDaysBetween(today, examDate);
  return (
    daysUntilExam -
    Math.min(MAX_FINAL_REVIEW_DAYS, Math.floor(daysUntilExam / FINAL_REVIEW_DIVISOR))
  );
}

function createTimeline(input: PlannerInput): Timeline {
  const daysUntilExam = countDaysBetween(input.today, input.examDate);
  const daysUntilFinalReview = countDaysUntilFinalReview(input);
  return {
    daysUntilExam,
    daysUntilFinalReview,
    daysUntilDeadline: Math.max(0, daysUntilFinalReview - DEADLINE_MARGIN_DAYS),
    listedDayCount: Math.min(MAX_LISTED_DAYS, daysUntilExam),
  };
}

/** Returns the simulation with the lowest pace that finishes the unseen cards by the deadline. */
function findOnTrackSimulation(
  subjects: SubjectProgress[],
  timeline: Timeline,
): Simulation | undefined {
  for (const paceFactor of PACE_FACTORS) {
    const simulation = simulatePlan(subjects, timeline, { paceFactor, isPriorityFirst: false });
    if (
      simulation.leftOutCardCount === 0 &&
      simulation.lastNewCardDayIndex < timeline.daysUntilDeadline
    ) {
      return simulation;
    }
  }
  return undefined;
}

function createDay(
  date: string,
  simulatedTargets: SimulatedTarget[],
  context: ReasonContext,
): StudyPlanDay {
  const targets = simulatedTargets
    .filter(target => target.counts.targetCards > 0)
    .map(target => {
      const { subjectId, weakness } = target.progress;
      const wrongPercent = weakness === null ? null : Math.round(weakness * 100);
      return { subjectId, ...target.counts, reason: selectReason(target, context), wrongPercent };
    })
    .sort((left, right) => right.targetCards - left.targetCards);
  const targetCards = sumValues(targets.map(target => target.targetCards));
  return { date, isFinalReview: context.isFinalReview, targetCards, targets };
}

export function calculatePlan(input: PlannerInput): CalculatedPlan {
  const { today, examDate, cards, answerTotals } = input;
  const subjects = summarizeSubjects(cards, answerTotals, today);
  const timeline = createTimeline(input);
  const onTrackSimulation = findOnTrackSimulation(subjects, timeline);
  const isOnTrack = onTrackSimulation !== undefined;
  const { days, leftOutCardCount, lastNewCardDayIndex } =
    onTrackSimulation ??
    simulatePlan(subjects, timeline, { paceFactor: MAX_PACE_FACTOR, isPriorityFirst: true });
  const finishesUnseenCards = leftOutCardCount === 0 && lastNewCardDayIndex >= 0;
  return {
    startDate: today,
    examDate,
    finalReviewStartDate: addDays(today, timeline.daysUntilFinalReview),
    isOnTrack,
    totalCardCount: cards.length,
    seenCardCount: cards.filter(card => card.dueAt !== null).length,
    leftOutCardCount,
    allSeenDate: finishesUnseenCards ? addDays(today, lastNewCardDayIndex) : null,
    days: days.slice(0, timeline.listedDayCount).map((targets, dayIndex) =>
      createDay(addDays(today, dayIndex), targets, {
        weakestSubjectId: subjects[0]?.subjectId,
        isOnTrack,
        isFinalReview: dayIndex >= timeline.daysUntilFinalReview,
      }),
    ),
  };
}
