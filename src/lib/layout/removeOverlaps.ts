import type { TaskGenerator } from "@/types/task";
import { getDistance } from "@/lib/graph/geometry";
import { MIN_NODE_DISTANCE } from "@/lib/graph/metrics";
import type { Point } from "@/types/geometry";
import { splitIntoChunks } from "@/utils/collections";

import { findNearbyPairs } from "./findNearbyPairs";
import { scalePoint, separatePoints } from "./points";

/** At this distance, in any direction, an ordinary name touches no other node or name. */
const NODE_SEPARATION = 100;
/** The margin of 1 preserves MIN_NODE_DISTANCE when a translation rounds the coordinates. */
const OVERLAP_DISTANCE = MIN_NODE_DISTANCE + 1;
/** Includes the pairs that the passes of one round are likely to move together. */
const SEARCH_RANGE = 120;
const PASSES_PER_ROUND = 5;
const PAIRS_PER_STEP = 1000;
const MAX_UNSCALED_ROUND_COUNT = 10;
const EXPANSION_FACTOR = 1.05;

export function areOverlapping(first: Point, second: Point): boolean {
  return getDistance(first, second) < OVERLAP_DISTANCE;
}

/** Separates `points` until no two are closer than MIN_NODE_DISTANCE. */
export function* removeOverlaps(points: Point[]): TaskGenerator {
  for (let roundCount = 1; ; roundCount++) {
    const pairs = yield* findNearbyPairs(points, SEARCH_RANGE);
    if (!pairs.some(({ first, second }) => areOverlapping(first, second))) return;

    const pairChunks = splitIntoChunks(pairs, PAIRS_PER_STEP);
    for (let pass = 0; pass < PASSES_PER_ROUND; pass++) {
      for (const chunk of pairChunks) {
        for (const { first, second } of chunk) separatePoints(first, second, NODE_SEPARATION);
        yield;
      }
    }

    // Separation converges slowly inside a large, dense group. Exponential growth ends the loop.
    if (roundCount > MAX_UNSCALED_ROUND_COUNT) {
      for (const point of points) scalePoint(point, EXPANSION_FACTOR);
    }
  }
}
