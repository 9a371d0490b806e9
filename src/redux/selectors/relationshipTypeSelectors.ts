import { createSelector } from "@reduxjs/toolkit";

import { compareByOrder } from "@/lib/model/order";
import type { RelationshipType } from "@/types/entities";
import { groupBy } from "@/utils/collections";

import type { RootState } from "../rootReducer";
import { selectAllConnections } from "./connectionSelectors";

export function selectRelationshipTypesById(state: RootState): Record<string, RelationshipType> {
  return state.relationshipTypes.entities;
}

export const selectRelationshipTypes = createSelector([selectRelationshipTypesById], (typesById) =>
  Object.values(typesById).sort(compareByOrder),
);

const selectConnectionsByTypeId = createSelector([selectAllConnections], (connections) =>
  groupBy(connections, (connection) => connection.typeId),
);

/** Counts the connections of a type in all networks. */
export function selectTypeUsageCount(state: RootState, typeId: string): number {
  return selectConnectionsByTypeId(state).get(typeId)?.length ?? 0;
}
