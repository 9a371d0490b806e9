import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useEffect, useState } from "react";
import { scheduleOnUI } from "react-native-worklets";

import { useSnackbar } from "@/context/SnackbarContext";
import { useCancellableTask } from "@/hooks/useCancellableTask";
import { useAppStore } from "@/hooks/useStore";
import { arrangePeople, type PersonPosition } from "@/lib/graph/arrangePeople";
import { computeFitAboveSnackbar, type CanvasFrame } from "@/lib/graph/fit";
import type { LayoutTransition } from "@/lib/graph/transition";
import { selectNetworkConnections } from "@/redux/selectors/connectionSelectors";
import { selectNetworkPeople, selectPeopleById } from "@/redux/selectors/personSelectors";
import { setViewport } from "@/redux/slices/networksSlice";
import { movePeople } from "@/redux/slices/peopleSlice";
import type { Viewport } from "@/types/geometry";
import type { TaskOptions } from "@/types/task";

import { getTargetViewport, setCameraViewport, type Camera } from "./camera";

/**
 * Runs Auto Layout and offers Undo. The result is stored at once and `transition` only depicts the
 * change, so an interrupted animation loses nothing.
 */
export function useAutoLayout(networkId: string, camera: Camera, frame: CanvasFrame | undefined) {
  const store = useAppStore();
  const { showSnackbar } = useSnackbar();
  const { progress, runTask, cancelTask } = useCancellableTask();
  const [transition, setTransition] = useState<LayoutTransition>();
  const endTransition = useCallback(() => setTransition(undefined), []);

  // People are added and deleted on other screens, which would make the result stale.
  useFocusEffect(useCallback(() => cancelTask, [cancelTask]));

  // The camera jumps only once the transition covers the canvas.
  useEffect(() => {
    if (transition) scheduleOnUI(setCameraViewport, camera, transition.viewport);
  }, [camera, transition]);

  function applyLayout(positions: PersonPosition[], viewport: Viewport) {
    setTransition({
      previousPositionsById: selectPeopleById(store.getState()),
      previousViewport: getTargetViewport(camera),
      viewport,
    });
    store.dispatch(movePeople(positions));
    // Undo can be pressed after the Graph has closed, when only the stored viewport remains.
    store.dispatch(setViewport({ networkId, viewport }));
  }

  async function arrangeNetwork(taskOptions: TaskOptions) {
    if (!frame) return;
    const positions = await arrangePeople(
      selectNetworkPeople(store.getState(), networkId),
      selectNetworkConnections(store.getState(), networkId),
      taskOptions,
    );
    const previousPositions = selectNetworkPeople(store.getState(), networkId);
    const previousViewport = getTargetViewport(camera);
    applyLayout(positions, computeFitAboveSnackbar(positions, frame));
    showSnackbar({
      message: "Layout applied",
      onUndo: () => applyLayout(previousPositions, previousViewport),
    });
  }

  function startLayout() {
    // The second tap of a double tap would replace the Undo of the user's own arrangement.
    if (!transition) void runTask(arrangeNetwork);
  }

  return { progress, transition, startLayout, cancelLayout: cancelTask, endTransition };
}
