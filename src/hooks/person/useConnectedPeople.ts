import { useMemo } from "react";

import { useAppSelector } from "@/hooks/useStore";
import { listConnectedPeople, type ConnectedPerson } from "@/lib/model/connectedPeople";
import { selectPeopleById } from "@/redux/selectors/personSelectors";
import { selectRelationshipTypesById } from "@/redux/selectors/relationshipTypeSelectors";
import type { Connection } from "@/types/entities";

export function useConnectedPeople(
  networkId: string,
  personId: string,
  connections: Connection[],
): ConnectedPerson[] {
  const peopleById = useAppSelector((state) => selectPeopleById(state, networkId));
  const typesById = useAppSelector(selectRelationshipTypesById);

  return useMemo(
    () => listConnectedPeople(personId, connections, peopleById, typesById),
    [personId, connections, peopleById, typesById],
  );
}
