import { createEntityAdapter, createSlice } from "@reduxjs/toolkit";

import { includesPerson } from "@/lib/model/connections";
import { FALLBACK_TYPE_ID } from "@/lib/model/defaults";
import type { Connection } from "@/types/entities";

import { addRecords, applyMerge, deleteCustomType, deleteNetwork, deletePeople } from "../actions";
import {
  appendEntities,
  createEntityState,
  listEntities,
  removeEntities,
  updateEntities,
} from "../entityState";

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
      .addCase(applyMerge, (state, { payload: { mergedId, movedConnections } }) => {
        const otherConnections = listEntities<Connection>(state).filter(
          (connection) => !includesPerson(connection, mergedId),
        );
        return createEntityState([...otherConnections, ...movedConnections]);
      })
      .addCase(deletePeople, (state, { payload }) => {
        const personIds = new Set(payload);
        return removeEntities<Connection>(
          state,
          ({ aId, bId }) => personIds.has(aId) || personIds.has(bId),
        );
      })
      .addCase(deleteNetwork, (state, { payload: networkId }) =>
        removeEntities<Connection>(state, (connection) => connection.networkId === networkId),
      )
      .addCase(deleteCustomType, (state, { payload: typeId }) => {
        const updates = listEntities<Connection>(state)
          .filter((connection) => connection.typeId === typeId)
          .map(({ id }) => ({ id, changes: { typeId: FALLBACK_TYPE_ID } }));
        return updateEntities<Connection>(state, updates);
      }),
});

export const { updateConnection, deleteConnections } = connectionsSlice.actions;
