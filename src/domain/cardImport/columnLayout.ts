import { normalizeText } from '../answerMatcher';
import { countFilledCells, type DelimitedRow } from './delimitedRows';

// Matched against normalized cells.
const FRONT_HEADING =
  /^((front|term|question|word|prompt|concept|keyword)s?|앞면?|질문|문제|단어|용어|개념|키워드)$/;
const BACK_HEADING =
  /^((back|definition|answer|meaning|description)s?|뒷면|뒤|정?답|답변|뜻|정의|의미|설명|내용)$/;
const SUBJECT_HEADING = /^(subject|과목)$/;

export interface ColumnLayout {
  hasHeadingRow: boolean;
  cardRows: DelimitedRow[];
  frontIndex: number;
  backIndex: number;
  /** Exclusive. Without a heading row, the back takes every remaining cell, so no text is lost. */
  backEndIndex: number;
  /** -1 when there is no subject column. */
  subjectIndex: number;
}

function findColumn({ cells }: DelimitedRow, heading: RegExp): number {
  return cells.findIndex(cell => heading.test(normalizeText(cell)));
}

/** Skips leading columns that are empty throughout, and a column of row numbers. */
function findFrontIndex(rows: DelimitedRow[]): number {
  const firstIndex = Math.min(...rows.map(row => row.cells.findIndex(cell => cell.trim() !== '')));
  const isNumbered =
    rows.every(row => /^\d{0,4}\.?$/.test(row.cells[firstIndex].trim())) &&
    parseInt(rows[0]?.cells[firstIndex], 10) <= 1 &&
    rows.some(row => countFilledCells(row) > 2);
  return isNumbered ? firstIndex + 1 : firstIndex;
}

/** Only the first row with several cells can be a heading row. Rows above one are a title. */
export function detectColumnLayout(rows: DelimitedRow[]): ColumnLayout {
  const headingRow = rows.find(row => countFilledCells(row) > 1);
  if (headingRow) {
    const frontIndex = findColumn(headingRow, FRONT_HEADING);
    const backIndex = findColumn(headingRow, BACK_HEADING);
    if (frontIndex >= 0 && backIndex >= 0) {
      return {
        hasHeadingRow: true,
        cardRows: rows.filter(
          row =>
            row.lineNumber > headingRow.lineNumber && row.cells.join() !== headingRow.cells.join(),
        ),
        frontIndex,
        backIndex,
        backEndIndex: backIndex + 1,
        subjectIndex: findColumn(headingRow, SUBJECT_HEADING),
      };
    }
  }
  const frontIndex = findFrontIndex(rows);
  return {
    hasHeadingRow: false,
    cardRows: rows,
    frontIndex,
    backIndex: frontIndex + 1,
    backEndIndex: Infinity,
    subjectIndex: -1,
  };
}
