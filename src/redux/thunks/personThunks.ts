import { appendPeople, setMe, setPositions, updatePerson } from "@/lib/edits/personEdits";
import type { PersonPosition } from "@/lib/graph/arrangePeople";
import { addJitter, findFreePositions } from "@/lib/graph/placement";
import type { Person, PersonDraft } from "@/types/entities";
import type { Point } from "@/types/geometry";
import { formatInlineName } from "@/utils/nameList";

import { selectNetwork } from "../selectors/networkSelectors";
import { selectNetworkPeople } from "../selectors/personSelectors";
import { requestCameraMove } from "../slices/graphViewSlice";
import type { AppThunk } from "../store";
import { editNetwork } from "./editThunks";

/** This many people, as the app places them, fit on screen with their names. */
const MAX_FITTED_PERSON_COUNT = 15;

/**
 * Returns new records at the free positions nearest to `origin`, by default the viewport centre. It
 * does not add them to the network.
 */
export function buildPeople(
  networkId: string,
  drafts: PersonDraft[],
  origin?: Point,
): AppThunk<Person[]> {
  return (_dispatch, getState, { system }) => {
    const network = selectNetwork(getState(), networkId);
    if (!network) throw new Error(`networkId ${networkId} does not exist`);

    const positions = findFreePositions(
      selectNetworkPeople(getState(), networkId),
      addJitter(origin ?? network.viewport, Math.random),
      drafts.length,
    );
    const createdAt = new Date().toISOString();
    return drafts.map((draft, index) => ({
      ...draft,
      ...positions[index],
      id: system.createId(),
      networkId,
      createdAt,
      updatedAt: createdAt,
    }));
  };
}

/** Adds a person, and ensures that the Graph shows them: in a small network, with everyone else. */
export function createPerson(networkId: string, draft: PersonDraft): AppThunk<Person> {
  return (dispatch, getState) => {
    const [person] = dispatch(buildPeople(networkId, [draft]));
    const description = `add ${formatInlineName(person.name)}`;
    dispatch(
      editNetwork({
        networkId,
        description,
        updateContent: (content) => appendPeople(content, [person]),
      }),
    );

    const people = selectNetworkPeople(getState(), networkId);
    const positions = people.length <= MAX_FITTED_PERSON_COUNT ? people : [person];
    dispatch(
      requestCameraMove({ networkId, request: { kind: "fit", positions, unlessInView: person } }),
    );
    return person;
  };
}

export function editPerson(networkId: string, personId: string, draft: PersonDraft): AppThunk {
  return editNetwork({
    networkId,
    description: `edit ${formatInlineName(draft.name)}`,
    updateContent: (content) =>
      updatePerson(content, personId, { ...draft, updatedAt: new Date().toISOString() }),
  });
}

/** Does nothing when the person no longer exists. */
export function movePerson(networkId: string, position: PersonPosition): AppThunk {
  return (dispatch, getState) => {
    const person = selectNetworkPeople(getState(), networkId).find(({ id }) => id === position.id);
    if (!person) return;
    const description = `move ${formatInlineName(person.name)}`;
    dispatch(
      editNetwork({
        networkId,
        description,
        updateContent: (content) => setPositions(content, [position]),
      }),
    );
  };
}

/** Marks `person` as the owner of the phone, or removes the mark that they have. */
export function toggleMe(person: Person): AppThunk {
  return editNetwork({
    networkId: person.networkId,
    description: `${person.isMe ? "unmark" : "mark"} ${formatInlineName(person.name)} as you`,
    updateContent: (content) => setMe(content, person.isMe ? undefined : person.id),
  });
}
