import { freeze } from "@reduxjs/toolkit";

import { listRemovedPhotoPaths } from "@/lib/model/changeSet";
import type { NetworkContent, RelationshipType } from "@/types/entities";

import { applyEdit } from "../actions";
import type { RootState } from "../rootReducer";
import { selectNetwork, selectNetworkContent } from "../selectors/networkSelectors";
import type { AppThunk } from "../store";

/** One action of the user on the people, connections and groups of a network. */
export interface NetworkEdit {
  networkId: string;
  /** Completes "Undid: …". It is undefined only for an edit outside the open network. */
  description: string | undefined;
  /** Composes the functions of lib/edits, which keep the records valid. */
  updateContent: (content: NetworkContent) => NetworkContent;
  createdTypes?: RelationshipType[];
  /** Makes Undo return to the viewport that the network has stored now. */
  shouldRestoreView?: boolean;
}

/** Returns no action when the edit changes nothing. */
function createEditActions(state: RootState, edit: NetworkEdit) {
  const { networkId, description, updateContent, createdTypes = [], shouldRestoreView } = edit;
  const network = selectNetwork(state, networkId);
  if (!network) throw new Error(`networkId ${networkId} does not exist`);
  const before = selectNetworkContent(state, networkId);
  const after = freeze(updateContent(before));
  if (after === before) return [];

  const change = {
    networkId,
    previousContent: before,
    content: after,
    addedTypes: createdTypes,
    removedTypes: [],
  };
  if (description === undefined) return [applyEdit(change)];
  const photoPaths = [
    ...listRemovedPhotoPaths(before, after),
    ...listRemovedPhotoPaths(after, before),
  ];
  const previousViewport = shouldRestoreView ? network.viewport : undefined;
  const step = { description, before, after, createdTypes, photoPaths, previousViewport };
  return [applyEdit({ ...change, step })];
}

/** Applies `edit` as one step of the history. It is stored afterwards. */
export function editNetwork(edit: NetworkEdit): AppThunk {
  return (dispatch, getState) => {
    for (const action of createEditActions(getState(), edit)) dispatch(action);
  };
}

/**
 * Like editNetwork, but stores the edit first. When it rejects, nothing has changed. `updateContent`
 * runs again if the state changes during the write.
 */
export function commitEdit(edit: NetworkEdit): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { getPersistence }) =>
    getPersistence().commitActions((state) => createEditActions(state, edit));
}
