import type { GraphHighlight } from "@/types/graphView";

import { selectGraphEmphasis } from "../selectors/graphViewSelectors";
import { selectNetworkPeople } from "../selectors/personSelectors";
import { requestCameraMove, setHighlight } from "../slices/graphViewSlice";
import type { AppThunk } from "../store";

/** Asks the Graph to centre these people and zoom to them. */
export function fitPeople(networkId: string, personIds: ReadonlySet<string>): AppThunk {
  return (dispatch, getState) => {
    const positions = selectNetworkPeople(getState(), networkId).filter(({ id }) =>
      personIds.has(id),
    );
    dispatch(requestCameraMove({ networkId, request: { kind: "fit", positions } }));
  };
}

/** Sets the highlight and asks the Graph to bring its people into view. */
export function showHighlight(networkId: string, highlight: GraphHighlight): AppThunk {
  return (dispatch, getState) => {
    dispatch(setHighlight({ networkId, highlight }));
    const emphasis = selectGraphEmphasis(getState(), networkId);
    if (!emphasis) return;
    dispatch(
      fitPeople(networkId, emphasis.subgraph?.personIds ?? new Set(emphasis.ringedPersonIds)),
    );
  };
}
