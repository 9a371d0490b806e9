import { createEntityAdapter, createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { TypeDetails } from "@/lib/validation/relationshipTypeSchema";
import type { RelationshipType } from "@/types/entities";

import { addRecords, deleteCustomType, isContentChange } from "../actions";

const relationshipTypesAdapter = createEntityAdapter<RelationshipType>();

export const relationshipTypesSlice = createSlice({
  name: "relationshipTypes",
  initialState: relationshipTypesAdapter.getInitialState(),
  reducers: {
    updateRelationshipType(state, { payload }: PayloadAction<TypeDetails & { id: string }>) {
      const type = state.entities[payload.id];
      if (!type) return;
      type.colorHex = payload.colorHex;
      if (!type.builtIn) type.name = payload.name;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(addRecords, (state, { payload }) => {
        relationshipTypesAdapter.addMany(state, payload.relationshipTypes ?? []);
      })
      .addCase(deleteCustomType, relationshipTypesAdapter.removeOne)
      .addMatcher(isContentChange, (state, { payload: { addedTypes, removedTypes } }) => {
        relationshipTypesAdapter.addMany(state, addedTypes);
        relationshipTypesAdapter.removeMany(
          state,
          removedTypes.map(({ id }) => id),
        );
      }),
});

export const { updateRelationshipType } = relationshipTypesSlice.actions;
