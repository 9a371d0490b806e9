import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";
import { AppState } from "react-native";

import { useAppStore } from "@/hooks/useStore";
import { areViewportsEqual } from "@/lib/graph/viewport";
import { selectNetwork } from "@/redux/selectors/networkSelectors";
import { setViewport } from "@/redux/slices/networksSlice";

import { getTargetViewport, type Camera } from "./camera";

/**
 * Stores the viewport when the Graph loses focus or the app leaves the foreground. An editor or an
 * import takes the focus, so it finds the current centre in the store.
 */
export function useSavedViewport(networkId: string, camera: Camera): void {
  const store = useAppStore();

  useFocusEffect(
    useCallback(() => {
      function saveViewport() {
        const network = selectNetwork(store.getState(), networkId);
        const viewport = getTargetViewport(camera);
        if (!network || areViewportsEqual(network.viewport, viewport)) return;
        store.dispatch(setViewport({ networkId, viewport }));
      }

      const subscription = AppState.addEventListener("change", (appState) => {
        if (appState !== "active") saveViewport();
      });
      return () => {
        subscription.remove();
        saveViewport();
      };
    }, [camera, networkId, store]),
  );
}
