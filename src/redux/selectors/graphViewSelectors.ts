// PLACEHOLDER
import type { GraphEmphasis } from "@/types/graphView";

import type { RootState } from "../rootReducer";
import { selectNetworkConnections } from "./connectionSelectors";

export const selectVisibleConnections = selectNetworkConnections;

export function selectGraphEmphasis(
  _state: RootState,
  _networkId: string,
): GraphEmphasis | undefined {
  return undefined;
}
