import { polygonHull } from "d3-polygon";

import type { Bounds, Point } from "@/types/geometry";

import { computeBounds, containsPoint, getDistance, inflateBounds } from "./geometry";
import { REGION_PADDING } from "./metrics";

interface HullSide {
  from: Point;
  to: Point;
  /** Points outward, and has the length REGION_PADDING. */
  offset: Point;
}

/** A convex hull, padded by REGION_PADDING. Around a single position it has no sides. */
export interface Hull {
  vertices: Point[];
  /** Anticlockwise on screen. */
  sides: HullSide[];
  /** Includes the padding. */
  bounds: Bounds;
  /** Excludes the padding. */
  perimeter: number;
}

export function computeHull(points: Point[]): Hull {
  // polygonHull returns null for fewer than three points.
  const vertices =
    polygonHull(points.map(({ x, y }) => [x, y]))?.map(([x, y]) => ({ x, y })) ?? points;
  const sides: HullSide[] = [];
  let perimeter = 0;
  vertices.forEach((from, index) => {
    const to = vertices[(index + 1) % vertices.length];
    const length = getDistance(from, to);
    if (length === 0) return;
    const scale = REGION_PADDING / length;
    sides.push({ from, to, offset: { x: (from.y - to.y) * scale, y: (to.x - from.x) * scale } });
    perimeter += length;
  });
  const bounds = inflateBounds(computeBounds(vertices), REGION_PADDING);
  return { vertices, sides, bounds, perimeter };
}

/** Treats the rounded corners as mitred, so it can also be true just outside one. */
export function isInsideHull(point: Point, { sides, bounds }: Hull): boolean {
  const { x, y } = point;
  return (
    sides.every(
      ({ from, offset }) =>
        (x - from.x) * offset.x + (y - from.y) * offset.y < REGION_PADDING * REGION_PADDING,
    ) && containsPoint(bounds, point)
  );
}
