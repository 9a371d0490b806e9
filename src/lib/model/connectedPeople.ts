import type { Connection, Person, RelationshipType } from "@/types/entities";
import { sortByName } from "@/utils/names";

import { getOtherPersonId } from "./connections";

export interface ConnectedPerson {
  person: Person;
  connection: Connection;
  type: RelationshipType;
}

/** Pairs each of the `connections` of `personId` with the person at its other end, from A to Z. */
export function listConnectedPeople(
  personId: string,
  connections: Connection[],
  peopleById: Record<string, Person>,
  typesById: Record<string, RelationshipType>,
): ConnectedPerson[] {
  const items = connections.map((connection) => {
    const person = peopleById[getOtherPersonId(connection, personId)];
    return { name: person.name, person, connection, type: typesById[connection.typeId] };
  });
  return sortByName(items);
}
