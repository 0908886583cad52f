import { MS_PER_DAY } from './clock.js';

// 'YYYY-MM-DD' parses as midnight UTC, where every day has the same length.

export function addDays(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * MS_PER_DAY).toISOString().slice(0, 10);
}

export function countDaysBetween(startDate: string, endDate: string): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / MS_PER_DAY;
}

/** The Monday on or before `date`. */
export function getWeekStart(date: string): string {
  return addDays(date, -((new Date(date).getUTCDay() + 6) % 7));
}

export function getLocalDate(instant: Date, timeZone: string): string {
  // The Swedish short date format is ISO 8601.
  return instant.toLocaleDateString('sv-SE', { timeZone });
}

export function isTimeZone(name: string): boolean {
  try {
    getLocalDate(new Date(0), name);
    return true;
  } catch {
    return false;
  }
}
