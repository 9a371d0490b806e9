import * as fc from "fast-check";

import { findNearbyPairs } from "./findNearbyPairs";
import { runInSlices } from "@/utils/tasks";

const RANGE = 100;
function findPairsByBruteForce(points) {
  return points.flatMap((first, index) =>
    points
      .slice(0, index)
      .filter(({ x, y }) => Math.abs(x - first.x) < RANGE && Math.abs(y - first.y) < RANGE)
      .map((second) => ({ first, second })),
  );
}

function serializePairs(pairs) {
  return pairs.map((pair) => JSON.stringify(pair)).sort();
}

test("findNearbyPairs finds the same pairs as a comparison of all points", async () => {
  const coordinate = fc.integer({ min: -300, max: 300 });
  const pointList = fc.array(fc.record({ x: coordinate, y: coordinate }), { minLength: 10 });

  await fc.assert(
    fc.asyncProperty(pointList, async (points) => {
      const pairs = await runInSlices(findNearbyPairs(points, RANGE));

      expect(serializePairs(pairs)).toEqual(serializePairs(findPairsByBruteForce(points)));
    }),
    { seed: 1, numRuns: 50 },
  );
});
