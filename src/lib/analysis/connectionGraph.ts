import type { Connection, Person } from "@/types/entities";

/** For each person, the indexes of their neighbours, in ascending order. */
export type AdjacencyList = number[][];

/** The people who have a connection, best-connected first, and their neighbours. */
export interface ConnectionGraph {
  people: Person[];
  adjacencyList: AdjacencyList;
}

interface GraphNode {
  person: Person;
  neighbors: GraphNode[];
  neighborIndexes: number[];
}

function compareText(first: string, second: string): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}

function joinNeighborNames({ neighbors }: GraphNode): string {
  return neighbors
    .map(({ person }) => person.name)
    .sort()
    .join();
}

/** An id decides only between people whose own name and whose neighbours' names are all equal. */
function compareNodes(first: GraphNode, second: GraphNode): number {
  return (
    second.neighbors.length - first.neighbors.length ||
    compareText(first.person.name, second.person.name) ||
    compareText(joinNeighborNames(first), joinNeighborNames(second)) ||
    compareText(first.person.id, second.person.id)
  );
}

/** Each analysis resolves ties by index, so a copy of a network gets the same indexes. */
export function buildConnectionGraph(people: Person[], connections: Connection[]): ConnectionGraph {
  const nodesById: Record<string, GraphNode> = Object.fromEntries(
    people.map((person) => [person.id, { person, neighbors: [], neighborIndexes: [] }]),
  );
  for (const { aId, bId } of connections) {
    nodesById[aId].neighbors.push(nodesById[bId]);
    nodesById[bId].neighbors.push(nodesById[aId]);
  }
  const nodes = Object.values(nodesById)
    .filter(({ neighbors }) => neighbors.length > 0)
    .sort(compareNodes);
  nodes.forEach(({ neighbors }, index) => {
    for (const neighbor of neighbors) neighbor.neighborIndexes.push(index);
  });
  return {
    people: nodes.map(({ person }) => person),
    adjacencyList: nodes.map(({ neighborIndexes }) => neighborIndexes),
  };
}
