import { and, eq, sql, type SQL } from 'drizzle-orm';
import { getFirstRow, type Queryable } from '../database/connection.js';
import type { CatalogItem } from './items.js';
import { catalogDrafts } from './tables.js';
import type { CatalogEntry } from './workingCatalog.js';

// The functions that take a `transaction` require runCatalogTransaction.

/** A draft that equals the published item has nothing to publish. */
export async function deleteRedundantDrafts(transaction: Queryable): Promise<void> {
  await transaction.execute(sql`
    DELETE FROM catalog_drafts WHERE (kind, id, content) IN (
      SELECT 'theory', id, content FROM theories UNION ALL SELECT 'card', id, content FROM cards
    )`);
}

/** `selection` gives each draft's kind, id, theory id and content. */
export async function upsertDrafts(transaction: Queryable, selection: SQL): Promise<void> {
  await transaction.execute(sql`
    INSERT INTO catalog_drafts (kind, id, theory_id, content) ${selection}
    ON CONFLICT (kind, id) DO UPDATE SET content = excluded.content`);
  await deleteRedundantDrafts(transaction);
}

export function saveDrafts(transaction: Queryable, items: CatalogItem[]): Promise<void> {
  return upsertDrafts(
    transaction,
    sql`SELECT item ->> 'kind', item #>> '{content,id}', item ->> 'theoryId', item -> 'content'
      FROM jsonb_array_elements(${JSON.stringify(items)}::jsonb) AS item`,
  );
}

/**
 * A theory that was never published is deleted with its cards. Returns false, and deletes nothing,
 * while a compare card of another theory refers to it.
 */
export async function discardDraft(
  transaction: Queryable,
  { item, publishedItem }: CatalogEntry,
): Promise<boolean> {
  if (item.kind === 'card' || publishedItem) {
    await transaction
      .delete(catalogDrafts)
      .where(and(eq(catalogDrafts.kind, item.kind), eq(catalogDrafts.id, item.content.id)));
    return true;
  }
  const refersToTheory = sql`${catalogDrafts.content} ->> 'compareTheoryId' = ${item.theoryId}`;
  if ((await transaction.$count(catalogDrafts, refersToTheory)) > 0) {
    return false;
  }
  await transaction.delete(catalogDrafts).where(eq(catalogDrafts.theoryId, item.theoryId));
  return true;
}

/** Identifies the exact set of drafts. Null when there are none. */
export async function getDraftsRevision(database: Queryable): Promise<string | null> {
  const revision = sql<string | null>`md5(string_agg(md5(content::text), '' ORDER BY kind, id))`;
  return getFirstRow(await database.select({ revision }).from(catalogDrafts)).revision;
}
