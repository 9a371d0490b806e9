// Each thunk is one step of the history, and returns a summary of what it added: "2 connections".
import { appendConnections, updateConnection } from "@/lib/edits/connectionEdits";
import { appendPeople } from "@/lib/edits/personEdits";
import { getPairKey } from "@/lib/model/connections";
import { createConnectionRole, RELATIVE_ROLES } from "@/lib/model/roles";
import type { ConnectionTarget } from "@/lib/people/resolveTypedName";
import { formatRoleCount } from "@/lib/people/roleTexts";
import type {
  Connection,
  ConnectionDetails,
  ConnectionDraft,
  NetworkContent,
  Person,
  PersonPair,
  RelativeRole,
} from "@/types/entities";
import { formatConnectionCount, formatPersonCount } from "@/utils/counts";

import { setLastUsedTypeId } from "../slices/sessionSlice";
import type { AppThunk } from "../store";
import { buildConnections } from "./connectionThunks";
import { editNetwork } from "./editThunks";
import { buildPeople } from "./personThunks";

/** Gives each connection of `content` that has no role the role of the candidate for its pair. */
function fillMissingRoles(content: NetworkContent, candidates: Connection[]): NetworkContent {
  const candidatesByPairKey = new Map(
    candidates.filter(({ role }) => role).map((candidate) => [getPairKey(candidate), candidate]),
  );
  if (candidatesByPairKey.size === 0) return content;
  return content.connections.reduce((result, connection) => {
    const candidate = candidatesByPairKey.get(getPairKey(connection));
    if (!candidate || connection.role) return result;
    const { role, fromPersonId } = candidate;
    return updateConnection(result, connection.id, { role, fromPersonId });
  }, content);
}

/** An already connected pair keeps its type, strength and label, and its role if it has one. */
function addConnections(
  networkId: string,
  drafts: ConnectionDraft[],
  newPeople: Person[],
  summary: string,
): AppThunk<string> {
  return (dispatch) => {
    const connections = dispatch(buildConnections(networkId, drafts));
    dispatch(
      editNetwork({
        networkId,
        description: `add ${summary}`,
        updateContent: (content) =>
          appendConnections(
            appendPeople(fillMissingRoles(content, connections), newPeople),
            connections,
          ),
      }),
    );
    return summary;
  };
}

/** Builds a record near `person` for each new target. `targetIds` covers all of `targets`. */
function buildTargets(
  person: Person,
  targets: ConnectionTarget[],
): AppThunk<{ newPeople: Person[]; targetIds: string[] }> {
  return (dispatch) => {
    const drafts = targets
      .filter(({ isNew }) => isNew)
      .map(({ name }) => ({ name, photoUris: [], mainPhotoIndex: 0, groupIds: [] }));
    const newPeople = dispatch(buildPeople(person.networkId, drafts, person));
    const targetIds = [...targets.filter(({ isNew }) => !isNew), ...newPeople].map(({ id }) => id);
    return { newPeople, targetIds };
  };
}

function createDrafts(
  personId: string,
  targetIds: string[],
  details: ConnectionDetails,
  relativeRole: RelativeRole | undefined,
): ConnectionDraft[] {
  return targetIds.map((targetId) => ({
    aId: personId,
    bId: targetId,
    ...details,
    ...createConnectionRole(relativeRole, targetId, personId),
  }));
}

export function connectPairs(
  networkId: string,
  pairs: PersonPair[],
  details: ConnectionDetails,
): AppThunk<string> {
  return (dispatch) => {
    dispatch(setLastUsedTypeId(details.typeId));
    const drafts = pairs.map((pair) => ({ ...pair, ...details }));
    return dispatch(addConnections(networkId, drafts, [], formatConnectionCount(pairs.length)));
  };
}

/** Connects `person` to each of `targets`, who become the `relativeRole` of `person`. */
export function connectPersonToMany(
  person: Person,
  targets: ConnectionTarget[],
  details: ConnectionDetails,
  relativeRole?: RelativeRole,
): AppThunk<string> {
  return (dispatch) => {
    dispatch(setLastUsedTypeId(details.typeId));
    const { newPeople, targetIds } = dispatch(buildTargets(person, targets));
    const drafts = createDrafts(person.id, targetIds, details, relativeRole);
    const countText = formatConnectionCount(drafts.length);
    const summary =
      newPeople.length > 0 ? `${formatPersonCount(newPeople.length)} and ${countText}` : countText;
    return dispatch(addConnections(person.networkId, drafts, newPeople, summary));
  };
}

function createRelativeDrafts(
  personId: string,
  targetIds: string[],
  relativeRole: RelativeRole,
): ConnectionDraft[] {
  const details = { typeId: RELATIVE_ROLES[relativeRole].typeId, strength: "strong" } as const;
  return createDrafts(personId, targetIds, details, relativeRole);
}

/** Makes each of `targets` the `relativeRole` of `person`, and a child of each of `coParents`. */
export function addRelatives(
  person: Person,
  targets: ConnectionTarget[],
  relativeRole: RelativeRole,
  coParents: Person[] = [],
): AppThunk<string> {
  return (dispatch) => {
    const { newPeople, targetIds } = dispatch(buildTargets(person, targets));
    const drafts = [
      ...createRelativeDrafts(person.id, targetIds, relativeRole),
      ...coParents.flatMap(({ id }) => createRelativeDrafts(id, targetIds, "child")),
    ];
    const summary = formatRoleCount(targets.length, relativeRole);
    return dispatch(addConnections(person.networkId, drafts, newPeople, summary));
  };
}
