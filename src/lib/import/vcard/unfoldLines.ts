import { normalizeLineEndings } from "../lineEndings";

export const QUOTED_PRINTABLE_LINE = /^[^:]{0,200}QUOTED-PRINTABLE/i;
const BASE64_LINE = /^[^:]{0,200};(ENCODING=)?(B|BASE64)[;:]/i;
const BASE64_TEXT = /^[A-Za-z0-9+/=]+$/;

/** Joins folded lines, quoted-printable lines that end in a soft break, and unindented base64. */
export function* unfoldLines(text: string): Generator<string> {
  let parts: string[] = [];
  let isQuotedPrintable = false;
  let isBase64 = false;
  let hasSoftBreak = false;
  for (const physicalLine of normalizeLineEndings(text).split("\n")) {
    hasSoftBreak &&= physicalLine.toUpperCase() !== "END:VCARD";
    const isFolded = !hasSoftBreak && /^[ \t]/.test(physicalLine);
    if (!hasSoftBreak && !isFolded && !(isBase64 && BASE64_TEXT.test(physicalLine))) {
      if (physicalLine === "") continue;
      if (parts.length > 0) yield parts.join("").trimEnd();
      parts = [];
      isQuotedPrintable = QUOTED_PRINTABLE_LINE.test(physicalLine);
      isBase64 = BASE64_LINE.test(physicalLine);
    }
    const part = isFolded ? physicalLine.slice(1) : physicalLine;
    hasSoftBreak = isQuotedPrintable && physicalLine.trimEnd().endsWith("=");
    parts.push(hasSoftBreak ? part.slice(0, part.lastIndexOf("=")) : part);
  }
  yield parts.join("").trimEnd();
}
