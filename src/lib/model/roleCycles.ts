import type { ConnectionRole, PersonPair, Role } from "@/types/entities";
import { addToGroup } from "@/utils/collections";

import { getOtherPersonId } from "./connections";

type DirectedPair = PersonPair & ConnectionRole;

/** The connections of one directed role. A superior is a parent or a manager. */
interface Hierarchy {
  superiorIdsByPersonId: Map<string, string[]>;
  superiorIds: Set<string>;
}

function isAbove(hierarchy: Hierarchy, upperId: string, lowerId: string): boolean {
  if (!hierarchy.superiorIds.has(upperId)) return false;
  // Iterating a Set also visits the ids that the loop adds.
  const visitedIds = new Set([lowerId]);
  for (const personId of visitedIds) {
    for (const superiorId of hierarchy.superiorIdsByPersonId.get(personId) ?? []) {
      if (superiorId === upperId) return true;
      visitedIds.add(superiorId);
    }
  }
  return false;
}

/**
 * Returns a function that records the role of a new connection and returns true. If the role would
 * make someone their own ancestor or manager, it records nothing and returns false.
 */
export function createRoleAcceptor(existingConnections: DirectedPair[]) {
  const hierarchiesByRole = new Map<Role, Hierarchy>();

  function getHierarchy(role: Role): Hierarchy {
    const hierarchy = hierarchiesByRole.get(role) ?? {
      superiorIdsByPersonId: new Map<string, string[]>(),
      superiorIds: new Set<string>(),
    };
    hierarchiesByRole.set(role, hierarchy);
    return hierarchy;
  }

  function acceptRole(connection: DirectedPair, shouldCheck: boolean): boolean {
    const { role, fromPersonId } = connection;
    if (role === undefined || fromPersonId === undefined) return true;
    const hierarchy = getHierarchy(role);
    const toPersonId = getOtherPersonId(connection, fromPersonId);
    if (shouldCheck && isAbove(hierarchy, toPersonId, fromPersonId)) return false;
    addToGroup(hierarchy.superiorIdsByPersonId, toPersonId, fromPersonId);
    hierarchy.superiorIds.add(fromPersonId);
    return true;
  }

  for (const connection of existingConnections) acceptRole(connection, false);
  return (connection: DirectedPair) => acceptRole(connection, true);
}
