import { diffContents } from "@/lib/model/changeSet";
import type { NetworkContent, Person } from "@/types/entities";

/** Returns the people at whom the change from `previous` to `next` shows, removed people included. */
export function listAffectedPeople(previous: NetworkContent, next: NetworkContent): Person[] {
  const { people, connections, groups } = diffContents(previous, next);
  const changedConnections = [...connections.upserted, ...connections.deleted];
  const personIds = new Set([
    ...people.upserted.map(({ id }) => id),
    ...changedConnections.flatMap(({ aId, bId }) => [aId, bId]),
  ]);
  const groupIds = new Set(groups.upserted.map(({ id }) => id));
  const remainingPeople = next.people.filter(
    (person) => personIds.has(person.id) || person.groupIds.some((id) => groupIds.has(id)),
  );
  return [...remainingPeople, ...people.deleted];
}
