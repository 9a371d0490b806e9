import { ORIGIN } from "@/lib/graph/geometry";
import { createSeededRandom } from "@/utils/random";

import { getEllipsePoint, getRadiusForArea } from "./ellipse";
import { indexNeighbors } from "./indexNeighbors";
import { centerPoints } from "./points";
import { AREA_PER_NODE, MEDIAN_RADIUS_RATIO } from "./settings";
import type { LayoutGraph, LayoutNode } from "./types";

function sortNodes(nodes: LayoutNode[], getSortKey: (node: LayoutNode) => number): LayoutNode[] {
  return nodes
    .map((node) => ({ node, sortKey: getSortKey(node) }))
    .sort((first, second) => first.sortKey - second.sortKey)
    .map(({ node }) => node);
}

/** Spaces `nodes` evenly, in their order, from the angle −π to π on an ellipse around the origin. */
function placeOnEllipse(nodes: LayoutNode[], radius: number): void {
  nodes.forEach((node, index) => {
    Object.assign(node, getEllipsePoint(radius, Math.PI * ((2 * index + 1) / nodes.length - 1)));
  });
}

/** Puts the nodes on an ellipse in a random depth-first order, in which no tree or cycle crosses. */
export function placeInDepthFirstOrder({ nodes, links }: LayoutGraph, seed: number): void {
  const getRandom = createSeededRandom(seed);
  const neighborsByNode = indexNeighbors(links);
  const visitedNodes = new Set<LayoutNode>();
  function visitNode(node: LayoutNode): void {
    if (visitedNodes.has(node)) return;
    visitedNodes.add(node);
    sortNodes(neighborsByNode.get(node) ?? [], getRandom).forEach(visitNode);
  }
  sortNodes(nodes, getRandom).forEach(visitNode);
  const radius = MEDIAN_RADIUS_RATIO * getRadiusForArea(nodes.length * AREA_PER_NODE);
  placeOnEllipse([...visitedNodes], radius);
}

/**
 * Puts the isolated nodes around the others. No force moves them past a group, so they would
 * otherwise stay on the side where they start.
 */
export function surroundWithIsolatedNodes({ nodes, isolatedNodes }: LayoutGraph): void {
  if (isolatedNodes.length === 0) return;
  const isolatedSet = new Set(isolatedNodes);
  centerPoints(
    nodes.filter((node) => !isolatedSet.has(node)),
    ORIGIN,
  );
  // Keeping their order lets a repeated layout move them little.
  const sortedNodes = sortNodes(isolatedNodes, ({ x, y }) => Math.atan2(y, x));
  placeOnEllipse(sortedNodes, getRadiusForArea(nodes.length * AREA_PER_NODE));
}
