import type { TaskGenerator } from "@/types/task";
import { addRandomOffset } from "@/lib/graph/geometry";
import type { Point } from "@/types/geometry";
import { createSeededRandom } from "@/utils/random";

import { scalePoint } from "../points";
import type { LayoutGraph } from "../types";
import { clampToExtent, fitToExtent, getInitialExtent } from "./extent";
import {
  createSearchNodes,
  getCost,
  hasOverlap,
  isObstructing,
  setPosition,
  type SearchNode,
} from "./searchNodes";

const SEARCH_SEED = 1;
/** The largest offset, on each axis, of each candidate move of a node in one pass. */
const MOVE_RANGES = [160, 70, 30, 12];

// With a high initial weight, nodes would move across links to remove small overlaps.
const INITIAL_SPACING_WEIGHT = 0.03;
const SPACING_WEIGHT_GROWTH = 1.3;
const FULL_PASS_COUNT = 14;

const REPAIR_SPACING_WEIGHT = 4;
/** Bounds the time of a repair. Each improvePosition call uses 1, plus the node's degree. */
const REPAIR_BUDGET = 700;
const MAX_EXPANSION_COUNT = 4;
const EXPANSION_FACTOR = 1.15;

interface Search {
  extent: Point;
  getRandom: () => number;
}

/** Tries random moves of one node, and keeps each move that lowers its cost. */
function* improvePosition(
  searchNode: SearchNode,
  spacingWeight: number,
  search: Search,
): TaskGenerator {
  const { extent, getRandom } = search;
  let bestPosition = { x: searchNode.node.x, y: searchNode.node.y };
  let bestCost = getCost(searchNode, spacingWeight);
  for (const range of MOVE_RANGES) {
    const position = clampToExtent(addRandomOffset(bestPosition, range, getRandom), extent);
    setPosition(searchNode, position);
    const cost = getCost(searchNode, spacingWeight, bestCost);
    if (cost < bestCost) {
      bestPosition = position;
      bestCost = cost;
    }
    yield;
  }
  setPosition(searchNode, bestPosition);
}

function* improveAllPositions(graph: LayoutGraph, search: Search): TaskGenerator {
  const searchNodes = createSearchNodes(graph);
  for (let pass = 0; pass < FULL_PASS_COUNT; pass++) {
    const spacingWeight = INITIAL_SPACING_WEIGHT * SPACING_WEIGHT_GROWTH ** pass;
    for (const searchNode of searchNodes) yield* improvePosition(searchNode, spacingWeight, search);
    yield pass / FULL_PASS_COUNT;
  }
}

/** Moves only the nodes that still collide. Returns whether no shapes overlap afterwards. */
function* repairCollisions(graph: LayoutGraph, search: Search): TaskGenerator<boolean> {
  const searchNodes = createSearchNodes(graph);
  let remainingBudget = REPAIR_BUDGET;
  while (remainingBudget > 0) {
    const collidingNodes = searchNodes.filter((node) => hasOverlap(node) || isObstructing(node));
    if (collidingNodes.length === 0) return true;
    for (const node of collidingNodes) {
      yield* improvePosition(node, REPAIR_SPACING_WEIGHT, search);
      remainingBudget -= 1 + node.incidentLinks.length;
    }
  }
  return !searchNodes.some(hasOverlap);
}

/**
 * Makes a small layout legible by local search: nodes move a little, so that names, labels and
 * nodes do not cover each other and few links cross. The layout grows only if that fails.
 */
export function* refineLayout(graph: LayoutGraph): TaskGenerator {
  const extent = getInitialExtent(graph.nodes.length);
  const search = { extent, getRandom: createSeededRandom(SEARCH_SEED) };
  fitToExtent(graph.nodes, extent);
  yield* improveAllPositions(graph, search);

  let isLegible = yield* repairCollisions(graph, search);
  for (let expansion = 0; expansion < MAX_EXPANSION_COUNT && !isLegible; expansion++) {
    for (const point of [extent, ...graph.nodes]) scalePoint(point, EXPANSION_FACTOR);
    isLegible = yield* repairCollisions(graph, search);
  }
}
