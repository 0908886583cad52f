import Papa from 'papaparse';

type CsvCell = string | number;

// Without a byte order mark, Korean Excel reads a CSV file as CP949.
const BYTE_ORDER_MARK = '\uFEFF';

// Papa Parse's default pattern misses multi-line cells and the full-width signs.
const FORMULA_START = /^(\s*[=+\-@＝＋－＠]|[\t\r])/;

/** A cell that a spreadsheet would run as a formula gets a leading apostrophe. */
export function formatCsvRow(cells: CsvCell[]): string {
  return Papa.unparse([cells], { quotes: true, escapeFormulae: FORMULA_START });
}

/** Builds the content of a file from the results of `formatCsvRow`. */
export function joinCsvRows(csvRows: string[]): string {
  return BYTE_ORDER_MARK + csvRows.join('\r\n');
}

/** Reverses the escape of `formatCsvRow`, so that exported cards can be pasted back. */
export function removeFormulaEscape(cell: string): string {
  return cell.startsWith("'") && FORMULA_START.test(cell.slice(1)) ? cell.slice(1) : cell;
}
