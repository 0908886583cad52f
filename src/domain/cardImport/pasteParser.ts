import { compact } from 'es-toolkit/array';
import { removeFormulaEscape } from '../csv';
import { cleanCardText, findCardProblem, type CardProblem, type CardSides } from '../ownCard';
import {
  containsAnkiMarkup,
  convertClozeDeletions,
  convertHtmlToText,
  parseAnkiHeader,
  type AnkiHeader,
} from './ankiFormat';
import { detectColumnLayout, type ColumnLayout } from './columnLayout';
import { detectDelimiter, parseRows, splitSemicolonRows, type DelimitedRow } from './delimitedRows';

export const MAX_IMPORT_ROW_COUNT = 5000;

/** Reading stops here. The margin is for title and heading rows, which are not cards. */
const MAX_READ_ROW_COUNT = MAX_IMPORT_ROW_COUNT + 100;
const EXCEL_DELIMITER_LINE = /^sep=([\t,;|])$/;
const MARKDOWN_FENCE_LINE = /^```\w*$/gm;

export interface PastedRow extends CardSides {
  lineNumber: number;
  /** The cell of a subject column; empty without one. */
  subjectName: string;
  problem: CardProblem | 'unclosedQuote' | 'noDelimiter' | null;
}

function findRowProblem(row: DelimitedRow, card: CardSides): PastedRow['problem'] {
  if (row.hasQuoteError) {
    return 'unclosedQuote';
  }
  return row.cells.length === 1 && card.back === '' ? 'noDelimiter' : findCardProblem(card);
}

function createPastedRow(row: DelimitedRow, sides: CardSides, subjectName: string): PastedRow {
  const card = { front: cleanCardText(sides.front), back: cleanCardText(sides.back) };
  return {
    ...card,
    lineNumber: row.lineNumber,
    subjectName,
    problem: findRowProblem(row, card),
  };
}

function convertAnkiRows(rows: DelimitedRow[], header: AnkiHeader): PastedRow[] {
  return rows.map(row => {
    const [front = '', ...otherFields] = row.cells
      .filter((_, columnIndex) => !header.metadataColumns.includes(columnIndex))
      .map(cell => (header.hasHtml ? convertHtmlToText(cell) : cell.trim()));
    const back = compact(otherFields).join('\n');
    return createPastedRow(row, convertClozeDeletions({ front, back }), '');
  });
}

function convertTableRows(layout: ColumnLayout, delimiter: string): PastedRow[] {
  const { cardRows, frontIndex, backIndex, backEndIndex, subjectIndex } = layout;
  // Quizlet does not quote a definition that contains its delimiter, so joining restores it.
  const backSeparator = delimiter === '\t' ? '\n' : delimiter;
  return cardRows.map(row => {
    const cells = row.cells.map(removeFormulaEscape);
    const backCells = cells.slice(backIndex, backEndIndex).filter(cell => cell.trim() !== '');
    const sides = { front: cells[frontIndex] ?? '', back: backCells.join(backSeparator) };
    return createPastedRow(row, sides, cells[subjectIndex] ?? '');
  });
}

/**
 * Reads rows copied from a spreadsheet, a Quizlet export or an Anki plain-text export. Returns
 * null when there are more than MAX_IMPORT_ROW_COUNT.
 */
export function parsePastedRows(pastedText: string): PastedRow[] | null {
  const lines = pastedText
    .replace(/\uFEFF/g, '')
    .replace(MARKDOWN_FENCE_LINE, '')
    .split(/\r\n?|\n/);
  const ankiHeader = parseAnkiHeader(lines);
  const excelDelimiter = EXCEL_DELIMITER_LINE.exec(lines[0])?.[1];
  const headerLineCount = excelDelimiter ? 1 : ankiHeader.lineCount;
  // Header lines become blank lines, so that line numbers refer to the pasted text.
  const body = lines.fill('', 0, headerLineCount).join('\n');
  const text = headerLineCount > 0 ? body : splitSemicolonRows(body);
  // A spreadsheet that saves an Anki file changes the delimiter but keeps the header.
  const declaredDelimiter = ankiHeader.delimiter ?? excelDelimiter;
  const delimiter =
    declaredDelimiter && text.includes(declaredDelimiter)
      ? declaredDelimiter
      : detectDelimiter(text);

  const rows = parseRows(text, delimiter, MAX_READ_ROW_COUNT);
  if (rows.length === MAX_READ_ROW_COUNT) {
    return null;
  }
  const layout = detectColumnLayout(rows);
  // Older versions of Anki write tab-separated fields with no header lines.
  const isAnkiExport =
    ankiHeader.lineCount > 0 ||
    (delimiter === '\t' && !layout.hasHeadingRow && containsAnkiMarkup(text));
  const pastedRows = isAnkiExport
    ? convertAnkiRows(rows, ankiHeader)
    : convertTableRows(layout, delimiter);
  return pastedRows.length > MAX_IMPORT_ROW_COUNT ? null : pastedRows;
}
