import type { Connection } from "@/types/entities";
import type { ConnectionFilter } from "@/types/graphView";

export function isFilterActive({ typeIds, isStrongOnly }: ConnectionFilter): boolean {
  return typeIds.length > 0 || isStrongOnly;
}

export function matchesFilter(connection: Connection, filter: ConnectionFilter): boolean {
  if (filter.isStrongOnly && connection.strength !== "strong") return false;
  return filter.typeIds.length === 0 || filter.typeIds.includes(connection.typeId);
}
