import * as fc from "fast-check";

import { createSpatialGrid } from "./spatialGrid";

test("findNearbyItems finds the same items as a comparison with every item", () => {
  const coordinate = fc.integer({ min: -300, max: 300 });
  const point = fc.record({ x: coordinate, y: coordinate });

  fc.assert(
    fc.property(fc.array(point, { minLength: 50 }), point, (items, center) => {
      const grid = createSpatialGrid(100, 40);
      items.forEach(grid.addItem);

      const expectedItems = items.filter(
        ({ x, y }) => Math.abs(x - center.x) <= 100 && Math.abs(y - center.y) <= 40,
      );
      expect(new Set(grid.findNearbyItems(center))).toEqual(new Set(expectedItems));
    }),
    { seed: 1 },
  );
});

test("findItemsInBounds finds the items of several cells, and none outside the bounds", () => {
  const items = [-251, -250, 0, 250, 251].map((x) => ({ x, y: x }));
  const grid = createSpatialGrid(100);
  items.forEach(grid.addItem);

  const foundItems = grid.findItemsInBounds({ x: -250, y: -250, width: 500, height: 500 });

  expect(foundItems).toEqual(items.slice(1, 4));
});
