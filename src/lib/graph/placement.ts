import type { Point } from "@/types/geometry";
import { createSpatialGrid } from "@/utils/spatialGrid";

import { addRandomOffset, getDistance } from "./geometry";

/** The distance between placed neighbours, at which two ordinary names do not touch. */
const LATTICE_SPACING = 120;
const ROW_HEIGHT = (LATTICE_SPACING * Math.sqrt(3)) / 2;
/** A position is free when no node is nearer than this. */
const CLEARANCE = 104;
/** Makes a large group taller than it is wide, like the screen. */
const HORIZONTAL_DISTANCE_WEIGHT = 1.3;
const MAX_JITTER = 20;
const MAX_SPARSE_NODE_COUNT = 5;
/**
 * Multiplies LATTICE_SPACING and CLEARANCE in a network of at most MAX_SPARSE_NODE_COUNT nodes, so
 * that a label covers less of its edge.
 */
const SPARSE_LATTICE_SCALE = 1.4;

export function addJitter(point: Point, getRandom: () => number): Point {
  return addRandomOffset(point, MAX_JITTER, getRandom);
}

function getLatticeOffset(row: number, column: number): Point {
  const rowShift = row % 2 === 0 ? 0 : 0.5;
  return { x: (column + rowShift) * LATTICE_SPACING, y: row * ROW_HEIGHT };
}

/** Returns the lattice offsets within `maxDistance` of the origin, and their weighted distances. */
function listLatticeCells(maxDistance: number) {
  const cells: { offset: Point; distance: number }[] = [];
  const maxIndex = Math.ceil(maxDistance / ROW_HEIGHT);
  for (let row = -maxIndex; row <= maxIndex; row++) {
    for (let column = -maxIndex; column <= maxIndex; column++) {
      const offset = getLatticeOffset(row, column);
      const distance = Math.hypot(offset.x * HORIZONTAL_DISTANCE_WEIGHT, offset.y);
      if (distance <= maxDistance) cells.push({ offset, distance });
    }
  }
  return cells;
}

/** Returns the `count` free points of a hexagonal lattice around `origin`, nearest first. */
export function findFreePositions(
  occupiedPositions: Point[],
  origin: Point,
  count: number,
): Point[] {
  const isSparse = occupiedPositions.length + count <= MAX_SPARSE_NODE_COUNT;
  const scale = isSparse ? SPARSE_LATTICE_SCALE : 1;
  const grid = createSpatialGrid(CLEARANCE);
  for (const { x, y } of occupiedPositions) {
    grid.addItem({ x: (x - origin.x) / scale, y: (y - origin.y) / scale });
  }
  const listFreeCells = (maxDistance: number) =>
    listLatticeCells(maxDistance).filter(({ offset }) =>
      grid.findNearbyItems(offset).every((node) => getDistance(node, offset) >= CLEARANCE),
    );

  let maxDistance = LATTICE_SPACING;
  let cells = listFreeCells(maxDistance);
  while (cells.length < count) {
    maxDistance *= Math.SQRT2;
    cells = listFreeCells(maxDistance);
  }
  return cells
    .sort((first, second) => first.distance - second.distance)
    .slice(0, count)
    .map(({ offset }) => ({ x: origin.x + offset.x * scale, y: origin.y + offset.y * scale }));
}
