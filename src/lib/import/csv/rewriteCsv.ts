/** Commas and semicolons at the end of a line. The lookbehind keeps the search linear. */
const TRAILING_DELIMITERS = /(?<![,; ])[,; ]+$/gm;

/** Papa Parse reads a cell as quoted only if the quote is its first character. */
export function trimQuotedCells(text: string, delimiter: string): string {
  if (!text.includes(' "')) return text;
  // Cells without padding match too, and so does a cell that is still open at the end of `text`,
  // so that the search never starts inside their quotes.
  const quotedCell = new RegExp(
    `(^|[${delimiter}]) *("[^"]*(?:""[^"]*)*(?:"(?= *(?:[${delimiter}]|$))|(?![^])))`,
    "gm",
  );
  return text.replace(quotedCell, "$1$2");
}

/** For a single column, which is not split at commas and would keep the one in "Ana,". */
export function removeTrailingDelimiters(text: string): string {
  return text.replace(TRAILING_DELIMITERS, "");
}
