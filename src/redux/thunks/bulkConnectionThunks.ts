import { appendConnections } from "@/lib/edits/connectionEdits";
import { appendPeople } from "@/lib/edits/personEdits";
import type { ConnectionDetails, Person, PersonDetails, PersonPair } from "@/types/entities";
import { formatConnectionCount } from "@/utils/counts";

import { selectNetworkConnections } from "../selectors/connectionSelectors";
import { setLastUsedTypeId } from "../slices/sessionSlice";
import type { AppThunk } from "../store";
import { buildConnections } from "./connectionThunks";
import { editNetwork } from "./editThunks";
import { buildPeople } from "./personThunks";

/** A stored person, or a typed name that becomes a person when it is connected. */
export interface ConnectionCandidate extends PersonDetails {
  id: string;
  isNew?: boolean;
}

/** The records that one bulk connect created. */
export interface BulkConnectionResult {
  connectionCount: number;
  personCount: number;
}

/** Adds `newPeople` and the connections as one step. An already connected pair is left as it is. */
export function connectPairs(
  networkId: string,
  pairs: PersonPair[],
  details: ConnectionDetails,
  newPeople: Person[] = [],
): AppThunk<BulkConnectionResult> {
  return (dispatch, getState) => {
    const previousCount = selectNetworkConnections(getState(), networkId).length;
    const connections = dispatch(
      buildConnections(
        networkId,
        pairs.map((pair) => ({ ...pair, ...details })),
      ),
    );
    dispatch(
      editNetwork({
        networkId,
        description: `add ${formatConnectionCount(pairs.length)}`,
        updateContent: (content) =>
          appendConnections(appendPeople(content, newPeople), connections),
      }),
    );
    dispatch(setLastUsedTypeId(details.typeId));
    const connectionCount = selectNetworkConnections(getState(), networkId).length - previousCount;
    return { connectionCount, personCount: newPeople.length };
  };
}

/** Connects `person` to each of `targets`, after creating the new ones near `person`. */
export function connectPersonToMany(
  person: Person,
  targets: ConnectionCandidate[],
  details: ConnectionDetails,
): AppThunk<BulkConnectionResult> {
  return (dispatch) => {
    const drafts = targets
      .filter(({ isNew }) => isNew)
      .map(({ name }) => ({ name, photoUris: [], mainPhotoIndex: 0, groupIds: [] }));
    const newPeople = dispatch(buildPeople(person.networkId, drafts, person));
    const connectedPeople = [...targets.filter(({ isNew }) => !isNew), ...newPeople];
    const pairs = connectedPeople.map(({ id }) => ({ aId: person.id, bId: id }));
    return dispatch(connectPairs(person.networkId, pairs, details, newPeople));
  };
}
