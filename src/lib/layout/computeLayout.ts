import type { Point } from "@/types/geometry";
import type { TaskOptions } from "@/types/task";
import { createStageOptions, runInSlices } from "@/utils/tasks";

import { createLayoutGraph } from "./createLayoutGraph";
import { isSettled } from "./isSettled";
import { normalizePositions } from "./normalizePositions";
import { centerPoints, copyPoints, getCentroid, scalePoint } from "./points";
import { reduceCrossings } from "./refinement/reduceCrossings";
import { refineLayout } from "./refinement/refineLayout";
import { removeOverlaps } from "./removeOverlaps";
import { getAdjustSchedule, REARRANGE_SCHEDULE } from "./schedules";
import { simulateForces } from "./simulateForces";
import { spreadNodes } from "./spreadNodes";
import type { Edge, GroupIndexes, LayoutTexts } from "./types";

type LayoutOptions = TaskOptions & LayoutTexts & { groupIndexes?: GroupIndexes };

const GROUPED_SCALE = 1.3;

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
  const graph = await runInSlices(createLayoutGraph(positions, edges, options), options);
  const { nodes, links } = graph;
  if (nodes.length < 2) return copyPoints(nodes);
  const isSmall =
    graph.groups.length === 0 &&
    nodes.length <= MAX_REFINED_NODE_COUNT &&
    links.length <= MAX_REFINED_LINK_COUNT;
  const centroid = getCentroid(nodes);

  await runInSlices(normalizePositions(nodes), options);
  const wasSettled = await runInSlices(
    isSettled(graph),
    createStageOptions(options, 0, TRIAL_END_PROGRESS),
  );
  const schedule = wasSettled ? getAdjustSchedule(nodes.length) : REARRANGE_SCHEDULE;
  const endProgress = isSmall ? SMALL_SIMULATION_END_PROGRESS : LONGEST_STAGE_END_PROGRESS;
  await runInSlices(
    simulateForces(graph, schedule),
    createStageOptions(options, TRIAL_END_PROGRESS, endProgress),
  );
  // reduceCrossings restarts from random positions, which would discard a settled arrangement.
  if (isSmall && !wasSettled) await runInSlices(reduceCrossings(graph), { signal: options.signal });

  if (graph.groups.length > 0) for (const node of nodes) scalePoint(node, GROUPED_SCALE);
  await runInSlices(spreadNodes(nodes), options);
  if (isSmall)
    await runInSlices(
      refineLayout(graph),
      createStageOptions(options, endProgress, LONGEST_STAGE_END_PROGRESS),
    );
  await runInSlices(removeOverlaps(nodes), options);

  centerPoints(nodes, centroid);
  return copyPoints(nodes);
}
