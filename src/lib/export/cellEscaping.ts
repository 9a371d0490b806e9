const FORMULA = /[=+\-@]/;
const NUMBER_OR_DATE = /[\d(.][\d\s().,:/%e+-]*$/;
const BOOLEAN = /(?:true|false)$/;
// Leading apostrophes match too, so that a text which already looks escaped is escaped again.
const NON_TEXT_CELL = new RegExp(
  `^'*(?:${FORMULA.source}|${NUMBER_OR_DATE.source}|${BOOLEAN.source})`,
  "i",
);

/** Prefixes an apostrophe where a spreadsheet would not keep `text` as text. */
export function escapeCell(text: string): string {
  return NON_TEXT_CELL.test(text) ? `'${text}` : text;
}

/** The inverse of escapeCell. A name such as "'t Hart" keeps its apostrophe. */
export function unescapeCell(cell: string): string {
  return cell.startsWith("'") && NON_TEXT_CELL.test(cell) ? cell.slice(1) : cell;
}
