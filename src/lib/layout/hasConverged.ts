import { getDistance, ORIGIN } from "@/lib/graph/geometry";
import type { TaskGenerator } from "@/types/task";
import { getMedian } from "@/utils/median";

import { assignPoints, centerPoints, copyPoints, getMeanRadius, scalePoint } from "./points";
import {
  MAX_TRIAL_DISPLACEMENT,
  MAX_TRIAL_DISPLACEMENT_RATIO,
  TRIAL_ITERATION_COUNT,
  TRIAL_MOBILITY,
} from "./settings";
import { simulateForces } from "./simulateForces";
import type { LayoutGraph } from "./types";

/**
 * Returns whether the positions are close to an equilibrium, as they are after an earlier layout:
 * a short simulation then changes little but their scale. Leaves the positions as they were.
 */
export function* hasConverged(graph: LayoutGraph): TaskGenerator<boolean> {
  const { nodes } = graph;
  const startPositions = copyPoints(nodes);
  yield* simulateForces(graph, TRIAL_ITERATION_COUNT, TRIAL_MOBILITY);
  centerPoints(nodes, ORIGIN);
  const startRadius = getMeanRadius(startPositions);
  const scale = startRadius / getMeanRadius(nodes);
  for (const node of nodes) scalePoint(node, scale);
  yield;

  const displacements = nodes.map((node, index) => getDistance(node, startPositions[index]));
  assignPoints(nodes, startPositions);
  const limit = Math.min(MAX_TRIAL_DISPLACEMENT_RATIO * startRadius, MAX_TRIAL_DISPLACEMENT);
  return getMedian(displacements) < limit;
}
