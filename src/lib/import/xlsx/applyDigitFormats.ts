import type { TaskGenerator } from "@/types/task";

const NUMBER_FORMAT_TAG = /<numFmt [^<>]*>/g;
const STYLE_TAG = /<xf\b[^<>]*>/g;
/** The attributes and the value of a cell, which can have a formula. */
const CELL = /<c ([^<>]*)>(?:<f[^<]*(?:<\/f>)?)?<v>([^<]*)<\/v>/g;

/** A digit's placeholder, a separator, or a quoted or escaped literal. */
const FORMAT_TOKEN = /[0#() +-]|&quot;[\d() +./-]*&quot;|\\[\d() +./-]/g;
const MAX_FORMAT_LENGTH = 255;

function getAttribute(tag: string, name: string): string {
  return tag.split(`${name}="`).at(1)?.split('"')[0] ?? "";
}

function isPlaceholder(token: string): boolean {
  return token === "0" || token === "#";
}

/** Returns the tokens of a format of only digits and separators, such as "0000 000-000". */
function parseDigitFormat(code: string): string[] | undefined {
  const tokens = code.slice(0, MAX_FORMAT_LENGTH).match(FORMAT_TOKEN);
  return tokens?.join("") === code && tokens.some(isPlaceholder) ? tokens : undefined;
}

/** Returns the digit format of each cell style that has one, by the style's index. */
function listDigitFormats(stylesXml: string): (string[] | undefined)[] {
  const formatsById = new Map(
    stylesXml
      .match(NUMBER_FORMAT_TAG)
      ?.map((tag) => [
        getAttribute(tag, "numFmtId"),
        parseDigitFormat(getAttribute(tag, "formatCode")),
      ]),
  );
  const styleTags = stylesXml.split("cellXfs").at(1)?.match(STYLE_TAG) ?? [];
  return styleTags.map((tag) => formatsById.get(getAttribute(tag, "numFmtId")));
}

/** Fills the placeholders from the right. The first one takes all the digits that remain. */
function formatDigits(value: number, tokens: string[]): string {
  const digits = [...String(value)];
  const firstIndex = tokens.findIndex(isPlaceholder);
  return tokens.reduceRight((text, token, index) => {
    if (!isPlaceholder(token)) return token.replace(/&quot;|\\/g, "") + text;
    const placedDigits = digits.splice(index === firstIndex ? 0 : -1).join("");
    return (placedDigits || (token === "0" ? "0" : "")) + text;
  }, "");
}

/**
 * read-excel-file ignores number formats, which give a phone or a postcode its leading zero. This
 * rewrites each whole number that has a digit format in `entries` as the text that the sheet shows.
 */
export function* applyDigitFormats(entries: Record<string, Uint8Array>): TaskGenerator {
  const formats = listDigitFormats(new TextDecoder().decode(entries["xl/styles.xml"]));
  if (!formats.some(Boolean)) return;

  function rewriteCell(cell: string, attributes: string, valueText: string): string {
    const tokens = formats[Number(getAttribute(attributes, "s"))];
    if (!tokens || !["", "n"].includes(getAttribute(attributes, "t"))) return cell;
    const value = parseFloat(valueText);
    if (!Number.isSafeInteger(value) || value < 0) return cell;
    return `<c ${attributes.replace('t="n"', "")} t="str"><v>${formatDigits(value, tokens)}</v>`;
  }

  for (const [path, bytes] of Object.entries(entries)) {
    if (!path.startsWith("xl/worksheets/")) continue;
    const rows = new TextDecoder().decode(bytes).split("</row>");
    for (const [index, row] of rows.entries()) {
      rows[index] = row.replace(CELL, rewriteCell);
      yield index / rows.length;
    }
    entries[path] = new TextEncoder().encode(rows.join("</row>"));
  }
}
