import type { Point } from "@/types/geometry";
import { clampNumber } from "@/utils/clampNumber";

// An extent is the largest distance from the origin, on each axis, that a node may have.

/** Fits the canvas of a 390 × 844 phone at zoom 0.5, below which the labels are hidden. */
const PHONE_EXTENT: Point = { x: 276, y: 405 };
/** The number of nodes that fit in PHONE_EXTENT. The area grows in proportion beyond it. */
const PHONE_NODE_CAPACITY = 25;
/** Clamping the outermost nodes fills the corners, which leaves more space at the centre. */
const MAX_OVERFLOW_RATIO = 1.1;

export function getInitialExtent(nodeCount: number): Point {
  const scale = Math.max(1, Math.sqrt(nodeCount / PHONE_NODE_CAPACITY));
  return { x: PHONE_EXTENT.x * scale, y: PHONE_EXTENT.y * scale };
}

export function clampToExtent({ x, y }: Point, extent: Point): Point {
  return { x: clampNumber(x, -extent.x, extent.x), y: clampNumber(y, -extent.y, extent.y) };
}

/** Compresses `points` on each axis on which they exceed `extent`. */
export function fitToExtent(points: Point[], extent: Point): void {
  for (const axis of ["x", "y"] as const) {
    const maxCoordinate = Math.max(...points.map((point) => Math.abs(point[axis])));
    const scale = Math.min(1, (MAX_OVERFLOW_RATIO * extent[axis]) / maxCoordinate);
    for (const point of points) point[axis] *= scale;
  }
  for (const point of points) Object.assign(point, clampToExtent(point, extent));
}
