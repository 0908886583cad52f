import { desc, max, sql } from 'drizzle-orm';
import { getFirstRow, type Queryable } from '../database/connection.js';
import { cards, catalogPublications, theories } from './tables.js';

/** Every write to the published catalog or its drafts holds this lock. */
export function runCatalogTransaction<Result>(
  database: Queryable,
  runStatements: (transaction: Queryable) => Promise<Result>,
): Promise<Result> {
  return database.transaction(async transaction => {
    await transaction.execute(sql`SELECT pg_advisory_xact_lock(hashtext('catalog'))`);
    return runStatements(transaction);
  });
}

/** 0 before the first publication. */
export async function getCatalogVersion(database: Queryable): Promise<number> {
  const rows = await database
    .select({ version: max(catalogPublications.version) })
    .from(catalogPublications);
  return getFirstRow(rows).version ?? 0;
}

/** Raises the catalog version, and makes phones below it download the theories of `theoryIds`. */
export async function recordPublication(
  transaction: Queryable,
  theoryIds: string[],
  publication: Omit<typeof catalogPublications.$inferInsert, 'theoryCount'>,
): Promise<void> {
  await transaction
    .insert(catalogPublications)
    .values({ ...publication, theoryCount: theoryIds.length });
  await transaction
    .update(theories)
    .set({ version: publication.version })
    .where(sql`${theories.id} = ANY(${sql.param(theoryIds)})`);
}

/** After a backup is restored, phones may hold versions that this database has yet to issue. */
export function republishCatalog(database: Queryable, version: number, now: Date): Promise<void> {
  return runCatalogTransaction(database, async transaction => {
    const currentVersion = await getCatalogVersion(transaction);
    if (version <= currentVersion) {
      throw new Error(`version ${version} must exceed the current version ${currentVersion}`);
    }
    const rows = await transaction.select({ id: theories.id }).from(theories);
    const theoryIds = rows.map(row => row.id);
    const cardCount = await transaction.$count(cards);
    await recordPublication(transaction, theoryIds, { version, publishedAt: now, cardCount });
  });
}

/** Newest first. */
export async function listPublications(
  database: Queryable,
): Promise<(typeof catalogPublications.$inferSelect)[]> {
  return database.select().from(catalogPublications).orderBy(desc(catalogPublications.version));
}
