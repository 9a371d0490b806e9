import type { Point } from "@/types/geometry";

/** A segment of almost no length, which a round line cap draws as a circle. */
export const DOT_SEGMENT = "h.01";

/** The props of an SVG Path. Lengths are in screen points. */
export interface PathStyle {
  fill?: string;
  fillOpacity?: number;
  stroke?: string;
  strokeWidth?: number;
  strokeOpacity?: number;
  strokeDasharray?: number[];
  strokeLinecap?: "round";
}

/** Every shape of one style, as a single Path. */
export interface BatchedPath {
  key: string;
  pathData: string;
  style: PathStyle;
}

/**
 * Formats a point for path data, with one decimal place. `| 0` turns NaN and Infinity, which crash
 * Android, into 0.
 */
export function formatPoint({ x, y }: Point): string {
  "worklet";
  return `${(Math.round(x * 10) | 0) / 10} ${(Math.round(y * 10) | 0) / 10}`;
}
