import {
  calculateMonthlyPrice,
  calculateSavingPercent,
  findCheapestPeriod,
} from '../../src/domain/pricing';
import { formatPrice } from '../../src/i18n/billingDescriptions';

const YEARLY = { durationDays: 365, priceMinorUnits: 39_000, currency: 'KRW' };
const MONTHLY = { durationDays: 30, priceMinorUnits: 4900, currency: 'KRW' };

test.each([
  [YEARLY, 3250],
  [MONTHLY, null],
])('the monthly price of %j is %s', (period, expectedPrice) => {
  expect(calculateMonthlyPrice(period)).toBe(expectedPrice);
});

test.each([
  ['a dearer month', MONTHLY, 34],
  ['a cheaper month', { ...MONTHLY, priceMinorUnits: 3000 }, 0],
  ['a free month', { ...MONTHLY, priceMinorUnits: 0 }, 0],
  ['a month in another currency', { ...MONTHLY, currency: 'USD' }, 0],
])('calculates the saving of a year against %s', (_name, month, expectedPercent) => {
  expect(calculateSavingPercent(YEARLY, [YEARLY, month])).toBe(expectedPercent);
});

test.each([
  [39_000, 'KRW', '₩39,000'],
  [499, 'USD', '$4.99'],
])('formats %i minor units of %s as %s', (minorUnits, currency, expectedText) => {
  expect(formatPrice(minorUnits, currency, 'en')).toBe(expectedText);
});

test('the cheapest period has the lowest daily price in the first currency', () => {
  const dollarPeriod = { durationDays: 30, priceMinorUnits: 399, currency: 'USD' };

  expect(findCheapestPeriod([MONTHLY, dollarPeriod, YEARLY])).toBe(YEARLY);
});
