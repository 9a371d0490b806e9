import type { ConnectionIndex } from "@/lib/analysis/routeSearch";
import { getOtherPersonId } from "@/lib/model/connections";
import { getRelativeRole } from "@/lib/model/roles";
import type { Connection } from "@/types/entities";
import type { TreeKind } from "@/types/tree";

import { isTreeConnection } from "./treeFocus";
import type { HiddenBranch, TreeFocus } from "./types";

const MAX_PERSON_COUNT = 150;

interface TreeSelection {
  /** Nearest first. It includes the first person of each hidden branch, who stands for it. */
  personIds: string[];
  connections: Connection[];
  branchesByPersonId: Map<string, HiddenBranch>;
}

/** Returns the people whom roles link to `focus`, nearest first, with the connection to each. */
function traverseRoles(index: ConnectionIndex, kind: TreeKind, focus: TreeFocus) {
  const entryConnections = new Map<string, Connection | undefined>([[focus.personId, undefined]]);
  // Iterating a Map also visits the keys that the loop adds.
  for (const personId of entryConnections.keys()) {
    const deferredEntries: [string, Connection][] = [];
    for (const connection of index.get(personId) ?? []) {
      if (!isTreeConnection(connection, kind)) continue;
      const otherId = getOtherPersonId(connection, personId);
      if (entryConnections.has(otherId)) continue;
      if (focus.visitedIds?.has(otherId)) deferredEntries.push([otherId, connection]);
      else entryConnections.set(otherId, connection);
    }
    for (const [otherId, connection] of deferredEntries) entryConnections.set(otherId, connection);
  }
  return entryConnections;
}

/** Counts each hidden person in one branch, and returns the branches by their first person's id. */
function groupHiddenPeople(
  entryConnections: Map<string, Connection | undefined>,
  shownIds: Set<string>,
) {
  const branchesByFirstId = new Map<string, HiddenBranch>();
  const branchesByKey = new Map<string, HiddenBranch>();
  const branchesByMemberId = new Map<string, HiddenBranch>();
  entryConnections.forEach((connection, personId) => {
    if (!connection || shownIds.has(personId)) return;
    const previousId = getOtherPersonId(connection, personId);
    let branch = branchesByMemberId.get(previousId);
    if (!branch) {
      const key = `${previousId}|${getRelativeRole(connection, personId)}`;
      branch = branchesByKey.get(key) ?? { anchorId: previousId, personCount: 0 };
      branchesByKey.set(key, branch);
      if (branch.personCount === 0) branchesByFirstId.set(personId, branch);
    }
    branch.personCount++;
    branchesByMemberId.set(personId, branch);
  });
  return branchesByFirstId;
}

/** Selects the MAX_PERSON_COUNT people nearest to `focus`, and the branches that go on from them. */
export function selectNearestPeople(
  index: ConnectionIndex,
  kind: TreeKind,
  focus: TreeFocus,
): TreeSelection {
  const entryConnections = traverseRoles(index, kind, focus);
  const shownIds = new Set([...entryConnections.keys()].slice(0, MAX_PERSON_COUNT));
  const branchesByPersonId = groupHiddenPeople(entryConnections, shownIds);

  function isDrawn(connection: Connection, personId: string): boolean {
    const otherId = getOtherPersonId(connection, personId);
    if (shownIds.has(otherId)) return (connection.fromPersonId ?? connection.aId) === personId;
    if (!branchesByPersonId.has(otherId)) return false;
    // A branch of children hangs from both of its parents.
    const entry = entryConnections.get(otherId);
    const isChildBranch = entry?.fromPersonId === branchesByPersonId.get(otherId)?.anchorId;
    return connection === entry || (isChildBranch && connection.fromPersonId === personId);
  }

  const connections = [...shownIds].flatMap((personId) =>
    (index.get(personId) ?? []).filter(
      (connection) => isTreeConnection(connection, kind) && isDrawn(connection, personId),
    ),
  );
  return {
    personIds: [...shownIds, ...branchesByPersonId.keys()],
    connections,
    branchesByPersonId,
  };
}
