import type { Bounds, Point } from "@/types/geometry";
import { clampNumber } from "@/utils/clampNumber";

export const ORIGIN: Point = { x: 0, y: 0 };

export interface Segment {
  from: Point;
  to: Point;
}

export function isFinitePoint({ x, y }: Point): boolean {
  "worklet";
  return Number.isFinite(x) && Number.isFinite(y);
}

export function getDistance(first: Point, second: Point): number {
  "worklet";
  const deltaX = first.x - second.x;
  const deltaY = first.y - second.y;
  return Math.sqrt(deltaX * deltaX + deltaY * deltaY);
}

/** Returns a random point that is at most `maxOffset` from `point` on each axis. */
export function addRandomOffset(point: Point, maxOffset: number, getRandom: () => number): Point {
  return {
    x: point.x + (2 * getRandom() - 1) * maxOffset,
    y: point.y + (2 * getRandom() - 1) * maxOffset,
  };
}

export function interpolatePoint(from: Point, to: Point, fraction: number): Point {
  "worklet";
  return { x: from.x + (to.x - from.x) * fraction, y: from.y + (to.y - from.y) * fraction };
}

export function getMidpoint({ from, to }: Segment): Point {
  return interpolatePoint(from, to, 0.5);
}

export function containsPoint(bounds: Bounds, { x, y }: Point): boolean {
  "worklet";
  return (
    x >= bounds.x && x <= bounds.x + bounds.width && y >= bounds.y && y <= bounds.y + bounds.height
  );
}

export function areBoundsIntersecting(first: Bounds, second: Bounds): boolean {
  return (
    first.x < second.x + second.width &&
    second.x < first.x + first.width &&
    first.y < second.y + second.height &&
    second.y < first.y + first.height
  );
}

/** Returns the smallest rectangle that contains all `points`. */
export function computeBounds(points: Point[]): Bounds {
  let left = Infinity;
  let top = Infinity;
  let right = -Infinity;
  let bottom = -Infinity;
  for (const { x, y } of points) {
    if (x < left) left = x;
    if (y < top) top = y;
    if (x > right) right = x;
    if (y > bottom) bottom = y;
  }
  return { x: left, y: top, width: right - left, height: bottom - top };
}

export function getBoundsCenter({ x, y, width, height }: Bounds): Point {
  return { x: x + width / 2, y: y + height / 2 };
}

export function getCenteredBounds(center: Point, width: number, height: number): Bounds {
  return { x: center.x - width / 2, y: center.y - height / 2, width, height };
}

export function inflateBounds({ x, y, width, height }: Bounds, margin: number): Bounds {
  return { x: x - margin, y: y - margin, width: width + 2 * margin, height: height + 2 * margin };
}

export function getDistanceToSegment(point: Point, { from, to }: Segment): number {
  const deltaX = to.x - from.x;
  const deltaY = to.y - from.y;
  const squaredLength = deltaX * deltaX + deltaY * deltaY;
  const dotProduct = (point.x - from.x) * deltaX + (point.y - from.y) * deltaY;
  const fraction = squaredLength === 0 ? 0 : clampNumber(dotProduct / squaredLength, 0, 1);
  return getDistance(point, interpolatePoint(from, to, fraction));
}

/** Returns the part of a segment inside `bounds`, as fractions of its length (Liang–Barsky). */
export function clipSegment(
  { from, to }: Segment,
  bounds: Bounds,
): { start: number; end: number } | undefined {
  // For a segment parallel to an axis these are ±Infinity, which the comparisons handle.
  const left = (bounds.x - from.x) / (to.x - from.x);
  const right = (bounds.x + bounds.width - from.x) / (to.x - from.x);
  const top = (bounds.y - from.y) / (to.y - from.y);
  const bottom = (bounds.y + bounds.height - from.y) / (to.y - from.y);
  const start = Math.max(0, Math.min(left, right), Math.min(top, bottom));
  const end = Math.min(1, Math.max(left, right), Math.max(top, bottom));
  return start < end ? { start, end } : undefined;
}
