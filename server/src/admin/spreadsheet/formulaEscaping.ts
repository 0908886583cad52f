// Text that already starts with apostrophes gets one more, so that unescaping is lossless.
// csv-stringify's escape_formulas option does not do that.
const FORMULA_PATTERN = /^'*[=+\-@＝＋－＠]/;

export function escapeFormula(text: string): string {
  return FORMULA_PATTERN.test(text) ? `'${text}` : text;
}

export function unescapeFormula(cell: string): string {
  return cell.startsWith("'") && FORMULA_PATTERN.test(cell) ? cell.slice(1) : cell;
}
