import { convertToLocalTime, type LocalDate, type LocalTime } from '../domain/calendar';
import type { Clock } from '../types/device';

export function getLocalTime(clock: Clock): LocalTime {
  return convertToLocalTime(clock.getEpochMs(), clock.getUtcOffsetMinutes());
}

export function getToday(clock: Clock): LocalDate {
  return getLocalTime(clock).localDate;
}

export function getTimestamp(clock: Clock): string {
  return new Date(clock.getEpochMs()).toISOString();
}
