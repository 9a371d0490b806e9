const FORMULA = /[=+\-@]/;
/** A digit, also before the letter of 1E5 or of 2024-05-03T10:30, or a sign or separator. */
const NUMBER_TOKEN = /\d[et]?|[\s().,:/%+$£€¥₹₩-]/;
const MONTH =
  /jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|sep(?:t|tember)?|oct(?:ober)?|(?:nov|dec)(?:ember)?/;
/** Requires a digit, so that the name "May" is text. */
const NUMBER_OR_DATE = new RegExp(
  `(?=[^'\\d]*\\d)(?:${NUMBER_TOKEN.source}|${MONTH.source}|[ap]m)+$`,
);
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
