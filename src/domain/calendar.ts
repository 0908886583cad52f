/** A calendar date without a time zone, as 'YYYY-MM-DD'. Lexical order is chronological order. */
export type LocalDate = string;

export interface LocalTime {
  localDate: LocalDate;
  localHour: number;
}

export const MS_PER_MINUTE = 60_000;
export const MS_PER_HOUR = 60 * MS_PER_MINUTE;
export const MS_PER_DAY = 24 * MS_PER_HOUR;

const SATURDAY_INDEX = 5;

export function convertToLocalTime(epochMs: number, utcOffsetMinutes: number): LocalTime {
  const shiftedDate = new Date(epochMs + utcOffsetMinutes * MS_PER_MINUTE);
  return {
    localDate: shiftedDate.toISOString().slice(0, 10),
    localHour: shiftedDate.getUTCHours(),
  };
}

// Date.parse reads 'YYYY-MM-DD' as UTC midnight, so daylight saving cannot affect the arithmetic.
export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return new Date(Date.parse(date) + dayCount * MS_PER_DAY).toISOString().slice(0, 10);
}

/** Negative when `endDate` precedes `startDate`. */
export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / MS_PER_DAY;
}

/** Returns 0 for Monday through 6 for Sunday. */
export function getWeekdayIndex(date: LocalDate): number {
  return (new Date(date).getUTCDay() + 6) % 7;
}

export function getWeekStart(date: LocalDate): LocalDate {
  return addDays(date, -getWeekdayIndex(date));
}

/** Returns the first day of the month that lies `monthOffset` months from `date`. */
export function getMonthStart(date: LocalDate, monthOffset: number = 0): LocalDate {
  const monthStart = new Date(`${date.slice(0, 7)}-01`);
  monthStart.setUTCMonth(monthStart.getUTCMonth() + monthOffset);
  return monthStart.toISOString().slice(0, 10);
}

/** Lists `startDate` through `endDate`, both inclusive. */
export function listDates(startDate: LocalDate, endDate: LocalDate): LocalDate[] {
  const length = countDaysBetween(startDate, endDate) + 1;
  return Array.from({ length }, (_, dayOffset) => addDays(startDate, dayOffset));
}

export function isWeekend(date: LocalDate): boolean {
  return getWeekdayIndex(date) >= SATURDAY_INDEX;
}

/** Returns the next fourth Saturday of November, on which the exam is usually held. */
export function getUsualExamDate(today: LocalDate): LocalDate {
  const getDateInYear = (year: number): LocalDate => {
    const earliestDate = `${year}-11-22`;
    return addDays(earliestDate, (SATURDAY_INDEX - getWeekdayIndex(earliestDate) + 7) % 7);
  };
  const currentYear = Number(today.slice(0, 4));
  const currentYearDate = getDateInYear(currentYear);
  return currentYearDate > today ? currentYearDate : getDateInYear(currentYear + 1);
}
