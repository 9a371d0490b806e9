import { useSnackbar } from "@/context/SnackbarContext";
import { useEditorExit } from "@/hooks/useEditorExit";
import { useAppDispatch } from "@/hooks/useStore";
import type { AppThunk } from "@/redux/store";

/**
 * The returned function dispatches a thunk of bulkConnectionThunks, closes the screen, and offers
 * Undo beside the thunk's summary.
 */
export function useBulkConnectionSave(hasUnsavedChanges: boolean) {
  const dispatch = useAppDispatch();
  const { showSnackbar } = useSnackbar();
  const finishEditing = useEditorExit(hasUnsavedChanges);

  return function saveConnections(thunk: AppThunk<string>): void {
    finishEditing(() => showSnackbar({ message: `${dispatch(thunk)} added`, canUndo: true }));
  };
}
