import { getDistance } from "@/lib/graph/geometry";
import type { Point } from "@/types/geometry";

export function getCentroid(points: readonly Point[]): Point {
  let sumX = 0;
  let sumY = 0;
  for (let index = 0; index < points.length; index++) {
    sumX += points[index].x;
    sumY += points[index].y;
  }
  return { x: sumX / points.length, y: sumY / points.length };
}

/** Returns the mean distance of `points` from their centroid. */
export function getMeanRadius(points: readonly Point[]): number {
  const centroid = getCentroid(points);
  return points.reduce((sum, point) => sum + getDistance(point, centroid), 0) / points.length;
}

export function copyPoints(points: readonly Point[]): Point[] {
  return points.map(({ x, y }) => ({ x, y }));
}

export function assignPoints(targets: Point[], sources: readonly Point[]): void {
  targets.forEach((target, index) => {
    target.x = sources[index].x;
    target.y = sources[index].y;
  });
}

export function translatePoint(point: Point, deltaX: number, deltaY: number): void {
  point.x += deltaX;
  point.y += deltaY;
}

/** Multiplies the distance of `point` from the origin by `factor`. */
export function scalePoint(point: Point, factor: number): void {
  point.x *= factor;
  point.y *= factor;
}

/** Translates `points` so that their centroid is `center`. */
export function centerPoints(points: Point[], center: Point): void {
  const centroid = getCentroid(points);
  for (const point of points) translatePoint(point, center.x - centroid.x, center.y - centroid.y);
}

/** Moves both points by the same amount, if necessary, until they are `minDistance` apart. */
export function separatePoints(first: Point, second: Point, minDistance: number): void {
  const distance = getDistance(first, second);
  if (distance >= minDistance) return;
  const offset = (minDistance - distance) / 2;
  // Coincident points define no direction, so they separate along the x axis.
  const offsetX = distance > 0 ? (offset * (first.x - second.x)) / distance : offset;
  const offsetY = distance > 0 ? (offset * (first.y - second.y)) / distance : 0;
  translatePoint(first, offsetX, offsetY);
  translatePoint(second, -offsetX, -offsetY);
}
