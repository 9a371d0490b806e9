import type { Connection, Person } from "@/types/entities";
import { addToGroup } from "@/utils/collections";

import type { Partition } from "./findCommunities";

const MAX_KEY_PERSON_COUNT = 10;

export interface KeyPerson {
  person: Person;
  /** The person's own community, and each other one that they have a connection into. */
  groupCount: number;
}

/** Returns the people who link the most communities. Ties keep the order of `rankedPeople`. */
export function findKeyPeople(
  rankedPeople: Person[],
  connections: Connection[],
  partition: Partition,
): KeyPerson[] {
  const otherCommunitiesByPersonId = new Map<string, number[]>();
  for (const { aId, bId } of connections) {
    if (partition[aId] === partition[bId]) continue;
    addToGroup(otherCommunitiesByPersonId, aId, partition[bId]);
    addToGroup(otherCommunitiesByPersonId, bId, partition[aId]);
  }

  return rankedPeople
    .filter((person) => otherCommunitiesByPersonId.has(person.id))
    .map((person) => ({
      person,
      groupCount: 1 + new Set(otherCommunitiesByPersonId.get(person.id)).size,
    }))
    .sort((first, second) => second.groupCount - first.groupCount)
    .slice(0, MAX_KEY_PERSON_COUNT);
}
