import * as fc from "fast-check";

import { MIN_NODE_DISTANCE } from "./metrics";
import { addJitter, findFreePositions } from "./placement";

const ORIGIN = { x: 10, y: 20 };

function getDistance(first, second) {
  return Math.hypot(first.x - second.x, first.y - second.y);
}

test("addJitter moves a point by at most 20 on each axis", () => {
  expect(addJitter(ORIGIN, () => 0)).toEqual({ x: -10, y: 0 });
});

test("findFreePositions returns the origin when it is free", () => {
  expect(findFreePositions([{ x: 500, y: 500 }], ORIGIN, 1)).toEqual([ORIGIN]);
});

test("findFreePositions returns an adjacent position when the origin is occupied", () => {
  const [position] = findFreePositions([ORIGIN], ORIGIN, 1);

  expect(getDistance(position, ORIGIN)).toBeCloseTo(120);
});

test("findFreePositions returns the requested number of positions", () => {
  expect(findFreePositions([ORIGIN], ORIGIN, 5000)).toHaveLength(5000);
});

test("a free position overlaps no occupied position and no other free position", () => {
  const coordinate = fc.integer({ min: -400, max: 400 });
  const points = fc.array(fc.record({ x: coordinate, y: coordinate }), { maxLength: 30 });

  fc.assert(
    fc.property(points, (occupiedPositions) => {
      const positions = findFreePositions(occupiedPositions, ORIGIN, 30);

      const distances = positions.flatMap((position, index) =>
        [...occupiedPositions, ...positions.slice(0, index)].map((other) =>
          getDistance(position, other),
        ),
      );
      expect(Math.min(...distances)).toBeGreaterThanOrEqual(MIN_NODE_DISTANCE);
    }),
    { seed: 1 },
  );
});
