import { getDistance } from "@/lib/graph/geometry";
import type { TaskGenerator } from "@/types/task";
import { splitIntoChunks } from "@/utils/collections";
import { createSpatialGrid } from "@/utils/spatialGrid";

import { scalePoint, separatePoints } from "./points";
import {
  EXPANSION_FACTOR,
  GROUP_SEPARATION,
  ITEMS_PER_STEP,
  MAX_UNSCALED_ROUND_COUNT,
  MEMBER_SEPARATION,
  NODE_SEPARATION,
  SEPARATION_PASSES_PER_ROUND,
  SEPARATION_TOLERANCE,
} from "./settings";
import type { LayoutGraph, LayoutNode, Pair } from "./types";

export function getSeparation(first: LayoutNode, second: LayoutNode): number {
  if (first.groupIndex !== second.groupIndex) return GROUP_SEPARATION;
  return first.groupIndex === undefined ? NODE_SEPARATION : MEMBER_SEPARATION;
}

function isOverlapping({ first, second }: Pair<LayoutNode>): boolean {
  return getDistance(first, second) < getSeparation(first, second) - SEPARATION_TOLERANCE;
}

function* findNearbyPairs(nodes: LayoutNode[], range: number): TaskGenerator<Pair<LayoutNode>[]> {
  const grid = createSpatialGrid<LayoutNode>(range);
  const pairs: Pair<LayoutNode>[] = [];
  for (const first of nodes) {
    for (const second of grid.findNearbyItems(first)) pairs.push({ first, second });
    grid.addItem(first);
    yield;
  }
  return pairs;
}

/** Moves nodes apart until each pair is within SEPARATION_TOLERANCE of its separation. */
export function* removeOverlaps({ nodes, groups }: LayoutGraph): TaskGenerator {
  // The margin includes the pairs that the passes of one round are likely to move together.
  const range = (groups.length > 0 ? GROUP_SEPARATION : NODE_SEPARATION) + SEPARATION_TOLERANCE;
  for (let roundCount = 1; ; roundCount++) {
    const pairs = yield* findNearbyPairs(nodes, range);
    if (!pairs.some(isOverlapping)) return;

    const pairChunks = splitIntoChunks(pairs, ITEMS_PER_STEP);
    for (let pass = 0; pass < SEPARATION_PASSES_PER_ROUND; pass++) {
      for (const chunk of pairChunks) {
        for (const { first, second } of chunk) {
          separatePoints(first, second, getSeparation(first, second));
        }
        yield;
      }
    }

    // Separation converges slowly inside a large, dense cluster. Exponential growth ends the loop.
    if (roundCount > MAX_UNSCALED_ROUND_COUNT) {
      for (const node of nodes) scalePoint(node, EXPANSION_FACTOR);
    }
  }
}
