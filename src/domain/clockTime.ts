import { MS_PER_DAY, MS_PER_MINUTE, type LocalDate } from './calendar';

/** A wall-clock time, as 'HH:mm'. */
export type ClockTime = string;

export function createClockTime(hour: number, minute: number): ClockTime {
  return [hour, minute].map(value => String(value).padStart(2, '0')).join(':');
}

export function parseClockTime(time: ClockTime): { hour: number; minute: number } {
  const [hour, minute] = time.split(':').map(Number);
  return { hour, minute };
}

/**
 * A time that daylight saving repeats resolves to its first occurrence. A time that it skips moves
 * forward by the length of the gap.
 */
export function convertToEpochMs(
  date: LocalDate,
  time: ClockTime,
  getUtcOffsetMinutes: (epochMs: number) => number,
): number {
  const wallClockMs = Date.parse(`${date}T${time}:00Z`);
  const getOffsetMs = (epochMs: number): number => getUtcOffsetMinutes(epochMs) * MS_PER_MINUTE;
  const candidates = [-MS_PER_DAY, MS_PER_DAY].map(
    shiftMs => wallClockMs - getOffsetMs(wallClockMs + shiftMs),
  );
  return (
    candidates.find(epochMs => epochMs + getOffsetMs(epochMs) === wallClockMs) ?? candidates[0]
  );
}
