import { createEntityAdapter, createSlice } from "@reduxjs/toolkit";

import { includesPerson } from "@/lib/model/connections";
import { FALLBACK_TYPE_ID } from "@/lib/model/defaults";
import type { Connection } from "@/types/entities";

import { addRecords, applyMerge, deleteCustomType, deleteNetwork, deletePeople } from "../actions";
import { appendEntities, findEntityIds } from "../entityState";

export const connectionsAdapter = createEntityAdapter<Connection>();

export const connectionsSlice = createSlice({
  name: "connections",
  initialState: connectionsAdapter.getInitialState(),
  reducers: {
    updateConnection: connectionsAdapter.updateOne,
    deleteConnections: connectionsAdapter.removeMany,
  },
  extraReducers: (builder) =>
    builder
      .addCase(addRecords, (state, { payload }) => appendEntities(state, payload.connections))
      .addCase(applyMerge, (state, { payload }) => {
        const connectionIds = findEntityIds<Connection>(state, (connection) =>
          includesPerson(connection, payload.mergedId),
        );
        connectionsAdapter.removeMany(state, connectionIds);
        connectionsAdapter.addMany(state, payload.movedConnections);
      })
      .addCase(deletePeople, (state, { payload }) => {
        const personIds = new Set(payload);
        const connectionIds = findEntityIds<Connection>(
          state,
          ({ aId, bId }) => personIds.has(aId) || personIds.has(bId),
        );
        connectionsAdapter.removeMany(state, connectionIds);
      })
      .addCase(deleteNetwork, (state, { payload: networkId }) => {
        const connectionIds = findEntityIds<Connection>(
          state,
          (connection) => connection.networkId === networkId,
        );
        connectionsAdapter.removeMany(state, connectionIds);
      })
      .addCase(deleteCustomType, (state, { payload: typeId }) => {
        const connectionIds = findEntityIds<Connection>(
          state,
          (connection) => connection.typeId === typeId,
        );
        const updates = connectionIds.map((id) => ({ id, changes: { typeId: FALLBACK_TYPE_ID } }));
        connectionsAdapter.updateMany(state, updates);
      }),
});

export const { updateConnection, deleteConnections } = connectionsSlice.actions;
