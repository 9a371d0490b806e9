import { splitGraphemes } from "unicode-segmenter/grapheme";

import type { Bounds, Size } from "@/types/geometry";

import type { TextMetrics } from "./metrics";

/** Text with its line breaks. The size includes the padding, at a text scale of 1. */
export interface TextBlock extends Size {
  text: string;
}

/** Text with its line breaks, and its rectangle in world space. */
export interface PlacedText {
  text: string;
  bounds: Bounds;
}

const ELLIPSIS = "…";

// Widths in em, slightly above those of the system fonts at medium weight.
const DEFAULT_WIDTH = 0.57;
const ASCII_WIDTHS = new Float32Array(128).fill(DEFAULT_WIDTH);
for (const [characters, width] of [
  ["ABCDEFGHJKLNOPQRSTUVXYZ&", 0.68],
  ["mwMW@%", 0.88],
  ["frt-()/", 0.38],
  [" Iijl.,:;'!|", 0.28],
] as const) {
  for (const character of characters) ASCII_WIDTHS[character.charCodeAt(0)] = width;
}
const ALPHABETIC_WIDTH = 0.64;
/** From this code point on (punctuation, symbols, CJK, Hangul syllables), characters are wide. */
const FIRST_WIDE_CODE_POINT = 0x2020;
const WIDE_WIDTH = 1.05;
const EMOJI_WIDTH = 1.35;

function getGraphemeWidth(grapheme: string): number {
  const code = grapheme.charCodeAt(0);
  if (code < ASCII_WIDTHS.length) return ASCII_WIDTHS[code];
  if (code < FIRST_WIDE_CODE_POINT) return ALPHABETIC_WIDTH * grapheme.length;
  return grapheme.length > 1 ? EMOJI_WIDTH : WIDE_WIDTH;
}

/** Estimates the width of one line without measuring a view. */
function estimateWidth(line: string, fontSize: number): number {
  // Segmentation is slow, and only an emoji is much narrower than its code units together.
  const graphemes = /[\uD800-\uDBFF]/.test(line) ? [...splitGraphemes(line)] : line;
  let widthEm = 0;
  for (let index = 0; index < graphemes.length; index++) {
    widthEm += getGraphemeWidth(graphemes[index]);
  }
  return widthEm * fontSize;
}

/** Ends `line` in an ellipsis where it exceeds `maxWidth`. It keeps at least one grapheme. */
export function truncateLine(line: string, fontSize: number, maxWidth: number): string {
  if (estimateWidth(line, fontSize) <= maxWidth) return line;
  let text = "";
  let width = estimateWidth(ELLIPSIS, fontSize);
  for (const grapheme of splitGraphemes(line)) {
    width += getGraphemeWidth(grapheme) * fontSize;
    if (width > maxWidth && text !== "") break;
    text += grapheme;
  }
  return text.trimEnd() + ELLIPSIS;
}

/** Splits after spaces and hyphens, and into graphemes where a word exceeds a whole line. */
function splitAtBreaks(text: string, { fontSize, maxLineWidth }: TextMetrics): string[] {
  const words = text.match(/[^ -]+[ -]*|[ -]+/g) ?? [];
  return words.flatMap((word) =>
    estimateWidth(word.trimEnd(), fontSize) > maxLineWidth ? [...splitGraphemes(word)] : word,
  );
}

function wrapLines(text: string, metrics: TextMetrics, wrapWidth: number): string[] {
  const lines: string[] = [];
  let line = "";
  for (const part of splitAtBreaks(text, metrics)) {
    if (line !== "" && estimateWidth((line + part).trimEnd(), metrics.fontSize) > wrapWidth) {
      if (lines.length + 1 === metrics.maxLineCount) return [...lines, line.trimEnd() + ELLIPSIS];
      lines.push(line.trimEnd());
      line = "";
    }
    line += part;
  }
  return [...lines, line];
}

/** Breaks `text` into lines of `wrapWidth`. Beyond `maxLineCount` lines it ends in an ellipsis. */
export function layOutText(
  text: string,
  metrics: TextMetrics,
  wrapWidth = metrics.maxLineWidth,
): TextBlock {
  const { fontSize, lineHeight, paddingX, paddingY } = metrics;
  const singleLine = text.replace(/\s+/g, " ");
  const lineWidth = estimateWidth(singleLine, fontSize);
  if (lineWidth <= wrapWidth) {
    return { text: singleLine, width: lineWidth + 2 * paddingX, height: lineHeight + 2 * paddingY };
  }
  const lines = wrapLines(singleLine, metrics, wrapWidth);
  return {
    text: lines.join("\n"),
    width: Math.max(...lines.map((line) => estimateWidth(line, fontSize))) + 2 * paddingX,
    height: lines.length * lineHeight + 2 * paddingY,
  };
}
