import type { TaskGenerator } from "@/types/task";
import { createSeededRandom } from "@/utils/random";

import { countCrossings } from "./crossings";
import { indexNeighbors } from "./indexNeighbors";
import { normalizePositions } from "./normalizePositions";
import { assignPoints, copyPoints } from "./points";
import {
  ASPECT_RATIO,
  IDEAL_DISTANCE,
  MAX_RESTART_COUNT,
  RANDOM_SEED,
  RESTART_ITERATION_COUNT,
  RESTART_MOBILITY,
} from "./settings";
import { simulateForces } from "./simulateForces";
import { spreadNodes } from "./spreadNodes";
import type { LayoutGraph, LayoutNode } from "./types";

function shuffleNodes(nodes: LayoutNode[], getRandom: () => number): LayoutNode[] {
  return nodes
    .map((node) => ({ node, sortKey: getRandom() }))
    .sort((first, second) => first.sortKey - second.sortKey)
    .map(({ node }) => node);
}

/** Puts the nodes on an ellipse in a random depth-first order, in which no tree or cycle crosses. */
function placeInDepthFirstOrder({ nodes, links }: LayoutGraph, getRandom: () => number): void {
  const neighborsByNode = indexNeighbors(links);
  const visitedNodes = new Set<LayoutNode>();
  function visitNode(node: LayoutNode): void {
    if (visitedNodes.has(node)) return;
    const angle = (2 * Math.PI * visitedNodes.size) / nodes.length;
    node.x = IDEAL_DISTANCE * Math.cos(angle);
    node.y = IDEAL_DISTANCE * Math.sin(angle) * ASPECT_RATIO;
    visitedNodes.add(node);
    shuffleNodes(neighborsByNode.get(node) ?? [], getRandom).forEach(visitNode);
  }
  shuffleNodes(nodes, getRandom).forEach(visitNode);
}

/**
 * Repeats the simulation from other start positions, because one run often ends in a local minimum.
 * The result with the fewest crossings replaces the current positions, if it has fewer than
 * `maxRatio` times as many as they have.
 */
export function* reduceCrossings(graph: LayoutGraph, maxRatio: number): TaskGenerator {
  const { nodes, links } = graph;
  const getRandom = createSeededRandom(RANDOM_SEED);
  let bestPositions = copyPoints(nodes);
  let crossingLimit = maxRatio * countCrossings(links);

  for (let restart = 0; restart < MAX_RESTART_COUNT && crossingLimit > 0; restart++) {
    placeInDepthFirstOrder(graph, getRandom);
    yield* normalizePositions(nodes);
    yield* simulateForces(graph, RESTART_ITERATION_COUNT, RESTART_MOBILITY);
    yield* spreadNodes(graph);

    const crossingCount = countCrossings(links);
    if (crossingCount < crossingLimit) {
      bestPositions = copyPoints(nodes);
      crossingLimit = crossingCount;
    }
  }
  assignPoints(nodes, bestPositions);
}
