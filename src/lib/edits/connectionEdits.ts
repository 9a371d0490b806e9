// A stored connection never changes its endpoints: two rows that exchange pairs in one write would
// violate the unique index. To move a connection, remove it and append a copy with a new id.
import { getPairKey } from "@/lib/model/connections";
import { createRoleAcceptor } from "@/lib/model/roleCycles";
import { NO_ROLE } from "@/lib/model/roles";
import type {
  Connection,
  ConnectionDetails,
  ConnectionRole,
  NetworkContent,
} from "@/types/entities";

/**
 * Appends the candidates that join two different, unconnected people of the network. A candidate
 * whose role would make someone their own ancestor or manager is appended without the role.
 */
export function appendConnections(
  content: NetworkContent,
  candidates: Connection[],
): NetworkContent {
  const personIds = new Set(content.people.map(({ id }) => id));
  const firstEndpointIds = new Set(candidates.map(({ aId }) => aId));
  const pairKeys = new Set(
    content.connections
      .filter(({ aId, bId }) => firstEndpointIds.has(aId) || firstEndpointIds.has(bId))
      .map(getPairKey),
  );
  const acceptRole = createRoleAcceptor(content.connections);

  const newConnections: Connection[] = [];
  for (const candidate of candidates) {
    const { aId, bId } = candidate;
    const pairKey = getPairKey(candidate);
    if (aId === bId || !personIds.has(aId) || !personIds.has(bId) || pairKeys.has(pairKey)) {
      continue;
    }
    pairKeys.add(pairKey);
    newConnections.push(acceptRole(candidate) ? candidate : { ...candidate, ...NO_ROLE });
  }
  if (newConnections.length === 0) return content;
  return { ...content, connections: content.connections.concat(newConnections) };
}

/** Keeps the old role when the new one would make someone their own ancestor or manager. */
export function updateConnection(
  content: NetworkContent,
  connectionId: string,
  changes: Partial<ConnectionDetails & ConnectionRole>,
): NetworkContent {
  const index = content.connections.findIndex(({ id }) => id === connectionId);
  if (index === -1) return content;
  const connections = [...content.connections];
  const [previous] = connections.splice(index, 1);
  const next = { ...previous, ...changes };
  const { role, fromPersonId } = createRoleAcceptor(connections)(next) ? next : previous;
  connections.splice(index, 0, { ...next, role, fromPersonId });
  return { ...content, connections };
}

export function removeConnection(content: NetworkContent, connectionId: string): NetworkContent {
  return { ...content, connections: content.connections.filter(({ id }) => id !== connectionId) };
}

/** Returns `content` itself when no connection has `oldTypeId`. */
export function replaceConnectionType(
  content: NetworkContent,
  oldTypeId: string,
  typeId: string,
): NetworkContent {
  if (!content.connections.some((connection) => connection.typeId === oldTypeId)) return content;
  const connections = content.connections.map((connection) =>
    connection.typeId === oldTypeId ? { ...connection, typeId } : connection,
  );
  return { ...content, connections };
}
