import type { Point } from "@/types/geometry";

import type { Pair } from "./types";

/** Returns whether the ends of `segment` are on opposite sides of the line through a pair. */
function crossesLine(segment: Pair<Point>, { first, second }: Pair<Point>): boolean {
  const { x, y } = first;
  const deltaX = second.x - x;
  const deltaY = second.y - y;
  const firstSide = deltaX * (segment.first.y - y) - deltaY * (segment.first.x - x);
  const secondSide = deltaX * (segment.second.y - y) - deltaY * (segment.second.x - x);
  return firstSide * secondSide < 0;
}

/** Counts the `others` that cross `segment`. Segments with a common end do not cross. */
export function countCrossingsWith(segment: Pair<Point>, others: Pair<Point>[]): number {
  let crossingCount = 0;
  for (const other of others) {
    if (crossesLine(other, segment) && crossesLine(segment, other)) crossingCount++;
  }
  return crossingCount;
}

export function countCrossings(segments: Pair<Point>[]): number {
  return segments.reduce(
    (sum, segment, index) => sum + countCrossingsWith(segment, segments.slice(0, index)),
    0,
  );
}
