import type { Point } from "@/types/geometry";
import type { TaskGenerator, TaskOptions } from "@/types/task";
import { createStageOptions, runInSlices } from "@/utils/tasks";

import { createLayoutGraph } from "./createLayoutGraph";
import { fitToScreen } from "./fitToScreen";
import { hasConverged } from "./hasConverged";
import { normalizePositions } from "./normalizePositions";
import { packGroups } from "./packGroups";
import { centerPoints, copyPoints, getCentroid } from "./points";
import { reduceCrossings } from "./reduceCrossings";
import { removeOverlaps } from "./removeOverlaps";
import {
  CONVERGED_CROSSING_RATIO,
  GROUPED_ADJUST_MOBILITY,
  ITERATION_COUNT,
  MAX_SMALL_LINK_COUNT,
  MAX_SMALL_NODE_COUNT,
  MIN_ADJUST_MOBILITY,
  RANDOM_SEED,
  REARRANGE_MOBILITY,
  TOTAL_ADJUST_MOBILITY,
} from "./settings";
import { simulateForces } from "./simulateForces";
import { spreadNodes } from "./spreadNodes";
import { placeInDepthFirstOrder, surroundWithIsolatedNodes } from "./startPositions";
import type { Edge, GroupIndexes, LayoutGraph } from "./types";

interface LayoutOptions extends TaskOptions {
  groupIndexes?: GroupIndexes;
}

const TRIAL_END_PROGRESS = 0.1;
const SIMULATION_END_PROGRESS = 0.9;

/**
 * At this mobility the strong force of a new link moves its nodes all the way, but the weak forces
 * that would slowly rearrange the communities of a large graph have little effect.
 */
function getAdjustMobility({ nodes, groups }: LayoutGraph): number {
  if (groups.length > 0) return GROUPED_ADJUST_MOBILITY;
  return Math.max(TOTAL_ADJUST_MOBILITY / nodes.length, MIN_ADJUST_MOBILITY);
}

/** Avoids the local minima in which the simulation most often ends. */
function setStartPositions(graph: LayoutGraph, wasConverged: boolean): void {
  if (graph.nodes.length > MAX_SMALL_NODE_COUNT) surroundWithIsolatedNodes(graph);
  else if (!wasConverged) placeInDepthFirstOrder(graph, RANDOM_SEED);
}

/** Turns the equilibrium of the forces into positions with space for avatars and names. */
function* finishLayout(graph: LayoutGraph, wasConverged: boolean): TaskGenerator {
  const { nodes, links } = graph;
  yield* spreadNodes(graph);
  if (nodes.length > MAX_SMALL_NODE_COUNT) {
    yield* packGroups(graph.groups);
  } else if (links.length > MAX_SMALL_LINK_COUNT) {
    yield* fitToScreen(nodes, []);
  } else {
    yield* reduceCrossings(graph, wasConverged ? CONVERGED_CROSSING_RATIO : 1);
    yield* fitToScreen(nodes, links);
  }
  yield* removeOverlaps(graph);
}

/**
 * Arranges a graph with a force-directed simulation that starts from `positions`, and keeps the
 * nodes of each group together. The result is finite, keeps the centroid of `positions` and has no
 * two nodes closer than MIN_NODE_DISTANCE. Equal input gives equal output.
 */
export async function computeLayout(
  positions: readonly Point[],
  edges: readonly Edge[],
  { groupIndexes, ...options }: LayoutOptions = {},
): Promise<Point[]> {
  // These stages report no progress.
  const shortStageOptions = { signal: options.signal };
  const graph = await runInSlices(
    createLayoutGraph(positions, edges, groupIndexes),
    shortStageOptions,
  );
  const { nodes } = graph;
  if (nodes.length < 2) return copyPoints(nodes);
  const centroid = getCentroid(nodes);

  await runInSlices(normalizePositions(nodes), shortStageOptions);
  const wasConverged = await runInSlices(
    hasConverged(graph),
    createStageOptions(options, 0, TRIAL_END_PROGRESS),
  );
  setStartPositions(graph, wasConverged);
  const mobility = wasConverged ? getAdjustMobility(graph) : REARRANGE_MOBILITY;
  await runInSlices(
    simulateForces(graph, ITERATION_COUNT, mobility),
    createStageOptions(options, TRIAL_END_PROGRESS, SIMULATION_END_PROGRESS),
  );
  await runInSlices(finishLayout(graph, wasConverged), shortStageOptions);

  centerPoints(nodes, centroid);
  return copyPoints(nodes);
}
