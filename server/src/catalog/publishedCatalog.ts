import { desc, eq, gt, sql } from 'drizzle-orm';
import type { Queryable } from '../database/connection.js';
import type { CatalogBundle } from './contentDirectory.js';
import { getCatalogVersion } from './publications.js';
import type { Card, Theory } from './schemas.js';
import { cards, catalogPublications, theories } from './tables.js';

/** A publication between two statements must not pair its version with the older theories. */
const SNAPSHOT = { isolationLevel: 'repeatable read', accessMode: 'read only' } as const;

export interface CatalogChanges {
  version: number;
  theories: Theory[];
}

export async function listPublishedTheories(
  database: Queryable,
  sinceVersion = -1,
): Promise<Theory[]> {
  const rows = await database
    .select({
      content: theories.content,
      version: theories.version,
      cards: sql<Card[] | null>`json_agg(${cards.content} ORDER BY ${cards.sortIndex}, ${cards.id})
        FILTER (WHERE ${cards.id} IS NOT NULL)`,
    })
    .from(theories)
    .leftJoin(cards, eq(cards.theoryId, theories.id))
    .where(gt(theories.version, sinceVersion))
    .groupBy(theories.id)
    .orderBy(theories.id);
  return rows.map(row => ({ ...row.content, version: row.version, cards: row.cards ?? [] }));
}

/** The stored cards keep their own flag, so that restoring the theory restores them. */
function inheritRetirement(theory: Theory): Theory {
  return theory.isRetired
    ? { ...theory, cards: theory.cards.map(card => ({ ...card, isRetired: true })) }
    : theory;
}

export function getCatalogChanges(
  database: Queryable,
  sinceVersion: number,
): Promise<CatalogChanges> {
  return database.transaction(
    async transaction => ({
      // An app release may be ahead of the server, and must not be told to go back.
      version: Math.max(await getCatalogVersion(transaction), sinceVersion),
      theories: (await listPublishedTheories(transaction, sinceVersion)).map(inheritRetirement),
    }),
    SNAPSHOT,
  );
}

export function exportBundle(database: Queryable): Promise<CatalogBundle> {
  return database.transaction(async transaction => {
    const [manifest] = await transaction
      .select({ version: catalogPublications.version, publicationId: catalogPublications.id })
      .from(catalogPublications)
      .orderBy(desc(catalogPublications.version))
      .limit(1);
    if (!manifest) {
      throw new Error('The database has no published catalog to export');
    }
    return { manifest, theories: await listPublishedTheories(transaction) };
  }, SNAPSHOT);
}
