interface Countdown {
  /** The time that remained at the latest pause or resume. */
  remainingMs: number;
  /** Null while paused. */
  resumedAtMonotonicMs: number | null;
}

export function createPausedCountdown(remainingMs: number): Countdown {
  return { remainingMs, resumedAtMonotonicMs: null };
}

export function calculateRemainingMs(countdown: Countdown, monotonicMs: number): number {
  const elapsedMs = monotonicMs - (countdown.resumedAtMonotonicMs ?? monotonicMs);
  return Math.max(0, countdown.remainingMs - elapsedMs);
}

export function pauseCountdown(countdown: Countdown, monotonicMs: number): Countdown {
  return createPausedCountdown(calculateRemainingMs(countdown, monotonicMs));
}

export function resumeCountdown(countdown: Countdown, monotonicMs: number): Countdown {
  return { ...pauseCountdown(countdown, monotonicMs), resumedAtMonotonicMs: monotonicMs };
}
