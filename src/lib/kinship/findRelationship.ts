import { findMainPath, type Path } from "@/lib/analysis/findPaths";
import type { ConnectionIndex } from "@/lib/analysis/routeSearch";
import type { Person } from "@/types/entities";
import { foldCase } from "@/utils/normalizeText";
import { createShortNames } from "@/utils/shortNames";

import type { PathSubjects } from "./describePath";

function getFirstWordKey({ name }: Person): string {
  return foldCase(name.trim().split(/\s/, 1)[0]);
}

/** A short name depends only on the people with the same first word, so the others are skipped. */
function createShortNamesFor(personIds: Set<string>, people: Person[]): Map<string, string> {
  const keys = new Set(people.filter(({ id }) => personIds.has(id)).map(getFirstWordKey));
  return createShortNames(people.filter((person) => keys.has(getFirstWordKey(person))));
}

/** Returns the main path from `source` to `target`, if there is one, with the names to describe it. */
export function findRelationship(
  index: ConnectionIndex,
  people: Person[],
  source: Person,
  target: Person,
): { path: Path | undefined; subjects: PathSubjects } {
  const path = findMainPath(index, source.id, target.id);
  const shortNames = createShortNamesFor(
    new Set(path?.personIds ?? [source.id, target.id]),
    people,
  );
  return { path, subjects: { source, target, shortNames } };
}
