import { createLocalJWKSet } from 'jose';
import { systemClock } from '../src/clock.js';
import { connectDatabase } from '../src/database/connection.js';
import type { Dependencies } from '../src/dependencies.js';
import { createLogger } from '../src/logger.js';
import { createSmtpMailer } from '../src/mail/mailer.js';
import {
  DEFAULT_RATE_LIMITS,
  type RateLimitName,
  type RateLimits,
} from '../src/rateLimits/limits.js';
import { DEFAULT_STORAGE_LIMITS } from '../src/sync/storageLimits.js';

/** Browser tests and benchmarks create hundreds of accounts from one address. */
function raisePerClientLimits(): RateLimits {
  const rateLimits = { ...DEFAULT_RATE_LIMITS };
  for (const name of Object.keys(rateLimits) as RateLimitName[]) {
    if (name.endsWith('PerClient')) {
      rateLimits[name] = { ...rateLimits[name], maxCount: 1_000_000 };
    }
  }
  return rateLimits;
}

export function createDevDependencies(
  databaseUrl: string,
  smtpUrl: string,
  logger = createLogger(process.env.LOG_LEVEL ?? 'warn'),
): Dependencies {
  return {
    config: {
      hashSecret: 'development-hash-secret-0123456789',
      adminSessionSecret: 'development-session-secret-0123456789',
      appleClientId: 'app.chalkdeck',
      trustedProxyCount: 0,
    },
    database: connectDatabase(databaseUrl, logger),
    clock: systemClock,
    logger,
    mailer: createSmtpMailer(smtpUrl, 'Chalkdeck <no-reply@chalkdeck.test>'),
    appleKeySet: createLocalJWKSet({ keys: [] }),
    rateLimits: raisePerClientLimits(),
    storageLimits: DEFAULT_STORAGE_LIMITS,
  };
}
