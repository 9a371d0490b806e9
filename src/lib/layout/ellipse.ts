import type { Point } from "@/types/geometry";

// A layout fills an ellipse around the origin that has the shape of a portrait screen's canvas.
// The radius of such an ellipse is half its width.

/** Height divided by width. */
export const ASPECT_RATIO = 1.45;

/** At this area, 150 nodes fit a phone's canvas at zoom 0.2, and 500 nodes at zoom 0.1. */
export const AREA_PER_NODE = 16_000;

/** Returns the radius of the ellipse that passes through `point`. */
export function getEllipseRadius({ x, y }: Point): number {
  return Math.hypot(x, y / ASPECT_RATIO);
}

export function getRadiusForArea(area: number): number {
  return Math.sqrt(area / (Math.PI * ASPECT_RATIO));
}
