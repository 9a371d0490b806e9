import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useEffect, useRef } from "react";

import { useServices } from "@/context/ServicesContext";
import { useSnackbar } from "@/context/SnackbarContext";

const DISCARD_CONFIRMATION = {
  title: "Discard changes?",
  message: "What you changed here hasn't been saved.",
  confirmLabel: "Discard",
  cancelLabel: "Keep editing",
};

/**
 * Asks before an editor with unsaved changes closes. The returned `finishEditing` runs
 * `applyChanges` and closes the editor without asking. It ignores a second call.
 */
export function useEditorExit(hasUnsavedChanges: boolean) {
  const navigation = useNavigation();
  const { dialogs } = useServices();
  const { hideSnackbar } = useSnackbar();
  const isFinishedRef = useRef(false);

  // A pending Undo could delete the record that the editor has just opened.
  useEffect(() => {
    hideSnackbar();
  }, [hideSnackbar]);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (isFinishedRef.current || (await dialogs.requestConfirmation(DISCARD_CONFIRMATION))) {
      navigation.dispatch(data.action);
    }
  });

  return function finishEditing(applyChanges: () => void): void {
    if (isFinishedRef.current) return;
    isFinishedRef.current = true;
    applyChanges();
    navigation.goBack();
  };
}
