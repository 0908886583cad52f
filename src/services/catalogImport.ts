import { getSubjectIdsByCardId } from '../database/cardRepository';
import {
  buildCatalogRetirement,
  buildCatalogUpserts,
  catalogVersionEntry,
} from '../database/catalogRepository';
import type { Database } from '../database/database';
import { buildStatisticsRefresh } from '../database/hourlyStatisticsRepository';
import { listCardLogs } from '../database/reviewLogRepository';
import type { CatalogTheory } from '../domain/catalog';
import type { SqlStatement } from '../types/database';
import type { CatalogSeed } from '../types/platformServices';

/** Builds the statements that store `theories` as catalog `version`. Call it inside a transaction. */
export async function buildCatalogUpdate(
  database: Database,
  version: number,
  theories: CatalogTheory[],
): Promise<SqlStatement[]> {
  // Statistics are kept by subject, so the answers to a new or moved card must be recounted.
  const storedSubjectIds = await getSubjectIdsByCardId(database);
  const reassignedCardIds = theories.flatMap(theory =>
    theory.cards.map(card => card.id).filter(id => storedSubjectIds.get(id) !== theory.subjectId),
  );
  return [
    ...buildCatalogUpserts(theories),
    ...buildStatisticsRefresh(await listCardLogs(database, reassignedCardIds)),
    ...catalogVersionEntry.buildUpdate(version),
  ];
}

/** Replaces the stored catalog with `seed`. The seed is loaded only if its version is newer. */
export function importCatalogSeed(database: Database, seed: CatalogSeed): Promise<void> {
  return database.runTransaction(async transaction => {
    const storedVersion = (await catalogVersionEntry.getValue(database)) ?? 0;
    if (seed.version > storedVersion) {
      transaction.addStatements(buildCatalogRetirement());
      transaction.addStatements(
        await buildCatalogUpdate(database, seed.version, await seed.loadTheories()),
      );
    }
  });
}
