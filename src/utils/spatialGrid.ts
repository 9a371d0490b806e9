import type { Point } from "@/types/geometry";
import { addToGroup } from "@/utils/collections";

/** Cells whose columns differ by this count share a key, which only adds items to compare. */
const ROW_KEY_STRIDE = 2 ** 15;
const ADJACENT_KEY_OFFSETS = [-1, 0, 1].flatMap((row) =>
  [-1, 0, 1].map((column) => row * ROW_KEY_STRIDE + column),
);

/** Returns an empty index that finds the items near a point without visiting the others. */
export function createSpatialGrid<Item extends Point>(rangeX: number, rangeY = rangeX) {
  const itemsByCellKey = new Map<number, Item[]>();

  function getCellKey({ x, y }: Point): number {
    return Math.floor(y / rangeY) * ROW_KEY_STRIDE + Math.floor(x / rangeX);
  }

  function addItem(item: Item): void {
    addToGroup(itemsByCellKey, getCellKey(item), item);
  }

  /** Returns the items that are less than `rangeX` and `rangeY` from `point` on the two axes. */
  function findNearbyItems(point: Point): Item[] {
    const { x, y } = point;
    const cellKey = getCellKey(point);
    const nearbyItems: Item[] = [];
    for (let index = 0; index < ADJACENT_KEY_OFFSETS.length; index++) {
      const cellItems = itemsByCellKey.get(cellKey + ADJACENT_KEY_OFFSETS[index]);
      if (!cellItems) continue;
      for (const item of cellItems) {
        if (Math.abs(item.x - x) < rangeX && Math.abs(item.y - y) < rangeY) nearbyItems.push(item);
      }
    }
    return nearbyItems;
  }

  return { addItem, findNearbyItems };
}
