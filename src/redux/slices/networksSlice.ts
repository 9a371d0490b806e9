import { createEntityAdapter, createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { Network } from "@/types/entities";

import { addRecords, deleteNetwork } from "../actions";

export const networksAdapter = createEntityAdapter<Network>();

export const networksSlice = createSlice({
  name: "networks",
  initialState: networksAdapter.getInitialState(),
  reducers: {
    updateNetwork: networksAdapter.updateOne,
    reorderNetworks(state, { payload: networkIds }: PayloadAction<string[]>) {
      const updates = networkIds.map((id, order) => ({ id, changes: { order } }));
      networksAdapter.updateMany(state, updates);
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(addRecords, (state, { payload }) => {
        networksAdapter.addMany(state, payload.networks ?? []);
      })
      .addCase(deleteNetwork, networksAdapter.removeOne),
});

export const { updateNetwork, reorderNetworks } = networksSlice.actions;
