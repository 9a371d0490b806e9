import type { Dataset } from "@/types/entities";
import type { ChangeSet } from "@/types/repository";

/** Returns the change set that writes every record of `dataset` and deletes nothing. */
export function createUpsertChangeSet(dataset: Partial<Dataset>): ChangeSet {
  return {
    networks: { upserted: dataset.networks ?? [], deleted: [] },
    people: { upserted: dataset.people ?? [], deleted: [] },
    connections: { upserted: dataset.connections ?? [], deleted: [] },
    groups: { upserted: dataset.groups ?? [], deleted: [] },
    relationshipTypes: { upserted: dataset.relationshipTypes ?? [], deleted: [] },
    settings: dataset.settings,
  };
}
