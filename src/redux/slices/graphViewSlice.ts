import { createSlice, current, freeze, type PayloadAction } from "@reduxjs/toolkit";

import { matchesFilter } from "@/lib/analysis/connectionFilter";
import { diffEntities } from "@/lib/model/changeSet";
import type { CameraRequest, ConnectionFilter, GraphHighlight } from "@/types/graphView";

import { deleteCustomType, deleteNetwork, isContentChange } from "../actions";

interface GraphView {
  filter: ConnectionFilter;
  highlight?: GraphHighlight;
  /** The Graph carries it out once it has focus. */
  cameraRequest?: CameraRequest;
}

type GraphViews = Partial<Record<string, GraphView>>;
type NetworkAction<Payload = unknown> = PayloadAction<Payload & { networkId: string }>;

const NO_FILTER: ConnectionFilter = { typeIds: [], isStrongOnly: false };
const initialState: GraphViews = {};

function ensureView(views: GraphViews, networkId: string): GraphView {
  return (views[networkId] ??= { filter: NO_FILTER });
}

function removeFilterType(views: GraphViews, removedTypeId: string): void {
  for (const view of Object.values(views)) {
    if (view?.filter.typeIds.includes(removedTypeId)) {
      view.filter.typeIds = view.filter.typeIds.filter((typeId) => typeId !== removedTypeId);
    }
  }
}

/** What the Graph of each network shows, by network id. It is not stored. */
export const graphViewSlice = createSlice({
  name: "graphViews",
  initialState,
  reducers: {
    toggleFilterType(views, { payload: { networkId, typeId } }: NetworkAction<{ typeId: string }>) {
      const view = ensureView(views, networkId);
      const otherIds = view.filter.typeIds.filter((otherId) => otherId !== typeId);
      const typeIds = view.filter.typeIds.includes(typeId) ? otherIds : [...otherIds, typeId];
      view.filter = { ...view.filter, typeIds };
    },
    toggleStrongOnly(views, { payload: networkId }: PayloadAction<string>) {
      const view = ensureView(views, networkId);
      view.filter = { ...view.filter, isStrongOnly: !view.filter.isStrongOnly };
    },
    clearConnectionFilter(views, { payload: networkId }: PayloadAction<string>) {
      ensureView(views, networkId).filter = NO_FILTER;
    },
    setHighlight(views, { payload }: NetworkAction<{ highlight: GraphHighlight }>) {
      // A filter could hide the highlighted connections.
      Object.assign(ensureView(views, payload.networkId), {
        highlight: payload.highlight,
        filter: NO_FILTER,
      });
    },
    clearHighlight(views, { payload: networkId }: PayloadAction<string>) {
      ensureView(views, networkId).highlight = undefined;
    },
    requestCameraMove(views, { payload }: NetworkAction<{ request: CameraRequest }>) {
      ensureView(views, payload.networkId).cameraRequest = freeze(payload.request);
    },
    clearCameraRequest(views, { payload: networkId }: PayloadAction<string>) {
      ensureView(views, networkId).cameraRequest = undefined;
    },
    resetGraphView(views, { payload: networkId }: PayloadAction<string>) {
      delete views[networkId];
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(deleteNetwork, (views, { payload: networkId }) => {
        delete views[networkId];
      })
      .addCase(deleteCustomType, (views, { payload: typeId }) => removeFilterType(views, typeId))
      // The filter must not hide an edited connection, and the highlight must not dim a new person.
      .addMatcher(isContentChange, (views, { payload }) => {
        const { networkId, previousContent, content, removedTypes } = payload;
        for (const type of removedTypes) removeFilterType(views, type.id);
        const view = views[networkId];
        if (!view) return;
        const { filter } = current(view);
        const { upserted } = diffEntities(previousContent.connections, content.connections);
        if (upserted.some((connection) => !matchesFilter(connection, filter))) {
          view.filter = NO_FILTER;
        }
        if (content.people.length > previousContent.people.length) view.highlight = undefined;
      }),
  selectors: {
    selectConnectionFilter: (views, networkId: string) => views[networkId]?.filter ?? NO_FILTER,
    selectHighlight: (views, networkId: string) => views[networkId]?.highlight,
    selectCameraRequest: (views, networkId: string) => views[networkId]?.cameraRequest,
  },
});

export const {
  toggleFilterType,
  toggleStrongOnly,
  clearConnectionFilter,
  setHighlight,
  clearHighlight,
  requestCameraMove,
  clearCameraRequest,
  resetGraphView,
} = graphViewSlice.actions;
export const { selectConnectionFilter, selectHighlight, selectCameraRequest } =
  graphViewSlice.selectors;
