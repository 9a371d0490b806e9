import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import { DEFAULT_TYPE_ID } from "@/lib/model/defaults";

/** State that lasts until the app closes. */
export const sessionSlice = createSlice({
  name: "session",
  initialState: { hasSaveFailed: false, lastUsedTypeId: DEFAULT_TYPE_ID },
  reducers: {
    setSaveFailed(state, { payload }: PayloadAction<boolean>) {
      state.hasSaveFailed = payload;
    },
    setLastUsedTypeId(state, { payload }: PayloadAction<string>) {
      state.lastUsedTypeId = payload;
    },
  },
  selectors: {
    selectHasSaveFailed: (state) => state.hasSaveFailed,
  },
});

export const { setSaveFailed, setLastUsedTypeId } = sessionSlice.actions;
export const { selectHasSaveFailed } = sessionSlice.selectors;
