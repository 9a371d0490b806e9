import type { Bounds, Point } from "@/types/geometry";

export interface Segment {
  from: Point;
  to: Point;
}

export function isFinitePoint({ x, y }: Point): boolean {
  "worklet";
  return Number.isFinite(x) && Number.isFinite(y);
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
  const fraction = squaredLength === 0 ? 0 : Math.min(Math.max(dotProduct / squaredLength, 0), 1);
  const nearestPoint = interpolatePoint(from, to, fraction);
  return Math.hypot(point.x - nearestPoint.x, point.y - nearestPoint.y);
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
