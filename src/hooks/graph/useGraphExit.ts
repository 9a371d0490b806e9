import { useCallback, useEffect } from "react";

import { useBackPress } from "@/hooks/useBackPress";
import { useAppDispatch, useAppSelector } from "@/hooks/useStore";
import { selectActiveHighlight } from "@/redux/selectors/graphViewSelectors";
import { clearHighlight, resetGraphView } from "@/redux/slices/graphViewSlice";

/**
 * Android's back press clears a highlight, then leaves Connect mode, and only then closes the
 * Graph. Closing it resets the filter and the highlight.
 */
export function useGraphExit(
  networkId: string,
  isConnectModeActive: boolean,
  leaveConnectMode: () => void,
): void {
  const dispatch = useAppDispatch();
  const hasHighlight = useAppSelector(
    (state) => selectActiveHighlight(state, networkId) !== undefined,
  );

  useBackPress(
    hasHighlight || isConnectModeActive,
    useCallback(() => {
      if (hasHighlight) dispatch(clearHighlight(networkId));
      else leaveConnectMode();
    }, [dispatch, hasHighlight, leaveConnectMode, networkId]),
  );

  useEffect(() => {
    return () => {
      dispatch(resetGraphView(networkId));
    };
  }, [dispatch, networkId]);
}
