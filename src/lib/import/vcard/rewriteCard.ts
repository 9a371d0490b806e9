import { normalizeLineEnds } from "../lineEnds";

// The property name with its parameters. A quoted parameter can contain a colon.
const LINE_HEAD = /^[^:"]*(?:"[^"]*"[^:"]*)*(?=:)/;
const QUOTED_PRINTABLE_LINE = /^[^:]*QUOTED-PRINTABLE/i;
const STRUCTURED_PROPERTY = /^([\w-]+\.)?(N|ADR|ORG)(;|$)/i;

/** Joins folded lines, and quoted-printable lines that end in a soft break. */
function unfoldLines(text: string): string[] {
  const lines: string[][] = [];
  let isQuotedPrintable = false;
  let hasSoftBreak = false;
  for (const physicalLine of normalizeLineEnds(text).split("\n")) {
    const isFolded = !hasSoftBreak && /^[ \t]/.test(physicalLine);
    if (!hasSoftBreak && !isFolded) {
      if (physicalLine === "") continue;
      lines.push([]);
      isQuotedPrintable = QUOTED_PRINTABLE_LINE.test(physicalLine);
    }
    const part = isFolded ? physicalLine.slice(1) : physicalLine;
    hasSoftBreak = isQuotedPrintable && physicalLine.trimEnd().endsWith("=");
    lines.at(-1)?.push(hasSoftBreak ? part.slice(0, part.lastIndexOf("=")) : part);
  }
  return lines.map((parts) => parts.join("").trimEnd());
}

/** A byte that is invalid in `charset` becomes U+FFFD. */
function decodeQuotedPrintable(value: string, charset = "utf-8"): string {
  const decoder = new TextDecoder(charset);
  const text = value.replace(/(?:=[0-9A-F]{2})+/gi, (sequence) => {
    const hexBytes = sequence.slice(1).split("=");
    return decoder.decode(Uint8Array.from(hexBytes, (hexByte) => parseInt(hexByte, 16)));
  });
  return normalizeLineEnds(text).replaceAll("\n", "\\n");
}

/** Removes the escapes that ical.js keeps: `\:`, `\"`, and `\;` outside a structured value. */
function removeUnknownEscapes(value: string, isStructured: boolean): string {
  const characters = isStructured ? ':"' : ':";';
  return value.replace(/\\./g, (escape) => (characters.includes(escape[1]) ? escape[1] : escape));
}

function rewriteLine(line: string): string {
  const head = LINE_HEAD.exec(line)?.[0];
  if (head === undefined) return line;

  const encodedValue = line.slice(head.length + 1);
  const value = QUOTED_PRINTABLE_LINE.test(head)
    ? decodeQuotedPrintable(encodedValue, /CHARSET=([\w-]+)/i.exec(head)?.[1])
    : encodedValue;
  const namedHead = head.replace(/;([^;="]*)(?=;|$)/g, ";TYPE=$1");
  return `${namedHead}:${removeUnknownEscapes(value, STRUCTURED_PROPERTY.test(head))}`;
}

/** Rewrites vCard 2.1 syntax and the exporters' deviations as the 3.0 syntax that ical.js reads. */
export function rewriteCard(cardText: string): string {
  return unfoldLines(cardText).map(rewriteLine).join("\n");
}
