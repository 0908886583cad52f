import { isAscii, isUtf8 } from 'node:buffer';
import { CsvError, parse } from 'csv-parse/sync';
import iconv from 'iconv-lite';
import { findHeaderIndex, MAX_HEADER_ROW_NUMBER } from './header.js';
import { MAX_ROW_COUNT, SpreadsheetError } from './spreadsheetError.js';

export const ENCODINGS = ['utf-8', 'cp949'] as const;
export type Encoding = (typeof ENCODINGS)[number];

const DELIMITERS = [',', ';', '\t'];
/** Bounds the work on a file of empty rows, which do not count toward MAX_ROW_COUNT. */
const MAX_RECORD_COUNT = 2 * MAX_ROW_COUNT + MAX_HEADER_ROW_NUMBER;

function decodeText(bytes: Buffer, encoding: Encoding): string {
  const text = iconv.decode(bytes, encoding);
  // Some UTF-8 sequences are also valid CP949, and would be stored as unrelated syllables.
  const isMislabeled = encoding === 'cp949' && isUtf8(bytes) && !isAscii(bytes);
  if (text.includes('\uFFFD') || text.includes('\0') || isMislabeled) {
    throw new SpreadsheetError(encoding === 'cp949' ? 'notCp949' : 'notUtf8');
  }
  return text;
}

/** The header decides, because titles and prose contain commas and semicolons of their own. */
function findDelimiter(text: string): string {
  const lines = text.split(/\r\n|\r|\n/, MAX_HEADER_ROW_NUMBER);
  const delimiter = DELIMITERS.find(
    candidate => findHeaderIndex(lines.map(line => line.split(candidate, 1000))) !== -1,
  );
  if (!delimiter) {
    throw new SpreadsheetError('headerMissing');
  }
  return delimiter;
}

function parseRecords(text: string): string[][] {
  try {
    return parse(text, {
      delimiter: findDelimiter(text),
      record_delimiter: ['\r\n', '\n', '\r'],
      relax_column_count: true,
      relax_quotes: true,
      trim: true,
      to: MAX_RECORD_COUNT + 1,
    });
  } catch (error) {
    throw error instanceof CsvError
      ? new SpreadsheetError('invalidQuotes', String(Number(error.records) + 1))
      : error;
  }
}

export function readDelimitedText(bytes: Buffer, encoding: Encoding): string[][] {
  const records = parseRecords(decodeText(bytes, encoding));
  if (records.length > MAX_RECORD_COUNT) {
    throw new SpreadsheetError('tooManyRows');
  }
  return records;
}
