import louvain from "graphology-communities-louvain";

import { createSeededRandom } from "@/utils/random";

import type { ConnectionGraph } from "./connectionGraph";

const SEED = 1;
const MAX_RUN_COUNT = 30;
/** The number of edges that all runs together may process. A larger graph gets a single run. */
const EDGE_BUDGET = 6000;

/** A community number for each person who has a connection. */
export type Partition = Record<string, number>;

/** Louvain's result depends on its random start node, so this keeps the best of several runs. */
export function findCommunities(graph: ConnectionGraph): Partition {
  const options = { rng: createSeededRandom(SEED), getEdgeWeight: null };
  const runCount = Math.min(Math.floor(EDGE_BUDGET / graph.size), MAX_RUN_COUNT);
  let bestResult = louvain.detailed(graph, options);
  for (let runIndex = 1; runIndex < runCount; runIndex++) {
    const result = louvain.detailed(graph, options);
    if (result.modularity > bestResult.modularity) bestResult = result;
  }
  return bestResult.communities;
}
