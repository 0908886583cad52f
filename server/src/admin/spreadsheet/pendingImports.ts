import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { eq } from 'drizzle-orm';
import { saveDrafts } from '../../catalog/drafts.js';
import type { CatalogItem } from '../../catalog/items.js';
import { runCatalogTransaction } from '../../catalog/publications.js';
import { listEntries } from '../../catalog/workingCatalog.js';
import type { Queryable } from '../../database/connection.js';
import { pendingImports } from '../tables.js';
import { planImport, type ImportPlan } from './planImport.js';
import { readSpreadsheet, type SpreadsheetFile } from './readSpreadsheet.js';

export type PendingImport = typeof pendingImports.$inferSelect;

async function listItems(database: Queryable): Promise<CatalogItem[]> {
  return (await listEntries(database, {})).map(entry => entry.item);
}

/** Stores the file's plan for preview, and returns its id. The catalog is not written. */
export async function createPendingImport(
  database: Queryable,
  file: SpreadsheetFile,
  editorEmail: string,
): Promise<string> {
  const plan = planImport(await readSpreadsheet(file), await listItems(database));
  const id = randomUUID();
  await runCatalogTransaction(database, async transaction => {
    await transaction.delete(pendingImports).where(eq(pendingImports.editorEmail, editorEmail));
    await transaction
      .insert(pendingImports)
      .values({ id, editorEmail, fileName: file.fileName, plan });
  });
  return id;
}

export async function findPendingImport(
  database: Queryable,
  importId: string,
): Promise<PendingImport | undefined> {
  const [pendingImport] = await database
    .select()
    .from(pendingImports)
    .where(eq(pendingImports.id, importId));
  return pendingImport;
}

/** True while each changed item is as the preview showed it, and its theories still exist. */
function isPlanCurrent({ changes }: ImportPlan, storedItems: CatalogItem[]): boolean {
  const getKey = (item: CatalogItem): string => `${item.kind} ${item.content.id}`;
  const storedByKey = new Map(storedItems.map(item => [getKey(item), item]));
  const theoryIds = new Set(
    [...storedItems, ...changes.map(change => change.after)]
      .filter(item => item.kind === 'theory')
      .map(item => item.theoryId),
  );
  return changes.every(
    ({ before, after }) =>
      isDeepStrictEqual(before, storedByKey.get(getKey(after)) ?? null) &&
      theoryIds.has(after.theoryId) &&
      (!('compareTheoryId' in after.content) || theoryIds.has(after.content.compareTheoryId)),
  );
}

/** Saves the changes as drafts. Returns false if the plan has errors or is out of date. */
export function confirmImport(database: Queryable, { id, plan }: PendingImport): Promise<boolean> {
  return runCatalogTransaction(database, async transaction => {
    if (plan.errors.length > 0 || !isPlanCurrent(plan, await listItems(transaction))) {
      return false;
    }
    await saveDrafts(
      transaction,
      plan.changes.map(change => change.after),
    );
    await transaction.delete(pendingImports).where(eq(pendingImports.id, id));
    return true;
  });
}
