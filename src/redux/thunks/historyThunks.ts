import { listAffectedPeople } from "@/lib/edits/listAffectedPeople";
import type { RelationshipType } from "@/types/entities";
import type { CameraRequest } from "@/types/graphView";
import type { HistoryStep } from "@/types/history";

import { applyRedo, applyUndo } from "../actions";
import type { RootState } from "../rootReducer";
import {
  selectRelationshipTypes,
  selectTypeUsageCount,
} from "../selectors/relationshipTypeSelectors";
import { requestCameraMove } from "../slices/graphViewSlice";
import { selectHistoryNetworkId, selectRedoStep, selectUndoStep } from "../slices/historySlice";
import { setViewport } from "../slices/networksSlice";
import type { AppThunk } from "../store";

/** A type that another network has used since the step stays. */
function listRemovableTypes(
  state: RootState,
  { createdTypes, after }: HistoryStep,
): RelationshipType[] {
  return selectRelationshipTypes(state).filter(
    ({ id }) =>
      createdTypes.some((type) => type.id === id) &&
      selectTypeUsageCount(state, id) ===
        after.connections.filter(({ typeId }) => typeId === id).length,
  );
}

/** Returns the description of the step, or undefined when there is none. */
export function undoStep(): AppThunk<string | undefined> {
  return (dispatch, getState) => {
    const networkId = selectHistoryNetworkId(getState());
    const step = selectUndoStep(getState());
    if (networkId === undefined || !step) return undefined;

    const { before, after, previousViewport: viewport } = step;
    const removedTypes = listRemovableTypes(getState(), step);
    dispatch(
      applyUndo({
        networkId,
        previousContent: after,
        content: before,
        addedTypes: [],
        removedTypes,
      }),
    );
    // The snackbar can undo after the Graph has closed, when only the stored viewport remains.
    if (viewport) dispatch(setViewport({ networkId, viewport }));
    const request: CameraRequest = viewport
      ? { kind: "transition", previousPeople: after.people, viewport }
      : { kind: "reveal", positions: listAffectedPeople(after, before) };
    dispatch(requestCameraMove({ networkId, request }));
    return step.description;
  };
}

/** Returns the description of the step, or undefined when there is none. */
export function redoStep(): AppThunk<string | undefined> {
  return (dispatch, getState) => {
    const networkId = selectHistoryNetworkId(getState());
    const step = selectRedoStep(getState());
    if (networkId === undefined || !step) return undefined;

    const { before, after, createdTypes: addedTypes } = step;
    dispatch(
      applyRedo({
        networkId,
        previousContent: before,
        content: after,
        addedTypes,
        removedTypes: [],
      }),
    );
    const request: CameraRequest = step.previousViewport
      ? { kind: "transition", previousPeople: before.people }
      : { kind: "reveal", positions: listAffectedPeople(before, after) };
    dispatch(requestCameraMove({ networkId, request }));
    return step.description;
  };
}
