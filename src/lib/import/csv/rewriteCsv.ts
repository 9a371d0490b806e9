/** Commas and semicolons at the end of a line. The lookbehind keeps the search linear. */
const TRAILING_DELIMITERS = /(?<![,; ])[,; ]+$/gm;

/**
 * Papa Parse reads a cell as quoted only if the quote is its first character. Unless `isComplete`,
 * a cell can still be open at the end of `text`.
 */
export function trimQuotedCells(text: string, delimiter: string, isComplete: boolean): string {
  if (!text.includes(' "')) return text;
  const closingQuote = `"(?= *(?:[${delimiter}]|$))`;
  const cellEnd = isComplete ? closingQuote : `(?:${closingQuote}|(?![^]))`;
  // Cells without padding match too, so that the search never starts inside their quotes.
  const quotedCell = new RegExp(`(^|[${delimiter}]) *("[^"]*(?:""[^"]*)*${cellEnd})`, "gm");
  return text.replace(quotedCell, "$1$2");
}

/** For a single column, which is not split at commas and would keep the one in "Ana,". */
export function removeTrailingDelimiters(text: string): string {
  return text.replace(TRAILING_DELIMITERS, "");
}
