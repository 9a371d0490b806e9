import { getPairKey, remapEndpoints } from "@/lib/model/connections";
import { createRoleAcceptor } from "@/lib/model/roleCycles";
import type { ConnectionRole, PersonPair } from "@/types/entities";

import type { ImportScope } from "./importScope";
import type { ImportPreview, ProposedConnection, ProposedRelation } from "./types";
import type { ImportWarning } from "./warnings";

interface ConnectionPlan {
  connections: ProposedConnection[];
  /** The relations that no connection expresses in full, and that belong in the notes. */
  remainingRelations: ProposedRelation[];
  warnings: ImportWarning[];
}

type RolePair = PersonPair & ConnectionRole;

/** Two entries that name each other, such as those of an aunt and her niece, state one relation. */
function isSameRelation(earlier: RolePair, later: RolePair): boolean {
  if (later.role === undefined) return earlier.aId !== later.aId;
  return earlier.role === later.role && earlier.fromPersonId === later.fromPersonId;
}

/** Returns the new connections among the people of `scope`, at most one for each pair. */
export function planConnections(preview: ImportPreview, scope: ImportScope): ConnectionPlan {
  const plan: ConnectionPlan = { connections: [], remainingRelations: [], warnings: [] };
  const { candidatesById, existingConnectionsByPairKey, network } = preview;
  const plannedByPairKey = new Map<string, ProposedConnection>();
  const acceptRole = createRoleAcceptor(network.connections);

  function addWarning(kind: ImportWarning["kind"], { aId, bId }: PersonPair, relativeName = "") {
    const names = [aId, bId].map((id) => candidatesById.get(id)?.name ?? relativeName);
    plan.warnings.push({ kind, subject: names.join(" – ") });
  }

  function resolveConnection(connection: ProposedConnection): ProposedConnection | undefined {
    const [aId, bId] = [scope.resolveId(connection.aId), scope.resolveId(connection.bId)];
    if (aId === undefined || bId === undefined || aId === bId) return undefined;
    if (aId === connection.aId && bId === connection.bId) return connection;
    return remapEndpoints(connection, (id) => (id === connection.aId ? aId : bId));
  }

  /** Returns false if `resolved` is added without its role. */
  function addConnection(resolved: ProposedConnection): boolean {
    const hasRole = acceptRole(resolved);
    const added = hasRole ? resolved : { ...resolved, role: undefined, fromPersonId: undefined };
    plan.connections.push(added);
    plannedByPairKey.set(getPairKey(added), added);
    return hasRole;
  }

  function reportAmbiguousEndpoint({ aId, bId }: PersonPair): void {
    const candidate = [aId, bId]
      .filter((id) => scope.resolveId(id) === undefined)
      .map((id) => candidatesById.get(id))
      .at(0);
    if (candidate?.status !== "possibleDuplicate" || candidate.original) return;
    plan.warnings.push({ kind: "ambiguousName", subject: candidate.name });
  }

  function planListedConnection(connection: ProposedConnection): void {
    const resolved = resolveConnection(connection);
    if (!resolved) return reportAmbiguousEndpoint(connection);
    const pairKey = getPairKey(resolved);
    if (existingConnectionsByPairKey.has(pairKey)) addWarning("existingConnection", connection);
    else if (plannedByPairKey.has(pairKey)) addWarning("repeatedConnection", connection);
    else if (!addConnection(resolved)) addWarning("roleCycle", connection);
    else if (connection.isTruncated) addWarning("truncatedValue", connection);
  }

  /** Returns true if a connection expresses the relation in full. */
  function planRelation({ candidate, connection, name }: ProposedRelation): boolean {
    const resolved = connection && resolveConnection(connection);
    if (!resolved || !(scope.isIncluded(candidate) || scope.isSelected(resolved.bId))) return false;
    const pairKey = getPairKey(resolved);
    if (existingConnectionsByPairKey.has(pairKey)) return true;
    const earlier = plannedByPairKey.get(pairKey);
    if (earlier && isSameRelation(earlier, resolved)) return true;
    if (earlier && (resolved.role === undefined || earlier.role !== resolved.role)) return false;
    // An earlier connection that remains has the same role in the opposite direction.
    if (!earlier && addConnection(resolved)) return !resolved.isTruncated;
    addWarning("roleCycle", connection, name);
    return false;
  }

  for (const connection of preview.connections) planListedConnection(connection);
  // A pair has one connection, so a relation with a role goes before one without.
  const relations = [
    ...preview.relations.filter(({ connection }) => connection?.role !== undefined),
    ...preview.relations.filter(({ connection }) => connection?.role === undefined),
  ];
  const expressedRelations = new Set(relations.filter(planRelation));
  plan.remainingRelations = preview.relations.filter((item) => !expressedRelations.has(item));
  return plan;
}
