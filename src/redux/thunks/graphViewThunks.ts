// PLACEHOLDER
import type { GraphHighlight } from "@/types/graphView";

import { setHighlight } from "../slices/graphViewSlice";
import type { AppThunk } from "../store";

/** Sets the highlight and asks the Graph to bring its people into view. */
export function showHighlight(_networkId: string, highlight: GraphHighlight): AppThunk {
  return (dispatch) => {
    dispatch(setHighlight(highlight));
  };
}
