import { memoize } from 'es-toolkit/function';
import type { Clock } from '../../src/types/device';

export interface AdjustableClock extends Clock {
  /** Lets time pass: both the wall clock and the monotonic clock move. */
  advanceTime(durationMs: number): void;
  /** Changes the wall clock alone, as the phone's settings do. */
  setTime(timestamp: string): void;
  setTimeZone(timeZone: string): void;
}

interface AdjustableClockOptions {
  getBaseEpochMs: () => number;
  getBaseMonotonicMs: () => number;
  timeZone: string;
  initialOffsetMs?: number;
  onOffsetChange?: (offsetMs: number) => void;
}

const getOffsetFormat = memoize(
  (timeZone: string) => new Intl.DateTimeFormat('en', { timeZone, timeZoneName: 'longOffset' }),
);

function calculateUtcOffsetMinutes(epochMs: number, timeZone: string): number {
  const [, sign = '+', hours = 0, minutes = 0] =
    /GMT([+-])(\d\d):(\d\d)/.exec(getOffsetFormat(timeZone).format(epochMs)) ?? [];
  return (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes));
}

export function createAdjustableClock(options: AdjustableClockOptions): AdjustableClock {
  let currentTimeZone = options.timeZone;
  let wallOffsetMs = options.initialOffsetMs ?? 0;
  let monotonicOffsetMs = 0;
  const getEpochMs = (): number => options.getBaseEpochMs() + wallOffsetMs;
  const setWallOffset = (offsetMs: number): void => {
    wallOffsetMs = offsetMs;
    options.onOffsetChange?.(offsetMs);
  };
  return {
    getEpochMs,
    getMonotonicMs: () => options.getBaseMonotonicMs() + monotonicOffsetMs,
    getUtcOffsetMinutes: (epochMs = getEpochMs()) =>
      calculateUtcOffsetMinutes(epochMs, currentTimeZone),
    getTimeZone: () => currentTimeZone,
    advanceTime(durationMs) {
      monotonicOffsetMs += durationMs;
      setWallOffset(wallOffsetMs + durationMs);
    },
    setTime: timestamp => setWallOffset(Date.parse(timestamp) - options.getBaseEpochMs()),
    setTimeZone(timeZone) {
      currentTimeZone = timeZone;
    },
  };
}

/** Returns a clock that moves only when it is adjusted. */
export function createManualClock(timestamp: string, timeZone: string): AdjustableClock {
  return createAdjustableClock({
    getBaseEpochMs: () => Date.parse(timestamp),
    getBaseMonotonicMs: () => 0,
    timeZone,
  });
}
