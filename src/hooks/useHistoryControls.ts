import { useMemo } from "react";

import { useSnackbar } from "@/context/SnackbarContext";
import { redoStep, undoStep } from "@/redux/thunks/historyThunks";

import { useAppDispatch } from "./useStore";

/** Returns Undo and Redo, each of which says in a snackbar what it did. */
export function useHistoryControls() {
  const dispatch = useAppDispatch();
  const { showSnackbar } = useSnackbar();
  return useMemo(() => {
    function reportStep(verb: string, description: string | undefined) {
      if (description !== undefined) showSnackbar({ message: `${verb}: ${description}` });
    }
    return {
      undoLastStep: () => reportStep("Undid", dispatch(undoStep())),
      redoLastStep: () => reportStep("Redid", dispatch(redoStep())),
    };
  }, [dispatch, showSnackbar]);
}
