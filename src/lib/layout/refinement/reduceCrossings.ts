import type { TaskGenerator } from "@/types/task";
import { createSeededRandom } from "@/utils/random";

import { ASPECT_RATIO } from "../ellipse";
import { normalizePositions } from "../normalizePositions";
import { assignPoints, copyPoints } from "../points";
import { REARRANGE_SCHEDULE } from "../schedules";
import { simulateForces } from "../simulateForces";
import type { LayoutGraph } from "../types";
import { countCrossings } from "./crossings";

const MAX_RESTART_COUNT = 8;
const RESTART_SEED = 1;

/**
 * Repeats the simulation from random positions and keeps the result with the fewest crossings,
 * because one simulation often ends in a local minimum. A tie keeps the earlier result.
 */
export function* reduceCrossings(graph: LayoutGraph): TaskGenerator {
  const { nodes, links } = graph;
  const getRandom = createSeededRandom(RESTART_SEED);
  let bestResult = { positions: copyPoints(nodes), crossingCount: countCrossings(links) };

  for (let restart = 0; restart < MAX_RESTART_COUNT && bestResult.crossingCount > 0; restart++) {
    const randomPositions = nodes.map(() => ({ x: getRandom(), y: getRandom() * ASPECT_RATIO }));
    assignPoints(nodes, randomPositions);
    yield* normalizePositions(nodes);
    yield* simulateForces(graph, REARRANGE_SCHEDULE);

    const crossingCount = countCrossings(links);
    if (crossingCount < bestResult.crossingCount) {
      bestResult = { positions: copyPoints(nodes), crossingCount };
    }
  }
  assignPoints(nodes, bestResult.positions);
}
