import { MIN_NODE_DISTANCE } from "@/lib/graph/metrics";
import { createCoincidentPositions, createImportedPositions } from "@test/layoutInputs";
import { getMinDistance } from "@test/layoutQuality";

import { copyPoints } from "./points";
import { removeOverlaps } from "./removeOverlaps";
import { runInSlices } from "@/utils/tasks";

test("removeOverlaps moves nothing when no points overlap", async () => {
  const points = createImportedPositions(20);

  await runInSlices(removeOverlaps(points));

  expect(points).toEqual(createImportedPositions(20));
});

test("removeOverlaps separates points that coincide exactly", async () => {
  const points = copyPoints(createCoincidentPositions(40));

  await runInSlices(removeOverlaps(points));

  expect(getMinDistance(points)).toBeGreaterThanOrEqual(MIN_NODE_DISTANCE);
});
