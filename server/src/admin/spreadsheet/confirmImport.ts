import { eq, sql } from 'drizzle-orm';
import { upsertDrafts } from '../../catalog/drafts.js';
import { runCatalogTransaction } from '../../catalog/publications.js';
import { getFirstRow, type Queryable } from '../../database/connection.js';
import { pendingImports } from '../tables.js';
import { findPendingImport } from './pendingImports.js';

/**
 * True if, since the preview, a changed item was edited, a new item's id was taken, or a theory
 * that a card needs was discarded. Joins on these new rows, which have no planner statistics, could
 * become quadratic nested loops. Set operations cannot.
 */
async function isPreviewStale(transaction: Queryable, importId: string): Promise<boolean> {
  const changes = sql`pending_import_changes WHERE import_id = ${importId}`;
  const { rows } = await transaction.execute<{ isStale: boolean }>(sql`
    SELECT EXISTS (
      SELECT kind, id, previous_content FROM ${changes} AND previous_content IS NOT NULL
      EXCEPT SELECT kind, id, content FROM working_items
    ) OR EXISTS (
      SELECT kind, id FROM ${changes} AND previous_content IS NULL
      INTERSECT SELECT kind, id FROM working_items
    ) OR EXISTS (
      SELECT theory_id FROM ${changes}
      UNION SELECT content ->> 'compareTheoryId' FROM ${changes} AND content ? 'compareTheoryId'
      EXCEPT SELECT id FROM ${changes} AND kind = 'theory'
      EXCEPT SELECT id FROM working_items WHERE kind = 'theory'
    ) AS "isStale"`);
  return getFirstRow(rows).isStale;
}

/**
 * Saves the changes as drafts and returns their count. Returns null if the import does not exist,
 * has errors or is out of date.
 */
export function confirmImport(database: Queryable, importId: string): Promise<number | null> {
  return runCatalogTransaction(database, async transaction => {
    const plan = (await findPendingImport(transaction, importId))?.plan;
    if (!plan || plan.errorCount > 0 || (await isPreviewStale(transaction, importId))) {
      return null;
    }
    await upsertDrafts(
      transaction,
      sql`SELECT kind, id, theory_id, content FROM pending_import_changes
        WHERE import_id = ${importId} ORDER BY sequence`,
    );
    await transaction.delete(pendingImports).where(eq(pendingImports.id, importId));
    return plan.changeCount;
  });
}
