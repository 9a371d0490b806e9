import { createEntityAdapter, createSlice, type PayloadAction } from "@reduxjs/toolkit";

import { isFinitePoint } from "@/lib/graph/geometry";
import type { Person } from "@/types/entities";

import { addRecords, applyMerge, deleteNetwork, deletePeople } from "../actions";
import { appendEntities, removeEntities, updateEntities } from "../entityState";

export const peopleAdapter = createEntityAdapter<Person>();

export const peopleSlice = createSlice({
  name: "people",
  initialState: peopleAdapter.getInitialState(),
  reducers: {
    updatePerson: peopleAdapter.updateOne,
    /** Ignores a deleted person, and a non-finite position: NaN would block every later save. */
    movePeople(state, { payload: positions }: PayloadAction<Pick<Person, "id" | "x" | "y">[]>) {
      const updates = positions
        .filter(isFinitePoint)
        .map(({ id, x, y }) => ({ id, changes: { x, y } }));
      return updateEntities<Person>(state, updates);
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(addRecords, (state, { payload }) => appendEntities(state, payload.people))
      .addCase(applyMerge, (state, { payload }) => {
        peopleAdapter.removeOne(state, payload.mergedId);
        peopleAdapter.setOne(state, payload.keptPerson);
      })
      .addCase(deletePeople, peopleAdapter.removeMany)
      .addCase(deleteNetwork, (state, { payload: networkId }) =>
        removeEntities<Person>(state, (person) => person.networkId === networkId),
      ),
});

export const { updatePerson, movePeople } = peopleSlice.actions;
