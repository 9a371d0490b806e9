import { findKinship, type Kinship } from "@/lib/kinship/describeKinship";
import { getOtherPersonId } from "@/lib/model/connections";
import type { Strength } from "@/types/entities";

import {
  convertRouteToPath,
  findCheapestRoutes,
  type ConnectionPath,
  type ConnectionIndex,
  type Route,
} from "./routeSearch";

/** An introduction through two strong connections is preferred to one weak connection. */
const STRENGTH_COSTS: Record<Strength, number> = { strong: 1, weak: 3 };
/** Exceeds the secondary cost of any path, so that the secondary cost only resolves ties. */
const PRIMARY_COST_FACTOR = 1e7;

const STEP_COST_GETTERS = {
  strongest: (strength: Strength) => PRIMARY_COST_FACTOR * STRENGTH_COSTS[strength] + 1,
  shortest: (strength: Strength) => PRIMARY_COST_FACTOR + STRENGTH_COSTS[strength],
};

/** A longer chain of terms is harder to follow than the names of the people on the path. */
const MAX_TERM_COUNT = 4;
/** Applies to two people who also have a connection of their own. */
const MAX_TERM_COUNT_WHEN_CONNECTED = 2;

export type Path =
  (Kinship & { kind: "kinship" }) | (ConnectionPath & { kind: keyof typeof STEP_COST_GETTERS });

function findKinshipPath(
  index: ConnectionIndex,
  sourceId: string,
  targetId: string,
): Path | undefined {
  const isConnected = index
    .get(sourceId)
    ?.some((connection) => getOtherPersonId(connection, sourceId) === targetId);
  const maxTermCount = isConnected ? MAX_TERM_COUNT_WHEN_CONNECTED : MAX_TERM_COUNT;
  const kinship = findKinship(index, sourceId, targetId, maxTermCount);
  return kinship && { kind: "kinship", ...kinship };
}

function findCheapestPath(
  index: ConnectionIndex,
  sourceId: string,
  targetId: string,
  kind: keyof typeof STEP_COST_GETTERS,
): Path | undefined {
  const getStepCost = STEP_COST_GETTERS[kind];
  function extendRoute(previous: Route, addRoute: (route: Route) => void): void {
    for (const connection of index.get(previous.personId) ?? []) {
      if (connection === previous.connection) continue;
      const personId = getOtherPersonId(connection, previous.personId);
      const cost = previous.cost + getStepCost(connection.strength);
      addRoute({ personId, cost, state: 0, connection, previous });
    }
  }
  const route = findCheapestRoutes(sourceId, extendRoute, targetId).get(targetId);
  return route && { kind, ...convertRouteToPath(route) };
}

/** Returns the first result of `findPaths`, without searching for the others. */
export function findMainPath(
  index: ConnectionIndex,
  sourceId: string,
  targetId: string,
): Path | undefined {
  return (
    findKinshipPath(index, sourceId, targetId) ??
    findCheapestPath(index, sourceId, targetId, "strongest")
  );
}

function computeStrengthCost({ connections }: Path): number {
  return connections.reduce((sum, { strength }) => sum + STRENGTH_COSTS[strength], 0);
}

/**
 * Returns the path of the two people's kinship, then the strongest path if it is stronger, then
 * the shortest if it is shorter than both. The result is empty when `targetId` is unreachable.
 */
export function findPaths(index: ConnectionIndex, sourceId: string, targetId: string): Path[] {
  const mainPath = findMainPath(index, sourceId, targetId);
  if (!mainPath) return [];
  const paths = [mainPath];
  const strongestPath =
    mainPath.kind === "kinship" && findCheapestPath(index, sourceId, targetId, "strongest");
  if (strongestPath && computeStrengthCost(strongestPath) < computeStrengthCost(mainPath)) {
    paths.push(strongestPath);
  }
  const shortestPath = findCheapestPath(index, sourceId, targetId, "shortest");
  if (
    shortestPath &&
    paths.every((path) => shortestPath.personIds.length < path.personIds.length)
  ) {
    paths.push(shortestPath);
  }
  return paths;
}
