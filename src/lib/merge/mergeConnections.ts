import { getOtherPersonId, includesPerson, remapEndpoints } from "@/lib/model/connections";
import { createRoleAcceptor } from "@/lib/model/roleCycles";
import { NO_ROLE } from "@/lib/model/roles";
import type { Connection } from "@/types/entities";

import { getTextKey } from "./mergeDetails";

export interface MergedConnections {
  /** Connections of the merged person, rewritten to end at the kept person. */
  movedConnections: Connection[];
  /** Connections of the kept person that gain a label or a role. */
  updatedConnections: Connection[];
  /** Connections of the merged person that lose a value. A label or role that is kept is omitted. */
  droppedConnections: Connection[];
  /** Connections of the merged person that are kept without their role, which would form a cycle. */
  cyclicConnections: Connection[];
  /** The number of connections that the kept person has after the merge. */
  connectionCount: number;
}

function indexByOtherPersonId(connections: Connection[], personId: string) {
  return new Map(
    connections
      .filter((connection) => includesPerson(connection, personId))
      .map((connection) => [getOtherPersonId(connection, personId), connection]),
  );
}

function hasRoleConflict(kept: Connection, moved: Connection): boolean {
  if (kept.role === undefined || moved.role === undefined) return false;
  return kept.role !== moved.role || kept.fromPersonId !== moved.fromPersonId;
}

function hasLabelConflict(kept: Connection, moved: Connection): boolean {
  if (kept.label === undefined || moved.label === undefined) return false;
  return getTextKey(kept.label) !== getTextKey(moved.label);
}

/** `moved` is `original` with its new endpoint. Returns undefined when `kept` conflicts with nothing. */
function getDroppedValues(kept: Connection, moved: Connection, original: Connection) {
  const isRoleDropped = hasRoleConflict(kept, moved);
  const isLabelDropped = hasLabelConflict(kept, moved);
  const hasSameTypeAndStrength = kept.typeId === moved.typeId && kept.strength === moved.strength;
  if (hasSameTypeAndStrength && !isRoleDropped && !isLabelDropped) return undefined;
  return {
    ...original,
    ...(!isRoleDropped && NO_ROLE),
    label: isLabelDropped ? original.label : undefined,
  };
}

/** Returns `kept` itself when it gains neither a label nor a role from `moved`. */
function fillMissingValues(kept: Connection, moved: Connection): Connection {
  const label = kept.label ?? moved.label;
  const { role, fromPersonId } = kept.role ? kept : moved;
  return label === kept.label && role === kept.role ? kept : { ...kept, label, role, fromPersonId };
}

/** `connections` are all those of the network, because a cycle of roles can pass through any. */
export function mergeConnections(
  keptId: string,
  mergedId: string,
  connections: Connection[],
): MergedConnections {
  const remainingConnections = connections.filter((other) => !includesPerson(other, mergedId));
  const keptConnectionsByOtherId = indexByOtherPersonId(remainingConnections, keptId);
  const acceptRole = createRoleAcceptor(remainingConnections);
  const result: Omit<MergedConnections, "connectionCount"> = {
    movedConnections: [],
    updatedConnections: [],
    droppedConnections: [],
    cyclicConnections: [],
  };

  for (const [otherId, original] of indexByOtherPersonId(connections, mergedId)) {
    if (otherId === keptId) {
      result.droppedConnections.push(original);
      continue;
    }
    const kept = keptConnectionsByOtherId.get(otherId);
    let moved = remapEndpoints(original, (id) => (id === mergedId ? keptId : id));
    if (kept?.role === undefined && !acceptRole(moved)) {
      result.cyclicConnections.push(original);
      moved = { ...moved, ...NO_ROLE };
    }
    if (!kept) {
      result.movedConnections.push(moved);
      continue;
    }
    const updated = fillMissingValues(kept, moved);
    if (updated !== kept) result.updatedConnections.push(updated);
    const dropped = getDroppedValues(kept, moved, original);
    if (dropped) result.droppedConnections.push(dropped);
  }
  const connectionCount = keptConnectionsByOtherId.size + result.movedConnections.length;
  return { ...result, connectionCount };
}
