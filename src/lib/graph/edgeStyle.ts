import { EDGE_WIDTH, WEAK_EDGE_DASH_LENGTH } from "./metrics";
import type { EdgeBatch, EdgeProminence } from "./sceneEdges";
import type { PathStyle } from "./svgPath";

/** At most one pixel on a 3.5× display. Skia draws such a line about ten times as fast. */
const HAIRLINE_WIDTH = 0.28;
const MIN_REGULAR_WIDTH = 1;
const MIN_BOLD_WIDTH = 1.5;
const BOLD_WIDTH_RATIO = 1.75;
const FAINT_WIDTH_RATIO = 0.35;
const DIMMED_OPACITY = 0.2;
const MIN_DASH_LENGTH = 3;
/** Below this zoom, the dashes of hairlines are indistinguishable and only cost time. */
const MIN_HAIRLINE_DASH_ZOOM = 0.15;

function getStrokeWidth(prominence: EdgeProminence, zoom: number): number {
  const scaledWidth = EDGE_WIDTH * zoom;
  // The number of edges in view grows with 1 / zoom², so thin lines narrow at the same rate.
  const thinWidth = Math.max(scaledWidth * Math.min(zoom, 1), HAIRLINE_WIDTH);
  switch (prominence) {
    case "bold":
      return Math.max(scaledWidth * BOLD_WIDTH_RATIO, MIN_BOLD_WIDTH);
    case "regular":
      return Math.max(scaledWidth, MIN_REGULAR_WIDTH);
    case "thin":
    case "dimmed":
      return thinWidth;
    case "faint":
      // thinWidth stops at HAIRLINE_WIDTH. The second term keeps narrowing below zoom 0.1.
      return Math.min(thinWidth * FAINT_WIDTH_RATIO, scaledWidth / 2);
  }
}

export function getEdgeStyle({ color, prominence, strength }: EdgeBatch, zoom: number): PathStyle {
  const strokeWidth = getStrokeWidth(prominence, zoom);
  const canShowDashes = strokeWidth > HAIRLINE_WIDTH || zoom >= MIN_HAIRLINE_DASH_ZOOM;
  const isDashed = strength === "weak" && canShowDashes;
  const dashLength = Math.max(WEAK_EDGE_DASH_LENGTH * zoom, MIN_DASH_LENGTH);
  return {
    stroke: color,
    strokeWidth,
    strokeOpacity: prominence === "dimmed" ? DIMMED_OPACITY : 1,
    strokeDasharray: isDashed ? [dashLength, dashLength] : undefined,
  };
}
