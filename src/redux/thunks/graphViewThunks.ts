import type { Person } from "@/types/entities";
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

/** A few members who are drawn in other groups must not keep the view at an overview. */
function narrowToRegion(
  memberIds: ReadonlySet<string>,
  groupId: string,
  people: Person[],
): ReadonlySet<string> {
  const drawnIds = people.filter(({ groupIds }) => groupIds[0] === groupId).map(({ id }) => id);
  return drawnIds.length >= memberIds.size / 2 ? new Set(drawnIds) : memberIds;
}

/** Sets the highlight and asks the Graph to bring its people into view. */
export function showHighlight(networkId: string, highlight: GraphHighlight): AppThunk {
  return (dispatch, getState) => {
    dispatch(setHighlight({ networkId, highlight }));
    const emphasis = selectGraphEmphasis(getState(), networkId);
    if (!emphasis) return;
    const personIds = emphasis.subgraph?.personIds ?? new Set(emphasis.selectedPersonIds);
    const people = selectNetworkPeople(getState(), networkId);
    const fittedIds =
      highlight.kind === "group" ? narrowToRegion(personIds, highlight.groupId, people) : personIds;
    dispatch(fitPeople(networkId, fittedIds));
  };
}
