import { storePhotos } from "@/lib/import/storePhotos";
import type {
  ConnectionCandidate,
  ImportPlan,
  ImportResult,
  PersonCandidate,
} from "@/lib/import/types";
import { DEFAULT_TYPE_ID } from "@/lib/model/defaults";
import { findTypeByName, suggestTypeColor } from "@/lib/model/relationshipTypes";
import { typeDetailsSchema } from "@/lib/validation/relationshipTypeSchema";
import type { ConnectionDraft, PersonDraft } from "@/types/entities";
import type { TaskOptions } from "@/types/task";

import { deleteCustomType, deletePeople } from "../actions";
import {
  selectRelationshipTypes,
  selectTypeUsageCount,
} from "../selectors/relationshipTypeSelectors";
import { deleteConnections } from "../slices/connectionsSlice";
import { requestFit } from "../slices/graphViewSlice";
import type { AppThunk } from "../store";
import { createConnections } from "./connectionThunks";
import { createPeople } from "./personThunks";
import { createRelationshipType } from "./relationshipTypeThunks";

/** Creates each named type that is missing. An existing type keeps its colour. */
function createMissingTypes(
  connections: ConnectionCandidate[],
): AppThunk<{ typeIdsByName: Map<string, string>; createdTypeIds: string[] }> {
  return (dispatch, getState) => {
    const typeIdsByName = new Map<string, string>();
    const createdTypeIds: string[] = [];
    for (const { typeName: name, typeColorHex } of connections) {
      if (name === undefined || typeIdsByName.has(name)) continue;
      const types = selectRelationshipTypes(getState());
      let type = findTypeByName(types, name);
      if (!type) {
        const parsedColor = typeDetailsSchema.shape.colorHex.safeParse(typeColorHex);
        const colorHex = parsedColor.success ? parsedColor.data : suggestTypeColor(types);
        type = dispatch(createRelationshipType({ name, colorHex }));
        createdTypeIds.push(type.id);
      }
      typeIdsByName.set(name, type.id);
    }
    return { typeIdsByName, createdTypeIds };
  };
}

function createPersonDraft(candidate: PersonCandidate, photoPath: string | undefined): PersonDraft {
  const { name, workplace, phone, address, notes, sourceContactId } = candidate;
  const photoUris = photoPath === undefined ? [] : [photoPath];
  return { name, workplace, phone, address, notes, sourceContactId, photoUris, mainPhotoIndex: 0 };
}

/** An endpoint is the person who was created for it, or else the existing person whom it matches. */
function createConnectionDrafts(
  candidates: ConnectionCandidate[],
  createdIdsByCandidate: Map<PersonCandidate, string>,
  typeIdsByName: Map<string, string>,
): ConnectionDraft[] {
  const getPersonId = (endpoint: PersonCandidate) =>
    createdIdsByCandidate.get(endpoint) ?? endpoint.existingPersonId;
  return candidates.flatMap(({ endpoints, typeName = "", strength, label }) => {
    const [aId, bId] = endpoints.map(getPersonId);
    if (aId === undefined || bId === undefined) return [];
    return { aId, bId, typeId: typeIdsByName.get(typeName) ?? DEFAULT_TYPE_ID, strength, label };
  });
}

/** Synchronous, so that the types, people and connections are rendered and saved together. */
function addPlannedRecords(
  networkId: string,
  plan: ImportPlan,
  photoPathsById: Map<string, string>,
): AppThunk<Omit<ImportResult, "warnings">> {
  return (dispatch) => {
    const drafts = plan.people.map((person) =>
      createPersonDraft(person, photoPathsById.get(person.id)),
    );
    const personIds = dispatch(createPeople(networkId, drafts)).map(({ id }) => id);
    const createdIds = new Map(plan.people.map((person, index) => [person, personIds[index]]));

    const { typeIdsByName, createdTypeIds } = dispatch(createMissingTypes(plan.connections));
    const connectionDrafts = createConnectionDrafts(plan.connections, createdIds, typeIdsByName);
    const connections = dispatch(createConnections(networkId, connectionDrafts));

    const affectedPersonIds = new Set(personIds);
    for (const { aId, bId } of connections) affectedPersonIds.add(aId).add(bId);
    dispatch(requestFit([...affectedPersonIds]));
    return { personIds, connectionIds: connections.map(({ id }) => id), typeIds: createdTypeIds };
  };
}

/** Stores the photos, then adds the records. A cancelled import changes nothing. */
export function runImport(
  networkId: string,
  plan: ImportPlan,
  options: TaskOptions,
): AppThunk<Promise<ImportResult>> {
  return async (dispatch, _getState, services) => {
    const { photoPathsById, warnings } = await storePhotos(plan.people, services, options);
    const recordIds = dispatch(addPlannedRecords(networkId, plan, photoPathsById));
    return { ...recordIds, warnings: [...plan.warnings, ...warnings] };
  };
}

/** Keeps an imported type that another connection has used since. */
export function undoImport({ personIds, connectionIds, typeIds }: ImportResult): AppThunk {
  return (dispatch, getState) => {
    dispatch(deleteConnections(connectionIds));
    dispatch(deletePeople(personIds));
    const unusedTypeIds = typeIds.filter((id) => selectTypeUsageCount(getState(), id) === 0);
    for (const typeId of unusedTypeIds) dispatch(deleteCustomType(typeId));
  };
}
