import { runInSlices } from "@/utils/tasks";

import { computeBetweenness } from "./computeBetweenness";

function createChain(nodeCount) {
  return Array.from({ length: nodeCount }, (_, index) =>
    [index - 1, index + 1].filter((neighbor) => neighbor >= 0 && neighbor < nodeCount),
  );
}

async function computeScores(adjacencyList) {
  return (await runInSlices(computeBetweenness(adjacencyList))).scores;
}

test("a node of a chain scores the pairs on its two sides", async () => {
  const expectedScores = [0, 3, 4, 3, 0].map((score) => expect.closeTo(score));

  expect(await computeScores(createChain(5))).toEqual(expectedScores);
});

test("two shortest paths share a pair", async () => {
  const square = [0, 1, 2, 3].map((index) => [(index + 1) % 4, (index + 3) % 4]);

  expect(await computeScores(square)).toEqual(Array(4).fill(expect.closeTo(0.5)));
});

test("pairCount omits the pairs in different components", async () => {
  const { pairCount } = await runInSlices(computeBetweenness([[1], [0, 2], [1], [4], [3]]));

  expect(pairCount).toBe(4);
});

test("the estimate for a large graph is within 2% of the exact score", async () => {
  const scores = await computeScores(createChain(3001));

  expect(Math.abs(scores[1500] / 1500 ** 2 - 1)).toBeLessThan(0.02);
});
