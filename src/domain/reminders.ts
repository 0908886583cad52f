import { addDays, convertToLocalTime, listDates, MS_PER_DAY } from './calendar';
import { convertToEpochMs, type ClockTime } from './clockTime';

/** In the order of `Profile.reminderTimes`. */
export const ROUTINE_TASKS = ['theory', 'challenge', 'review'] as const;

const REMINDER_KINDS = [...ROUTINE_TASKS, 'goldenHour'] as const;
const SCHEDULED_DAY_COUNT = 7;

// The system rejects a trigger whose time passes while it is being scheduled.
const MIN_LEAD_TIME_MS = 2000;

export type RoutineTask = (typeof ROUTINE_TASKS)[number];
export type ReminderKind = (typeof REMINDER_KINDS)[number];

export interface DailyReminder {
  kind: ReminderKind;
  time: ClockTime;
  isDoneToday: boolean;
}

export interface ReminderTrigger {
  /** The same in every rebuild, for example 'theory/2027-03-02/07:30'. */
  id: string;
  kind: ReminderKind;
  epochMs: number;
}

/** Lists the one-time triggers of `reminders` in the 7 days after `nowMs`. */
export function listReminderTriggers(
  reminders: DailyReminder[],
  nowMs: number,
  getUtcOffsetMinutes: (epochMs: number) => number,
): ReminderTrigger[] {
  const today = convertToLocalTime(nowMs, getUtcOffsetMinutes(nowMs)).localDate;
  const endMs = nowMs + SCHEDULED_DAY_COUNT * MS_PER_DAY;
  return listDates(today, addDays(today, SCHEDULED_DAY_COUNT))
    .flatMap(date =>
      reminders
        .filter(({ isDoneToday }) => date !== today || !isDoneToday)
        .map(({ kind, time }) => ({
          id: `${kind}/${date}/${time}`,
          kind,
          epochMs: convertToEpochMs(date, time, getUtcOffsetMinutes),
        })),
    )
    .filter(({ epochMs }) => epochMs > nowMs + MIN_LEAD_TIME_MS && epochMs <= endMs);
}

export function findReminderKind(triggerId: string): ReminderKind | null {
  return REMINDER_KINDS.find(kind => triggerId.startsWith(`${kind}/`)) ?? null;
}
