import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useEffect } from "react";
import { scheduleOnUI } from "react-native-worklets";

import { useAppSelector, useAppStore } from "@/hooks/useStore";
import { computeFitViewport, computeRevealViewport, type CanvasFrame } from "@/lib/graph/fit";
import { selectNetworkPeople, selectPerson } from "@/redux/selectors/personSelectors";
import { clearFitRequest, selectPendingFitPersonIds } from "@/redux/slices/graphViewSlice";

import { animateCamera, type Camera } from "./camera";

/** A request stays open this long, because a card that appears with it then changes the frame. */
const FIT_REQUEST_TIMEOUT_MS = 300;

/** Brings the people of a `requestFit` into view, and returns the Recenter action. */
export function useViewportFit(networkId: string, camera: Camera, frame: CanvasFrame | undefined) {
  const store = useAppStore();
  const pendingPersonIds = useAppSelector(selectPendingFitPersonIds);
  const isEmpty = useAppSelector((state) => selectNetworkPeople(state, networkId).length === 0);

  const fitNetwork = useCallback(() => {
    if (!frame) return;
    const people = selectNetworkPeople(store.getState(), networkId);
    scheduleOnUI(animateCamera, camera, computeFitViewport(people, frame));
  }, [camera, frame, networkId, store]);

  // The empty state hides the canvas, so the user cannot see that its zoom needs a reset.
  useEffect(() => {
    if (isEmpty) fitNetwork();
  }, [isEmpty, fitNetwork]);

  useFocusEffect(
    useCallback(() => {
      if (!pendingPersonIds || !frame) return;
      const people = pendingPersonIds.flatMap((id) => selectPerson(store.getState(), id) ?? []);
      if (people.length > 0) {
        scheduleOnUI(animateCamera, camera, computeRevealViewport(people, frame));
      }
      const timeout = setTimeout(() => store.dispatch(clearFitRequest()), FIT_REQUEST_TIMEOUT_MS);
      return () => clearTimeout(timeout);
    }, [camera, frame, pendingPersonIds, store]),
  );

  return fitNetwork;
}
