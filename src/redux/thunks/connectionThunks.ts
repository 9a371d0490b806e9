import { getPairKey } from "@/lib/model/connections";
import { FALLBACK_TYPE_ID } from "@/lib/model/defaults";
import type { Connection, ConnectionDraft } from "@/types/entities";

import { addRecords } from "../actions";
import type { RootState } from "../rootReducer";
import { selectPersonConnections } from "../selectors/connectionSelectors";
import { selectPerson } from "../selectors/personSelectors";
import { selectRelationshipTypesById } from "../selectors/relationshipTypeSelectors";
import type { AppThunk } from "../store";

function hasValidEndpoints(state: RootState, { networkId, aId, bId }: Connection): boolean {
  return (
    aId !== bId &&
    selectPerson(state, aId)?.networkId === networkId &&
    selectPerson(state, bId)?.networkId === networkId
  );
}

/**
 * Adds the candidates that join two different, unconnected people of their network, and returns
 * them. A candidate whose type has been deleted gets the fallback type.
 */
export function insertConnections(candidates: Connection[]): AppThunk<Connection[]> {
  return (dispatch, getState) => {
    const state = getState();
    const typesById = selectRelationshipTypesById(state);
    const personIds = [...new Set(candidates.map((candidate) => candidate.aId))];
    const pairKeys = new Set(
      personIds.flatMap((personId) => selectPersonConnections(state, personId)).map(getPairKey),
    );

    const connections: Connection[] = [];
    for (const candidate of candidates) {
      const pairKey = getPairKey(candidate);
      if (pairKeys.has(pairKey) || !hasValidEndpoints(state, candidate)) continue;
      pairKeys.add(pairKey);
      const hasType = candidate.typeId in typesById;
      connections.push(hasType ? candidate : { ...candidate, typeId: FALLBACK_TYPE_ID });
    }
    dispatch(addRecords({ connections }));
    return connections;
  };
}

/** Returns the connections that were added. An already connected pair is left as it is. */
export function createConnections(
  networkId: string,
  drafts: ConnectionDraft[],
): AppThunk<Connection[]> {
  return (dispatch, _getState, { system }) => {
    const createdAt = new Date().toISOString();
    const candidates = drafts.map((draft) => ({
      ...draft,
      id: system.createId(),
      networkId,
      createdAt,
    }));
    return dispatch(insertConnections(candidates));
  };
}
