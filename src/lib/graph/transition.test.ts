import { buildConnection } from "@test/factories";
import { buildPeopleAt, buildScene } from "@test/scenes";

import { formatMovingDots, formatMovingEdges, planTransition } from "./transition";
import { generateDataset } from "../../../dev/samples/generateDataset";

const CANVAS_SIZE = { width: 400, height: 600 };
const TRANSITION = {
  previousPositionsById: { ana: { x: -100, y: 0 }, ben: { x: 0, y: 0 } },
  previousViewport: { x: 0, y: 0, zoom: 1 },
  viewport: { x: 0, y: 0, zoom: 0.5 },
};
const PAIR_SCENE = buildScene({
  people: buildPeopleAt({ Ana: [200, 0], Ben: [0, 200] }),
  connections: [buildConnection("ana", "ben")],
});

test("a node moves from its old screen position to its new one", () => {
  const { nodes } = planTransition(PAIR_SCENE, TRANSITION, CANVAS_SIZE);

  expect(nodes[0].trajectory).toEqual({ from: { x: 100, y: 300 }, to: { x: 300, y: 300 } });
});

test("an edge follows both of its nodes", () => {
  const { edgeBatches } = planTransition(PAIR_SCENE, TRANSITION, CANVAS_SIZE);

  expect(formatMovingEdges(edgeBatches[0].trajectoryPairs, 0.5)).toBe("M200 300L200 350");
});

test("a dot follows its trajectory", () => {
  const trajectory = { from: { x: 0, y: 0 }, to: { x: 100, y: 40 } };

  expect(formatMovingDots([trajectory], 0.25)).toBe("M25 10h.01");
});

test("above 100 people, only dots are animated", () => {
  const scene = buildScene(generateDataset({ personCount: 101, connectionCount: 200, seed: 1 }));

  const plan = planTransition(scene, TRANSITION, CANVAS_SIZE);

  expect(plan).toMatchObject({ nodes: [], edgeBatches: [] });
  expect(plan.dotBatches.flatMap((batch) => batch.trajectories)).toHaveLength(101);
});
