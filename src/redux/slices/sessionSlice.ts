import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import { DEFAULT_TYPE_ID } from "@/lib/model/defaults";
import type { EditorDraft } from "@/types/drafts";
import type { StorageErrorKind } from "@/utils/storageErrors";

interface SessionState {
  /** The cause of the last failed save, until a save succeeds. */
  saveFailure?: StorageErrorKind;
  isRecoveryOpen: boolean;
  /** The draft that start-up recovered, until its editor has opened. */
  recoveredDraft?: EditorDraft;
  lastUsedTypeId: string;
}

const INITIAL_STATE: SessionState = { isRecoveryOpen: false, lastUsedTypeId: DEFAULT_TYPE_ID };

/** State that lasts until the app closes. */
export const sessionSlice = createSlice({
  name: "session",
  initialState: INITIAL_STATE,
  reducers: {
    setSaveFailure(state, { payload }: PayloadAction<StorageErrorKind | undefined>) {
      state.saveFailure = payload;
    },
    setRecoveryOpen(state, { payload }: PayloadAction<boolean>) {
      state.isRecoveryOpen = payload;
    },
    setRecoveredDraft(state, { payload }: PayloadAction<EditorDraft | undefined>) {
      state.recoveredDraft = payload;
    },
    setLastUsedTypeId(state, { payload }: PayloadAction<string>) {
      state.lastUsedTypeId = payload;
    },
  },
  selectors: {
    selectHasSaveFailed: (state) => state.saveFailure !== undefined,
    selectSaveFailure: (state) => state.saveFailure,
    selectIsRecoveryOpen: (state) => state.isRecoveryOpen,
    selectRecoveredDraft: (state) => state.recoveredDraft,
  },
});

export const { setSaveFailure, setRecoveryOpen, setRecoveredDraft, setLastUsedTypeId } =
  sessionSlice.actions;
export const {
  selectHasSaveFailed,
  selectSaveFailure,
  selectIsRecoveryOpen,
  selectRecoveredDraft,
} = sessionSlice.selectors;
