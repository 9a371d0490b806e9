import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import { FIRST_LAUNCH_DATASET } from "@/lib/model/defaults";
import type { Settings } from "@/types/entities";

export const settingsSlice = createSlice({
  name: "settings",
  initialState: FIRST_LAUNCH_DATASET.settings,
  reducers: {
    updateSettings(state, { payload }: PayloadAction<Partial<Settings>>) {
      Object.assign(state, payload);
    },
  },
  selectors: {
    selectSettings: (state) => state,
  },
});

export const { updateSettings } = settingsSlice.actions;
export const { selectSettings } = settingsSlice.selectors;
