import type { JWTVerifyGetKey } from 'jose';
import type { Logger } from 'pino';
import type { Clock } from './clock.js';
import type { AppConfig } from './config.js';
import type { Database } from './database/connection.js';
import type { Mailer } from './mail/mailer.js';
import type { RateLimits } from './rateLimits/limits.js';
import type { StorageLimits } from './sync/storageLimits.js';

export interface Dependencies {
  config: AppConfig;
  database: Database;
  clock: Clock;
  logger: Logger;
  mailer: Mailer;
  appleKeySet: JWTVerifyGetKey;
  rateLimits: RateLimits;
  storageLimits: StorageLimits;
}
