import { getNextOrder } from "@/lib/model/order";
import type { TypeDetails } from "@/lib/validation/relationshipTypeSchema";
import type { RelationshipType } from "@/types/entities";

import { addRecords, deleteCustomType } from "../actions";
import { selectRelationshipTypes } from "../selectors/relationshipTypeSelectors";
import type { AppThunk } from "../store";

export function createRelationshipType(details: TypeDetails): AppThunk<RelationshipType> {
  return (dispatch, getState, { system }) => {
    const type: RelationshipType = {
      ...details,
      id: system.createId(),
      builtIn: false,
      order: getNextOrder(selectRelationshipTypes(getState())),
    };
    dispatch(addRecords({ relationshipTypes: [type] }));
    return type;
  };
}

/** Deletes a custom type and moves its connections to the fallback type. */
export function deleteRelationshipType(type: RelationshipType): AppThunk {
  return (dispatch) => {
    if (!type.builtIn) dispatch(deleteCustomType(type.id));
  };
}
