import type { TaskGenerator } from "@/types/task";
import { getDistance, ORIGIN } from "@/lib/graph/geometry";
import { getMedian } from "@/utils/median";

import { assignPoints, centerPoints, copyPoints, getMeanRadius, scalePoint } from "./points";
import { TRIAL_SCHEDULE } from "./schedules";
import { simulateForces } from "./simulateForces";
import type { LayoutGraph } from "./types";

/** The largest median displacement of a settled graph, as a fraction of its mean radius. */
const MAX_DISPLACEMENT_RATIO = 0.3;
/** The limit for a very large graph, which is too wide for a node to cross during the trial. */
const MAX_DISPLACEMENT = 800;

/**
 * Returns whether the positions are close to an equilibrium, as they are after an earlier layout:
 * a short simulation then changes little but their scale. Leaves the positions as they were.
 */
export function* isSettled(graph: LayoutGraph): TaskGenerator<boolean> {
  const { nodes } = graph;
  const startPositions = copyPoints(nodes);
  yield* simulateForces(graph, TRIAL_SCHEDULE);
  centerPoints(nodes, ORIGIN);
  const startRadius = getMeanRadius(startPositions);
  const scale = startRadius / getMeanRadius(nodes);
  for (const node of nodes) scalePoint(node, scale);
  yield;

  const displacements = nodes.map((node, index) => getDistance(node, startPositions[index]));
  assignPoints(nodes, startPositions);
  const maxDisplacement = Math.min(MAX_DISPLACEMENT_RATIO * startRadius, MAX_DISPLACEMENT);
  return getMedian(displacements) < maxDisplacement;
}
