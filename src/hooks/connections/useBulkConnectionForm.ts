import { useSnackbar } from "@/context/SnackbarContext";
import { useEditorExit } from "@/hooks/useEditorExit";
import { useAppDispatch } from "@/hooks/useStore";
import type { AppThunk } from "@/redux/store";
import type { BulkConnectionResult } from "@/redux/thunks/bulkConnectionThunks";
import type { ConnectionDetails } from "@/types/entities";
import { formatConnectionCount, formatPersonCount } from "@/utils/counts";

import { useConnectionForm } from "./useConnectionForm";

function describeResult({ connectionCount, personCount }: BulkConnectionResult): string {
  const connectionText = `${formatConnectionCount(connectionCount)} added`;
  if (personCount === 0) return connectionText;
  return `${formatPersonCount(personCount)} and ${connectionText}`;
}

/** The form of a bulk connect. `submitForm` connects, closes the screen and offers Undo. */
export function useBulkConnectionForm(
  connectPeople: (details: ConnectionDetails) => AppThunk<BulkConnectionResult>,
  hasUnsavedSelection = false,
) {
  const dispatch = useAppDispatch();
  const { showSnackbar } = useSnackbar();
  const { control, formState, handleSubmit } = useConnectionForm();
  const finishEditing = useEditorExit(formState.isDirty || hasUnsavedSelection);

  function saveConnections(details: ConnectionDetails) {
    const result = dispatch(connectPeople(details));
    showSnackbar({
      message: describeResult(result),
      canUndo: true,
    });
  }

  const submitForm = handleSubmit((details) => finishEditing(() => saveConnections(details)));
  return { control, submitForm };
}
