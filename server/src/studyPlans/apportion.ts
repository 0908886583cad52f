export function sumValues(values: number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

/**
 * Splits `total` in proportion to `available × weight`, giving no index more than it has available.
 * The Sainte-Laguë method never gives less to the heavier of two otherwise equal indexes.
 */
export function apportionCount(
  total: number,
  availableCounts: number[],
  weights: number[],
): number[] {
  if (total >= sumValues(availableCounts)) {
    return availableCounts;
  }
  const shares = availableCounts.map((availableCount, index) => ({
    availableCount,
    demand: availableCount * (weights[index] ?? 1),
    count: 0,
  }));
  const getQuotient = ({ availableCount, demand, count }: (typeof shares)[number]): number =>
    count < availableCount ? demand / (2 * count + 1) : 0;
  for (let assignedCount = 0; assignedCount < total; assignedCount += 1) {
    const nextShare = shares.reduce((best, share) =>
      getQuotient(share) > getQuotient(best) ? share : best,
    );
    nextShare.count += 1;
  }
  return shares.map(share => share.count);
}
