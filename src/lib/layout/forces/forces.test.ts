import { runInSlices } from "@/utils/tasks";
import { createImportedPositions } from "@test/layoutInputs";

import { addAttraction } from "./attraction";
import { updateFarRepulsion } from "./farRepulsion";
import { addGravity } from "./gravity";
import { addRepulsion } from "./repulsion";

const K = 120;
const DISTANCE = 240;

function createNode({ x, y }) {
  return { x, y, forceX: 0, forceY: 0, farForceX: 0, farForceY: 0 };
}

function createPair(distance) {
  return { first: createNode({ x: 0, y: 0 }), second: createNode({ x: distance, y: 0 }) };
}

function listAllPairs(nodes) {
  return nodes.flatMap((first, index) =>
    nodes.slice(0, index).map((second) => ({ first, second })),
  );
}

function getRelativeError(nodes, exactNodes) {
  let errorSum = 0;
  let forceSum = 0;
  nodes.forEach(({ forceX, forceY, farForceX, farForceY }, index) => {
    const exact = exactNodes[index];
    errorSum += Math.hypot(forceX + farForceX - exact.forceX, forceY + farForceY - exact.forceY);
    forceSum += Math.hypot(exact.forceX, exact.forceY);
  });
  return errorSum / forceSum;
}

test("a link attracts its ends with the force d² / k", () => {
  const link = createPair(DISTANCE);

  addAttraction([link]);

  const expectedForce = DISTANCE ** 2 / K;
  expect(link.first.forceX).toBe(expectedForce);
  expect(link.second.forceX).toBe(-expectedForce);
});

test("two nodes repel each other with the force k² / d", () => {
  const pair = createPair(DISTANCE);

  addRepulsion([pair]);

  const expectedForce = K ** 2 / DISTANCE;
  expect(pair.first.forceX).toBe(-expectedForce);
  expect(pair.second.forceX).toBe(expectedForce);
});

test("coincident nodes do not repel each other", () => {
  const pair = createPair(0);

  addRepulsion([pair]);

  expect(pair.first.forceX).toBe(0);
});

test("gravity pulls towards the origin, more strongly on the x axis than on the y axis", () => {
  const node = createNode({ x: -100, y: -100 });

  addGravity([node]);

  expect(node.forceY).toBeGreaterThan(0);
  expect(node.forceX).toBeGreaterThan(node.forceY);
});

test("far and near repulsion add up to within 5% of the exact repulsion", async () => {
  const nodes = createImportedPositions(300).map(createNode);
  const exactNodes = nodes.map(createNode);
  addRepulsion(listAllPairs(exactNodes));

  addRepulsion(await runInSlices(updateFarRepulsion(nodes)));

  expect(getRelativeError(nodes, exactNodes)).toBeLessThan(0.05);
});

test("the count of near pairs stays linear when all nodes are near each other", async () => {
  const nodes = createImportedPositions(2000).map(({ x, y }) =>
    createNode({ x: x / 1000, y: y / 1000 }),
  );

  const nearPairs = await runInSlices(updateFarRepulsion(nodes));

  expect(nearPairs.length).toBeLessThan(20 * nodes.length);
});

test("the far repulsion of 2,000 nodes is divided into many steps", () => {
  const nodes = createImportedPositions(2000).map(createNode);

  const stepCount = [...updateFarRepulsion(nodes)].length;

  expect(stepCount).toBeGreaterThan(50);
});
