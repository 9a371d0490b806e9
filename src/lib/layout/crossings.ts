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
  const top = Math.min(segment.first.y, segment.second.y);
  const bottom = Math.max(segment.first.y, segment.second.y);
  let crossingCount = 0;
  for (let index = 0; index < others.length; index++) {
    const other = others[index];
    const firstY = other.first.y;
    const secondY = other.second.y;
    if ((firstY < top && secondY < top) || (firstY > bottom && secondY > bottom)) continue;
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
