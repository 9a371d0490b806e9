import { BUILT_IN_TYPES } from "@/lib/model/defaults";
import type { Dataset } from "@/types/entities";
import { DamagedDatabaseError } from "@/types/repository";
import { classifyStorageError } from "@/utils/storageErrors";

import type { Database, Row } from "./database";

/**
 * SQLite's messages for a corrupt page, header or schema. It reports "readonly" for an invalid
 * write version in the header, and for a file that was deleted while open.
 */
const DAMAGE_PATTERN =
  /malformed|not a database|unsupported file format|readonly database|no such (table|column)|has no column/;

/** Checks every page, index and reference. Resolves to the first fault, if there is one. */
export async function findDamage(database: Database): Promise<string | undefined> {
  try {
    const [result] = await database.getAllAsync<Row>("PRAGMA integrity_check(1)", []);
    if (result.integrity_check !== "ok") return String(result.integrity_check);
    const [violation] = await database.getAllAsync<Row>("PRAGMA foreign_key_check", []);
    return violation && `A row of ${violation.table} refers to no row of ${violation.parent}`;
  } catch (error) {
    if (DAMAGE_PATTERN.test(String(error))) return String(error);
    throw error;
  }
}

/** Resolves to a DamagedDatabaseError if damage can have caused `error`, and otherwise to `error`. */
export async function diagnoseError(database: Database, error: unknown): Promise<unknown> {
  if (classifyStorageError(error) !== "other") return error;
  // JSON.parse throws a SyntaxError for a corrupt list column.
  if (error instanceof SyntaxError || DAMAGE_PATTERN.test(String(error))) {
    return new DamagedDatabaseError(String(error));
  }
  // After a failed ROLLBACK, the checks would take the half-applied write for damage.
  if (await database.isInTransactionAsync()) return error;
  // A corrupt index, for example, makes a valid write violate a constraint.
  const fault = await findDamage(database).catch(() => undefined);
  return fault === undefined ? error : new DamagedDatabaseError(fault);
}

/** Restores each lost built-in type, and removes the references to every other lost record. */
export function repairReferences(dataset: Dataset): Dataset {
  const collectIds = (records: { id: string }[]) => new Set(records.map(({ id }) => id));
  const storedTypeIds = collectIds(dataset.relationshipTypes);
  const lostTypes = BUILT_IN_TYPES.filter(({ id }) => !storedTypeIds.has(id));
  const relationshipTypes = [...dataset.relationshipTypes, ...lostTypes];
  const typeIds = collectIds(relationshipTypes);
  const personIds = collectIds(dataset.people);
  const groupIds = collectIds(dataset.groups);
  return {
    ...dataset,
    relationshipTypes,
    people: dataset.people.map((person) => ({
      ...person,
      groupIds: person.groupIds.filter((id) => groupIds.has(id)),
    })),
    connections: dataset.connections.filter(
      ({ aId, bId, typeId }) => personIds.has(aId) && personIds.has(bId) && typeIds.has(typeId),
    ),
  };
}
