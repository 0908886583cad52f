import type { CatalogItem } from '../../catalog/items.js';
import { generateCardId, getPromptKeys } from '../items/cardIds.js';
import type { ItemChange } from '../items/changes.js';
import type { FieldError } from '../items/fieldErrors.js';
import { compareFields, flattenItem } from '../items/fields.js';
import type { ItemFields } from '../items/fields.js';
import { parseItem } from '../items/parseItem.js';
import type { Spreadsheet } from './readSpreadsheet.js';

const MAX_SHOWN_VALUE_LENGTH = 80;

interface CellError extends FieldError {
  location: string;
  value: string;
}

export interface ImportChange extends ItemChange {
  location: string;
}

export interface ImportPlan extends Omit<Spreadsheet, 'rows'> {
  changes: ImportChange[];
  errors: CellError[];
  unchangedCount: number;
}

function getItemKey(fields: ItemFields): string {
  return [fields.type === 'theory' ? 'theory' : 'card', fields.id].join();
}

/** A row without an id updates the card that has its prompt, if there is one. */
function resolveCardId(fields: ItemFields, cardIdByPrompt: Map<string, string>): string {
  const storedIds = getPromptKeys(fields).map(key => cardIdByPrompt.get(key));
  return storedIds.find(Boolean) ?? generateCardId(fields);
}

/** Compares a spreadsheet with the catalog as editors see it, drafts included. */
export function planImport(
  { rows, ignoredColumns, ignoredSheets }: Spreadsheet,
  storedItems: CatalogItem[],
): ImportPlan {
  const storedByKey = new Map<string, { item: CatalogItem; fields: ItemFields }>();
  const cardIdByPrompt = new Map<string, string>();
  const theories = new Map<string, ItemFields>();
  for (const item of storedItems) {
    const fields = flattenItem(item);
    storedByKey.set(getItemKey(fields), { item, fields });
    getPromptKeys(fields).forEach(key => cardIdByPrompt.set(key, item.content.id));
    if (item.kind === 'theory') theories.set(item.theoryId, fields);
  }

  // A card may precede its theory in the file, so all theories are collected before validation.
  const mergedRows = rows.map(({ location, fields: cells, columnNames }) => {
    const isIdGenerated = !cells.id && cells.type !== 'theory';
    const id = isIdGenerated ? resolveCardId(cells, cardIdByPrompt) : cells.id;
    const stored = storedByKey.get(getItemKey({ type: cells.type, id }));
    // A column that the file lacks keeps its stored value, while an empty cell clears it.
    const retainedEntries = Object.entries(stored?.fields ?? {}).filter(
      ([name]) => !columnNames.includes(name),
    );
    const fields: ItemFields = { ...cells, ...Object.fromEntries(retainedEntries), id };
    if (fields.type === 'theory' && id) theories.set(id, fields);
    return { location, fields, stored, isIdGenerated };
  });

  const plan: ImportPlan = {
    changes: [],
    errors: [],
    unchangedCount: 0,
    ignoredColumns,
    ignoredSheets,
  };
  const locationByKey = new Map<string, string>();
  for (const { location, fields, stored, isIdGenerated } of mergedRows) {
    const { item, errors } = parseItem(fields, theories, stored?.fields);
    const firstLocation = locationByKey.get(getItemKey(fields));
    if (item && firstLocation) {
      errors.push({ fieldName: 'id', code: 'duplicateRow', parameter: firstLocation });
    }
    locationByKey.set(getItemKey(fields), firstLocation ?? location);

    for (const error of errors) {
      // A generated id is invalid only when the theory's id is, which has its own error.
      if (isIdGenerated && error.code === 'invalidId') continue;
      const value = (fields[error.fieldName] ?? '').slice(0, MAX_SHOWN_VALUE_LENGTH);
      plan.errors.push({ ...error, location, value });
    }
    if (!item || errors.length > 0) continue;
    if (stored && compareFields(stored.fields, flattenItem(item)).length === 0) {
      plan.unchangedCount += 1;
    } else {
      plan.changes.push({ location, before: stored?.item ?? null, after: item });
    }
  }
  return plan;
}
