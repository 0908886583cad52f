export interface Clock {
  getNow(): Date;
}

export const systemClock: Clock = { getNow: () => new Date() };

export const MS_PER_MINUTE = 60_000;
export const MS_PER_DAY = 86_400_000;

export function addMilliseconds(instant: Date, durationMs: number): Date {
  return new Date(instant.getTime() + durationMs);
}
