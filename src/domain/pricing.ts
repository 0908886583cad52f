import { minBy } from 'es-toolkit/array';

const DAYS_PER_MONTH = 365 / 12;

export interface PricedPeriod {
  durationDays: number;
  priceMinorUnits: number;
  currency: string;
}

/** In minor units. Null for a period of about a month or less. */
export function calculateMonthlyPrice({
  durationDays,
  priceMinorUnits,
}: PricedPeriod): number | null {
  const monthCount = durationDays / DAYS_PER_MONTH;
  return Math.round(monthCount) < 2 ? null : Math.round(priceMinorUnits / monthCount);
}

/** Compares the daily price with that of the shortest period in the same currency. Rounds down. */
export function calculateSavingPercent(period: PricedPeriod, periods: PricedPeriod[]): number {
  const comparablePeriods = periods.filter(({ currency }) => currency === period.currency);
  const shortest = minBy(comparablePeriods, ({ durationDays }) => durationDays) ?? period;
  // Both costs are scaled by the shortest duration, which keeps them integers.
  const regularCost = shortest.priceMinorUnits * period.durationDays;
  const saving = regularCost - period.priceMinorUnits * shortest.durationDays;
  return saving > 0 ? Math.floor((100 * saving) / regularCost) : 0;
}

/** Compares the daily prices in the currency of the first period. */
export function findCheapestPeriod(periods: PricedPeriod[]): PricedPeriod | undefined {
  return minBy(
    periods.filter(({ currency }) => currency === periods[0].currency),
    ({ priceMinorUnits, durationDays }) => priceMinorUnits / durationDays,
  );
}
