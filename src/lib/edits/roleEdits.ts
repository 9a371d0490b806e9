import { getPairKey } from "@/lib/model/connections";
import { createRoleAcceptor } from "@/lib/model/roleCycles";
import type { ConnectionRole, NetworkContent, PersonPair } from "@/types/entities";

/** Gives each connection without a role that of its pair in `pairs`, unless it would form a cycle. */
export function addMissingRoles(
  content: NetworkContent,
  pairs: (PersonPair & ConnectionRole)[],
): NetworkContent {
  if (pairs.length === 0) return content;
  const pairsByKey = new Map(pairs.map((pair) => [getPairKey(pair), pair]));
  const acceptRole = createRoleAcceptor(content.connections);
  const connections = content.connections.map((connection) => {
    const pair = connection.role ? undefined : pairsByKey.get(getPairKey(connection));
    if (!pair || !acceptRole(pair)) return connection;
    return { ...connection, role: pair.role, fromPersonId: pair.fromPersonId };
  });
  return { ...content, connections };
}
