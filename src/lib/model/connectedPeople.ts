import type { Connection, Person, RelationshipType, RelativeRole } from "@/types/entities";
import { groupBy } from "@/utils/collections";
import { sortByName } from "@/utils/names";

import { getOtherPersonId } from "./connections";
import { getRelativeRole, ROLE_ORDER } from "./roles";

export interface ConnectedPerson {
  person: Person;
  connection: Connection;
  type: RelationshipType;
  /** What `person` is to the other endpoint. */
  relativeRole?: RelativeRole;
}

/**
 * Pairs each of the `connections` of `personId` with the person at its other end. The result is
 * ordered by role, those without one last, and then from A to Z.
 */
export function listConnectedPeople(
  personId: string,
  connections: Connection[],
  peopleById: Record<string, Person>,
  typesById: Record<string, RelationshipType>,
): ConnectedPerson[] {
  const items = connections.map((connection) => {
    const person = peopleById[getOtherPersonId(connection, personId)];
    const relativeRole = getRelativeRole(connection, person.id);
    return {
      name: person.name,
      person,
      connection,
      type: typesById[connection.typeId],
      relativeRole,
    };
  });
  const itemsByRole = groupBy(sortByName(items), ({ relativeRole }) => relativeRole);
  return [...ROLE_ORDER, undefined].flatMap((role) => itemsByRole.get(role) ?? []);
}
