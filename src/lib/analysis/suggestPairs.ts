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

/** For each person, the indexes of their neighbours. */
type AdjacencyList = number[][];

interface IndexPair {
  aIndex: number;
  bIndex: number;
  mutualCount: number;
}

function buildAdjacencyList(people: Person[], graph: ConnectionGraph): AdjacencyList {
  const indexesById = Object.fromEntries(people.map((person, index) => [person.id, index]));
  const adjacencyList: AdjacencyList = people.map(() => []);
  graph.forEachEdge((_id, { aId, bId }) => {
    adjacencyList[indexesById[aId]].push(indexesById[bId]);
    adjacencyList[indexesById[bId]].push(indexesById[aId]);
  });
  return adjacencyList;
}

function listIntermediaries(adjacencyList: AdjacencyList, index: number): number[] {
  return adjacencyList[index].filter(
    (neighborIndex) => adjacencyList[neighborIndex].length <= MAX_INTERMEDIARY_DEGREE,
  );
}

/** Returns the unconnected pairs (aIndex, bIndex > aIndex) that reach `minMutualCount`. */
function findCandidates(
  adjacencyList: AdjacencyList,
  aIndex: number,
  minMutualCount: number,
): IndexPair[] {
  const intermediaries = listIntermediaries(adjacencyList, aIndex);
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

function findTopPairs(adjacencyList: AdjacencyList): IndexPair[] {
  let topPairs: IndexPair[] = [];
  for (let aIndex = 0; aIndex < adjacencyList.length; aIndex++) {
    // Once the list is full, a candidate must exceed the `mutualCount` of its last pair.
    const lastPair = topPairs.at(MAX_SUGGESTION_COUNT - 1);
    const minMutualCount = lastPair ? lastPair.mutualCount + 1 : MIN_MUTUAL_COUNT;
    const candidates = findCandidates(adjacencyList, aIndex, minMutualCount);
    if (candidates.length === 0) continue;
    topPairs = [...topPairs, ...candidates].sort(comparePairs).slice(0, MAX_SUGGESTION_COUNT);
  }
  return topPairs;
}

/**
 * Returns the unconnected pairs with the most mutual connections. `rankedPeople` holds the nodes of
 * `graph`, and its order resolves ties.
 */
export function suggestPairs(rankedPeople: Person[], graph: ConnectionGraph): SuggestedPair[] {
  const adjacencyList = buildAdjacencyList(rankedPeople, graph);
  return findTopPairs(adjacencyList).map(({ aIndex, bIndex }) => {
    const bNeighborIndexes = new Set(adjacencyList[bIndex]);
    const mutualPeople = listIntermediaries(adjacencyList, aIndex)
      .filter((index) => bNeighborIndexes.has(index))
      .sort((first, second) => first - second)
      .map((index) => rankedPeople[index]);
    return { people: [rankedPeople[aIndex], rankedPeople[bIndex]], mutualPeople };
  });
}
