import { useFocusEffect, useIsFocused } from "@react-navigation/native";
import { useCallback, useEffect, useLayoutEffect, useRef, useState } from "react";
import { AppState } from "react-native";
import { scheduleOnUI } from "react-native-worklets";

import {
  animateCamera,
  getTargetViewport,
  replaceCameraTarget,
  setCameraViewport,
} from "@/hooks/camera/camera";
import { useCamera } from "@/hooks/camera/useCamera";
import { useAppSelector, useAppStore } from "@/hooks/useStore";
import { computeRequestedViewport } from "@/lib/graph/cameraRequests";
import { computeFitViewport, computeRevealViewport, type CanvasFrame } from "@/lib/graph/fit";
import type { LayoutTransition } from "@/lib/graph/transition";
import { areViewportsEqual } from "@/lib/graph/viewport";
import { selectNetwork } from "@/redux/selectors/networkSelectors";
import { selectNetworkPeople } from "@/redux/selectors/personSelectors";
import { clearCameraRequest, selectCameraRequest } from "@/redux/slices/graphViewSlice";
import { setViewport } from "@/redux/slices/networksSlice";
import type { Network } from "@/types/entities";
import type { Point } from "@/types/geometry";
import { indexById } from "@/utils/collections";

function hasLargerInset(frame: CanvasFrame, previousFrame: CanvasFrame): boolean {
  return frame.topInset > previousFrame.topInset || frame.bottomInset > previousFrame.bottomInset;
}

/**
 * Owns the Graph's camera. Apart from the user's gestures, only this hook moves it or stores its
 * viewport. Other code dispatches `requestCameraMove`.
 */
export function useGraphCamera(network: Network, frame: CanvasFrame | undefined) {
  const networkId = network.id;
  const store = useAppStore();
  const isFocused = useIsFocused();
  const camera = useCamera(network.viewport);
  const request = useAppSelector((state) => selectCameraRequest(state, networkId));
  const isEmpty = useAppSelector((state) => selectNetworkPeople(state, networkId).length === 0);
  const [transition, setTransition] = useState<LayoutTransition>();
  const endTransition = useCallback(() => setTransition(undefined), []);
  const lastFitRef = useRef<{ positions: Point[]; frame: CanvasFrame }>(undefined);

  const saveViewport = useCallback(() => {
    const storedViewport = selectNetwork(store.getState(), networkId)?.viewport;
    const viewport = getTargetViewport(camera);
    if (storedViewport && !areViewportsEqual(storedViewport, viewport)) {
      store.dispatch(setViewport({ networkId, viewport }));
    }
  }, [camera, networkId, store]);

  const fitNetwork = useCallback(() => {
    const people = selectNetworkPeople(store.getState(), networkId);
    if (frame) scheduleOnUI(animateCamera, camera, computeFitViewport(people, frame));
  }, [camera, frame, networkId, store]);

  // As a layout effect, it starts a transition before the new positions are painted.
  useLayoutEffect(() => {
    if (!request || !frame || !isFocused) return;
    store.dispatch(clearCameraRequest(networkId));
    const allPositions = selectNetworkPeople(store.getState(), networkId);
    if (allPositions.length === 0) return;

    const previousViewport = getTargetViewport(camera);
    const viewport = computeRequestedViewport(request, {
      viewport: previousViewport,
      frame,
      allPositions,
    });
    lastFitRef.current =
      request.kind === "fit" ? { positions: request.positions, frame } : undefined;
    if (request.kind === "transition") {
      // eslint-disable-next-line react-hooks/set-state-in-effect -- It needs the live viewport, which a render must not read.
      setTransition({
        previousPositionsById: indexById(request.previousPeople),
        previousViewport,
        viewport,
      });
      store.dispatch(setViewport({ networkId, viewport }));
    } else {
      endTransition();
      scheduleOnUI(animateCamera, camera, viewport);
    }
  }, [camera, endTransition, frame, isFocused, networkId, request, store]);

  // The camera jumps only once the transition covers the canvas.
  useEffect(() => {
    if (transition) scheduleOnUI(setCameraViewport, camera, transition.viewport);
  }, [camera, transition]);

  // A highlight's card is measured after its request arrives, and could cover the fitted people.
  useEffect(() => {
    const lastFit = lastFitRef.current;
    if (!lastFit || !frame || !hasLargerInset(frame, lastFit.frame)) return;
    const { positions } = lastFit;
    const oldTarget = computeRevealViewport(positions, lastFit.frame);
    scheduleOnUI(replaceCameraTarget, camera, oldTarget, computeRevealViewport(positions, frame));
    lastFitRef.current = { positions, frame };
  }, [camera, frame]);

  // The empty state hides the canvas, so the user cannot see that its zoom needs a reset.
  useEffect(() => {
    if (isEmpty) fitNetwork();
  }, [isEmpty, fitNetwork]);

  // An editor or an import takes the focus, and then finds the current centre in the store.
  useFocusEffect(
    useCallback(() => {
      const subscription = AppState.addEventListener("change", (appState) => {
        if (appState !== "active") saveViewport();
      });
      return () => {
        subscription.remove();
        saveViewport();
      };
    }, [saveViewport]),
  );

  // An empty network has no canvas, whose overlay would end the transition.
  if (isEmpty && transition) setTransition(undefined);

  return { camera, transition, endTransition, fitNetwork, saveViewport };
}
