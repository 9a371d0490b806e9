import type { Point, Size, Viewport } from "@/types/geometry";

import { formatPoint } from "./svgPath";
import { convertWorldToScreen } from "./viewport";

/** The size of the surface, as a multiple of the canvas size. */
const SURFACE_SCALE = 1.5;
/**
 * The multiple of the canvas size that the surface must cover. It exceeds 1, so that a redraw can
 * finish before the surface's border is visible.
 */
const COVERED_SCALE = 1.15;

/**
 * An Svg of `size` screen points, centred on `viewport`. react-native-svg allocates a bitmap of the
 * Svg's size, so the size never depends on the zoom or on the network.
 */
export interface Surface {
  viewport: Viewport;
  size: Size;
}

/** Svg truncates a fractional size, so the result is in whole points. */
export function getSurfaceSize({ width, height }: Size): Size {
  return { width: Math.ceil(width * SURFACE_SCALE), height: Math.ceil(height * SURFACE_SCALE) };
}

/** Returns whether `viewport` is about to show more than the surface drawn for `drawnViewport`. */
export function isOutsideSurfaceMargin(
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

export function formatWorldPoint(point: Point, { viewport, size }: Surface): string {
  "worklet";
  return formatPoint(convertWorldToScreen(point, viewport, size));
}
