import { groupConnectionsByPerson, includesPerson } from "@/lib/model/connections";
import type { Connection, PersonPair } from "@/types/entities";

import type { RootState } from "../rootReducer";
import { createAppSelector } from "./createAppSelector";
import { selectNetworkContent } from "./networkSelectors";

const NO_CONNECTIONS: Connection[] = [];

export function selectNetworkConnections(state: RootState, networkId: string): Connection[] {
  return selectNetworkContent(state, networkId).connections;
}

/** A person without connections has no entry. */
export const selectConnectionsByPersonId = createAppSelector(
  [selectNetworkConnections],
  groupConnectionsByPerson,
);

export function selectPersonConnections(
  state: RootState,
  networkId: string,
  personId: string,
): Connection[] {
  return selectConnectionsByPersonId(state, networkId).get(personId) ?? NO_CONNECTIONS;
}

export function selectPairConnection(
  state: RootState,
  networkId: string,
  { aId, bId }: PersonPair,
): Connection | undefined {
  return selectNetworkConnections(state, networkId).find(
    (connection) => includesPerson(connection, aId) && includesPerson(connection, bId),
  );
}
