import { createEntityAdapter, createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { Person } from "@/types/entities";

import { addRecords, applyMerge, deleteNetwork, deletePeople } from "../actions";
import { appendEntities, findEntityIds } from "../entityState";

export const peopleAdapter = createEntityAdapter<Person>();

export const peopleSlice = createSlice({
  name: "people",
  initialState: peopleAdapter.getInitialState(),
  reducers: {
    updatePerson: peopleAdapter.updateOne,
    /** Ignores the id of a person who has been deleted. */
    movePeople(state, { payload: positions }: PayloadAction<Pick<Person, "id" | "x" | "y">[]>) {
      const updates = positions.map(({ id, x, y }) => ({ id, changes: { x, y } }));
      peopleAdapter.updateMany(state, updates);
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
      .addCase(deleteNetwork, (state, { payload: networkId }) => {
        const personIds = findEntityIds<Person>(state, (person) => person.networkId === networkId);
        peopleAdapter.removeMany(state, personIds);
      }),
});

export const { updatePerson, movePeople } = peopleSlice.actions;
