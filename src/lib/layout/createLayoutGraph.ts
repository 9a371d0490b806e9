import type { TaskGenerator } from "@/types/task";
import type { Point } from "@/types/geometry";
import { groupBy } from "@/utils/collections";

import type { Edge, GroupIndexes, LayoutGraph, LayoutNode, LayoutTexts, Link } from "./types";

/** Beyond this magnitude, rounding errors could move separated nodes together again. */
const MAX_COORDINATE = 1e9;
const EDGES_PER_STEP = 1000;

function sanitizeCoordinate(value: number): number {
  // The comparison is also false for NaN.
  return Math.abs(value) <= MAX_COORDINATE ? value : 0;
}

function createNode(
  { x, y }: Point,
  name: string | undefined,
  groupIndex: number | undefined,
): LayoutNode {
  return {
    x: sanitizeCoordinate(x),
    y: sanitizeCoordinate(y),
    forceX: 0,
    forceY: 0,
    farForceX: 0,
    farForceY: 0,
    name,
    groupIndex,
  };
}

/** Replaces non-finite and huge coordinates with 0, and omits self-edges and repeated edges. */
export function* createLayoutGraph(
  positions: readonly Point[],
  edges: readonly Edge[],
  { names, labels, groupIndexes }: LayoutTexts & { groupIndexes?: GroupIndexes },
): TaskGenerator<LayoutGraph> {
  const nodes = positions.map((position, index) =>
    createNode(position, names?.[index], groupIndexes?.[index]),
  );
  const links: Link[] = [];
  const pairKeys = new Set<number>();

  for (let edgeIndex = 0; edgeIndex < edges.length; edgeIndex++) {
    if (edgeIndex % EDGES_PER_STEP === 0) yield;
    const edge = edges[edgeIndex];
    const lowIndex = Math.min(edge[0], edge[1]);
    const highIndex = Math.max(edge[0], edge[1]);
    if (!nodes[lowIndex] || !nodes[highIndex]) {
      throw new RangeError(`Edge [${edge}] has an index outside the ${nodes.length} positions`);
    }
    const pairKey = lowIndex * nodes.length + highIndex;
    if (lowIndex === highIndex || pairKeys.has(pairKey)) continue;
    pairKeys.add(pairKey);
    links.push({ first: nodes[lowIndex], second: nodes[highIndex], label: labels?.[edgeIndex] });
  }
  const members = nodes.filter(({ groupIndex }) => groupIndex !== undefined);
  return {
    nodes,
    links: links.filter(({ first, second }) => first.groupIndex === second.groupIndex),
    externalLinks: links.filter(({ first, second }) => first.groupIndex !== second.groupIndex),
    groups: [...groupBy(members, ({ groupIndex }) => groupIndex).values()],
  };
}
