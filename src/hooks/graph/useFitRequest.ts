import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useEffect, useRef } from "react";
import { scheduleOnUI } from "react-native-worklets";

import { useAppSelector, useAppStore } from "@/hooks/useStore";
import { computeRevealViewport, type CanvasFrame } from "@/lib/graph/fit";
import { selectPerson } from "@/redux/selectors/personSelectors";
import { clearFitRequest, selectPendingFitPersonIds } from "@/redux/slices/graphViewSlice";
import type { Point } from "@/types/geometry";

import { animateCamera, replaceCameraTarget, type Camera } from "./camera";

function hasLargerInset(frame: CanvasFrame, previousFrame: CanvasFrame): boolean {
  return frame.topInset > previousFrame.topInset || frame.bottomInset > previousFrame.bottomInset;
}

/** Brings the people of a `requestFit` into view once the Graph has focus and a layout. */
export function useFitRequest(camera: Camera, frame: CanvasFrame | undefined): void {
  const store = useAppStore();
  const pendingPersonIds = useAppSelector(selectPendingFitPersonIds);
  const lastFitRef = useRef<{ positions: Point[]; frame: CanvasFrame }>(undefined);

  // A highlight's card is measured after its request arrives, and could cover the fitted people.
  useEffect(() => {
    const lastFit = lastFitRef.current;
    if (!lastFit || !frame || !hasLargerInset(frame, lastFit.frame)) return;
    const { positions } = lastFit;
    const oldTarget = computeRevealViewport(positions, lastFit.frame);
    scheduleOnUI(replaceCameraTarget, camera, oldTarget, computeRevealViewport(positions, frame));
    lastFitRef.current = { positions, frame };
  }, [camera, frame]);

  useFocusEffect(
    useCallback(() => {
      if (!pendingPersonIds || !frame) return;
      store.dispatch(clearFitRequest());
      const positions = pendingPersonIds.flatMap((id) => selectPerson(store.getState(), id) ?? []);
      if (positions.length === 0) return;
      scheduleOnUI(animateCamera, camera, computeRevealViewport(positions, frame));
      lastFitRef.current = { positions, frame };
    }, [camera, frame, pendingPersonIds, store]),
  );
}
