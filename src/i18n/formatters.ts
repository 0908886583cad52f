import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { ko } from 'date-fns/locale/ko';
import { parseISO } from 'date-fns/parseISO';
import { memoize } from 'es-toolkit/function';
import { mapValues } from 'es-toolkit/object';
import type { LocalDate } from '../domain/calendar';
import type { Language } from '../domain/catalog';

const DAYS_PER_YEAR = 365;

const DATE_LOCALES = { en: enUS, ko };

const DATE_PATTERNS = {
  day: { en: 'd', ko: 'd일' },
  weekday: { en: 'EEE', ko: 'EEE' },
  monthDay: { en: 'MMM d', ko: 'M월 d일' },
  shortWeekdayMonthDay: { en: 'EEE, MMM d', ko: 'M월 d일 (EEE)' },
  weekdayMonthDay: { en: 'EEEE, MMM d', ko: 'M월 d일 EEEE' },
  shortYearMonth: { en: 'MMM yyyy', ko: 'yyyy. M.' },
  yearMonth: { en: 'MMMM yyyy', ko: 'yyyy년 M월' },
  yearMonthDay: { en: 'MMM d, yyyy', ko: 'yyyy년 M월 d일' },
};

const TIME_PATTERNS = {
  hour: { en: 'h a', ko: 'a h시' },
  hourMinute: { en: 'h:mm a', ko: 'a h:mm' },
  // A range within one half of the day names that half once.
  rangeStart: { en: 'h', ko: 'a h' },
  rangeEnd: { en: 'h a', ko: 'h시' },
};

export interface Formatters {
  formatDate(date: LocalDate, pattern: keyof typeof DATE_PATTERNS): string;
  formatDateRange(startDate: LocalDate, endDate: LocalDate): string;
  formatDateRangeWithYear(startDate: LocalDate, endDate: LocalDate): string;
  /** The month and day, with the year when it differs from that of `today`. */
  formatShortDate(date: LocalDate, today: LocalDate): string;
  /** `hour` is from 0 to 23. For example, "7 AM". */
  formatHour(hour: number): string;
  /** The 60 minutes that start at `hour`. For example, "7–8 AM". */
  formatHourRange(hour: number): string;
  /** `time` is 'HH:mm'. For example, "7:30 AM". */
  formatTime(time: string): string;
  formatNumber(value: number): string;
  /** `ratio` is from 0 to 1. */
  formatPercent(ratio: number): string;
}

export function isSameYear(firstDate: LocalDate, secondDate: LocalDate): boolean {
  return firstDate.slice(0, 4) === secondDate.slice(0, 4);
}

/** Returns a short pattern that is unambiguous over a span of `dayCount` days. */
export function selectDatePattern(dayCount: number): keyof typeof DATE_PATTERNS {
  return Math.abs(dayCount) < DAYS_PER_YEAR ? 'monthDay' : 'shortYearMonth';
}

function createFormatters(language: Language): Formatters {
  const numberFormat = new Intl.NumberFormat(language);
  // A chart formats the same few dates on every render.
  const dateFormatters = mapValues(DATE_PATTERNS, patterns =>
    memoize((date: LocalDate) =>
      format(parseISO(date), patterns[language], { locale: DATE_LOCALES[language] }),
    ),
  );
  const formatDate: Formatters['formatDate'] = (date, pattern) => dateFormatters[pattern](date);
  const formatDateRange: Formatters['formatDateRange'] = (startDate, endDate) => {
    const endPattern = startDate.slice(0, 7) === endDate.slice(0, 7) ? 'day' : 'monthDay';
    return `${formatDate(startDate, 'monthDay')} – ${formatDate(endDate, endPattern)}`;
  };
  const formatClockTime = (pattern: keyof typeof TIME_PATTERNS, hour: number, minute = 0): string =>
    format(new Date(2001, 0, 1, hour, minute), TIME_PATTERNS[pattern][language], {
      locale: DATE_LOCALES[language],
    });
  return {
    formatDate,
    formatDateRange,
    formatDateRangeWithYear(startDate, endDate) {
      if (!isSameYear(startDate, endDate)) {
        return `${formatDate(startDate, 'yearMonthDay')} – ${formatDate(endDate, 'yearMonthDay')}`;
      }
      const dateRange = formatDateRange(startDate, endDate);
      const year = startDate.slice(0, 4);
      return language === 'ko' ? `${year}년 ${dateRange}` : `${dateRange}, ${year}`;
    },
    formatShortDate: (date, today) =>
      formatDate(date, isSameYear(date, today) ? 'monthDay' : 'yearMonthDay'),
    formatHour: hour => formatClockTime('hour', hour),
    formatHourRange: hour =>
      hour % 12 === 11
        ? `${formatClockTime('hour', hour)}–${formatClockTime('hour', hour + 1)}`
        : `${formatClockTime('rangeStart', hour)}–${formatClockTime('rangeEnd', hour + 1)}`,
    formatTime(time) {
      const [hour, minute] = time.split(':').map(Number);
      return formatClockTime('hourMinute', hour, minute);
    },
    formatNumber: value => numberFormat.format(value),
    formatPercent: ratio => `${Math.round(ratio * 100)}%`,
  };
}

export const FORMATTERS: Record<Language, Formatters> = {
  en: createFormatters('en'),
  ko: createFormatters('ko'),
};
