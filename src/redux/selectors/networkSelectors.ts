import { EMPTY_CONTENT } from "@/lib/model/defaults";
import { compareByOrder } from "@/lib/model/order";
import type { Network, NetworkContent } from "@/types/entities";

import type { RootState } from "../rootReducer";
import { createAppSelector } from "./createAppSelector";

export const selectNetworks = createAppSelector(
  [(state: RootState) => state.networks.entities],
  (entities) => Object.values(entities).sort(compareByOrder),
);

export function selectNetwork(state: RootState, networkId?: string): Network | undefined {
  return networkId === undefined ? undefined : state.networks.entities[networkId];
}

/** The records of every network, by network id. */
export function selectContents(state: RootState): Record<string, NetworkContent> {
  return state.contents;
}

/** A deleted network has no records. */
export function selectNetworkContent(state: RootState, networkId: string): NetworkContent {
  return state.contents[networkId] ?? EMPTY_CONTENT;
}
