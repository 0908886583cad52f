/** Returns `epochMs` as an ISO instant, advanced past `earlierTimestamps` if the clock moved back. */
export function createLaterTimestamp(epochMs: number, earlierTimestamps: string[]): string {
  const laterMs = earlierTimestamps.reduce(
    (latestMs, timestamp) => Math.max(latestMs, Date.parse(timestamp) + 1),
    epochMs,
  );
  return new Date(laterMs).toISOString();
}

export function getEarliestTimestamp(timestamps: (string | null)[]): string | null {
  return timestamps.filter(timestamp => timestamp !== null).sort()[0] ?? null;
}
