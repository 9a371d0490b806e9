import { ORIGIN } from "@/lib/graph/geometry";
import { findFreePositions } from "@/lib/graph/placement";
import type { Edge, GroupIndexes } from "@/lib/layout/types";
import type { Point } from "@/types/geometry";
import { createSeededRandom } from "@/utils/random";

import { generateDataset } from "../../dev/samples/generateDataset";
import { pickRandom } from "../../dev/samples/randomDetails";

export interface LayoutInput {
  positions: Point[];
  edges: Edge[];
  groupIndexes: GroupIndexes;
}

export function createCoincidentPositions(count: number): Point[] {
  return Array.from({ length: count }, () => ORIGIN);
}

/** Returns the positions that an import assigns, in an order that reveals no community. */
export function createImportedPositions(count: number): Point[] {
  const getRandom = createSeededRandom(count);
  return findFreePositions([], ORIGIN, count)
    .map((position) => ({ position, sortKey: getRandom() }))
    .sort((first, second) => first.sortKey - second.sortKey)
    .map(({ position }) => position);
}

export function generateLayoutInput(
  personCount: number,
  connectionCount: number,
  { seed = 1, groupCount = 0 } = {},
): LayoutInput {
  const { people, connections, groups } = generateDataset({
    personCount,
    connectionCount,
    seed,
    groupCount,
  });
  const groupIndexesById = new Map(groups.map(({ id }, index) => [id, index]));
  const indexesById = Object.fromEntries(people.map(({ id }, index) => [id, index]));
  return {
    positions: createImportedPositions(personCount),
    edges: connections.map(({ aId, bId }) => [indexesById[aId], indexesById[bId]]),
    groupIndexes: people.map(({ groupIds }) => groupIndexesById.get(groupIds[0])),
  };
}

/** Adds a node where the app places a new person, and links it to both ends of the first edge. */
export function addLinkedNode(positions: Point[], edges: Edge[]) {
  const newEdges = edges[0].map((index): Edge => [positions.length, index]);
  return {
    positions: [...positions, ...findFreePositions(positions, ORIGIN, 1)],
    edges: [...edges, ...newEdges],
  };
}

/** Moves every fifth node to another group, so that most of its edges leave its group. */
export function reassignEveryFifthNode(groupIndexes: GroupIndexes): GroupIndexes {
  const getRandom = createSeededRandom(1);
  return groupIndexes.map((groupIndex, index) =>
    index % 5 === 0 ? pickRandom(groupIndexes, getRandom) : groupIndex,
  );
}

export function createChainEdges(nodeCount: number): Edge[] {
  return Array.from({ length: nodeCount - 1 }, (_, index) => [index, index + 1]);
}

export function createCycleEdges(nodeCount: number): Edge[] {
  return [...createChainEdges(nodeCount), [nodeCount - 1, 0]];
}

export function createTreeEdges(nodeCount: number, seed = nodeCount): Edge[] {
  const getRandom = createSeededRandom(seed);
  return createChainEdges(nodeCount).map(([, index]) => [Math.floor(getRandom() * index), index]);
}
