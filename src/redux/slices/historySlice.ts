import { createSlice, isAnyOf, type PayloadAction } from "@reduxjs/toolkit";

import type { HistoryStep } from "@/types/history";

import {
  addRecords,
  applyEdit,
  applyRedo,
  applyUndo,
  deleteCustomType,
  deleteNetwork,
  deletePeople,
} from "../actions";
import { updateRelationshipType } from "./relationshipTypesSlice";

const MAX_STEP_COUNT = 50;

interface HistoryState {
  networkId?: string;
  /** In both stacks, the last step is the next one to apply. */
  undoSteps: HistoryStep[];
  redoSteps: HistoryStep[];
}

function createEmptyHistory(networkId?: string): HistoryState {
  return { networkId, undoSteps: [], redoSteps: [] };
}

/** The undoable edits of the open network. It is not stored. */
export const historySlice = createSlice({
  name: "history",
  initialState: createEmptyHistory(),
  reducers: {
    openNetwork: (state, { payload: networkId }: PayloadAction<string>) =>
      networkId === state.networkId ? state : createEmptyHistory(networkId),
  },
  extraReducers: (builder) =>
    builder
      .addCase(applyEdit, (state, { payload: { networkId, step } }) => {
        const isOpenNetwork = networkId === state.networkId;
        // The earlier steps hold whole contents, so undoing one would discard an edit without a step.
        if (!step) return isOpenNetwork ? createEmptyHistory(networkId) : state;
        const undoSteps = isOpenNetwork ? [...state.undoSteps, step] : [step];
        return { networkId, undoSteps: undoSteps.slice(-MAX_STEP_COUNT), redoSteps: [] };
      })
      .addCase(applyUndo, ({ undoSteps, redoSteps }, { payload: { removedTypes } }) => {
        const step = undoSteps.pop();
        if (step) redoSteps.push({ ...step, createdTypes: removedTypes });
      })
      .addCase(applyRedo, ({ undoSteps, redoSteps }) => {
        const step = redoSteps.pop();
        if (step) undoSteps.push(step);
      })
      // A new or renamed type could have the name of a type that Redo would add.
      .addMatcher(isAnyOf(addRecords, updateRelationshipType), (state) => {
        if (state.redoSteps.some((step) => step.createdTypes.length > 0)) state.redoSteps = [];
      })
      // These deletions are final, so no step may keep their records or photo files.
      .addMatcher(isAnyOf(deletePeople, deleteNetwork, deleteCustomType), (state) =>
        createEmptyHistory(state.networkId),
      ),
  selectors: {
    selectHistoryNetworkId: (state) => state.networkId,
    selectUndoStep: (state) => state.undoSteps.at(-1),
    selectRedoStep: (state) => state.redoSteps.at(-1),
    selectHasHistory: (state) => state.undoSteps.length + state.redoSteps.length > 0,
    selectHistoryPhotoPaths: (state) =>
      new Set([...state.undoSteps, ...state.redoSteps].flatMap((step) => step.photoPaths)),
  },
});

export const { openNetwork } = historySlice.actions;
export const {
  selectHistoryNetworkId,
  selectUndoStep,
  selectRedoStep,
  selectHasHistory,
  selectHistoryPhotoPaths,
} = historySlice.selectors;
