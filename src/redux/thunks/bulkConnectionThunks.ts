import type { ConnectionDetails, Person, PersonDetails, PersonPair } from "@/types/entities";

import { deletePeople } from "../actions";
import { deleteConnections } from "../slices/connectionsSlice";
import { setLastUsedTypeId } from "../slices/sessionSlice";
import type { AppThunk } from "../store";
import { createConnections } from "./connectionThunks";
import { createPeople } from "./personThunks";

/** A stored person, or a typed name that becomes a person when it is connected. */
export interface ConnectionCandidate extends PersonDetails {
  id: string;
  isNew?: boolean;
}

/** The records that one bulk connect created. */
export interface BulkConnectionResult {
  connectionIds: string[];
  personIds: string[];
}

/** An already connected pair is left as it is. */
export function connectPairs(
  networkId: string,
  pairs: PersonPair[],
  details: ConnectionDetails,
): AppThunk<BulkConnectionResult> {
  return (dispatch) => {
    const drafts = pairs.map((pair) => ({ ...pair, ...details }));
    const connections = dispatch(createConnections(networkId, drafts));
    dispatch(setLastUsedTypeId(details.typeId));
    return { connectionIds: connections.map((connection) => connection.id), personIds: [] };
  };
}

/** Connects `person` to each of `targets`, after creating the new ones near `person`. */
export function connectPersonToMany(
  person: Person,
  targets: ConnectionCandidate[],
  details: ConnectionDetails,
): AppThunk<BulkConnectionResult> {
  return (dispatch) => {
    const existingIds = targets.filter(({ isNew }) => !isNew).map(({ id }) => id);
    const drafts = targets
      .filter(({ isNew }) => isNew)
      .map(({ name }) => ({ name, photoUris: [], mainPhotoIndex: 0 }));
    const personIds = dispatch(createPeople(person.networkId, drafts, person)).map(({ id }) => id);
    const pairs = [...existingIds, ...personIds].map((bId) => ({ aId: person.id, bId }));
    const { connectionIds } = dispatch(connectPairs(person.networkId, pairs, details));
    return { connectionIds, personIds };
  };
}

export function undoBulkConnection({ connectionIds, personIds }: BulkConnectionResult): AppThunk {
  return (dispatch) => {
    dispatch(deleteConnections(connectionIds));
    dispatch(deletePeople(personIds));
  };
}
