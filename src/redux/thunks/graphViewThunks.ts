import type { GraphHighlight } from "@/types/graphView";

import { selectGraphEmphasis } from "../selectors/graphViewSelectors";
import { requestFit, setHighlight } from "../slices/graphViewSlice";
import type { AppThunk } from "../store";

/** Sets the highlight and asks the Graph to bring its people into view. */
export function showHighlight(networkId: string, highlight: GraphHighlight): AppThunk {
  return (dispatch, getState) => {
    dispatch(setHighlight(highlight));
    const emphasis = selectGraphEmphasis(getState(), networkId);
    if (!emphasis) return;
    dispatch(requestFit([...(emphasis.subgraph?.personIds ?? emphasis.ringedPersonIds)]));
  };
}
