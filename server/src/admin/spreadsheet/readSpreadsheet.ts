import path from 'node:path';
import { normalizeFieldValue } from '../items/fields.js';
import type { ItemFields } from '../items/fields.js';
import { unescapeFormula } from './formulaEscaping.js';
import { findFieldName, findHeaderIndex } from './header.js';
import { readDelimitedText } from './readDelimitedText.js';
import type { Encoding } from './readDelimitedText.js';
import { readWorkbook } from './readWorkbook.js';
import type { Sheet } from './readWorkbook.js';
import { MAX_ROW_COUNT, SpreadsheetError } from './spreadsheetError.js';

export interface SpreadsheetFile {
  fileName: string;
  bytes: Buffer;
  encoding: Encoding;
}

export interface SpreadsheetRow {
  /** The row number that a spreadsheet program shows, and in a workbook the sheet's name. */
  location: string;
  /** Has a key for each column of the file, and none for a column that the file lacks. */
  fields: ItemFields;
}

export interface Spreadsheet {
  rows: SpreadsheetRow[];
  ignoredColumns: string[];
  ignoredSheets: string[];
}

const CASE_INSENSITIVE_FIELDS = new Set([
  'type',
  'id',
  'theory_id',
  'compare_theory_id',
  'subject',
  'retired',
]);

async function readSheets({ fileName, bytes, encoding }: SpreadsheetFile): Promise<Sheet[]> {
  const extension = path.extname(fileName).toLowerCase();
  if (extension === '.xlsx') {
    return readWorkbook(bytes);
  }
  if (['.csv', '.tsv', '.txt'].includes(extension)) {
    return [{ name: '', records: readDelimitedText(bytes, encoding) }];
  }
  throw new SpreadsheetError('unsupportedFormat');
}

function hasText(cell: string | undefined): boolean {
  return cell !== undefined && cell.trim() !== '';
}

function mapRecord(record: string[], fieldNames: (string | undefined)[]): ItemFields {
  const fields: ItemFields = {};
  fieldNames.forEach((name, columnIndex) => {
    if (name) {
      const value = unescapeFormula(normalizeFieldValue(record[columnIndex] ?? ''));
      fields[name] = CASE_INSENSITIVE_FIELDS.has(name) ? value.toLowerCase() : value;
    }
  });
  return fields;
}

function mapSheet({ name, records }: Sheet): Spreadsheet {
  const headerIndex = findHeaderIndex(records);
  const headers = records[headerIndex];
  if (!headers) {
    const isEmpty = !records.some(record => record.some(hasText));
    return { rows: [], ignoredColumns: [], ignoredSheets: isEmpty ? [] : [name] };
  }
  const fieldNames = headers.map(findFieldName);
  const duplicateName = fieldNames.find(
    (fieldName, index) => fieldName && fieldNames.indexOf(fieldName) < index,
  );
  if (duplicateName) {
    throw new SpreadsheetError('duplicateColumn', duplicateName);
  }

  const rows: SpreadsheetRow[] = [];
  records.forEach((record, index) => {
    if (index <= headerIndex || !record.some(hasText)) return;
    const location = name ? `${index + 1} (${name})` : String(index + 1);
    // An unquoted delimiter shifts the cells after it, so the row's other values are wrong too.
    if (record.slice(headers.length).some(hasText)) {
      throw new SpreadsheetError('cellWithoutHeader', location);
    }
    rows.push({ location, fields: mapRecord(record, fieldNames) });
  });
  const ignoredColumns = headers.flatMap((header, index) => {
    const isIgnored =
      !fieldNames[index] && records.slice(headerIndex).some(record => hasText(record[index]));
    return isIgnored ? [header.trim() || `#${index + 1}`] : [];
  });
  return { rows, ignoredColumns, ignoredSheets: [] };
}

/** Reads every sheet that has a header row. Throws a SpreadsheetError for an unusable file. */
export async function readSpreadsheet(file: SpreadsheetFile): Promise<Spreadsheet> {
  const sheets = await readSheets(file);
  if (sheets.every(sheet => findHeaderIndex(sheet.records) === -1)) {
    throw new SpreadsheetError('headerMissing');
  }
  const mappedSheets = sheets.map(mapSheet);
  const rows = mappedSheets.flatMap(sheet => sheet.rows);
  if (rows.length === 0) {
    throw new SpreadsheetError('noRows');
  }
  if (rows.length > MAX_ROW_COUNT) {
    throw new SpreadsheetError('tooManyRows');
  }
  return {
    rows,
    ignoredColumns: [...new Set(mappedSheets.flatMap(sheet => sheet.ignoredColumns))],
    ignoredSheets: mappedSheets.flatMap(sheet => sheet.ignoredSheets),
  };
}
