// Text that already starts with apostrophes before such a character is guarded too, so that removing
// one apostrophe always restores it.
const FORMULA_START = /^'*[=+\-@\t\r\n＝＋－＠]/;

/** Prefixes an apostrophe to a cell that a spreadsheet would evaluate. */
export function addFormulaGuard(cell: string): string {
  return FORMULA_START.test(cell) ? `'${cell}` : cell;
}

export function removeFormulaGuard(cell: string): string {
  return cell.startsWith("'") && FORMULA_START.test(cell) ? cell.slice(1) : cell;
}
