import { maxBy } from 'es-toolkit/array';
import Papa from 'papaparse';

/** In order of preference. Quizlet users often choose " - " as a custom separator. */
const DELIMITERS = ['\t', ';', '|', ' - ', ','] as const;
const SAMPLE_ROW_COUNT = 100;
/** Prose rarely contains a tab, so a row that a tab splits is stronger evidence. */
const TAB_WEIGHT = 3;

export interface DelimitedRow {
  /** The one-based line on which the row starts. A quoted cell may span lines. */
  lineNumber: number;
  cells: string[];
  hasQuoteError: boolean;
}

export function countFilledCells({ cells }: DelimitedRow): number {
  return cells.filter(cell => cell.trim() !== '').length;
}

function countLines({ cells }: DelimitedRow): number {
  return cells.join('').split('\n').length;
}

function readRows(text: string, delimiter: string, maxRowCount: number): DelimitedRow[] {
  const rows: DelimitedRow[] = [];
  let lineNumber = 1;
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    step: ({ data: cells, errors }, parser) => {
      const row = { lineNumber, cells, hasQuoteError: errors.length > 0 };
      lineNumber += countLines(row);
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

/** Quizlet separates with tabs and never quotes, so there an unmatched quotation mark is text. */
function readLine(line: string, lineNumber: number, delimiter: string): DelimitedRow[] {
  return readRows(line, delimiter, 1).map(row =>
    row.hasQuoteError && delimiter === '\t'
      ? { lineNumber, cells: line.split(delimiter), hasQuoteError: false }
      : { ...row, lineNumber },
  );
}

/** Returns the first `maxRowCount` rows that are not blank. */
export function parseRows(text: string, delimiter: string, maxRowCount: number): DelimitedRow[] {
  const lines = text.split('\n');
  // An unclosed quotation mark extends its row over the following lines, which are read again.
  const splitRow = (row: DelimitedRow): DelimitedRow[] =>
    Array.from({ length: countLines(row) }, (_, offset) => row.lineNumber + offset)
      .filter(lineNumber => lines[lineNumber - 1].replaceAll(delimiter, '').trim() !== '')
      .slice(0, maxRowCount)
      .flatMap(lineNumber => readLine(lines[lineNumber - 1], lineNumber, delimiter));
  return readRows(text, delimiter, maxRowCount)
    .flatMap(row => (row.hasQuoteError ? splitRow(row) : row))
    .slice(0, maxRowCount);
}

/** Returns the delimiter that splits most of the first rows. */
export function detectDelimiter(text: string): string {
  return maxBy(DELIMITERS, delimiter => {
    const rows = parseRows(text, delimiter, SAMPLE_ROW_COUNT);
    const splitRowCount = rows.filter(row => countFilledCells(row) > 1).length;
    return delimiter === '\t' ? splitRowCount * TAB_WEIGHT : splitRowCount;
  });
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
