import { createSlice, current, type PayloadAction } from "@reduxjs/toolkit";

import { matchesFilter } from "@/lib/analysis/connectionFilter";
import type { ConnectionFilter, GraphHighlight } from "@/types/graphView";

import { addRecords, deleteCustomType } from "../actions";

interface GraphViewState {
  filter: ConnectionFilter;
  highlight?: GraphHighlight;
  /** People whom the Graph brings into view once it has focus. */
  pendingFitPersonIds?: string[];
}

const initialState: GraphViewState = { filter: { typeIds: [], isStrongOnly: false } };

function removeFilterType(filter: ConnectionFilter, removedTypeId: string): void {
  filter.typeIds = filter.typeIds.filter((typeId) => typeId !== removedTypeId);
}

/** What the open Graph shows. It is not stored, and resets when the Graph closes. */
export const graphViewSlice = createSlice({
  name: "graphView",
  initialState,
  reducers: {
    toggleFilterType({ filter }, { payload: typeId }: PayloadAction<string>) {
      if (filter.typeIds.includes(typeId)) removeFilterType(filter, typeId);
      else filter.typeIds.push(typeId);
    },
    toggleStrongOnly({ filter }) {
      filter.isStrongOnly = !filter.isStrongOnly;
    },
    clearConnectionFilter(state) {
      state.filter = initialState.filter;
    },
    setHighlight(state, { payload }: PayloadAction<GraphHighlight>) {
      state.highlight = payload;
      // A filter could hide the highlighted connections.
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
    builder
      .addCase(deleteCustomType, ({ filter }, { payload }) => removeFilterType(filter, payload))
      // The filter must not hide a new connection, and the highlight must not dim a new person.
      .addCase(addRecords, (state, { payload: { people = [], connections = [] } }) => {
        const filter = current(state.filter);
        if (connections.some((connection) => !matchesFilter(connection, filter))) {
          state.filter = initialState.filter;
        }
        if (people.length > 0) state.highlight = undefined;
      }),
  selectors: {
    selectConnectionFilter: (state) => state.filter,
    selectHighlight: (state) => state.highlight,
    selectPendingFitPersonIds: (state) => state.pendingFitPersonIds,
  },
});

export const {
  toggleFilterType,
  toggleStrongOnly,
  clearConnectionFilter,
  setHighlight,
  clearHighlight,
  requestFit,
  clearFitRequest,
  resetGraphView,
} = graphViewSlice.actions;
export const { selectConnectionFilter, selectHighlight, selectPendingFitPersonIds } =
  graphViewSlice.selectors;
