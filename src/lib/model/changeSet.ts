import type { NetworkContent } from "@/types/entities";
import type { ChangesByTable, TableChanges } from "@/types/repository";

/** Returns both arrays without their common start and end, which after one edit is nearly all. */
function trimCommonEnds<Item>(first: Item[], second: Item[]): [Item[], Item[]] {
  if (first === second) return [[], []];
  let start = 0;
  let firstEnd = first.length;
  let secondEnd = second.length;
  while (start < firstEnd && start < secondEnd && first[start] === second[start]) start++;
  while (firstEnd > start && secondEnd > start && first[firstEnd - 1] === second[secondEnd - 1]) {
    firstEnd--;
    secondEnd--;
  }
  return [first.slice(start, firstEnd), second.slice(start, secondEnd)];
}

/** Compares two arrays of immutable entities by reference. */
export function diffEntities<Entity extends { id: string }>(
  previous: Entity[],
  next: Entity[],
): TableChanges<Entity> {
  const [previousPart, nextPart] = trimCommonEnds(previous, next);
  const previousEntities = new Set(previousPart);
  const nextIds = new Set(nextPart.map(({ id }) => id));
  return {
    upserted: nextPart.filter((entity) => !previousEntities.has(entity)),
    deleted: previousPart.filter(({ id }) => !nextIds.has(id)),
  };
}

export function diffContents(
  previous: NetworkContent,
  next: NetworkContent,
): ChangesByTable<NetworkContent> {
  return {
    people: diffEntities(previous.people, next.people),
    connections: diffEntities(previous.connections, next.connections),
    groups: diffEntities(previous.groups, next.groups),
  };
}

/** Returns the photo paths that a person has in `previous`, and has lost in `next`. */
export function listRemovedPhotoPaths(previous: NetworkContent, next: NetworkContent): string[] {
  const [previousPeople, nextPeople] = trimCommonEnds(previous.people, next.people);
  const keptPaths = new Set(nextPeople.flatMap((person) => person.photoUris));
  return previousPeople
    .flatMap((person) => person.photoUris)
    .filter((path) => !keptPaths.has(path));
}
