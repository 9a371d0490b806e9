import { findCheapestRoutes, type ConnectionIndex, type Route } from "@/lib/analysis/routeSearch";
import { getOtherPersonId } from "@/lib/model/connections";
import { getRelativeRole } from "@/lib/model/roles";
import type { RelativeRole } from "@/types/entities";

// One blood term covers any parents, then at most one sibling, then any children. Another sequence
// proves no blood relation: a sibling's parent or sibling can belong to their other family.
// A route's state is the position of its last step in this sequence.
const TERM_COMPLETE = 0;
const ASCENDING = 1;
const DESCENDING = 2;

interface StepRule {
  nextState: number;
  /** The states in which the step extends the current term instead of starting one. */
  continuedStates: number[];
  cost: number;
}

// The costs prefer a sibling connection to the two steps through a parent, "parent's partner" to
// "sibling's parent", and a partner to an ex-partner or a colleague.
const STEP_RULES: Record<RelativeRole, StepRule> = {
  parent: { nextState: ASCENDING, continuedStates: [ASCENDING], cost: 4 },
  sibling: { nextState: DESCENDING, continuedStates: [ASCENDING], cost: 7 },
  child: { nextState: DESCENDING, continuedStates: [ASCENDING, DESCENDING], cost: 4 },
  partner: { nextState: TERM_COMPLETE, continuedStates: [], cost: 3 },
  formerPartner: { nextState: TERM_COMPLETE, continuedStates: [], cost: 5 },
  manager: { nextState: TERM_COMPLETE, continuedStates: [], cost: 6 },
  directReport: { nextState: TERM_COMPLETE, continuedStates: [], cost: 6 },
};

/** Exceeds the step costs of any route, so that the route with the fewest terms is cheapest. */
const TERM_COST = 1e7;

/** True if a step to a `role`, after a step to a `previousRole`, belongs to the same term. */
export function continuesTerm(previousRole: RelativeRole, role: RelativeRole): boolean {
  return STEP_RULES[role].continuedStates.includes(STEP_RULES[previousRole].nextState);
}

/** Returns, by person id, the route over roles with the fewest terms and the closest relatives. */
export function findKinshipRoutes(
  connectionsByPersonId: ConnectionIndex,
  fromId: string,
  toId?: string,
  maxTermCount = Infinity,
): Map<string, Route> {
  const costLimit = (maxTermCount + 1) * TERM_COST;
  function extendRoute(previous: Route, addRoute: (route: Route) => void): void {
    for (const connection of connectionsByPersonId.get(previous.personId) ?? []) {
      if (connection === previous.connection) continue;
      const personId = getOtherPersonId(connection, previous.personId);
      const role = getRelativeRole(connection, personId);
      if (role === undefined) continue;
      const rule = STEP_RULES[role];
      const termCost = rule.continuedStates.includes(previous.state) ? 0 : TERM_COST;
      const cost = previous.cost + rule.cost + termCost;
      if (cost < costLimit) {
        addRoute({ personId, cost, state: rule.nextState, connection, previous });
      }
    }
  }
  return findCheapestRoutes(fromId, extendRoute, toId);
}
