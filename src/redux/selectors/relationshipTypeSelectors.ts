import { DEFAULT_TYPE_ID } from "@/lib/model/defaults";
import { compareByOrder } from "@/lib/model/order";
import type { RelationshipType } from "@/types/entities";

import type { RootState } from "../rootReducer";
import { createAppSelector } from "./createAppSelector";

export function selectRelationshipTypesById(state: RootState): Record<string, RelationshipType> {
  return state.relationshipTypes.entities;
}

export const selectRelationshipTypes = createAppSelector(
  [selectRelationshipTypesById],
  (typesById) => Object.values(typesById).sort(compareByOrder),
);

/** The type that a new connection starts with. */
export function selectLastUsedTypeId(state: RootState): string {
  const { lastUsedTypeId } = state.session;
  return lastUsedTypeId in selectRelationshipTypesById(state) ? lastUsedTypeId : DEFAULT_TYPE_ID;
}

/** Counts the connections of a type in all networks. */
export function selectTypeUsageCount(state: RootState, typeId: string): number {
  return Object.values(state.contents).flatMap(({ connections }) =>
    connections.filter((connection) => connection.typeId === typeId),
  ).length;
}
