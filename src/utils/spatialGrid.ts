import type { Bounds, Point } from "@/types/geometry";

import { addToGroup } from "./collections";

/** Cells whose columns differ by this count share a key. It exceeds the width of any query. */
const ROW_KEY_STRIDE = 2 ** 20;

/**
 * Returns an empty index that finds the items in an area without visiting the others. A query
 * visits each cell that it covers, so the cells should be about as large as the usual query.
 */
export function createSpatialGrid<Item extends Point>(cellWidth: number, cellHeight = cellWidth) {
  const itemsByCellKey = new Map<number, Item[]>();

  function addItem(item: Item): void {
    const row = Math.floor(item.y / cellHeight);
    addToGroup(itemsByCellKey, row * ROW_KEY_STRIDE + Math.floor(item.x / cellWidth), item);
  }

  /** Includes the items on the border of `bounds`. */
  function findItemsInBounds({ x: left, y: top, width, height }: Bounds): Item[] {
    const right = left + width;
    const bottom = top + height;
    const firstColumn = Math.floor(left / cellWidth);
    const firstRow = Math.floor(top / cellHeight);
    // Counting from 0 also ends the loops at coordinates that are too large to increment.
    const columnCount = Math.floor(right / cellWidth) - firstColumn + 1;
    const rowCount = Math.floor(bottom / cellHeight) - firstRow + 1;
    const items: Item[] = [];
    for (let row = 0; row < rowCount; row++) {
      const firstKey = (firstRow + row) * ROW_KEY_STRIDE + firstColumn;
      for (let column = 0; column < columnCount; column++) {
        const cellItems = itemsByCellKey.get(firstKey + column);
        if (!cellItems) continue;
        for (const item of cellItems) {
          const { x, y } = item;
          if (x >= left && x <= right && y >= top && y <= bottom) items.push(item);
        }
      }
    }
    return items;
  }

  /** Returns the items that are at most one cell's width and height from `point`. */
  function findNearbyItems({ x, y }: Point): Item[] {
    return findItemsInBounds({
      x: x - cellWidth,
      y: y - cellHeight,
      width: 2 * cellWidth,
      height: 2 * cellHeight,
    });
  }

  return { addItem, findItemsInBounds, findNearbyItems };
}
