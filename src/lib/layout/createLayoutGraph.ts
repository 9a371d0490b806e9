import type { Point } from "@/types/geometry";
import type { TaskGenerator } from "@/types/task";
import { groupBy } from "@/utils/collections";

import { indexNeighbors } from "./indexNeighbors";
import { ITEMS_PER_STEP, MAX_EXTERNAL_FORCE } from "./settings";
import type { Edge, ExternalLink, GroupIndexes, LayoutGraph, LayoutNode, Link } from "./types";

/** Beyond this magnitude, rounding errors could move separated nodes together again. */
const MAX_COORDINATE = 1e9;

function sanitizeCoordinate(value: number): number {
  // The comparison is also false for NaN.
  return Math.abs(value) <= MAX_COORDINATE ? value : 0;
}

function createNode({ x, y }: Point, groupIndex?: number): LayoutNode {
  return {
    x: sanitizeCoordinate(x),
    y: sanitizeCoordinate(y),
    forceX: 0,
    forceY: 0,
    farForceX: 0,
    farForceY: 0,
    groupIndex,
  };
}

function* createLinks(nodes: LayoutNode[], edges: readonly Edge[]): TaskGenerator<Link[]> {
  const links: Link[] = [];
  const pairKeys = new Set<number>();
  for (let edgeIndex = 0; edgeIndex < edges.length; edgeIndex++) {
    if (edgeIndex % ITEMS_PER_STEP === 0) yield;
    const edge = edges[edgeIndex];
    const lowIndex = Math.min(edge[0], edge[1]);
    const highIndex = Math.max(edge[0], edge[1]);
    if (!nodes[lowIndex] || !nodes[highIndex]) {
      throw new RangeError(`Edge [${edge}] has an index outside the ${nodes.length} positions`);
    }
    const pairKey = lowIndex * nodes.length + highIndex;
    if (lowIndex === highIndex || pairKeys.has(pairKey)) continue;
    pairKeys.add(pairKey);
    links.push({ first: nodes[lowIndex], second: nodes[highIndex] });
  }
  return links;
}

function isInternal({ first, second }: Link): boolean {
  return first.groupIndex === second.groupIndex;
}

/** The links of a node share MAX_EXTERNAL_FORCE, so that no number of them can split a group. */
function createExternalLinks(links: Link[]): ExternalLink[] {
  const neighborsByNode = indexNeighbors(links);
  const getDegree = (node: LayoutNode) => neighborsByNode.get(node)?.length ?? 0;
  return links.map(({ first, second }) => ({
    first,
    second,
    force: MAX_EXTERNAL_FORCE / Math.max(getDegree(first), getDegree(second)),
  }));
}

function findIsolatedNodes(nodes: LayoutNode[], links: Link[]): LayoutNode[] {
  const isolatedNodes = new Set(nodes.filter(({ groupIndex }) => groupIndex === undefined));
  for (const { first, second } of links) {
    isolatedNodes.delete(first);
    isolatedNodes.delete(second);
  }
  return [...isolatedNodes];
}

/** Replaces non-finite and huge coordinates with 0, and omits self-edges and repeated edges. */
export function* createLayoutGraph(
  positions: readonly Point[],
  edges: readonly Edge[],
  groupIndexes: GroupIndexes = [],
): TaskGenerator<LayoutGraph> {
  const nodes = positions.map((position, index) => createNode(position, groupIndexes[index]));
  const links = yield* createLinks(nodes, edges);
  const members = nodes.filter(({ groupIndex }) => groupIndex !== undefined);
  const externalLinks = createExternalLinks(links.filter((link) => !isInternal(link)));
  yield;
  return {
    nodes,
    links,
    internalLinks: links.filter(isInternal),
    externalLinks,
    groups: [...groupBy(members, ({ groupIndex }) => groupIndex).values()],
    isolatedNodes: members.length > 0 ? findIsolatedNodes(nodes, links) : [],
  };
}
