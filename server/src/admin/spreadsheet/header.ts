import { FIELD_NAMES } from '../items/fields.js';

/** Rows above the header, such as a title, are skipped up to this count. */
export const MAX_HEADER_ROW_NUMBER = 30;

function normalizeHeader(header: string): string {
  return header.toLowerCase().replace(/[^\p{L}\p{N}]/gu, '');
}

const FIELD_NAME_BY_HEADER = new Map(FIELD_NAMES.map(name => [normalizeHeader(name), name]));

/** "Prompt (EN)" and "prompt_en" name the same column. */
export function findFieldName(header: string): string | undefined {
  return FIELD_NAME_BY_HEADER.get(normalizeHeader(header));
}

/** Returns -1 when no row is a header. */
export function findHeaderIndex(records: string[][]): number {
  return records.slice(0, MAX_HEADER_ROW_NUMBER).findIndex(record => {
    const fieldNames = new Set(record.flatMap(cell => findFieldName(cell) ?? []));
    return fieldNames.has('type') && fieldNames.size >= 2;
  });
}
