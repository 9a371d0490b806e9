import * as fc from "fast-check";

import { getDistance } from "./geometry";
import { MIN_NODE_DISTANCE } from "./metrics";
import { addJitter, findFreePositions } from "./placement";

const LATTICE_ORIGIN = { x: 10, y: 20 };

test("addJitter moves a point by at most 20 on each axis", () => {
  expect(addJitter({ x: 100, y: 100 }, () => 0)).toEqual({ x: 80, y: 80 });
});

test("findFreePositions returns the origin when it is free", () => {
  expect(findFreePositions([{ x: 500, y: 500 }], LATTICE_ORIGIN, 1)).toEqual([LATTICE_ORIGIN]);
});

test.each([
  { nodeCount: 2, expectedSpacing: 168 },
  { nodeCount: 6, expectedSpacing: 120 },
])(
  "findFreePositions spaces $nodeCount nodes $expectedSpacing apart",
  ({ nodeCount, expectedSpacing }) => {
    const [position] = findFreePositions([LATTICE_ORIGIN], LATTICE_ORIGIN, nodeCount - 1);

    expect(getDistance(position, LATTICE_ORIGIN)).toBeCloseTo(expectedSpacing);
  },
);

test("findFreePositions returns the requested number of positions", () => {
  expect(findFreePositions([LATTICE_ORIGIN], LATTICE_ORIGIN, 5000)).toHaveLength(5000);
});

test("a free position overlaps no occupied position and no other free position", () => {
  const coordinate = fc.integer({ min: -400, max: 400 });
  const points = fc.array(fc.record({ x: coordinate, y: coordinate }), { maxLength: 30 });

  fc.assert(
    fc.property(points, (occupiedPositions) => {
      const positions = findFreePositions(occupiedPositions, LATTICE_ORIGIN, 30);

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
