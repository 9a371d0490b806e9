import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";

import { useSnackbar } from "@/context/SnackbarContext";
import { useAppDispatch } from "@/hooks/useStore";
import { useTask } from "@/hooks/useTask";
import { applyLayout, computeNetworkLayout } from "@/redux/thunks/layoutThunks";
import type { TaskOptions } from "@/types/task";

/** Runs Auto Layout and offers Undo. `onBeforeApply` runs once the positions are ready. */
export function useAutoLayout(networkId: string, onBeforeApply: () => void) {
  const dispatch = useAppDispatch();
  const { showSnackbar } = useSnackbar();
  const { progress, runTask, cancelTask } = useTask();

  // People must not move while another screen hides the canvas.
  useFocusEffect(useCallback(() => cancelTask, [cancelTask]));

  async function arrangeNetwork(options: TaskOptions) {
    const positions = await dispatch(computeNetworkLayout(networkId, options));
    if (!positions) {
      showSnackbar({ message: "Auto Layout stopped, to keep your change" });
      return;
    }
    onBeforeApply();
    dispatch(applyLayout(networkId, positions));
    showSnackbar({ message: "Layout applied", canUndo: true });
  }

  return { progress, startLayout: () => void runTask(arrangeNetwork), cancelLayout: cancelTask };
}
