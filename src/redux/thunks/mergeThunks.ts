import type { PersonDraft } from "@/types/entities";

import { applyMerge } from "../actions";
import { selectMergePlan } from "../selectors/mergeSelectors";
import type { AppThunk } from "../store";

/** Gives `keptId` the values of `draft` and the connections of `mergedId`, who is deleted. */
export function mergePeople(keptId: string, mergedId: string, draft: PersonDraft): AppThunk {
  return (dispatch, getState) => {
    const plan = selectMergePlan(getState(), keptId, mergedId);
    if (!plan) {
      throw new Error(
        `keptId ${keptId} and mergedId ${mergedId} are not two people of one network`,
      );
    }
    const keptPerson = { ...plan.keptPerson, ...draft, updatedAt: new Date().toISOString() };
    dispatch(applyMerge({ keptPerson, mergedId, movedConnections: plan.movedConnections }));
  };
}
