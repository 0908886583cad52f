import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { ko } from 'date-fns/locale/ko';
import { parseISO } from 'date-fns/parseISO';
import type { LocalDate } from '../domain/calendar';
import type { Language } from '../domain/catalog';

const DATE_LOCALES = { en: enUS, ko };

const DATE_PATTERNS = {
  day: { en: 'd', ko: 'd일' },
  weekday: { en: 'EEE', ko: 'EEE' },
  monthDay: { en: 'MMM d', ko: 'M월 d일' },
  shortWeekdayMonthDay: { en: 'EEE, MMM d', ko: 'M월 d일 (EEE)' },
  weekdayMonthDay: { en: 'EEEE, MMM d', ko: 'M월 d일 EEEE' },
  yearMonth: { en: 'MMMM yyyy', ko: 'yyyy년 M월' },
  yearMonthDay: { en: 'MMM d, yyyy', ko: 'yyyy년 M월 d일' },
};

export interface Formatters {
  formatDate(date: LocalDate, pattern: keyof typeof DATE_PATTERNS): string;
  formatDateRange(startDate: LocalDate, endDate: LocalDate): string;
  formatNumber(value: number): string;
  /** `ratio` is from 0 to 1. */
  formatPercent(ratio: number): string;
}

function createFormatters(language: Language): Formatters {
  const numberFormat = new Intl.NumberFormat(language);
  const formatDate: Formatters['formatDate'] = (date, pattern) =>
    format(parseISO(date), DATE_PATTERNS[pattern][language], { locale: DATE_LOCALES[language] });
  return {
    formatDate,
    formatDateRange(startDate, endDate) {
      const endPattern = startDate.slice(0, 7) === endDate.slice(0, 7) ? 'day' : 'monthDay';
      return `${formatDate(startDate, 'monthDay')} – ${formatDate(endDate, endPattern)}`;
    },
    formatNumber: value => numberFormat.format(value),
    formatPercent: ratio => `${Math.round(ratio * 100)}%`,
  };
}

export const FORMATTERS: Record<Language, Formatters> = {
  en: createFormatters('en'),
  ko: createFormatters('ko'),
};
