import type { LocalDate } from './calendar';
import type { SubjectId } from './catalog';

export interface Profile {
  nickname: string | null;
  examDate: LocalDate | null;
  preferredSubjectIds: SubjectId[];
  newCardsPerDay: number;
  /** The earliest trial start among the account's devices. */
  trialStartedAt: string | null;
  /** IANA name. The server uses it to date the nightly study plan. */
  timeZone: string | null;
  /** 'HH:mm' for the morning theory, the lunch challenge and the evening review. */
  reminderTimes: [string, string, string];
}

export const DEFAULT_PROFILE: Profile = {
  nickname: null,
  examDate: null,
  preferredSubjectIds: [],
  newCardsPerDay: 30,
  trialStartedAt: null,
  timeZone: null,
  reminderTimes: ['07:30', '12:30', '20:00'],
};

export const NEW_CARDS_PER_DAY_OPTIONS = [0, 5, 10, 15, 20, 30, 50, 100];
