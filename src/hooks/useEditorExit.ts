import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef } from "react";

import { useServices } from "@/context/ServicesContext";

const DISCARD_CONFIRMATION = {
  title: "Discard changes?",
  message: "What you changed here hasn't been saved.",
  confirmLabel: "Discard",
  cancelLabel: "Keep editing",
};

/**
 * Requires a confirmation to close the editor while `hasUnsavedChanges`. The returned
 * `finishEditing` runs `applyChanges` and closes it without one. It ignores a second call.
 */
export function useEditorExit(hasUnsavedChanges: boolean) {
  const navigation = useNavigation();
  const { dialogs } = useServices();
  const isFinishedRef = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (isFinishedRef.current || (await dialogs.requestConfirmation(DISCARD_CONFIRMATION))) {
      navigation.dispatch(data.action);
    }
  });

  return function finishEditing(applyChanges: () => void, leaveEditor = navigation.goBack): void {
    if (isFinishedRef.current) return;
    isFinishedRef.current = true;
    applyChanges();
    leaveEditor();
  };
}
