import { getDistance } from "@/lib/graph/geometry";
import type { PersonDraft } from "@/types/entities";

import { createPeople } from "./personThunks";
import { selectNetwork } from "../selectors/networkSelectors";
import { selectNetworkPeople } from "../selectors/personSelectors";
import { requestFit } from "../slices/graphViewSlice";
import type { AppThunk } from "../store";

/** A node within this many screen points of the canvas centre is visible on the smallest phone. */
const VISIBLE_RADIUS = 130;
/** This many people, as the app places them, fit on screen with their names. */
const MAX_FITTED_PERSON_COUNT = 15;

/** Adds a person, and ensures that the Graph shows them: in a small network, with everyone else. */
export function createVisiblePerson(networkId: string, draft: PersonDraft): AppThunk {
  return (dispatch, getState) => {
    const [person] = dispatch(createPeople(networkId, [draft]));
    const viewport = selectNetwork(getState(), networkId)?.viewport;
    if (!viewport || getDistance(person, viewport) * viewport.zoom <= VISIBLE_RADIUS) return;

    const people = selectNetworkPeople(getState(), networkId);
    const fittedPeople = people.length <= MAX_FITTED_PERSON_COUNT ? people : [person];
    dispatch(requestFit(fittedPeople.map(({ id }) => id)));
  };
}
