import type { TaskGenerator } from "@/types/task";
import type { Point } from "@/types/geometry";
import { addToGroup } from "@/utils/collections";

import type { Pair } from "./types";

const POINTS_PER_STEP = 100;
/** Exceeds the column count of any layout, so that each grid cell has a key of its own. */
const ROW_KEY_STRIDE = 2 ** 15;
const ADJACENT_KEY_OFFSETS = [-1, 0, 1].flatMap((row) =>
  [-1, 0, 1].map((column) => row * ROW_KEY_STRIDE + column),
);

/** Returns each pair of `points` that is less than `range` apart on both axes, using a grid. */
export function* findNearbyPairs<Item extends Point>(
  points: Item[],
  range: number,
): TaskGenerator<Pair<Item>[]> {
  const pairs: Pair<Item>[] = [];
  const pointsByCellKey = new Map<number, Item[]>();

  for (let index = 0; index < points.length; index++) {
    if (index % POINTS_PER_STEP === 0) yield;
    const first = points[index];
    const cellKey = Math.floor(first.y / range) * ROW_KEY_STRIDE + Math.floor(first.x / range);
    for (const keyOffset of ADJACENT_KEY_OFFSETS) {
      const cellPoints = pointsByCellKey.get(cellKey + keyOffset);
      if (!cellPoints) continue;
      for (const second of cellPoints) {
        if (Math.abs(first.x - second.x) < range && Math.abs(first.y - second.y) < range) {
          pairs.push({ first, second });
        }
      }
    }
    addToGroup(pointsByCellKey, cellKey, first);
  }
  return pairs;
}
