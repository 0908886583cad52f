import type { CatalogItem } from '../../catalog/items.js';
import { compareFields, flattenItem, type FieldDifference } from './fields.js';

export interface ItemChange {
  before: CatalogItem | null;
  after: CatalogItem;
}

interface ChangeSummary {
  item: CatalogItem;
  status: 'added' | 'changed' | 'retired' | 'restored';
  differences: FieldDifference[];
}

/** partials/change.eta shows these as badges. */
const HEADER_FIELD_NAMES = ['type', 'id', 'retired'];

function getChangeStatus({ before, after }: ItemChange): ChangeSummary['status'] {
  if (!before) {
    return 'added';
  }
  if (before.content.isRetired === after.content.isRetired) {
    return 'changed';
  }
  return after.content.isRetired ? 'retired' : 'restored';
}

export function summarizeChange({ before, after }: ItemChange): ChangeSummary {
  const differences = compareFields(before ? flattenItem(before) : {}, flattenItem(after));
  return {
    item: after,
    status: getChangeStatus({ before, after }),
    differences: differences.filter(({ fieldName }) => !HEADER_FIELD_NAMES.includes(fieldName)),
  };
}
