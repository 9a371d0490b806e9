import { UndirectedGraph } from "graphology";
import louvain from "graphology-communities-louvain";

import type { Person } from "@/types/entities";
import type { TaskGenerator } from "@/types/task";
import { addToGroup } from "@/utils/collections";
import { createSeededRandom } from "@/utils/random";

import type { ConnectionGraph } from "./connectionGraph";

const SEED = 1;
const MAX_RUN_COUNT = 30;
/** The number of edges that all runs together may process. A larger graph gets a single run. */
const EDGE_BUDGET = 6000;

/** Omits the person with `isMe`, whose connections would join unrelated communities. */
function* createLibraryGraph(graph: ConnectionGraph): TaskGenerator<UndirectedGraph> {
  const { people, adjacencyList } = graph;
  const libraryGraph = new UndirectedGraph();
  for (let index = 0; index < people.length; index++) {
    const { id, isMe } = people[index];
    if (isMe) continue;
    libraryGraph.addNode(id);
    for (const neighborIndex of adjacencyList[index]) {
      if (neighborIndex >= index) break;
      const neighbor = people[neighborIndex];
      if (!neighbor.isMe) libraryGraph.addEdge(neighbor.id, id);
    }
    yield;
  }
  return libraryGraph;
}

/**
 * Returns the members of each community, best-connected first. Louvain's result depends on its
 * random start node, so this keeps the best of several runs.
 */
export function* findCommunities(graph: ConnectionGraph): TaskGenerator<Person[][]> {
  const libraryGraph = yield* createLibraryGraph(graph);
  if (libraryGraph.size === 0) return [];
  const options = { rng: createSeededRandom(SEED), getEdgeWeight: null };
  const runCount = Math.min(Math.floor(EDGE_BUDGET / libraryGraph.size), MAX_RUN_COUNT);
  let bestResult = louvain.detailed(libraryGraph, options);
  for (let runIndex = 1; runIndex < runCount; runIndex++) {
    yield;
    const result = louvain.detailed(libraryGraph, options);
    if (result.modularity > bestResult.modularity) bestResult = result;
  }

  const membersByCommunity = new Map<number, Person[]>();
  for (const person of graph.people) {
    if (!person.isMe) addToGroup(membersByCommunity, bestResult.communities[person.id], person);
  }
  return [...membersByCommunity.values()];
}
