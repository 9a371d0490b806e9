import { addJitter, findFreePositions } from "@/lib/graph/placement";
import type { Person, PersonDraft } from "@/types/entities";
import type { Point } from "@/types/geometry";

import { addRecords } from "../actions";
import { selectNetwork } from "../selectors/networkSelectors";
import { selectNetworkPeople } from "../selectors/personSelectors";
import { updatePerson } from "../slices/peopleSlice";
import type { AppThunk } from "../store";

/** Adds people at the free positions nearest to `origin`, by default the viewport centre. */
export function createPeople(
  networkId: string,
  drafts: PersonDraft[],
  origin?: Point,
): AppThunk<Person[]> {
  return (dispatch, getState, { system }) => {
    const network = selectNetwork(getState(), networkId);
    if (!network) throw new Error(`networkId ${networkId} does not exist`);

    const positions = findFreePositions(
      selectNetworkPeople(getState(), networkId),
      addJitter(origin ?? network.viewport, Math.random),
      drafts.length,
    );
    const createdAt = new Date().toISOString();
    const people = drafts.map((draft, index) => ({
      ...draft,
      ...positions[index],
      id: system.createId(),
      networkId,
      createdAt,
      updatedAt: createdAt,
    }));
    dispatch(addRecords({ people }));
    return people;
  };
}

export function editPerson(personId: string, draft: PersonDraft): AppThunk {
  return (dispatch) => {
    const updatedAt = new Date().toISOString();
    dispatch(updatePerson({ id: personId, changes: { ...draft, updatedAt } }));
  };
}
