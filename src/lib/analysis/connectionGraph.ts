import { UndirectedGraph } from "graphology";

import type { Connection } from "@/types/entities";

/** Node keys are person ids. A person without connections has no node. */
export type ConnectionGraph = UndirectedGraph<object, Connection>;

export function compareIds(first: { id: string }, second: { id: string }): number {
  return first.id < second.id ? -1 : 1;
}

/** Inserts in id order, because graphology's algorithms resolve ties by insertion order. */
export function buildConnectionGraph(connections: Connection[]): ConnectionGraph {
  const graph: ConnectionGraph = new UndirectedGraph();
  for (const connection of [...connections].sort(compareIds)) {
    graph.mergeEdgeWithKey(connection.id, connection.aId, connection.bId, connection);
  }
  return graph;
}
