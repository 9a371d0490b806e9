import { planMerge } from "@/lib/merge/planMerge";

import type { RootState } from "../rootReducer";
import { selectNetworkConnections } from "./connectionSelectors";
import { createAppSelector } from "./createAppSelector";
import { selectPerson } from "./personSelectors";

/** Is undefined unless `keptId` and `mergedId` are two different people of the network. */
export const selectMergePlan = createAppSelector(
  [
    selectPerson,
    (
      state: RootState,
      networkId: string,
      _keptId: string | undefined,
      mergedId: string | undefined,
    ) => selectPerson(state, networkId, mergedId),
    selectNetworkConnections,
  ],
  (keptPerson, mergedPerson, connections) =>
    keptPerson && mergedPerson && keptPerson !== mergedPerson
      ? planMerge(keptPerson, mergedPerson, connections)
      : undefined,
);
