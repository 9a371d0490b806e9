import { getDistance } from "@/lib/graph/geometry";
import type { PersonDraft } from "@/types/entities";

import { createPeople } from "./personThunks";
import { selectNetwork } from "../selectors/networkSelectors";
import { selectNetworkPeople } from "../selectors/personSelectors";
import { requestFit } from "../slices/graphViewSlice";
import type { AppThunk } from "../store";

/** A node within this many screen points of the canvas centre is visible on the smallest phone. */
const VISIBLE_RADIUS = 130;
/** The nodes within this many world units of one point fit on screen with their names. */
const NEIGHBORHOOD_RADIUS = 280;

/**
 * Adds a person, and ensures that the Graph shows them. The people around the viewport centre stay
 * in view, so that the centre does not drift outwards with each addition.
 */
export function createVisiblePerson(networkId: string, draft: PersonDraft): AppThunk {
  return (dispatch, getState) => {
    const [person] = dispatch(createPeople(networkId, [draft]));
    const viewport = selectNetwork(getState(), networkId)?.viewport;
    if (!viewport || getDistance(person, viewport) * viewport.zoom <= VISIBLE_RADIUS) return;

    const neighborhoodIds = selectNetworkPeople(getState(), networkId)
      .filter((neighbor) => getDistance(neighbor, viewport) <= NEIGHBORHOOD_RADIUS)
      .map(({ id }) => id);
    dispatch(requestFit(neighborhoodIds.includes(person.id) ? neighborhoodIds : [person.id]));
  };
}
