import { getOtherPersonId } from "@/lib/model/connections";
import type { Connection, Role } from "@/types/entities";
import { addToGroup, groupBy } from "@/utils/collections";

import { areAdjacent, type ChainsByPersonId } from "./partnerChains";
import type { Connector } from "./types";

/** A manager counts as a parent, since both are drawn alike. */
type ParentIdsByChildId = Map<string, string[]>;

function indexParentIds(connections: Connection[], role: Role): ParentIdsByChildId {
  const parentIdsByChildId: ParentIdsByChildId = new Map();
  for (const connection of connections) {
    const parentId = connection.fromPersonId;
    if (connection.role !== role || parentId === undefined) continue;
    addToGroup(parentIdsByChildId, getOtherPersonId(connection, parentId), parentId);
  }
  return parentIdsByChildId;
}

function pairAdjacentParents(parentIds: string[], chains: ChainsByPersonId): string[][] {
  const sources: string[][] = [];
  for (const parentId of parentIds) {
    const source = sources.find((ids) => ids.length === 1 && areAdjacent(chains, ids[0], parentId));
    if (source) source.push(parentId);
    else sources.push([parentId]);
  }
  return sources;
}

/** Returns one connector for each set of children with exactly the same parents. */
function createDescentConnectors(
  parentIdsByChildId: ParentIdsByChildId,
  role: Role,
  chains: ChainsByPersonId,
): Connector[] {
  const families = groupBy(parentIdsByChildId, ([, parentIds]) => [...parentIds].sort().join());
  return [...families.values()].map((entries) => ({
    role,
    sources: pairAdjacentParents(entries[0][1], chains),
    targetIds: entries.map(([childId]) => childId),
  }));
}

/** Returns one bracket for each connected set of siblings whom no shared parent already joins. */
function createSiblingBrackets(
  connections: Connection[],
  parentIdsByChildId: ParentIdsByChildId,
): Connector[] {
  const siblingIdsById = new Map<string, string[]>();
  for (const { role, aId, bId } of connections) {
    if (role !== "sibling") continue;
    if (parentIdsByChildId.get(aId)?.some((id) => parentIdsByChildId.get(bId)?.includes(id))) {
      continue;
    }
    const siblingIds = [...new Set([aId, bId].flatMap((id) => siblingIdsById.get(id) ?? id))];
    for (const id of siblingIds) siblingIdsById.set(id, siblingIds);
  }
  return [...new Set(siblingIdsById.values())].map((targetIds) => ({
    role: "sibling",
    sources: [],
    targetIds,
  }));
}

export function isPartnership(
  connection: Connection,
): connection is Connection & { role: "partner" | "formerPartner" } {
  return connection.role === "partner" || connection.role === "formerPartner";
}

/** Returns the connectors that show all `connections`, except those between adjacent partners. */
export function createConnectors(connections: Connection[], chains: ChainsByPersonId): Connector[] {
  const parentIdsByChildId = indexParentIds(connections, "parent");
  return [
    ...createDescentConnectors(parentIdsByChildId, "parent", chains),
    ...createDescentConnectors(indexParentIds(connections, "manager"), "manager", chains),
    ...createSiblingBrackets(connections, parentIdsByChildId),
    ...connections
      .filter(isPartnership)
      .filter(({ aId, bId }) => !areAdjacent(chains, aId, bId))
      .map(({ role, aId, bId }) => ({ role, sources: [], targetIds: [aId, bId] })),
  ];
}
