import { createI18n } from '../../src/i18n';
import { FORMATTERS } from '../../src/i18n/formatters';
import { describeDuration } from '../../src/i18n/statisticsDescriptions';

it.each([
  ['formatHour', [0], '12 AM', '오전 12시'],
  ['formatHourRange', [7], '7–8 AM', '오전 7–8시'],
  ['formatHourRange', [11], '11 AM–12 PM', '오전 11시–오후 12시'],
  ['formatHourRange', [23], '11 PM–12 AM', '오후 11시–오전 12시'],
  ['formatTime', ['20:05'], '8:05 PM', '오후 8:05'],
  ['formatShortDate', ['2027-10-26', '2027-01-01'], 'Oct 26', '10월 26일'],
  ['formatShortDate', ['2028-01-02', '2027-12-31'], 'Jan 2, 2028', '2028년 1월 2일'],
  [
    'formatDateRangeWithYear',
    ['2027-10-11', '2027-10-17'],
    'Oct 11 – 17, 2027',
    '2027년 10월 11일 – 17일',
  ],
  [
    'formatDateRangeWithYear',
    ['2027-12-27', '2028-01-02'],
    'Dec 27, 2027 – Jan 2, 2028',
    '2027년 12월 27일 – 2028년 1월 2일',
  ],
])('%s of %j is "%s" and "%s"', (name, parameters, expectedEnglish, expectedKorean) => {
  expect(FORMATTERS.en[name](...parameters)).toBe(expectedEnglish);
  expect(FORMATTERS.ko[name](...parameters)).toBe(expectedKorean);
});

it.each([
  [59_999, '59s'],
  [480_000, '8m'],
  [3_590_000, '1h'],
  [6_240_000, '1h 44m'],
  [45_600_000, '13h'],
])('describes %i ms as %s', (durationMs, expectedText) => {
  expect(describeDuration(createI18n('en').t, durationMs)).toBe(expectedText);
});
