import { and, eq, gt, sql } from 'drizzle-orm';
import { lockUser } from '../auth/users.js';
import { addDays, getLocalDate } from '../calendar.js';
import type { Queryable } from '../database/connection.js';
import { isConnectionError } from '../database/errors.js';
import type { Dependencies } from '../dependencies.js';
import { entitlements } from '../entitlements/tables.js';
import { timeZoneSchema } from '../sync/profile.js';
import { records } from '../sync/tables.js';
import { generateStudyPlan } from './generation.js';
import { listCatalogCards, type CardSummary } from './learnerData.js';
import { studyPlans } from './tables.js';

// Leaves most of the connection pool to requests.
const CONCURRENCY = 3;

interface OutdatedPlan {
  userId: string;
  today: string;
}

/** Tomorrow can be a traveller's date. A later start comes from a phone with a wrong clock. */
function isOutdated(startDate: string, today: string): boolean {
  return startDate < today || startDate > addDays(today, 1);
}

/** The premium users' plans that are outdated in the profile's time zone. */
async function listOutdatedPlans(database: Queryable, now: Date): Promise<OutdatedPlan[]> {
  const cohorts = await database
    .select({
      timeZoneJson: records.valueJson,
      startDate: studyPlans.startDate,
      userIds: sql<string[]>`json_agg(${studyPlans.userId})`,
    })
    .from(studyPlans)
    .innerJoin(entitlements, eq(entitlements.userId, studyPlans.userId))
    .leftJoin(
      records,
      and(
        eq(records.userId, studyPlans.userId),
        eq(records.kind, 'profile'),
        eq(records.key, 'timeZone'),
      ),
    )
    .where(gt(entitlements.expiresAt, now))
    .groupBy(records.valueJson, studyPlans.startDate);
  return cohorts.flatMap(({ timeZoneJson, startDate, userIds }) => {
    const today = getLocalDate(now, timeZoneSchema.parse(JSON.parse(timeZoneJson ?? 'null')));
    return isOutdated(startDate, today) ? userIds.map(userId => ({ userId, today })) : [];
  });
}

/** Returns false if another process or a request replaced the plan first, or if it has ended. */
async function refreshPlan(
  { database, clock }: Dependencies,
  { userId, today }: OutdatedPlan,
  catalogCards: CardSummary[],
): Promise<boolean> {
  return database.transaction(async transaction => {
    await lockUser(transaction, userId);
    const [storedPlan] = await transaction
      .select({ startDate: studyPlans.startDate })
      .from(studyPlans)
      .where(eq(studyPlans.userId, userId));
    if (!storedPlan || !isOutdated(storedPlan.startDate, today)) {
      return false;
    }
    const plan = await generateStudyPlan(transaction, {
      userId,
      today,
      now: clock.getNow(),
      catalogCards,
      trigger: 'nightly',
    });
    return plan !== undefined;
  });
}

/** Returns the number of plans generated. The next run continues one that `signal` aborted. */
export async function refreshOutdatedPlans(
  dependencies: Dependencies,
  signal?: AbortSignal,
): Promise<number> {
  const { database, clock, logger } = dependencies;
  const catalogCards = await listCatalogCards(database);
  // The workers share one iterator, so each plan goes to one of them.
  const outdatedPlans = (await listOutdatedPlans(database, clock.getNow())).values();
  let generatedCount = 0;
  async function runWorker(): Promise<void> {
    for (const outdatedPlan of outdatedPlans) {
      if (signal?.aborted) {
        return;
      }
      try {
        if (await refreshPlan(dependencies, outdatedPlan, catalogCards)) {
          generatedCount += 1;
        }
      } catch (error) {
        logger.error({ err: error }, 'Cannot generate a nightly study plan');
        if (isConnectionError(error)) {
          return;
        }
      }
    }
  }
  await Promise.all(Array.from({ length: CONCURRENCY }, runWorker));
  return generatedCount;
}
