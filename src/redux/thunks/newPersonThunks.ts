import type { PersonDraft } from "@/types/entities";
import type { Point, Viewport } from "@/types/geometry";

import { createPeople } from "./personThunks";
import { selectNetwork } from "../selectors/networkSelectors";
import { clearHighlight, requestFit } from "../slices/graphViewSlice";
import type { AppThunk } from "../store";

/** A node within this many screen points of the canvas centre is visible on the smallest phone. */
const VISIBLE_RADIUS = 130;

function isNearCenter({ x, y }: Point, viewport: Viewport): boolean {
  return Math.hypot(x - viewport.x, y - viewport.y) * viewport.zoom <= VISIBLE_RADIUS;
}

/** Adds a person, and ensures that the Graph shows them on screen and undimmed. */
export function createVisiblePerson(networkId: string, draft: PersonDraft): AppThunk {
  return (dispatch, getState) => {
    const [person] = dispatch(createPeople(networkId, [draft]));
    const network = selectNetwork(getState(), networkId);
    dispatch(clearHighlight());
    if (network && !isNearCenter(person, network.viewport)) dispatch(requestFit([person.id]));
  };
}
