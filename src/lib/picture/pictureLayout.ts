import type { TextMetrics } from "@/lib/graph/metrics";
import { layOutText, type TextBlock } from "@/lib/graph/textLayout";
import type { Size } from "@/types/geometry";

import type { LegendEntry, Picture } from "./types";

const MAX_PIXEL_SIDE = 4096;
/** Every iPhone has at least this pixel ratio. Android draws text sharply at any scale. */
const MIN_PIXELS_PER_POINT = 2;
const MAX_PIXELS_PER_POINT = 3;

// The frame is the heading, the legend and the margins. Its lengths are multiplied by `frameScale`.
export const FRAME_MARGIN = 32;
export const SECTION_GAP = 20;
export const TITLE_FONT = { fontSize: 26, lineHeight: 34 };
export const CAPTION_FONT = { fontSize: 14, lineHeight: 22 };
export const SYMBOL_SIZE = { width: 24, height: 14 };
export const SYMBOL_GAP = 7;
export const ENTRY_GAP = 18;
const MIN_CONTENT_WIDTH = 400;
/** The frame grows with a figure whose mean side exceeds this, to stay legible in a thumbnail. */
const UNSCALED_FIGURE_SIDE = 850;
/** Leaves space for bold text, which is wider than the estimate of layOutText. */
const TEXT_WIDTH_RATIO = 0.92;

export interface PictureLayout {
  pixelSize: Size;
  /** In the layout points of a view that has `pixelSize` on this device. */
  viewSize: Size;
  /** Layout points per picture point. */
  figureScale: number;
  /** Layout points per unit of the frame's lengths. */
  frameScale: number;
  title: TextBlock;
  subtitle: TextBlock;
  legendRows: LegendEntry[][];
}

function layOutFrameText(text: string, font: typeof TITLE_FONT, width: number): TextBlock {
  const maxLineWidth = width * TEXT_WIDTH_RATIO;
  const metrics: TextMetrics = { ...font, paddingX: 0, paddingY: 0, maxLineWidth, maxLineCount: 3 };
  return layOutText(text, metrics);
}

function wrapLegend(legend: LegendEntry[], width: number): LegendEntry[][] {
  const rows: LegendEntry[][] = [];
  let remainingWidth = 0;
  for (const entry of legend) {
    const labelWidth = layOutFrameText(entry.label, CAPTION_FONT, Infinity).width;
    const entryWidth = SYMBOL_SIZE.width + SYMBOL_GAP + labelWidth;
    if (entryWidth > remainingWidth) {
      rows.push([]);
      remainingWidth = width;
    }
    rows[rows.length - 1].push(entry);
    remainingWidth -= entryWidth + ENTRY_GAP;
  }
  return rows;
}

/** Sizes a picture without measuring a view, so that no bitmap is ever larger than MAX_PIXEL_SIDE. */
export function computePictureLayout(picture: Picture, pixelRatio: number): PictureLayout {
  const { size } = picture.figure;
  const frameUnit = Math.max(1, Math.sqrt(size.width * size.height) / UNSCALED_FIGURE_SIDE);
  const contentWidth = Math.max(MIN_CONTENT_WIDTH, size.width / frameUnit);
  const title = layOutFrameText(picture.title, TITLE_FONT, contentWidth);
  const subtitle = layOutFrameText(picture.subtitle, CAPTION_FONT, contentWidth);
  const legendRows = wrapLegend(picture.legend, contentWidth);
  const legendHeight = legendRows.length * CAPTION_FONT.lineHeight;
  const gapHeight = (legendRows.length > 0 ? 3 : 1) * SECTION_GAP;
  const frameHeight = 2 * FRAME_MARGIN + title.height + subtitle.height + gapHeight + legendHeight;
  const width = (contentWidth + 2 * FRAME_MARGIN) * frameUnit;
  const height = size.height + frameHeight * frameUnit;

  // iOS rasterises text at the pixel ratio, so more pixels per point would only blur it.
  const pixelsPerPoint = Math.min(
    Math.max(pixelRatio, MIN_PIXELS_PER_POINT),
    MAX_PIXELS_PER_POINT,
    MAX_PIXEL_SIDE / Math.max(width, height),
  );
  const pixelSize = {
    width: Math.round(width * pixelsPerPoint),
    height: Math.round(height * pixelsPerPoint),
  };
  const figureScale = pixelsPerPoint / pixelRatio;
  return {
    pixelSize,
    viewSize: { width: pixelSize.width / pixelRatio, height: pixelSize.height / pixelRatio },
    figureScale,
    frameScale: figureScale * frameUnit,
    title,
    subtitle,
    legendRows,
  };
}
