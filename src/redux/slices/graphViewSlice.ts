import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { ConnectionFilter, GraphHighlight } from "@/types/graphView";

import { deleteCustomType } from "../actions";

interface GraphViewState {
  filter: ConnectionFilter;
  highlight?: GraphHighlight;
  /** People whom the Graph brings into view once it has focus. */
  pendingFitPersonIds?: string[];
}

const initialState: GraphViewState = { filter: { typeIds: [], isStrongOnly: false } };

/** What the open Graph shows. It is not stored, and resets when the Graph closes. */
export const graphViewSlice = createSlice({
  name: "graphView",
  initialState,
  reducers: {
    setConnectionFilter(state, { payload }: PayloadAction<ConnectionFilter>) {
      state.filter = payload;
    },
    clearConnectionFilter(state) {
      state.filter = initialState.filter;
    },
    setHighlight(state, { payload }: PayloadAction<GraphHighlight>) {
      state.highlight = payload;
      // A filter could hide the connections that the highlight points out.
      state.filter = initialState.filter;
    },
    clearHighlight(state) {
      state.highlight = undefined;
    },
    requestFit(state, { payload: personIds }: PayloadAction<string[]>) {
      state.pendingFitPersonIds = personIds;
    },
    clearFitRequest(state) {
      state.pendingFitPersonIds = undefined;
    },
    resetGraphView: () => initialState,
  },
  extraReducers: (builder) =>
    builder.addCase(deleteCustomType, ({ filter }, { payload: deletedTypeId }) => {
      filter.typeIds = filter.typeIds.filter((typeId) => typeId !== deletedTypeId);
    }),
  selectors: {
    selectConnectionFilter: (state) => state.filter,
    selectHighlight: (state) => state.highlight,
    selectPendingFitPersonIds: (state) => state.pendingFitPersonIds,
  },
});

export const {
  setConnectionFilter,
  clearConnectionFilter,
  setHighlight,
  clearHighlight,
  requestFit,
  clearFitRequest,
  resetGraphView,
} = graphViewSlice.actions;
export const { selectConnectionFilter, selectHighlight, selectPendingFitPersonIds } =
  graphViewSlice.selectors;
