import { createSelector } from "@reduxjs/toolkit";

import { groupConnectionsByPerson, includesPerson } from "@/lib/model/connections";
import type { Connection, PersonPair } from "@/types/entities";
import { groupBy } from "@/utils/collections";

import type { RootState } from "../rootReducer";
import { connectionsAdapter } from "../slices/connectionsSlice";

const NO_CONNECTIONS: Connection[] = [];

export const { selectAll: selectAllConnections } = connectionsAdapter.getSelectors(
  (state: RootState) => state.connections,
);

const selectConnectionsByNetworkId = createSelector([selectAllConnections], (connections) =>
  groupBy(connections, (connection) => connection.networkId),
);

export function selectNetworkConnections(state: RootState, networkId: string): Connection[] {
  return selectConnectionsByNetworkId(state).get(networkId) ?? NO_CONNECTIONS;
}

/** A person without connections has no entry. */
export const selectConnectionsByPersonId = createSelector(
  [selectAllConnections],
  groupConnectionsByPerson,
);

export function selectPersonConnections(state: RootState, personId: string): Connection[] {
  return selectConnectionsByPersonId(state).get(personId) ?? NO_CONNECTIONS;
}

export function selectPairConnection(state: RootState, pair: PersonPair): Connection | undefined {
  return selectPersonConnections(state, pair.aId).find((connection) =>
    includesPerson(connection, pair.bId),
  );
}
