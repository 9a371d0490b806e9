import type { Connection } from "@/types/entities";
import { addToGroup } from "@/utils/collections";

/** The connections of each person, by person id. */
export type ConnectionIndex = Map<string, Connection[]>;

/** A sequence of connections from the start of a search to `personId`, as a linked list. */
export interface Route {
  personId: string;
  cost: number;
  /** Routes to one person compete only within one state. States are small integers. */
  state: number;
  /** The last connection. It is undefined at the start, as `previous` is. */
  connection?: Connection;
  previous?: Route;
}

export interface ConnectionPath {
  personIds: string[];
  /** `connections[i]` joins `personIds[i]` and `personIds[i + 1]`. */
  connections: Connection[];
}

/** Resolves ties by connection id, so that the result does not depend on the order of rows. */
function isBetterRoute(route: Route, other: Route | undefined): boolean {
  if (other === undefined) return true;
  if (route.cost !== other.cost) return route.cost < other.cost;
  return (route.connection?.id ?? "") < (other.connection?.id ?? "");
}

/**
 * Returns the cheapest route to each person, by Dijkstra's algorithm with a bucket for each cost.
 * `extendRoute` passes each costlier continuation of a route to `addRoute`. With `targetId`, only
 * that person's route is final. It runs on a plain index, because building a graphology graph takes
 * longer.
 */
export function findCheapestRoutes(
  sourceId: string,
  extendRoute: (route: Route, addRoute: (route: Route) => void) => void,
  targetId?: string,
): Map<string, Route> {
  const routesByPersonId = new Map<string, Route>();
  const bestRoutesByState: Map<string, Route>[] = [];
  const pendingRoutesByCost = new Map<number, Route[]>();
  let targetCost = Infinity;

  function addRoute(route: Route): void {
    if (route.personId === targetId) targetCost = Math.min(targetCost, route.cost);
    else if (route.cost >= targetCost) return;
    const bestRoutes = (bestRoutesByState[route.state] ??= new Map<string, Route>());
    if (!isBetterRoute(route, bestRoutes.get(route.personId))) return;
    bestRoutes.set(route.personId, route);
    addToGroup(pendingRoutesByCost, route.cost, route);
  }

  addRoute({ personId: sourceId, cost: 0, state: 0 });
  while (pendingRoutesByCost.size > 0) {
    const cost = Math.min(...pendingRoutesByCost.keys());
    for (const route of pendingRoutesByCost.get(cost) ?? []) {
      const { personId, state } = route;
      if (bestRoutesByState[state].get(personId) !== route) continue;
      if (isBetterRoute(route, routesByPersonId.get(personId))) {
        routesByPersonId.set(personId, route);
      }
      if (cost < targetCost) extendRoute(route, addRoute);
    }
    pendingRoutesByCost.delete(cost);
    if (cost === targetCost) break;
  }
  return routesByPersonId;
}

export function convertRouteToPath(lastRoute: Route): ConnectionPath {
  const personIds: string[] = [];
  const connections: Connection[] = [];
  for (let route: Route | undefined = lastRoute; route; route = route.previous) {
    personIds.push(route.personId);
    if (route.connection) connections.push(route.connection);
  }
  return { personIds: personIds.reverse(), connections: connections.reverse() };
}
