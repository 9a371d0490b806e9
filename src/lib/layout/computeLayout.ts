import type { Point } from "@/types/geometry";
import type { TaskOptions } from "@/types/task";

import { createLayoutGraph } from "./createLayoutGraph";
import { isSettled } from "./isSettled";
import { normalizePositions } from "./normalizePositions";
import { centerPoints, copyPoints, getCentroid } from "./points";
import { reduceCrossings } from "./refinement/reduceCrossings";
import { refineLayout } from "./refinement/refineLayout";
import { removeOverlaps } from "./removeOverlaps";
import { getAdjustSchedule, REARRANGE_SCHEDULE } from "./schedules";
import { simulateForces } from "./simulateForces";
import { spreadNodes } from "./spreadNodes";
import { createStageRunner } from "./stageRunner";
import type { Edge, LayoutTexts } from "./types";

type LayoutOptions = TaskOptions & LayoutTexts;

// The time that refinement takes grows with the square of these counts.
const MAX_REFINED_NODE_COUNT = 40;
const MAX_REFINED_LINK_COUNT = 80;

// The progress at the end of a stage. A small graph spends most of its time in refinement.
const TRIAL_END_PROGRESS = 0.1;
const SMALL_SIMULATION_END_PROGRESS = 0.2;
const LONGEST_STAGE_END_PROGRESS = 0.95;

/**
 * Arranges a graph with a force-directed simulation that starts from `positions`. The result is
 * finite, keeps their centroid and has no two nodes closer than MIN_NODE_DISTANCE. Equal input
 * gives equal output.
 */
export async function computeLayout(
  positions: readonly Point[],
  edges: readonly Edge[],
  options: LayoutOptions = {},
): Promise<Point[]> {
  const runStage = createStageRunner(options);
  const graph = await runStage(createLayoutGraph(positions, edges, options));
  const { nodes, links } = graph;
  if (nodes.length < 2) return copyPoints(nodes);
  const isSmall = nodes.length <= MAX_REFINED_NODE_COUNT && links.length <= MAX_REFINED_LINK_COUNT;
  const centroid = getCentroid(nodes);

  await runStage(normalizePositions(nodes));
  const wasSettled = await runStage(isSettled(graph), TRIAL_END_PROGRESS);
  const schedule = wasSettled ? getAdjustSchedule(nodes.length) : REARRANGE_SCHEDULE;
  const endProgress = isSmall ? SMALL_SIMULATION_END_PROGRESS : LONGEST_STAGE_END_PROGRESS;
  await runStage(simulateForces(graph, schedule), endProgress);
  // reduceCrossings restarts from random positions, which would discard a settled arrangement.
  if (isSmall && !wasSettled) await runStage(reduceCrossings(graph));

  await runStage(spreadNodes(nodes));
  if (isSmall) await runStage(refineLayout(graph), LONGEST_STAGE_END_PROGRESS);
  await runStage(removeOverlaps(nodes));

  centerPoints(nodes, centroid);
  return copyPoints(nodes);
}
