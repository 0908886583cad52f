import Papa from 'papaparse';

export type CsvCell = string | number;

// Without a byte order mark, Korean Excel reads a CSV file as CP949.
const BYTE_ORDER_MARK = '\uFEFF';

// Papa Parse's default pattern misses multi-line cells and the full-width signs.
const FORMULA_START = /^(\s*[=+\-@＝＋－＠]|[\t\r])/;

/** A cell that a spreadsheet would run as a formula gets a leading apostrophe. */
export function formatCsv(rows: CsvCell[][]): string {
  return BYTE_ORDER_MARK + Papa.unparse(rows, { quotes: true, escapeFormulae: FORMULA_START });
}

/** Reverses the escape of `formatCsv`, so that exported cards can be pasted back. */
export function removeFormulaEscape(cell: string): string {
  return cell.startsWith("'") && FORMULA_START.test(cell.slice(1)) ? cell.slice(1) : cell;
}
