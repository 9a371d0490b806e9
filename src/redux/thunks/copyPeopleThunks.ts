import { computeRevealViewport, type CanvasFrame } from "@/lib/graph/fit";
import { ORIGIN } from "@/lib/graph/geometry";
import { convertSelection } from "@/lib/import/convertSelection";
import { placeCopies } from "@/lib/import/placeCopies";
import type { ImportPlan, ImportPreview, ImportResult } from "@/lib/import/types";
import type { TaskOptions } from "@/types/task";

import { selectNetworkContent } from "../selectors/networkSelectors";
import { selectNetworkPeople } from "../selectors/personSelectors";
import { selectRelationshipTypes } from "../selectors/relationshipTypeSelectors";
import { setViewport } from "../slices/networksSlice";
import type { AppThunk } from "../store";
import { previewSource } from "./importPreviewThunks";
import { commitPlan } from "./importThunks";

/** The target's Graph is closed, so its view is fitted to the free canvas of the smallest phone. */
const SMALLEST_FRAME: CanvasFrame = {
  size: { width: 320, height: 320 },
  topInset: 0,
  bottomInset: 0,
};

interface CopyRequest {
  sourceNetworkId: string;
  targetNetworkId: string;
  personIds: string[];
}

/** Compares the people to copy with the target network, by the duplicate rule of an import. */
export function previewCopy(
  { sourceNetworkId, targetNetworkId, personIds }: CopyRequest,
  options: TaskOptions,
): AppThunk<Promise<ImportPreview>> {
  return (dispatch, getState) => {
    const content = selectNetworkContent(getState(), sourceNetworkId);
    const source = convertSelection(content, personIds, selectRelationshipTypes(getState()));
    return dispatch(previewSource(targetNetworkId, source, options));
  };
}

/**
 * Adds independent copies, with their own photo files, to a network that is not open. The open
 * network's view and history stay as they are. When it rejects, nothing has changed.
 */
export function copyPeople(
  networkId: string,
  plan: ImportPlan,
  options: TaskOptions,
): AppThunk<Promise<ImportResult>> {
  return async (dispatch, getState) => {
    const positions = placeCopies(
      plan.people.map(({ position = ORIGIN }) => position),
      selectNetworkPeople(getState(), networkId),
    );
    const result = await dispatch(
      commitPlan({ networkId, plan, positions, description: undefined }, options),
    );
    if (positions.length > 0) {
      const people = selectNetworkPeople(getState(), networkId);
      dispatch(setViewport({ networkId, viewport: computeRevealViewport(people, SMALLEST_FRAME) }));
    }
    return result;
  };
}
