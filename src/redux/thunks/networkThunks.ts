import { DEFAULT_VIEWPORT } from "@/lib/model/defaults";
import { getNextOrder } from "@/lib/model/order";
import type { NetworkDetails } from "@/lib/validation/networkSchema";
import type { Network } from "@/types/entities";

import { addRecords } from "../actions";
import { selectNetworks } from "../selectors/networkSelectors";
import { selectSettings } from "../slices/settingsSlice";
import type { AppThunk } from "../store";

export function createNetwork(details: NetworkDetails): AppThunk<Network> {
  return (dispatch, getState, { system }) => {
    const network: Network = {
      ...details,
      id: system.createId(),
      order: getNextOrder(selectNetworks(getState())),
      createdAt: new Date().toISOString(),
      showLabels: selectSettings(getState()).defaultShowLabels,
      viewport: DEFAULT_VIEWPORT,
    };
    dispatch(addRecords({ networks: [network] }));
    return network;
  };
}
