import { useMemo } from "react";

import { getOtherPersonId } from "@/lib/model/connections";
import { selectPeopleById } from "@/redux/selectors/personSelectors";
import { selectRelationshipTypesById } from "@/redux/selectors/relationshipTypeSelectors";
import type { Connection, Person, RelationshipType } from "@/types/entities";
import { sortByName } from "@/utils/names";

import { useAppSelector } from "./useStore";

export interface ConnectedPerson {
  person: Person;
  connection: Connection;
  type: RelationshipType;
}

/** Pairs each of the `connections` of `personId` with the person at its other end, from A to Z. */
export function useConnectedPeople(personId: string, connections: Connection[]): ConnectedPerson[] {
  const peopleById = useAppSelector(selectPeopleById);
  const typesById = useAppSelector(selectRelationshipTypesById);

  return useMemo(() => {
    const items = connections.map((connection) => {
      const person = peopleById[getOtherPersonId(connection, personId)];
      return { name: person.name, person, connection, type: typesById[connection.typeId] };
    });
    return sortByName(items);
  }, [personId, connections, peopleById, typesById]);
}
