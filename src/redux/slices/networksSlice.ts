import {
  createEntityAdapter,
  createSlice,
  type PayloadAction,
  type Update,
} from "@reduxjs/toolkit";

import { isFinitePoint } from "@/lib/graph/geometry";
import type { Network } from "@/types/entities";
import type { Viewport } from "@/types/geometry";

import { addRecords, deleteNetwork } from "../actions";

const networksAdapter = createEntityAdapter<Network>();

export const networksSlice = createSlice({
  name: "networks",
  initialState: networksAdapter.getInitialState(),
  reducers: {
    updateNetwork(state, { payload }: PayloadAction<Update<Omit<Network, "viewport">, string>>) {
      networksAdapter.updateOne(state, payload);
    },
    /** Ignores a non-finite viewport: NaN would block every later save. */
    setViewport(state, { payload }: PayloadAction<{ networkId: string; viewport: Viewport }>) {
      const { networkId, viewport } = payload;
      if (!isFinitePoint(viewport) || !Number.isFinite(viewport.zoom)) return;
      networksAdapter.updateOne(state, { id: networkId, changes: { viewport } });
    },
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

export const { updateNetwork, setViewport, reorderNetworks } = networksSlice.actions;
