import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { Dependencies } from '../dependencies.js';
import { hashWithSecret } from '../hashing.js';
import { ApiError } from '../http/errors.js';
import type { RateLimitName } from './limits.js';

function createLimiter(
  { database, rateLimits }: Dependencies,
  name: RateLimitName,
): RateLimiterPostgres {
  return new RateLimiterPostgres({
    storeClient: database.$client,
    storeType: 'pool',
    tableName: 'rate_limit_counters',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: name,
    points: rateLimits[name].maxCount,
    duration: rateLimits[name].windowSeconds,
  });
}

/** Counts one use by `key`, which is stored hashed. Throws `rate_limited` past the limit. */
export async function consumeRateLimit(
  dependencies: Dependencies,
  name: RateLimitName,
  key: string,
): Promise<void> {
  try {
    await createLimiter(dependencies, name).consume(
      hashWithSecret(dependencies.config.hashSecret, key),
    );
  } catch (error) {
    if (error instanceof RateLimiterRes) {
      throw new ApiError(
        'rate_limited',
        `Rate limit ${name} exceeded`,
        Math.ceil(error.msBeforeNext / 1000),
      );
    }
    throw error;
  }
}

type KeysByLimit = Partial<Record<RateLimitName, string>>;

/** Counts one use of each limit. Returns a function that refunds them. */
export async function reserveRateLimits(
  dependencies: Dependencies,
  keysByLimit: KeysByLimit,
): Promise<() => Promise<void>> {
  const entries = Object.entries(keysByLimit) as [RateLimitName, string][];
  for (const [name, key] of entries) {
    await consumeRateLimit(dependencies, name, key);
  }
  return async () => {
    for (const [name, key] of entries) {
      await createLimiter(dependencies, name).reward(
        hashWithSecret(dependencies.config.hashSecret, key),
      );
    }
  };
}

/**
 * Counts `runAttempt` against each limit only if it throws. The count is taken first and refunded
 * on success, so that concurrent attempts cannot exceed a limit.
 */
export async function limitFailures<Result>(
  dependencies: Dependencies,
  keysByLimit: KeysByLimit,
  runAttempt: () => Promise<Result>,
): Promise<Result> {
  const refundLimits = await reserveRateLimits(dependencies, keysByLimit);
  const result = await runAttempt();
  await refundLimits();
  return result;
}
