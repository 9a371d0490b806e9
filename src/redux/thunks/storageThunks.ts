import type { AppThunk } from "../store";

export function saveUnsavedChanges(): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { getPersistence }) => getPersistence().saveState();
}

/** Erasing rewrites the whole database, which is too much work to follow every edit. */
export function saveAndEraseRemovedText(): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { getPersistence }) => {
    await getPersistence().saveState();
    await getPersistence().eraseRemovedText();
  };
}
