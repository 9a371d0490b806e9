import { polygonContains, polygonHull } from "d3-polygon";

import { getDistance } from "@/lib/graph/geometry";
import { groupBy } from "@/utils/collections";
import {
  createImportedPositions,
  createTreeEdges,
  generateLayoutInput,
  reassignEveryFifthNode,
} from "@test/layoutInputs";
import {
  countEdgeCrossings,
  getMinScreenDistance,
  getSameGroupNeighborRatio,
} from "@test/layoutQuality";

import { computeLayout } from "./computeLayout";
import { getCentroid } from "./points";

const { positions, edges, groupIndexes } = generateLayoutInput(300, 900, { groupCount: 12 });

/** Counts the nodes that lie in the convex hull of a group that they are not a member of. */
function countEnclosedNonMembers(layout, indexes) {
  const nodes = layout.map(({ x, y }, index) => ({ point: [x, y], groupIndex: indexes[index] }));
  const groups = [...groupBy(nodes, ({ groupIndex }) => groupIndex)];
  return groups.flatMap(([groupIndex, members]) => {
    const hull = groupIndex !== undefined && polygonHull(members.map(({ point }) => point));
    return nodes.filter(
      (node) => hull && node.groupIndex !== groupIndex && polygonContains(hull, node.point),
    );
  }).length;
}

/** Puts the first `memberCount` nodes in groups of `size`. */
function createGroupIndexes(memberCount, size) {
  return Array.from({ length: memberCount }, (_, index) => Math.floor(index / size));
}

test.each([
  ["connected groups", 0.95, edges, groupIndexes],
  ["groups without edges", 0.95, [], groupIndexes],
  ["a fifth connected elsewhere", 0.9, edges, reassignEveryFifthNode(groupIndexes)],
  ["groups of two", 0.95, [], createGroupIndexes(200, 2)],
])("with %s, a ratio of %d is nearest to its own group", async (_, ratio, links, indexes) => {
  const layout = await computeLayout(positions, links, { groupIndexes: indexes });

  expect(getSameGroupNeighborRatio(layout, indexes)).toBeGreaterThanOrEqual(ratio);
});

test("no node lies inside another group", async () => {
  const indexes = reassignEveryFifthNode(groupIndexes);

  const layout = await computeLayout(positions, edges, { groupIndexes: indexes });

  expect(countEnclosedNonMembers(layout, indexes)).toBe(0);
});

test("a node that is connected to everyone lies inside no group", async () => {
  const hubEdges = positions.map((_, index) => [299, index]);

  const layout = await computeLayout(positions, hubEdges, { groupIndexes });

  expect(countEnclosedNonMembers(layout, groupIndexes)).toBe(0);
});

test("a group that is added to a converged layout gets an area of its own", async () => {
  const oldIndexes = createGroupIndexes(200, 25);
  const newIndexes = createGroupIndexes(225, 25);
  const oldLayout = await computeLayout(positions, [], { groupIndexes: oldIndexes });

  const layout = await computeLayout(oldLayout, [], { groupIndexes: newIndexes });

  expect(countEnclosedNonMembers(layout, newIndexes)).toBe(0);
});

test.each([
  ["among", positions],
  ["below", [...positions].sort((first, second) => first.y - second.y)],
])("nodes with neither group nor edge that start %s the groups surround them", async (_, start) => {
  const layout = await computeLayout(start, [], { groupIndexes: createGroupIndexes(200, 25) });

  const hull = polygonHull(layout.slice(200).map(({ x, y }) => [x, y]));
  const centroids = [...Array(8).keys()].map((index) =>
    getCentroid(layout.slice(25 * index, 25 * index + 25)),
  );
  expect(centroids.filter(({ x, y }) => !polygonContains(hull, [x, y]))).toEqual([]);
});

test("edges between two groups make them neighbours", async () => {
  const bridges = [0, 1, 2, 3, 4].map((index) => [index, 50 + index]);

  const layout = await computeLayout(createImportedPositions(60), bridges, {
    groupIndexes: createGroupIndexes(60, 10),
  });

  const [first, ...others] = [0, 10, 20, 30, 40, 50].map((start) =>
    getCentroid(layout.slice(start, start + 10)),
  );
  const distances = others.map((other) => getDistance(first, other));
  expect(distances.at(-1)).toBe(Math.min(...distances));
});

test("the members of a fitted group of 30 are 50 pt apart on screen", async () => {
  const layout = await computeLayout(positions, edges, {
    groupIndexes: createGroupIndexes(300, 30),
  });

  expect(getMinScreenDistance(layout.slice(0, 30))).toBeGreaterThanOrEqual(50);
});

test("groups that cut across the edges of a small graph stay separate", async () => {
  const input = generateLayoutInput(30, 42, { seed: 2, groupCount: 4 });
  const indexes = input.positions.map((_, index) => index % 4);

  const layout = await computeLayout(input.positions, input.edges, { groupIndexes: indexes });

  expect(countEnclosedNonMembers(layout, indexes)).toBe(0);
});

test("a small tree whose branches are groups has no crossing", async () => {
  const treeEdges = createTreeEdges(36, 267);
  const branchIndexes = [0];
  for (const [parent, child] of treeEdges) {
    branchIndexes[child] = parent === 0 ? child : branchIndexes[parent];
  }

  const layout = await computeLayout(createImportedPositions(36), treeEdges, {
    groupIndexes: branchIndexes,
  });

  expect(countEdgeCrossings(layout, treeEdges)).toBe(0);
});
