import type { SubjectId } from '../../catalog/schemas.js';
import { listEntries, listTheories } from '../../catalog/workingCatalog.js';
import type { Queryable } from '../../database/connection.js';
import { flattenItem, type ItemFields } from '../items/fields.js';

/** Includes drafts, so that importing the rows again changes nothing. */
export async function listExportRows(
  database: Queryable,
  subjectId?: SubjectId,
): Promise<ItemFields[]> {
  const theoryIds = (await listTheories(database, subjectId)).map(theory => theory.theoryId);
  return (await listEntries(database, { theoryIds })).map(entry => flattenItem(entry.item));
}
