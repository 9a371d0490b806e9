import { setPositions } from "@/lib/edits/personEdits";
import { arrangePeople, type PersonPosition } from "@/lib/graph/arrangePeople";
import type { TaskOptions } from "@/types/task";

import { selectNetworkContent } from "../selectors/networkSelectors";
import { selectNetworkPeople } from "../selectors/personSelectors";
import { requestCameraMove } from "../slices/graphViewSlice";
import type { AppThunk } from "../store";
import { editNetwork } from "./editThunks";

/** Resolves to undefined when an edit during the computation has outdated the result. */
export function computeNetworkLayout(
  networkId: string,
  options: TaskOptions,
): AppThunk<Promise<PersonPosition[] | undefined>> {
  return async (_dispatch, getState) => {
    const content = selectNetworkContent(getState(), networkId);
    const positions = await arrangePeople(content.people, content.connections, options);
    return selectNetworkContent(getState(), networkId) === content ? positions : undefined;
  };
}

/** The positions are stored at once and the Graph only depicts the move, so no animation can lose them. */
export function applyLayout(networkId: string, positions: PersonPosition[]): AppThunk {
  return (dispatch, getState) => {
    const previousPeople = selectNetworkPeople(getState(), networkId);
    dispatch(
      editNetwork({
        networkId,
        description: "Auto Layout",
        // The copy makes this a step even when nobody moves, because the view still changes.
        updateContent: (content) => ({ ...setPositions(content, positions) }),
        shouldRestoreView: true,
      }),
    );
    dispatch(requestCameraMove({ networkId, request: { kind: "transition", previousPeople } }));
  };
}
