// What a spreadsheet would read as a formula, a number, a date or a boolean. Leading apostrophes
// are part of the pattern, so that a text which already looks escaped is escaped again.
const NON_TEXT_CELL = /^'*(?:[=+\-@]|[\d(.][\d\s().,:/%e+-]*$|(?:true|false)$)/i;

/** Prefixes an apostrophe where a spreadsheet would not keep `text` as text. */
export function escapeCell(text: string): string {
  return NON_TEXT_CELL.test(text) ? `'${text}` : text;
}

/** The inverse of escapeCell. A name such as "'t Hart" keeps its apostrophe. */
export function unescapeCell(cell: string): string {
  return cell.startsWith("'") && NON_TEXT_CELL.test(cell) ? cell.slice(1) : cell;
}
