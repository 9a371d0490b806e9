import { buildConnection } from "@test/factories";
import { buildPeopleAt, buildScene } from "@test/scenes";

import { batchDraggedEdges, formatDraggedEdges } from "./dragPaths";
import { generateDataset } from "../../../dev/samples/generateDataset";

const SURFACE = { viewport: { x: 200, y: 300, zoom: 1 }, size: { width: 400, height: 600 } };

test("each edge of the dragged node runs from its neighbour to the drag position", () => {
  const scene = buildScene({
    people: buildPeopleAt({ Ana: [0, 0], Ben: [100, 0], Cy: [0, 200] }),
    connections: [
      buildConnection("ana", "ben"),
      buildConnection("cy", "ana"),
      buildConnection("ben", "cy"),
    ],
  });
  const [{ fixedPoints }] = batchDraggedEdges(scene, scene.nodes[0], SURFACE);

  const pathData = formatDraggedEdges(fixedPoints, { x: 5, y: 6 }, SURFACE);

  expect(pathData).toBe("M100 0L5 6M0 200L5 6");
});

test("at most 200 edges of a dragged hub are drawn", () => {
  const options = { personCount: 300, connectionCount: 299, seed: 1, hasHub: true };
  const scene = buildScene(generateDataset(options));

  const batches = batchDraggedEdges(scene, scene.nodes[0], SURFACE);

  expect(batches.flatMap((batch) => batch.fixedPoints)).toHaveLength(200);
});
