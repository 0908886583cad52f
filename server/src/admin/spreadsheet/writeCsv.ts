import { stringify } from 'csv-stringify/sync';
import { FIELD_NAMES } from '../items/fields.js';
import type { ItemFields } from '../items/fields.js';
import { escapeFormula } from './formulaEscaping.js';

/** Excel needs the byte-order mark to read the file as UTF-8. */
export function formatCsv(records: string[][]): string {
  return stringify(records, {
    bom: true,
    record_delimiter: 'windows',
    quoted_match: /[;\t\n]/,
    cast: { string: escapeFormula },
  });
}

export function formatItemsCsv(rows: ItemFields[]): string {
  return formatCsv([FIELD_NAMES, ...rows.map(row => FIELD_NAMES.map(name => row[name] ?? ''))]);
}
