import { normalizeLineEndings } from "../lineEndings";

/** Replaces BDAY, which ical.js formats as a date even if its value is "12 April". */
export const BIRTHDAY_TEXT_PROPERTY = "x-bday-text";

// The property name with its parameters. A quoted parameter can contain a colon.
const LINE_HEAD = /^[^:"]*(?:"[^"]*"[^:"]*)*(?=:)/;
const QUOTED_PRINTABLE_LINE = /^[^:]*QUOTED-PRINTABLE/i;
// A property whose value has components, with an optional group prefix as in `item1.ADR`.
const STRUCTURED_PROPERTY = /^([\w-]+\.)?(N|ADR|ORG)(;|$)/i;
const BIRTHDAY_PROPERTY = /^([\w-]+\.)?BDAY(;|$)/i;
const CHARSET_PARAMETER = /CHARSET=([\w-]+)/i;
// vCard 2.1 writes `TEL;CELL` for `TEL;TYPE=CELL`. A quoted value matches so that it is skipped.
const UNNAMED_PARAMETER_START = /"[^"]*"|;(?=[^;="]*(?:;|$))/g;
// Consecutive bytes are decoded together, because one character can span several.
const ENCODED_BYTE_SEQUENCE = /(?:=[0-9A-F]{2})+/gi;

/** Joins folded lines, and quoted-printable lines that end in a soft break. */
function unfoldLines(text: string): string[] {
  const partsByLine: string[][] = [];
  let isQuotedPrintable = false;
  let hasSoftBreak = false;
  for (const physicalLine of normalizeLineEndings(text).split("\n")) {
    hasSoftBreak &&= physicalLine.toUpperCase() !== "END:VCARD";
    const isFolded = !hasSoftBreak && /^[ \t]/.test(physicalLine);
    if (!hasSoftBreak && !isFolded) {
      if (physicalLine === "") continue;
      partsByLine.push([]);
      isQuotedPrintable = QUOTED_PRINTABLE_LINE.test(physicalLine);
    }
    const part = isFolded ? physicalLine.slice(1) : physicalLine;
    hasSoftBreak = isQuotedPrintable && physicalLine.trimEnd().endsWith("=");
    partsByLine.at(-1)?.push(hasSoftBreak ? part.slice(0, part.lastIndexOf("=")) : part);
  }
  return partsByLine.map((parts) => parts.join("").trimEnd());
}

/** A byte that is invalid in `charset` becomes U+FFFD. */
function decodeQuotedPrintable(value: string, charset = "utf-8"): string {
  const decoder = new TextDecoder(charset);
  const text = value.replace(ENCODED_BYTE_SEQUENCE, (sequence) => {
    const hexBytes = sequence.slice(1).split("=");
    return decoder.decode(Uint8Array.from(hexBytes, (hexByte) => parseInt(hexByte, 16)));
  });
  return normalizeLineEndings(text).replaceAll("\n", "\\n");
}

/** Removes the escapes that ical.js keeps: `\:`, `\"`, and `\;` outside a structured value. */
function removeUnknownEscapes(value: string, isStructured: boolean): string {
  const unescapedCharacters = isStructured ? ':"' : ':";';
  return value.replace(/\\./g, (escape) =>
    unescapedCharacters.includes(escape[1]) ? escape[1] : escape,
  );
}

function rewriteHead(head: string): string {
  if (BIRTHDAY_PROPERTY.test(head)) return `${BIRTHDAY_TEXT_PROPERTY};VALUE=text`;
  return head.replace(UNNAMED_PARAMETER_START, (match) => (match === ";" ? ";TYPE=" : match));
}

function rewriteLine(line: string): string {
  const head = LINE_HEAD.exec(line)?.[0];
  if (head === undefined) return line;

  const encodedValue = line.slice(head.length + 1);
  const value = QUOTED_PRINTABLE_LINE.test(head)
    ? decodeQuotedPrintable(encodedValue, CHARSET_PARAMETER.exec(head)?.[1])
    : encodedValue;
  return `${rewriteHead(head)}:${removeUnknownEscapes(value, STRUCTURED_PROPERTY.test(head))}`;
}

/** Rewrites vCard 2.1 syntax and the exporters' deviations as the 3.0 syntax that ical.js reads. */
export function rewriteCard(cardText: string): string {
  return unfoldLines(cardText).map(rewriteLine).join("\n");
}
