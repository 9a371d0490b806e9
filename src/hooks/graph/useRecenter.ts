import { useCallback, useEffect } from "react";
import { scheduleOnUI } from "react-native-worklets";

import { useAppSelector } from "@/hooks/useStore";
import { computeFitViewport, type CanvasFrame } from "@/lib/graph/fit";
import { selectNetworkPeople } from "@/redux/selectors/personSelectors";

import { animateCamera, type Camera } from "./camera";

/** Returns the function that fits the whole network on screen. */
export function useRecenter(networkId: string, camera: Camera, frame: CanvasFrame | undefined) {
  const people = useAppSelector((state) => selectNetworkPeople(state, networkId));

  const fitNetwork = useCallback(() => {
    if (frame) scheduleOnUI(animateCamera, camera, computeFitViewport(people, frame));
  }, [camera, frame, people]);

  // The empty state hides the canvas, so the user cannot see that its zoom needs a reset.
  useEffect(() => {
    if (people.length === 0) fitNetwork();
  }, [people, fitNetwork]);

  return fitNetwork;
}
