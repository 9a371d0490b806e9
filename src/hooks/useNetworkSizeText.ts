import { selectNetworkConnections } from "@/redux/selectors/connectionSelectors";
import { selectNetworkPeople } from "@/redux/selectors/personSelectors";
import { formatNetworkSize } from "@/utils/counts";

import { useAppSelector } from "./useStore";

/** Returns a text such as "8 people · 10 connections". */
export function useNetworkSizeText(networkId: string): string {
  return useAppSelector((state) =>
    formatNetworkSize(
      selectNetworkPeople(state, networkId).length,
      selectNetworkConnections(state, networkId).length,
    ),
  );
}
