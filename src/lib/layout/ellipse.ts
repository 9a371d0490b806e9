import type { Point } from "@/types/geometry";

import { ASPECT_RATIO } from "./settings";

// A layout fills an upright ellipse around the origin. The radius of an ellipse is half its width.

/** Returns the radius of the ellipse that passes through `point`. */
export function getEllipseRadius({ x, y }: Point): number {
  return Math.hypot(x, y / ASPECT_RATIO);
}

export function getEllipsePoint(radius: number, angle: number): Point {
  return { x: radius * Math.cos(angle), y: radius * Math.sin(angle) * ASPECT_RATIO };
}

export function getRadiusForArea(area: number): number {
  return Math.sqrt(area / (Math.PI * ASPECT_RATIO));
}
