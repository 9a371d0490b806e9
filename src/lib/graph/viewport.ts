import type { Bounds, Point, Size, Viewport } from "@/types/geometry";
import { clampNumber } from "@/utils/clampNumber";

import { interpolatePoint, isFinitePoint } from "./geometry";

// World space holds the stored positions. Screen space is in points from the canvas's top left.

const MAX_ZOOM = 4;
const ZOOM_RATIO_EPSILON = 1e-6;

export function convertScreenToWorld(point: Point, viewport: Viewport, size: Size): Point {
  "worklet";
  return {
    x: viewport.x + (point.x - size.width / 2) / viewport.zoom,
    y: viewport.y + (point.y - size.height / 2) / viewport.zoom,
  };
}

export function convertWorldToScreen(point: Point, viewport: Viewport, size: Size): Point {
  "worklet";
  return {
    x: (point.x - viewport.x) * viewport.zoom + size.width / 2,
    y: (point.y - viewport.y) * viewport.zoom + size.height / 2,
  };
}

/** Returns the world rectangle that an area of `size` screen points shows. */
export function getWorldBounds(viewport: Viewport, size: Size): Bounds {
  const { x, y } = convertScreenToWorld({ x: 0, y: 0 }, viewport, size);
  return { x, y, width: size.width / viewport.zoom, height: size.height / viewport.zoom };
}

export function areViewportsEqual(first: Viewport, second: Viewport): boolean {
  "worklet";
  return first.x === second.x && first.y === second.y && first.zoom === second.zoom;
}

/** Moves the content by `offset` screen points. */
export function panViewport({ x, y, zoom }: Viewport, offset: Point): Viewport {
  "worklet";
  return { x: x - offset.x / zoom, y: y - offset.y / zoom, zoom };
}

/** Returns `zoom` × `scale`, clamped. A zoom that is already below `minZoom` does not snap to it. */
export function scaleZoom(zoom: number, scale: number, minZoom: number): number {
  "worklet";
  // A pinch reports NaN or Infinity when its two touches coincide.
  if (!Number.isFinite(scale)) return zoom;
  return clampNumber(zoom * scale, Math.min(minZoom, zoom), MAX_ZOOM);
}

/** Changes the zoom, and keeps the world point under the screen point `focus` there. */
export function zoomViewport(viewport: Viewport, zoom: number, focus: Point, size: Size): Viewport {
  "worklet";
  // Android reports a focus of NaN for a pinch handler that was reset or detached.
  if (!isFinitePoint(focus)) return viewport;
  const { x, y } = convertScreenToWorld(focus, viewport, size);
  return panViewport({ x, y, zoom }, { x: focus.x - size.width / 2, y: focus.y - size.height / 2 });
}

/** Changes the zoom at a constant ratio, and moves every point in a straight line on screen. */
export function interpolateViewport(from: Viewport, to: Viewport, progress: number): Viewport {
  "worklet";
  const zoomRatio = from.zoom / to.zoom;
  const currentRatio = zoomRatio ** progress;
  const isZoomConstant = Math.abs(zoomRatio - 1) < ZOOM_RATIO_EPSILON;
  const fraction = isZoomConstant ? progress : (currentRatio - 1) / (zoomRatio - 1);
  const { x, y } = interpolatePoint(from, to, fraction);
  return { x, y, zoom: from.zoom / currentRatio };
}
