import { countGraphemes, splitGraphemes } from "unicode-segmenter/grapheme";

export { countGraphemes };

/** Returns the first `maxCount` user-perceived characters of `text`. */
export function truncateGraphemes(text: string, maxCount: number): string {
  // A grapheme has at least one UTF-16 unit, so a short text needs no segmentation.
  if (text.length <= maxCount) return text;
  const graphemes: string[] = [];
  for (const grapheme of splitGraphemes(text)) {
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
