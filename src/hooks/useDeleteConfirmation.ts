import { useServices } from "@/context/ServicesContext";
import { selectHasHistory } from "@/redux/slices/historySlice";

import { useAppStore } from "./useStore";

/**
 * Returns a function that asks before a final deletion, and resolves to true on Delete. It appends to
 * `message` that the deletion is final.
 */
export function useDeleteConfirmation() {
  const { dialogs } = useServices();
  const store = useAppStore();
  return function confirmDeletion(title: string, message: string): Promise<boolean> {
    const finalityText = selectHasHistory(store.getState())
      ? "This can't be undone, and it clears your earlier Undo steps."
      : "This can't be undone.";
    return dialogs.requestConfirmation({
      title,
      message: `${message} ${finalityText}`,
      confirmLabel: "Delete",
      cancelLabel: "Cancel",
    });
  };
}
