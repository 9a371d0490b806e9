import { countGraphemes, splitGraphemes } from "unicode-segmenter/grapheme";

export { countGraphemes };

/** The longest emoji has 15 UTF-16 units, but combining marks can extend a grapheme without end. */
const MAX_UNITS_PER_GRAPHEME = 32;
/** Each of these Latin characters is a grapheme of its own beside any other. */
const LATIN_TEXT = /^[\t\n -\u02ff]*$/;

/** Returns the greatest `length` that a text with a limit of `maxCount` graphemes may have. */
export function getMaxUnitCount(maxCount: number): number {
  return maxCount * MAX_UNITS_PER_GRAPHEME;
}

/**
 * Returns the first `maxCount` user-perceived characters of `text`, within getMaxUnitCount. Its time
 * does not depend on the length of `text`.
 */
export function truncateGraphemes(text: string, maxCount: number): string {
  // A grapheme has at least one UTF-16 unit, so a short text needs no segmentation.
  if (text.length <= maxCount) return text;
  if (LATIN_TEXT.test(text.slice(0, maxCount + 1))) return text.slice(0, maxCount);
  const maxUnitCount = getMaxUnitCount(maxCount);
  const splitsSurrogatePair = (text.codePointAt(maxUnitCount - 1) ?? 0) > 0xffff;
  const boundedText = text.slice(0, splitsSurrogatePair ? maxUnitCount - 1 : maxUnitCount);
  const graphemes: string[] = [];
  for (const grapheme of splitGraphemes(boundedText)) {
    if (graphemes.length === maxCount) break;
    graphemes.push(grapheme);
  }
  return graphemes.join("");
}

/** Like truncateGraphemes, but appends an ellipsis when it removes anything. */
export function abbreviateText(text: string, maxCount: number): string {
  const truncatedText = truncateGraphemes(text, maxCount);
  return truncatedText === text ? text : `${truncatedText.trimEnd()}…`;
}

export function isWithinGraphemeLimit(text: string, maxCount: number): boolean {
  return truncateGraphemes(text, maxCount) === text;
}
