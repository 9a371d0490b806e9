import { bidirectional } from "graphology-shortest-path/dijkstra";

import type { Connection, Strength } from "@/types/entities";

import type { ConnectionGraph } from "./connectionGraph";

/** An introduction through two strong connections is preferred to one weak connection. */
const STRENGTH_COSTS: Record<Strength, number> = { strong: 1, weak: 3 };
/** Exceeds the secondary cost of any path, so that the secondary cost only resolves ties. */
const PRIMARY_COST_FACTOR = 1e7;

const EDGE_WEIGHT_GETTERS = {
  strongest: (strength: Strength) => PRIMARY_COST_FACTOR * STRENGTH_COSTS[strength] + 1,
  shortest: (strength: Strength) => PRIMARY_COST_FACTOR + STRENGTH_COSTS[strength],
};

export interface Path {
  kind: "strongest" | "shortest";
  personIds: string[];
  /** `connections[i]` joins `personIds[i]` and `personIds[i + 1]`. */
  connections: Connection[];
}

function findPath(
  graph: ConnectionGraph,
  sourceId: string,
  targetId: string,
  kind: Path["kind"],
): Path | undefined {
  // The library's declaration omits the null that it returns for an unreachable target.
  const personIds: string[] | null = bidirectional(graph, sourceId, targetId, (_id, connection) =>
    EDGE_WEIGHT_GETTERS[kind](connection.strength),
  );
  if (!personIds) return undefined;
  const connections = personIds
    .slice(1)
    .map((personId, index) => graph.getEdgeAttributes(personIds[index], personId));
  return { kind, personIds, connections };
}

/**
 * Returns the strongest path, followed by the shortest one if that has fewer steps. The result is
 * empty when `targetId` is unreachable.
 */
export function findPaths(graph: ConnectionGraph, sourceId: string, targetId: string): Path[] {
  if (!graph.hasNode(sourceId) || !graph.hasNode(targetId)) return [];
  const strongestPath = findPath(graph, sourceId, targetId, "strongest");
  if (!strongestPath) return [];
  const shortestPath = findPath(graph, sourceId, targetId, "shortest");
  const isShorter = shortestPath && shortestPath.personIds.length < strongestPath.personIds.length;
  return isShorter ? [strongestPath, shortestPath] : [strongestPath];
}
