import { createSelector } from "@reduxjs/toolkit";

import { compareByOrder } from "@/lib/model/order";
import type { Network } from "@/types/entities";

import type { RootState } from "../rootReducer";

export const selectNetworks = createSelector(
  [(state: RootState) => state.networks.entities],
  (entities) => Object.values(entities).sort(compareByOrder),
);

export function selectNetwork(state: RootState, networkId?: string): Network | undefined {
  return networkId === undefined ? undefined : state.networks.entities[networkId];
}
