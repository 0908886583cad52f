import { maxBy } from 'es-toolkit/array';
import Papa from 'papaparse';

/** In order of preference. Quizlet users often choose " - " as a custom separator. */
const TEXT_DELIMITERS = [';', '|', ' - ', ','];
const SAMPLE_ROW_COUNT = 100;

export interface DelimitedRow {
  /** The one-based line on which the row starts. A quoted cell may span lines. */
  lineNumber: number;
  cells: string[];
  hasQuoteError: boolean;
}

export function countFilledCells({ cells }: DelimitedRow): number {
  return cells.filter(cell => cell.trim() !== '').length;
}

function readRows(
  text: string,
  config: Pick<Papa.ParseConfig, 'delimiter' | 'fastMode'>,
  maxRowCount: number,
): DelimitedRow[] {
  const rows: DelimitedRow[] = [];
  let lineNumber = 1;
  Papa.parse<string[]>(text, {
    ...config,
    newline: '\n',
    step: ({ data: cells, errors }, parser) => {
      const row = { lineNumber, cells, hasQuoteError: errors.length > 0 };
      lineNumber += cells.join('').split('\n').length;
      if (countFilledCells(row) > 0) {
        rows.push(row);
      }
      if (rows.length === maxRowCount) {
        parser.abort();
      }
    },
  });
  return rows;
}

/** Returns the first `maxRowCount` rows that are not blank. */
export function parseRows(text: string, delimiter: string, maxRowCount: number): DelimitedRow[] {
  const rows = readRows(text, { delimiter }, maxRowCount);
  // Spreadsheets quote correctly, while Quizlet never quotes: its quotation marks are text.
  const hasLiteralQuotes = delimiter === '\t' && rows.some(row => row.hasQuoteError);
  return hasLiteralQuotes ? readRows(text, { delimiter, fastMode: true }, maxRowCount) : rows;
}

/** A tab is never part of prose, so it wins. Otherwise the delimiter that splits most rows does. */
export function detectDelimiter(text: string): string {
  const countSplitRows = (delimiter: string): number =>
    parseRows(text, delimiter, SAMPLE_ROW_COUNT).filter(row => countFilledCells(row) > 1).length;
  return countSplitRows('\t') > 0 ? '\t' : maxBy(['\t', ...TEXT_DELIMITERS], countSplitRows);
}

/** Quizlet can put all cards on one line, with a semicolon after each. */
export function splitSemicolonRows(text: string): string {
  if (text.trim().includes('\n')) {
    return text;
  }
  const entries = text.split(';').filter(entry => entry.trim() !== '');
  const isCardList = ['\t', ','].some(delimiter =>
    entries.every(entry => entry.includes(delimiter)),
  );
  return isCardList && entries.length > 1 ? entries.join('\n') : text;
}
