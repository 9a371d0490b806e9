import type { TaskGenerator } from "@/types/task";

import { countCrossings } from "./crossings";
import { normalizePositions } from "./normalizePositions";
import { assignPoints, copyPoints } from "./points";
import {
  LONG_RESTART_ITERATION_COUNT,
  MAX_RESTART_COUNT,
  MAX_SPARSE_RESTART_COUNT,
  RANDOM_SEED,
  RESTART_ITERATION_COUNT,
  RESTART_MOBILITY,
} from "./settings";
import { simulateForces } from "./simulateForces";
import { spreadNodes } from "./spreadNodes";
import { placeInDepthFirstOrder } from "./startPositions";
import type { LayoutGraph } from "./types";

/**
 * Repeats the simulation from other start positions, because one run often ends in a local minimum.
 * The result with the fewest crossings replaces the current positions, if it has fewer than
 * `maxRatio` times as many as they have.
 */
export function* reduceCrossings(graph: LayoutGraph, maxRatio: number): TaskGenerator {
  const { nodes, links, groups } = graph;
  const isSparse = links.length <= nodes.length;
  const restartCount = isSparse ? MAX_SPARSE_RESTART_COUNT : MAX_RESTART_COUNT;
  const iterationCount =
    isSparse || groups.length > 0 ? LONG_RESTART_ITERATION_COUNT : RESTART_ITERATION_COUNT;
  let bestPositions = copyPoints(nodes);
  let crossingLimit = maxRatio * countCrossings(links);

  for (let restart = 1; restart <= restartCount && crossingLimit > 0; restart++) {
    placeInDepthFirstOrder(graph, RANDOM_SEED + restart);
    yield* normalizePositions(nodes);
    yield* simulateForces(graph, iterationCount, RESTART_MOBILITY);
    yield* spreadNodes(graph);

    const crossingCount = countCrossings(links);
    if (crossingCount < crossingLimit) {
      bestPositions = copyPoints(nodes);
      crossingLimit = crossingCount;
    }
  }
  assignPoints(nodes, bestPositions);
}
