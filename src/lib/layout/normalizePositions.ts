import { ORIGIN } from "@/lib/graph/geometry";
import type { Point } from "@/types/geometry";
import type { TaskGenerator } from "@/types/task";
import { getMedian } from "@/utils/median";
import { createSeededRandom } from "@/utils/random";

import { getEllipseRadius, getRadiusForArea } from "./ellipse";
import { centerPoints, scalePoint, translatePoint } from "./points";
import { AREA_PER_NODE, MEDIAN_RADIUS_RATIO, RANDOM_SEED } from "./settings";

/** No force separates coincident nodes, or moves collinear nodes off their line. */
function jitterPoints(points: Point[]): void {
  const getJitter = createSeededRandom(RANDOM_SEED);
  for (const point of points) translatePoint(point, getJitter(), getJitter());
}

/**
 * Moves and scales `points` into the ellipse of their layout, and keeps their arrangement.
 * Medians, unlike means, let no distant outlier determine the centre or the scale.
 */
export function* normalizePositions(points: Point[]): TaskGenerator {
  jitterPoints(points);
  const medianX = getMedian(points.map(({ x }) => x));
  const medianY = getMedian(points.map(({ y }) => y));
  for (const point of points) translatePoint(point, -medianX, -medianY);
  yield;

  const radii = points.map(getEllipseRadius);
  const maxRadius = getRadiusForArea(points.length * AREA_PER_NODE);
  const scale = (MEDIAN_RADIUS_RATIO * maxRadius) / (getMedian(radii) || 1);
  // An outlier gets a smaller factor, which puts it on the border of the ellipse.
  points.forEach((point, index) => scalePoint(point, Math.min(scale, maxRadius / radii[index])));
  yield;

  // Scaling down from huge distances shrinks the first jitter to almost nothing.
  jitterPoints(points);
  centerPoints(points, ORIGIN);
  yield;
}
