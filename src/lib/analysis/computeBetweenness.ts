import type { TaskGenerator } from "@/types/task";

import type { AdjacencyList } from "./connectionGraph";

/** The number of nodes and edges that all searches together may visit. */
const VISIT_BUDGET = 1_200_000;
const MIN_SOURCE_COUNT = 20;
const UNREACHED = -1;

/** The state of a breadth-first search, by node index. */
interface SearchState {
  distances: number[];
  pathCounts: number[];
  /** The sum of 1 / (distance × path count) over the ends of the paths that continue from a node. */
  successorShares: number[];
}

/** Returns the nodes that `source` reaches, nearest first, and counts the shortest paths to each. */
function searchFrom(source: number, adjacencyList: AdjacencyList, state: SearchState): number[] {
  const { distances, pathCounts } = state;
  const queue = [source];
  distances[source] = 0;
  pathCounts[source] = 1;
  for (let queueIndex = 0; queueIndex < queue.length; queueIndex++) {
    const node = queue[queueIndex];
    const neighbors = adjacencyList[node];
    const nextDistance = distances[node] + 1;
    const pathCount = pathCounts[node];
    for (let index = neighbors.length - 1; index >= 0; index--) {
      const neighbor = neighbors[index];
      const distance = distances[neighbor];
      if (distance === UNREACHED) {
        distances[neighbor] = nextDistance;
        pathCounts[neighbor] = pathCount;
        queue.push(neighbor);
      } else if (distance === nextDistance) {
        pathCounts[neighbor] += pathCount;
      }
    }
  }
  return queue;
}

/**
 * Adds `weight` times each node's share of the paths from `source` to `scores`, and resets `state`.
 * A node's share grows linearly along a path, so the shares from the two ends add up to 1, and a
 * sampled source does not inflate the scores of its neighbours.
 */
function addDependencies(
  source: number,
  weight: number,
  scores: number[],
  adjacencyList: AdjacencyList,
  state: SearchState,
): void {
  const { distances, pathCounts, successorShares } = state;
  const reachedNodes = searchFrom(source, adjacencyList, state);
  for (let reachedIndex = reachedNodes.length - 1; reachedIndex > 0; reachedIndex--) {
    const node = reachedNodes[reachedIndex];
    const neighbors = adjacencyList[node];
    const distance = distances[node];
    const previousDistance = distance - 1;
    const share = 1 / (distance * pathCounts[node]) + successorShares[node];
    scores[node] += weight * distance * pathCounts[node] * successorShares[node];
    for (let index = neighbors.length - 1; index >= 0; index--) {
      const neighbor = neighbors[index];
      if (distances[neighbor] === previousDistance) successorShares[neighbor] += share;
    }
    distances[node] = UNREACHED;
    successorShares[node] = 0;
  }
  distances[source] = UNREACHED;
  successorShares[source] = 0;
}

function createSearchState(nodeCount: number): SearchState {
  const createArray = (value: number) => Array<number>(nodeCount).fill(value);
  return {
    distances: createArray(UNREACHED),
    pathCounts: createArray(0),
    successorShares: createArray(0),
  };
}

/** Each component lists its nodes in breadth-first order. */
function findComponents(adjacencyList: AdjacencyList): number[][] {
  const state = createSearchState(adjacencyList.length);
  return adjacencyList.flatMap((_, node) =>
    state.distances[node] === UNREACHED ? [searchFrom(node, adjacencyList, state)] : [],
  );
}

export interface Betweenness {
  /** For each node, the number of pairs whose shortest paths pass it. Equal paths share a pair. */
  scores: number[];
  /** The number of pairs of nodes that have a path. */
  pairCount: number;
}

/**
 * Computes betweenness centrality with Brandes' algorithm. It is exact if VISIT_BUDGET allows a search
 * from every node. Beyond that, it extrapolates from sources at even intervals in each component.
 */
export function* computeBetweenness(adjacencyList: AdjacencyList): TaskGenerator<Betweenness> {
  const edgeCount = adjacencyList.reduce((sum, neighbors) => sum + neighbors.length, 0) / 2;
  const visitCount = adjacencyList.length + edgeCount;
  const maxSourceCount = Math.max(Math.floor(VISIT_BUDGET / visitCount), MIN_SOURCE_COUNT);
  const state = createSearchState(adjacencyList.length);
  const scores = adjacencyList.map(() => 0);
  let pairCount = 0;
  let coveredNodeCount = 0;

  for (const component of findComponents(adjacencyList)) {
    pairCount += (component.length * (component.length - 1)) / 2;
    const sourceCount = Math.min(component.length, maxSourceCount);
    const interval = component.length / sourceCount;
    for (let sourceIndex = 0; sourceIndex < sourceCount; sourceIndex++) {
      const source = component[Math.floor((sourceIndex + 0.5) * interval)];
      addDependencies(source, interval, scores, adjacencyList, state);
      coveredNodeCount += interval;
      yield coveredNodeCount / adjacencyList.length;
    }
  }
  return { scores, pairCount };
}
