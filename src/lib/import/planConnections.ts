import { getPairKey, remapEndpoints } from "@/lib/model/connections";
import { createRoleAcceptor } from "@/lib/model/roleCycles";
import { NO_ROLE } from "@/lib/model/roles";
import type { Connection, PersonPair } from "@/types/entities";

import type { ImportScope } from "./importScope";
import type { ImportPlan, ImportPreview, ProposedConnection, ProposedRelation } from "./types";
import type { ImportWarning } from "./warnings";

interface ConnectionPlan extends Pick<ImportPlan, "connections" | "roleUpdates" | "warnings"> {
  /** The relations that no connection expresses in full, and that belong in the notes. */
  remainingRelations: ProposedRelation[];
}

/** Two entries that name each other, such as those of an aunt and her niece, state one relation. */
function isSameRelation(earlier: ProposedConnection, later: ProposedConnection): boolean {
  if (later.role === undefined) return earlier.aId !== later.aId;
  return earlier.role === later.role && earlier.fromPersonId === later.fromPersonId;
}

/** Returns the new connections among the people of `scope`, at most one for each pair. */
export function planConnections(preview: ImportPreview, scope: ImportScope): ConnectionPlan {
  const { candidatesById, existingConnectionsByPairKey, network } = preview;
  const warnings: ImportWarning[] = [];
  const plannedByPairKey = new Map<string, ProposedConnection>();
  const roleUpdatesByConnection = new Map<Connection, ProposedConnection>();
  const acceptRole = createRoleAcceptor(network.connections);
  // A duplicate that the user selects is a namesake, so the name no longer identifies its original.
  const ambiguousIds = new Set(
    preview.people
      .filter(({ id, original }) => original && scope.isSelected(id))
      .map(({ original }) => original?.id),
  );

  function addWarning(kind: ImportWarning["kind"], { aId, bId }: PersonPair, relativeName = "") {
    const names = [aId, bId].map((id) => candidatesById.get(id)?.name ?? relativeName);
    warnings.push({ kind, subject: names.join(" – ") });
  }

  function resolveConnection(connection: ProposedConnection): ProposedConnection | undefined {
    const aId = scope.resolveId(connection.aId);
    const bId = scope.resolveId(connection.bId);
    if (aId === undefined || bId === undefined || aId === bId) return undefined;
    if (aId === connection.aId && bId === connection.bId) return connection;
    return remapEndpoints(connection, (id) => (id === connection.aId ? aId : bId));
  }

  /** Returns false if `resolved` is added without its role. */
  function addConnection(pairKey: string, resolved: ProposedConnection): boolean {
    const hasRole = acceptRole(resolved);
    plannedByPairKey.set(pairKey, hasRole ? resolved : { ...resolved, ...NO_ROLE });
    return hasRole;
  }

  /** Returns true if `existing` lacks a role and is given that of `resolved`. */
  function fillRole(existing: Connection, resolved: ProposedConnection): boolean {
    const hasRole = existing.role !== undefined || roleUpdatesByConnection.has(existing);
    if (!scope.shouldFillDetails || hasRole || !resolved.role || !acceptRole(resolved)) {
      return false;
    }
    roleUpdatesByConnection.set(existing, resolved);
    return true;
  }

  function reportAmbiguousEndpoint({ aId, bId }: PersonPair): void {
    const candidate = [aId, bId]
      .filter((id) => scope.resolveId(id) === undefined)
      .map((id) => candidatesById.get(id))
      .at(0);
    if (candidate?.status !== "possibleDuplicate" || candidate.original) return;
    warnings.push({ kind: "ambiguousName", subject: candidate.name });
  }

  function planListedConnection(connection: ProposedConnection): void {
    const resolved = resolveConnection(connection);
    if (!resolved) return reportAmbiguousEndpoint(connection);
    const pairKey = getPairKey(resolved);
    const existing = existingConnectionsByPairKey.get(pairKey);
    if (existing && fillRole(existing, resolved)) return;
    if (existing) addWarning("existingConnection", connection);
    else if (plannedByPairKey.has(pairKey)) addWarning("repeatedConnection", connection);
    else if (!addConnection(pairKey, resolved)) addWarning("roleCycle", connection);
    else if (connection.isTruncated) addWarning("truncatedValue", connection);
  }

  /** Returns true if a connection expresses the relation in full. */
  function planRelation({ candidate, connection, name, personId }: ProposedRelation): boolean {
    if (!connection || (personId === undefined && ambiguousIds.has(connection.bId))) return false;
    const resolved = resolveConnection(connection);
    if (!resolved || !(scope.isIncluded(candidate) || scope.isSelected(resolved.bId))) return false;
    const pairKey = getPairKey(resolved);
    const existing = existingConnectionsByPairKey.get(pairKey);
    if (existing) {
      fillRole(existing, resolved);
      return true;
    }
    const earlier = plannedByPairKey.get(pairKey);
    const { role, fromPersonId, defaultTypeId } = resolved;
    if (!earlier) {
      if (addConnection(pairKey, resolved)) return !resolved.isTruncated;
    } else if (isSameRelation(earlier, resolved)) {
      return true;
    } else if (role !== undefined && earlier.role === undefined) {
      if (addConnection(pairKey, { ...earlier, role, fromPersonId, defaultTypeId })) return true;
    } else if (role === undefined || role !== earlier.role) {
      return false;
    }
    // The role was not accepted, or the pair has it in the opposite direction.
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
  return {
    connections: [...plannedByPairKey.values()],
    roleUpdates: [...roleUpdatesByConnection.values()],
    remainingRelations: preview.relations.filter((relation) => !expressedRelations.has(relation)),
    warnings,
  };
}
