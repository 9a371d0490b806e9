import { createSelector } from "@reduxjs/toolkit";

import { planMerge } from "@/lib/merge/planMerge";

import type { RootState } from "../rootReducer";
import { selectAllConnections } from "./connectionSelectors";
import { selectPerson } from "./personSelectors";

/** Is undefined unless `keptId` and `mergedId` are two different people of one network. */
export const selectMergePlan = createSelector(
  [
    (state: RootState, keptId: string | undefined) => selectPerson(state, keptId),
    (state: RootState, _keptId: string | undefined, mergedId: string | undefined) =>
      selectPerson(state, mergedId),
    selectAllConnections,
  ],
  (keptPerson, mergedPerson, connections) => {
    if (!keptPerson || !mergedPerson) return undefined;
    const isValidPair =
      keptPerson !== mergedPerson && keptPerson.networkId === mergedPerson.networkId;
    return isValidPair ? planMerge(keptPerson, mergedPerson, connections) : undefined;
  },
);
