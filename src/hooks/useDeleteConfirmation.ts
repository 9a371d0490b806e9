import { useServices } from "@/context/ServicesContext";

/** Returns a function that shows a Delete / Cancel dialog, and resolves to true on Delete. */
export function useDeleteConfirmation() {
  const { dialogs } = useServices();
  return function confirmDeletion(title: string, message: string): Promise<boolean> {
    return dialogs.requestConfirmation({
      title,
      message,
      confirmLabel: "Delete",
      cancelLabel: "Cancel",
    });
  };
}
