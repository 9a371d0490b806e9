/** Commas and semicolons at the end of a line. The lookbehind keeps the search linear. */
const TRAILING_DELIMITERS = /(?<![,; ])[,; ]+$/gm;

/** The text between the quotes of a cell. */
const QUOTED_TEXT = '[^"]*(?:""[^"]*)*';

/**
 * Papa Parse reads a cell as quoted only if the quote is its first character. A quote that is not
 * closed in `text` or `followingText` keeps the space before it, and so stays text.
 */
export function trimQuotedCells(text: string, delimiter: string, followingText = ""): string {
  if (!text.includes(' "')) return text;
  const closingQuote = `"(?= *(?:[${delimiter}\\r\\n]|$))`;
  const isClosedLater = new RegExp(`^${QUOTED_TEXT}${closingQuote}`).test(followingText);
  const cellEnd = isClosedLater ? `(?:${closingQuote}|(?![^]))` : closingQuote;
  // Cells without padding match too, so that the search never starts inside their quotes.
  const quotedCell = new RegExp(`(^|[${delimiter}]) *("${QUOTED_TEXT}${cellEnd})`, "gm");
  return text.replace(quotedCell, "$1$2");
}

/** For a single column, which is not split at commas and would keep the one in "Ana,". */
export function removeTrailingDelimiters(text: string): string {
  return text.replace(TRAILING_DELIMITERS, "");
}
