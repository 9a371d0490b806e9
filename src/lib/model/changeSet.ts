import type { TableChanges } from "@/types/repository";

/** Compares two maps of immutable entities by reference. */
export function diffEntities<Entity>(
  previous: Record<string, Entity>,
  next: Record<string, Entity>,
): TableChanges<Entity> {
  const changes: TableChanges<Entity> = { upserted: [], deleted: [] };
  if (previous === next) return changes;
  for (const id of Object.keys(next)) {
    if (next[id] !== previous[id]) changes.upserted.push(next[id]);
  }
  for (const id of Object.keys(previous)) {
    if (!(id in next)) changes.deleted.push(previous[id]);
  }
  return changes;
}
