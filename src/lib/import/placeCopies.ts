import { computeBounds, getBoundsCenter } from "@/lib/graph/geometry";
import type { Point } from "@/types/geometry";

/** Between the centres of the outermost nodes. It clears a name and the regions of two groups. */
const GAP = 200;

/**
 * Moves `positions` as one shape to the right of `occupiedPositions` or below them, whichever keeps
 * the network closer to a square. In an empty network they stay where they are.
 */
export function placeCopies(positions: Point[], occupiedPositions: Point[]): Point[] {
  if (positions.length === 0 || occupiedPositions.length === 0) return positions;
  const bounds = computeBounds(positions);
  const occupiedBounds = computeBounds(occupiedPositions);
  const width = occupiedBounds.width + bounds.width;
  const height = occupiedBounds.height + bounds.height;
  const shift = width < height ? { x: width / 2 + GAP, y: 0 } : { x: 0, y: height / 2 + GAP };

  const center = getBoundsCenter(bounds);
  const occupiedCenter = getBoundsCenter(occupiedBounds);
  return positions.map(({ x, y }) => ({
    x: x - center.x + occupiedCenter.x + shift.x,
    y: y - center.y + occupiedCenter.y + shift.y,
  }));
}
