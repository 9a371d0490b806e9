import { ORIGIN } from "@/lib/graph/geometry";
import { findFreePositions } from "@/lib/graph/placement";
import type { Edge, LayoutTexts } from "@/lib/layout/types";
import type { Point } from "@/types/geometry";
import { createSeededRandom } from "@/utils/random";

import { generateDataset } from "../../dev/samples/generateDataset";

export interface LayoutInput {
  positions: Point[];
  edges: Edge[];
  texts: Required<LayoutTexts>;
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
  seed = 1,
): LayoutInput {
  const { people, connections } = generateDataset({ personCount, connectionCount, seed });
  const indexesById = Object.fromEntries(people.map(({ id }, index) => [id, index]));
  return {
    positions: createImportedPositions(personCount),
    edges: connections.map(({ aId, bId }) => [indexesById[aId], indexesById[bId]]),
    texts: { names: people.map(({ name }) => name), labels: connections.map(({ label }) => label) },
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
