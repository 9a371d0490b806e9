import type { AppThunk } from "../store";

export function saveUnsavedChanges(): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { getPersistence }) => getPersistence().saveState();
}
