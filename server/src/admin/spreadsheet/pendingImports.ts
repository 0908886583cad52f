import { randomUUID } from 'node:crypto';
import { eq, sql } from 'drizzle-orm';
import type { CatalogItem } from '../../catalog/items.js';
import { runCatalogTransaction } from '../../catalog/publications.js';
import { listItems, type RowRange } from '../../catalog/workingCatalog.js';
import type { Queryable } from '../../database/connection.js';
import { pendingImportChanges, pendingImports } from '../tables.js';
import { planImport, type ImportChange, type ImportPlan } from './planImport.js';
import { readSpreadsheet, type SpreadsheetFile } from './readSpreadsheet.js';

// One JSON parameter for a whole file would need several times the file's size in memory.
const INSERT_BATCH_SIZE = 100;
const MAX_LISTED_ERROR_COUNT = 1000;

/** A plan without its changes. `errors` holds the first MAX_LISTED_ERROR_COUNT. */
export interface ImportSummary extends Omit<ImportPlan, 'changes'> {
  changeCount: number;
  additionCount: number;
  errorCount: number;
}

function summarizePlan({ changes, errors, ...plan }: ImportPlan): ImportSummary {
  return {
    ...plan,
    errors: errors.slice(0, MAX_LISTED_ERROR_COUNT),
    errorCount: errors.length,
    changeCount: changes.length,
    additionCount: changes.filter(change => !change.before).length,
  };
}

async function insertChanges(
  transaction: Queryable,
  importId: string,
  changes: ImportChange[],
): Promise<void> {
  for (let offset = 0; offset < changes.length; offset += INSERT_BATCH_SIZE) {
    const batchJson = JSON.stringify(changes.slice(offset, offset + INSERT_BATCH_SIZE));
    await transaction.execute(sql`
      INSERT INTO pending_import_changes (
        import_id, sequence, location, kind, id, theory_id, content, previous_content)
      SELECT ${importId}, ${offset} + batch_index, change ->> 'location',
        change #>> '{after,kind}', change #>> '{after,content,id}', change #>> '{after,theoryId}',
        change #> '{after,content}', change #> '{before,content}'
      FROM jsonb_array_elements(${batchJson}::jsonb) WITH ORDINALITY AS element (change, batch_index)`);
  }
}

/** Stores the file's plan for preview, and returns its id. The catalog is not written. */
export async function createPendingImport(
  database: Queryable,
  file: SpreadsheetFile,
  editorEmail: string,
): Promise<string> {
  const storedItems = await listItems(database);
  const plan = planImport(await readSpreadsheet(file), storedItems);
  const id = randomUUID();
  await runCatalogTransaction(database, async transaction => {
    await transaction.delete(pendingImports).where(eq(pendingImports.editorEmail, editorEmail));
    await transaction
      .insert(pendingImports)
      .values({ id, editorEmail, fileName: file.fileName, plan: summarizePlan(plan) });
    if (plan.errors.length === 0) {
      await insertChanges(transaction, id, plan.changes);
    }
  });
  return id;
}

export async function findPendingImport(
  database: Queryable,
  importId: string,
): Promise<typeof pendingImports.$inferSelect | undefined> {
  const [pendingImport] = await database
    .select()
    .from(pendingImports)
    .where(eq(pendingImports.id, importId));
  return pendingImport;
}

export async function listImportChanges(
  database: Queryable,
  importId: string,
  range: RowRange,
): Promise<ImportChange[]> {
  const rows = await database
    .select()
    .from(pendingImportChanges)
    .where(eq(pendingImportChanges.importId, importId))
    .orderBy(pendingImportChanges.sequence)
    .limit(range.limit)
    .offset(range.offset);
  return rows.map(({ location, kind, theoryId, content, previousContent }) => ({
    location,
    before: previousContent && ({ kind, theoryId, content: previousContent } as CatalogItem),
    after: { kind, theoryId, content } as CatalogItem,
  }));
}
