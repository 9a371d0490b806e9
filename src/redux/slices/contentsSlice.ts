import { createSlice, current, freeze } from "@reduxjs/toolkit";

import { replaceConnectionType } from "@/lib/edits/connectionEdits";
import { removePeople } from "@/lib/edits/personEdits";
import { EMPTY_CONTENT, FALLBACK_TYPE_ID } from "@/lib/model/defaults";
import { splitByNetwork } from "@/lib/model/networkContent";
import type { NetworkContent } from "@/types/entities";

import {
  addRecords,
  deleteCustomType,
  deleteNetwork,
  deletePeople,
  isContentChange,
} from "../actions";

const initialState: Record<string, NetworkContent> = {};

/**
 * The people, connections and groups of each network, by its id. Each content is frozen before it is
 * assigned, because Immer would otherwise traverse all its records.
 */
export const contentsSlice = createSlice({
  name: "contents",
  initialState,
  reducers: {},
  extraReducers: (builder) =>
    builder
      .addCase(addRecords, (state, { payload }) => {
        const networkIds = (payload.networks ?? []).map(({ id }) => id);
        const contents = splitByNetwork({ ...EMPTY_CONTENT, ...payload }, networkIds);
        for (const networkId of networkIds) state[networkId] = freeze(contents[networkId]);
      })
      .addCase(deleteNetwork, (state, { payload: networkId }) => {
        delete state[networkId];
      })
      .addCase(deletePeople, (state, { payload: { networkId, personIds } }) => {
        state[networkId] = freeze(removePeople(current(state)[networkId], personIds));
      })
      .addCase(deleteCustomType, (state, { payload: typeId }) => {
        for (const [networkId, content] of Object.entries(current(state))) {
          state[networkId] = freeze(replaceConnectionType(content, typeId, FALLBACK_TYPE_ID));
        }
      })
      .addMatcher(isContentChange, (state, { payload: { networkId, content } }) => {
        state[networkId] = freeze(content);
      }),
});
