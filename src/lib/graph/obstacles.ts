import type { Bounds, Point } from "@/types/geometry";
import { createSpatialGrid } from "@/utils/spatialGrid";

/** In screen points: about the size of a name. */
const CELL_SIZE = 80;

/** A rectangle around (x, y), extended on all sides by `radius`. */
interface Obstacle extends Point {
  halfWidth: number;
  halfHeight: number;
  radius: number;
  owner: object | undefined;
}

export type Obstacles = ReturnType<typeof createObstacles>;

function isOverlapping(obstacle: Obstacle, { x, y, width, height }: Bounds): boolean {
  const gapX = Math.abs(x + width / 2 - obstacle.x) - width / 2 - obstacle.halfWidth;
  const gapY = Math.abs(y + height / 2 - obstacle.y) - height / 2 - obstacle.halfHeight;
  const { radius } = obstacle;
  if (gapX >= radius || gapY >= radius) return false;
  return gapX <= 0 || gapY <= 0 || gapX * gapX + gapY * gapY < radius * radius;
}

/** Records the world area that avatars and text occupy at `zoom`. */
export function createObstacles(zoom: number) {
  const grid = createSpatialGrid<Obstacle>(CELL_SIZE / zoom);
  let maxExtentX = 0;
  let maxExtentY = 0;
  // Successive queries try nearby positions, so one obstacle often blocks them all.
  let lastBlocker: Obstacle | undefined;

  function addObstacle(obstacle: Obstacle): void {
    maxExtentX = Math.max(maxExtentX, obstacle.halfWidth + obstacle.radius);
    maxExtentY = Math.max(maxExtentY, obstacle.halfHeight + obstacle.radius);
    grid.addItem(obstacle);
  }

  function addCircle({ x, y }: Point, radius: number, owner?: object): void {
    addObstacle({ x, y, halfWidth: 0, halfHeight: 0, radius, owner });
  }

  function addRectangle({ x, y, width, height }: Bounds, owner?: object): void {
    const halfWidth = width / 2;
    const halfHeight = height / 2;
    addObstacle({ x: x + halfWidth, y: y + halfHeight, halfWidth, halfHeight, radius: 0, owner });
  }

  /** Ignores the obstacles that were added with the same `owner`. */
  function isFree(bounds: Bounds, owner?: object): boolean {
    const isBlocking = (obstacle: Obstacle) =>
      (!owner || obstacle.owner !== owner) && isOverlapping(obstacle, bounds);
    if (lastBlocker && isBlocking(lastBlocker)) return false;
    const nearbyObstacles = grid.findItemsInBounds({
      x: bounds.x - maxExtentX,
      y: bounds.y - maxExtentY,
      width: bounds.width + 2 * maxExtentX,
      height: bounds.height + 2 * maxExtentY,
    });
    lastBlocker = nearbyObstacles.find(isBlocking);
    return !lastBlocker;
  }

  return { addCircle, addRectangle, isFree };
}
