import { discardDraft, saveDrafts } from '../../catalog/drafts.js';
import type { CatalogItem, TheoryItem } from '../../catalog/items.js';
import { runCatalogTransaction } from '../../catalog/publications.js';
import { findEntry, listTheories } from '../../catalog/workingCatalog.js';
import type { Queryable } from '../../database/connection.js';
import type { FieldError } from './fieldErrors.js';
import { compareFields, flattenItem, type FieldDifference, type ItemFields } from './fields.js';
import { parseItem, type TheoryFieldsById } from './parseItem.js';

export interface ItemSubmission {
  fields: ItemFields;
  /** The revision that the form showed. Undefined for a new item. */
  revision?: string;
}

export interface ItemRejection {
  errors: FieldError[];
  /** Set when another editor saved first: their revision, and what this form would overwrite. */
  conflict?: { revision: string; differences: FieldDifference[] };
}

export const ITEM_ACTIONS = ['retire', 'restore', 'discard'] as const;

interface ItemActionRequest {
  action: (typeof ITEM_ACTIONS)[number];
  item: CatalogItem;
  revision: string;
}

export function indexTheoryFields(theories: TheoryItem[]): TheoryFieldsById {
  return new Map(theories.map(theory => [theory.theoryId, flattenItem(theory)]));
}

function describeDuplicate(fields: ItemFields): FieldError {
  return fields.type === 'theory'
    ? { fieldName: 'id', code: 'idTaken' }
    : { fieldName: fields.prompt_en ? 'prompt_en' : 'prompt_ko', code: 'promptTaken' };
}

/** Returns undefined once the draft is saved. */
export function saveItem(
  database: Queryable,
  { fields, revision }: ItemSubmission,
): Promise<ItemRejection | undefined> {
  return runCatalogTransaction(database, async transaction => {
    const { item, errors } = parseItem(fields, indexTheoryFields(await listTheories(transaction)));
    if (!item) {
      return { errors };
    }
    const entry = await findEntry(transaction, item.kind, item.content.id);
    if (entry) {
      const differences = compareFields(flattenItem(entry.item), flattenItem(item));
      if (differences.length === 0) {
        return undefined;
      }
      if (revision === undefined) {
        return { errors: [describeDuplicate(fields)] };
      }
      if (revision !== entry.revision) {
        return { errors: [], conflict: { revision: entry.revision, differences } };
      }
    }
    await saveDrafts(transaction, [item]);
    return undefined;
  });
}

export function applyItemAction(
  database: Queryable,
  { action, item, revision }: ItemActionRequest,
): Promise<'applied' | 'stale' | 'referenced'> {
  return runCatalogTransaction(database, async transaction => {
    const entry = await findEntry(transaction, item.kind, item.content.id);
    if (entry?.revision !== revision) {
      return 'stale';
    }
    if (action === 'discard') {
      return (await discardDraft(transaction, entry)) ? 'applied' : 'referenced';
    }
    entry.item.content.isRetired = action === 'retire' ? true : undefined;
    await saveDrafts(transaction, [entry.item]);
    return 'applied';
  });
}
