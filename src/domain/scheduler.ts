import { addDays, countDaysBetween, type LocalDate } from './calendar';

export const GRADE = { dontKnow: 0, unsure: 1, knewIt: 2, perfect: 3 } as const;
export type GradeName = keyof typeof GRADE;
export type Grade = (typeof GRADE)[GradeName];

/** Indexed by grade. */
export const GRADE_NAMES = ['dontKnow', 'unsure', 'knewIt', 'perfect'] as const;

export interface Schedule {
  ef: number;
  reps: number;
  intervalDays: number;
  lapses: number;
  /** Null until the card's first self-grade. */
  dueAt: LocalDate | null;
}

export interface GradedSchedule extends Schedule {
  dueAt: LocalDate;
}

export const NEW_SCHEDULE: Schedule = { ef: 2.5, reps: 0, intervalDays: 0, lapses: 0, dueAt: null };
export const MASTERED_INTERVAL_DAYS = 21;

const QUALITY_BY_GRADE = [1, 3, 4, 5] as const;
const MIN_EF_HUNDREDTHS = 130;
const MAX_INTERVAL_DAYS = 3650;

// The ease factor is computed in integer hundredths: floating-point error changes rounded intervals.
function calculateEfHundredths(ef: number, grade: Grade): number {
  const qualityGap = 5 - QUALITY_BY_GRADE[grade];
  const change = 10 - qualityGap * (8 + qualityGap * 2);
  return Math.max(MIN_EF_HUNDREDTHS, Math.round(ef * 100) + change);
}

function calculateInterval(reps: number, previousInterval: number, efHundredths: number): number {
  if (reps <= 1) {
    return 1;
  }
  if (reps === 2) {
    return 6;
  }
  return Math.min(MAX_INTERVAL_DAYS, Math.round((previousInterval * efHundredths) / 100));
}

/** Applies one SM-2 step, whether or not the card is due. */
export function applyGrade(schedule: Schedule, grade: Grade, today: LocalDate): GradedSchedule {
  const isLapse = grade === GRADE.dontKnow;
  const efHundredths = calculateEfHundredths(schedule.ef, grade);
  const reps = isLapse ? 0 : schedule.reps + 1;
  const intervalDays = calculateInterval(reps, schedule.intervalDays, efHundredths);
  return {
    ef: efHundredths / 100,
    reps,
    intervalDays,
    lapses: schedule.lapses + (isLapse ? 1 : 0),
    dueAt: addDays(today, intervalDays),
  };
}

/** A card scheduled from a date after tomorrow was graded under a wrong clock, and is also due. */
export function isDue(
  { dueAt, intervalDays }: Pick<Schedule, 'dueAt' | 'intervalDays'>,
  today: LocalDate,
): boolean {
  return dueAt !== null && (dueAt <= today || countDaysBetween(today, dueAt) > intervalDays + 1);
}

/** Returns the schedule after a self-grade. A pass before the due date leaves it unchanged. */
export function getNextSchedule(
  schedule: Schedule,
  grade: Grade,
  today: LocalDate,
): GradedSchedule {
  const { dueAt } = schedule;
  const isEarlyPass = dueAt !== null && grade !== GRADE.dontKnow && !isDue(schedule, today);
  return isEarlyPass ? { ...schedule, dueAt } : applyGrade(schedule, grade, today);
}

export function getMaxGrade(hintsUsed: number): Grade {
  return hintsUsed > 0 ? GRADE.knewIt : GRADE.perfect;
}
