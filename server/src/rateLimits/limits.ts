interface RateLimit {
  maxCount: number;
  windowSeconds: number;
}

const QUARTER_HOUR_SECONDS = 900;
const HOUR_SECONDS = 3600;
const DAY_SECONDS = 86_400;

/** Per-client limits allow for a lecture hall that shares one IP address. */
export const DEFAULT_RATE_LIMITS = {
  guestAccountsPerClient: { maxCount: 300, windowSeconds: HOUR_SECONDS },
  emailRequestsPerClient: { maxCount: 100, windowSeconds: HOUR_SECONDS },
  emailRequestsPerAddress: { maxCount: 5, windowSeconds: QUARTER_HOUR_SECONDS },
  dailyEmailRequestsPerAddress: { maxCount: 20, windowSeconds: DAY_SECONDS },
  signInFailuresPerClient: { maxCount: 100, windowSeconds: HOUR_SECONDS },
  redeemFailuresPerUser: { maxCount: 10, windowSeconds: HOUR_SECONDS },
  redeemFailuresPerClient: { maxCount: 100, windowSeconds: HOUR_SECONDS },
  joinFailuresPerUser: { maxCount: 10, windowSeconds: HOUR_SECONDS },
  joinFailuresPerClient: { maxCount: 100, windowSeconds: HOUR_SECONDS },
  eventBatchesPerClient: { maxCount: 3000, windowSeconds: HOUR_SECONDS },
  cardReportsPerClient: { maxCount: 100, windowSeconds: HOUR_SECONDS },
  editorSignInFailuresPerClient: { maxCount: 30, windowSeconds: QUARTER_HOUR_SECONDS },
  editorSignInFailuresPerAccount: { maxCount: 10, windowSeconds: QUARTER_HOUR_SECONDS },
} satisfies Record<string, RateLimit>;

export type RateLimitName = keyof typeof DEFAULT_RATE_LIMITS;

export type RateLimits = Record<RateLimitName, RateLimit>;
