import { lt } from 'drizzle-orm';
import { emailCodes, sessions } from '../auth/tables.js';
import { addMilliseconds, MS_PER_DAY } from '../clock.js';
import type { Dependencies } from '../dependencies.js';
import { events } from '../events/tables.js';
import { rateLimitCounters } from '../rateLimits/tables.js';

const EVENT_RETENTION_MS = 90 * MS_PER_DAY;

/** Returns the number of rows deleted. */
export async function purgeExpiredRows({ database, clock }: Dependencies): Promise<number> {
  const now = clock.getNow();
  const results = [
    await database.delete(emailCodes).where(lt(emailCodes.expiresAt, now)),
    await database.delete(sessions).where(lt(sessions.expiresAt, now)),
    await database.delete(events).where(lt(events.at, addMilliseconds(now, -EVENT_RETENTION_MS))),
    await database.delete(rateLimitCounters).where(lt(rateLimitCounters.expire, now.getTime())),
  ];
  return results.reduce((total, result) => total + (result.rowCount ?? 0), 0);
}
