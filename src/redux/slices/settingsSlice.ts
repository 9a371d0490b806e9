import { createSlice, isAnyOf, type PayloadAction } from "@reduxjs/toolkit";

import { FIRST_LAUNCH_DATASET } from "@/lib/model/defaults";
import type { Settings } from "@/types/entities";

import {
  addRecords,
  deleteCustomType,
  deleteNetwork,
  deletePeople,
  isContentChange,
} from "../actions";
import { updateNetwork } from "./networksSlice";
import { updateRelationshipType } from "./relationshipTypesSlice";

const isBackupOutdatedBy = isAnyOf(
  isContentChange,
  addRecords,
  deletePeople,
  deleteNetwork,
  deleteCustomType,
  updateNetwork,
  updateRelationshipType,
);

export const settingsSlice = createSlice({
  name: "settings",
  initialState: FIRST_LAUNCH_DATASET.settings,
  reducers: {
    updateSettings(state, { payload }: PayloadAction<Partial<Settings>>) {
      Object.assign(state, payload);
    },
  },
  extraReducers: (builder) =>
    builder.addMatcher(isBackupOutdatedBy, (state) => {
      state.isBackupCurrent = false;
    }),
  selectors: {
    selectSettings: (state) => state,
  },
});

export const { updateSettings } = settingsSlice.actions;
export const { selectSettings } = settingsSlice.selectors;
