import { MIN_NODE_DISTANCE } from "@/lib/graph/metrics";
import { runInSlices } from "@/utils/tasks";
import { createCoincidentPositions, createImportedPositions } from "@test/layoutInputs";
import { getMinDistance } from "@test/layoutQuality";

import { createLayoutGraph } from "./createLayoutGraph";
import { copyPoints } from "./points";
import { removeOverlaps } from "./removeOverlaps";

async function separatePositions(positions) {
  const graph = await runInSlices(createLayoutGraph(positions, []));
  await runInSlices(removeOverlaps(graph));
  return copyPoints(graph.nodes);
}

test("removeOverlaps moves nothing when no nodes overlap", async () => {
  const positions = createImportedPositions(20);

  expect(await separatePositions(positions)).toEqual(positions);
});

test("removeOverlaps separates nodes that coincide exactly", async () => {
  const positions = await separatePositions(createCoincidentPositions(40));

  expect(getMinDistance(positions)).toBeGreaterThanOrEqual(MIN_NODE_DISTANCE);
});
