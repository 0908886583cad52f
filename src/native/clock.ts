import { memoize } from 'es-toolkit/function';
import { MS_PER_MINUTE } from '../domain/calendar';
import type { Clock } from '../types/device';

// React Native defines this global but publishes no type for it.
declare const performance: { now(): number };

const getDateTimeFormat = memoize(
  (timeZone: string) =>
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
      hour12: false,
    }),
);

export function calculateUtcOffsetMinutes(epochMs: number, timeZone: string): number {
  const localText = getDateTimeFormat(timeZone).format(epochMs);
  const [month, day, year, hour, minute] = localText.split(/\D+/).map(Number);
  // Some engines format the first hour of a day as 24.
  const localMs = Date.UTC(year, month - 1, day, hour % 24, minute);
  return localMs / MS_PER_MINUTE - Math.floor(epochMs / MS_PER_MINUTE);
}

/** `getTimeZone` returns the system's current IANA time zone. */
export function createClock(getTimeZone: () => string): Clock {
  const launchTimeZone = getTimeZone();
  return {
    getEpochMs: () => Date.now(),
    getMonotonicMs: () => performance.now(),
    getUtcOffsetMinutes(epochMs = Date.now()) {
      const timeZone = getTimeZone();
      // In Hermes, Date keeps the offset of the time zone in which the process started.
      return timeZone === launchTimeZone
        ? -new Date(epochMs).getTimezoneOffset()
        : calculateUtcOffsetMinutes(epochMs, timeZone);
    },
    getTimeZone,
  };
}
