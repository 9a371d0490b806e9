import type { Point, Size, Viewport } from "@/types/geometry";

import { convertWorldToScreen } from "./viewport";

/** The surface's size, and the size that must stay covered, as multiples of the canvas's. */
const SURFACE_SCALE = 1.5;
// Above 1, so that a redraw can finish before the surface's border comes into view.
const COVERED_SCALE = 1.15;

/**
 * An Svg of `size` screen points, centred on `viewport`. react-native-svg allocates a bitmap of the
 * Svg's size, so the size never depends on the zoom or on the network.
 */
export interface Surface {
  viewport: Viewport;
  size: Size;
}

/** The props of an SVG Path. Lengths are in screen points. */
export interface PathStyle {
  stroke: string;
  strokeWidth: number;
  strokeOpacity: number;
  strokeDasharray?: number[];
  strokeLinecap?: "round";
}

/** Every line or dot of one style, as a single Path. */
export interface BatchedPath {
  key: string;
  pathData: string;
  style: PathStyle;
}

/** Svg truncates a fractional size, so the result is in whole points. */
export function getSurfaceSize({ width, height }: Size): Size {
  return { width: Math.ceil(width * SURFACE_SCALE), height: Math.ceil(height * SURFACE_SCALE) };
}

/** Tells whether `viewport` is about to show more than the surface drawn for `drawnViewport`. */
export function isMarginExhausted(
  viewport: Viewport,
  drawnViewport: Viewport,
  canvasSize: Size,
): boolean {
  "worklet";
  const marginRatio = (SURFACE_SCALE / drawnViewport.zoom - COVERED_SCALE / viewport.zoom) / 2;
  return (
    Math.abs(viewport.x - drawnViewport.x) > marginRatio * canvasSize.width ||
    Math.abs(viewport.y - drawnViewport.y) > marginRatio * canvasSize.height
  );
}

/** Formats a point for path data. `| 0` turns NaN and Infinity, which crash Android, into 0. */
export function formatPoint({ x, y }: Point): string {
  "worklet";
  return `${(Math.round(x * 10) | 0) / 10} ${(Math.round(y * 10) | 0) / 10}`;
}

export function formatWorldPoint(point: Point, { viewport, size }: Surface): string {
  "worklet";
  return formatPoint(convertWorldToScreen(point, viewport, size));
}
