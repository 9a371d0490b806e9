import type { Person } from "@/types/entities";

import type { ConnectionGraph } from "./connectionGraph";

const MAX_SUGGESTION_COUNT = 20;
const MIN_MUTUAL_COUNT = 2;
/** A shared node of high degree is weak evidence, and its pair count is quadratic in the degree. */
const MAX_INTERMEDIARY_DEGREE = 100;

export interface SuggestedPair {
  people: [Person, Person];
  mutualPeople: Person[];
}

interface IndexPair {
  aIndex: number;
  bIndex: number;
  mutualCount: number;
}

/** The person with `isMe` knows everyone, so that a connection with them is no evidence. */
function listIntermediaries({ people, adjacencyList }: ConnectionGraph, index: number): number[] {
  return adjacencyList[index].filter(
    (neighborIndex) =>
      adjacencyList[neighborIndex].length <= MAX_INTERMEDIARY_DEGREE && !people[neighborIndex].isMe,
  );
}

/** Returns the unconnected pairs (aIndex, bIndex > aIndex) that reach `minMutualCount`. */
function findCandidates(
  graph: ConnectionGraph,
  aIndex: number,
  minMutualCount: number,
): IndexPair[] {
  const { adjacencyList } = graph;
  const intermediaries = listIntermediaries(graph, aIndex);
  if (intermediaries.length < minMutualCount) return [];

  const mutualCounts = new Map<number, number>();
  for (const intermediaryIndex of intermediaries) {
    for (const bIndex of adjacencyList[intermediaryIndex]) {
      if (bIndex > aIndex) mutualCounts.set(bIndex, (mutualCounts.get(bIndex) ?? 0) + 1);
    }
  }
  for (const neighborIndex of adjacencyList[aIndex]) mutualCounts.delete(neighborIndex);

  const candidates: IndexPair[] = [];
  mutualCounts.forEach((mutualCount, bIndex) => {
    if (mutualCount >= minMutualCount) candidates.push({ aIndex, bIndex, mutualCount });
  });
  return candidates;
}

function comparePairs(first: IndexPair, second: IndexPair): number {
  return (
    second.mutualCount - first.mutualCount ||
    first.aIndex - second.aIndex ||
    first.bIndex - second.bIndex
  );
}

function findTopPairs(graph: ConnectionGraph): IndexPair[] {
  let topPairs: IndexPair[] = [];
  for (let aIndex = 0; aIndex < graph.people.length; aIndex++) {
    // Once the list is full, a candidate must exceed the `mutualCount` of its last pair.
    const lastPair = topPairs.at(MAX_SUGGESTION_COUNT - 1);
    const minMutualCount = lastPair ? lastPair.mutualCount + 1 : MIN_MUTUAL_COUNT;
    const candidates = findCandidates(graph, aIndex, minMutualCount);
    if (candidates.length === 0) continue;
    topPairs = [...topPairs, ...candidates].sort(comparePairs).slice(0, MAX_SUGGESTION_COUNT);
  }
  return topPairs;
}

/** Returns the unconnected pairs with the most mutual connections. */
export function suggestPairs(graph: ConnectionGraph): SuggestedPair[] {
  const { people, adjacencyList } = graph;
  return findTopPairs(graph).map(({ aIndex, bIndex }) => {
    const bNeighborIndexes = new Set(adjacencyList[bIndex]);
    const mutualPeople = listIntermediaries(graph, aIndex)
      .filter((index) => bNeighborIndexes.has(index))
      .map((index) => people[index]);
    return { people: [people[aIndex], people[bIndex]], mutualPeople };
  });
}
