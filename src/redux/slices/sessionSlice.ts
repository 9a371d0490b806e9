import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import { DEFAULT_TYPE_ID } from "@/lib/model/defaults";

import { deleteCustomType } from "../actions";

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
  extraReducers: (builder) =>
    builder.addCase(deleteCustomType, (state, { payload: typeId }) => {
      if (state.lastUsedTypeId === typeId) state.lastUsedTypeId = DEFAULT_TYPE_ID;
    }),
  selectors: {
    selectHasSaveFailed: (state) => state.hasSaveFailed,
    selectLastUsedTypeId: (state) => state.lastUsedTypeId,
  },
});

export const { setSaveFailed, setLastUsedTypeId } = sessionSlice.actions;
export const { selectHasSaveFailed, selectLastUsedTypeId } = sessionSlice.selectors;
