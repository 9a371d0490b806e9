import { getSearchEntry } from "@/lib/search/searchIndex";
import { personDetailsSchema } from "@/lib/validation/personSchema";
import type { PersonDetails } from "@/types/entities";

/** A stored person, or a typed name that becomes a person when it is connected. */
export interface ConnectionTarget extends PersonDetails {
  id: string;
  isNew?: boolean;
}

export interface TypedName {
  /** A new person with the name. Undefined when the name is invalid. */
  newTarget?: ConnectionTarget;
  /** Whom the name stands for. It is undefined exactly when `error` is defined. */
  target?: ConnectionTarget;
  error?: string;
}

interface TypedNameOptions {
  rows: ConnectionTarget[];
  newTargetId: string;
  canSelect: (row: ConnectionTarget) => boolean;
}

const AMBIGUOUS_NAME_MESSAGE = "That name is already here. Choose below, or clear the search.";

/**
 * A name that no row has stands for a new person, and the name of one selectable row for that row.
 * The user must resolve any other name. Returns undefined for a blank `query`.
 */
export function resolveTypedName(
  query: string,
  { rows, newTargetId, canSelect }: TypedNameOptions,
): TypedName | undefined {
  if (query.trim() === "") return undefined;
  const { data: name, error } = personDetailsSchema.shape.name.safeParse(query);
  if (error) return { error: error.issues[0].message };

  const newTarget = { id: newTargetId, name, isNew: true };
  const nameKey = getSearchEntry(newTarget).name;
  const matches = rows.filter((row) => getSearchEntry(row).name === nameKey);
  if (matches.length === 0) return { newTarget, target: newTarget };
  if (matches.length === 1 && canSelect(matches[0])) return { newTarget, target: matches[0] };
  return { newTarget, error: AMBIGUOUS_NAME_MESSAGE };
}
