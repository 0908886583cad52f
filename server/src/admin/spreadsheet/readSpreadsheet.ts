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

interface SpreadsheetRow {
  /** The row number that a spreadsheet program shows, and in a workbook the sheet's name. */
  location: string;
  /** Only the filled cells, because most cells of a row are empty. */
  fields: ItemFields;
  /** The recognized columns of the row's sheet. */
  columnNames: string[];
}

export interface Spreadsheet {
  rows: SpreadsheetRow[];
  ignoredColumns: string[];
  ignoredSheets: string[];
}

const TEXT_FIELD_PATTERN = /_(en|ko)$/;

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

function normalizeCell(cell: string, fieldName: string): string {
  const value = unescapeFormula(normalizeFieldValue(cell));
  // Ids, keywords and numbers may be capitalized, or full-width from a Korean input method.
  return TEXT_FIELD_PATTERN.test(fieldName) ? value : value.normalize('NFKC').toLowerCase();
}

function mapRecord(record: string[], fieldNames: (string | undefined)[]): ItemFields {
  const fields: ItemFields = {};
  record.forEach((cell, columnIndex) => {
    const name = fieldNames[columnIndex];
    if (name && cell) fields[name] = normalizeCell(cell, name);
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

  const columnNames = fieldNames.filter(fieldName => fieldName !== undefined);
  const rows: SpreadsheetRow[] = [];
  records.forEach((record, index) => {
    if (index <= headerIndex || !record.some(hasText)) return;
    const location = name ? `${index + 1} (${name})` : String(index + 1);
    // An unquoted delimiter shifts the cells after it, so the row's other values are wrong too.
    if (record.slice(headers.length).some(hasText)) {
      throw new SpreadsheetError('cellWithoutHeader', location);
    }
    rows.push({ location, fields: mapRecord(record, fieldNames), columnNames });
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
