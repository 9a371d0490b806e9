import type { Connection } from "@/types/entities";
import type { Subgraph } from "@/types/graphView";

export function createSubgraph(personIds: Iterable<string>, connections: Connection[]): Subgraph {
  return {
    personIds: new Set(personIds),
    connectionIds: new Set(connections.map((connection) => connection.id)),
  };
}

/** Returns the people and connections that are within `stepCount` steps of `personId`. */
export function findNeighborhood(
  connections: Connection[],
  personId: string,
  stepCount: number,
): Subgraph {
  const personIds = new Set([personId]);
  let reachedConnections: Connection[] = [];
  for (let step = 0; step < stepCount; step++) {
    reachedConnections = connections.filter(
      ({ aId, bId }) => personIds.has(aId) || personIds.has(bId),
    );
    for (const { aId, bId } of reachedConnections) personIds.add(aId).add(bId);
  }
  return createSubgraph(personIds, reachedConnections);
}

/** Returns the connections that have both ends in `personIds`. */
export function findConnectionsAmong(connections: Connection[], personIds: string[]): Connection[] {
  const memberIds = new Set(personIds);
  return connections.filter(({ aId, bId }) => memberIds.has(aId) && memberIds.has(bId));
}
