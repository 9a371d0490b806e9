import { convertContacts } from "@/lib/import/convertContacts";
import { createPreview } from "@/lib/import/createPreview";
import { checkFileSize } from "@/lib/import/limits";
import { parseImportFile } from "@/lib/import/parseImportFile";
import { storePhotos } from "@/lib/import/storePhotos";
import type {
  ConnectionCandidate,
  ImportPlan,
  ImportPreview,
  ImportResult,
  ImportSource,
  PersonCandidate,
} from "@/lib/import/types";
import { DEFAULT_TYPE_ID } from "@/lib/model/defaults";
import { findTypeByName, suggestTypeColor } from "@/lib/model/relationshipTypes";
import { typeDetailsSchema } from "@/lib/validation/relationshipTypeSchema";
import type { PersonDraft } from "@/types/entities";
import type { PickedFile } from "@/types/services";
import type { TaskOptions } from "@/types/task";
import { throwIfCancelled } from "@/utils/scheduler";
import { createStageOptions } from "@/utils/tasks";

import { deleteCustomType, deletePeople } from "../actions";
import { selectNetworkConnections } from "../selectors/connectionSelectors";
import { selectNetworkPeople } from "../selectors/personSelectors";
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

export function previewSource(
  networkId: string,
  source: ImportSource,
  options: TaskOptions,
): AppThunk<Promise<ImportPreview>> {
  return (_dispatch, getState) => {
    const people = selectNetworkPeople(getState(), networkId);
    const connections = selectNetworkConnections(getState(), networkId);
    return createPreview(source, { people, connections }, options);
  };
}

export function previewContacts(
  networkId: string,
  options: TaskOptions,
): AppThunk<Promise<ImportPreview>> {
  return async (dispatch, _getState, { contacts }) => {
    const source = convertContacts(await contacts.listContacts());
    return dispatch(previewSource(networkId, source, options));
  };
}

async function readAndReleaseFile(file: PickedFile): Promise<Uint8Array> {
  try {
    checkFileSize(file.byteCount);
    return await file.readBytes(0, file.byteCount);
  } finally {
    await file.releaseFile();
  }
}

export function previewFile(
  networkId: string,
  file: PickedFile,
  options: TaskOptions,
): AppThunk<Promise<ImportPreview>> {
  return async (dispatch) => {
    const bytes = await readAndReleaseFile(file);
    throwIfCancelled(options.signal);
    const source = await parseImportFile(bytes, createStageOptions(options, 0, 0.8));
    return dispatch(previewSource(networkId, source, createStageOptions(options, 0.8, 1)));
  };
}

/** Creates each named type that is missing. An existing type keeps its colour. */
function createMissingTypes(
  connections: ConnectionCandidate[],
): AppThunk<{ typeIdsByName: Map<string | undefined, string>; createdTypeIds: string[] }> {
  return (dispatch, getState) => {
    const typeIdsByName = new Map<string | undefined, string>();
    const createdTypeIds: string[] = [];
    for (const { typeName: name, typeColorHex } of connections) {
      if (name === undefined || typeIdsByName.has(name)) continue;
      const types = selectRelationshipTypes(getState());
      let type = findTypeByName(types, name);
      if (!type) {
        const colorHex =
          typeDetailsSchema.shape.colorHex.safeParse(typeColorHex).data ?? suggestTypeColor(types);
        type = dispatch(createRelationshipType({ name, colorHex }));
        createdTypeIds.push(type.id);
      }
      typeIdsByName.set(name, type.id);
    }
    return { typeIdsByName, createdTypeIds };
  };
}

function createDraft(candidate: PersonCandidate, photoPath: string | undefined): PersonDraft {
  const { name, workplace, phone, address, notes, sourceContactId } = candidate;
  const photoUris = photoPath === undefined ? [] : [photoPath];
  return { name, workplace, phone, address, notes, sourceContactId, photoUris, mainPhotoIndex: 0 };
}

/** Synchronous, so that the types, people and connections are rendered and saved together. */
function addPlannedRecords(
  networkId: string,
  plan: ImportPlan,
  photoPathsById: Map<string, string>,
): AppThunk<Omit<ImportResult, "warnings">> {
  return (dispatch) => {
    const drafts = plan.people.map((person) => createDraft(person, photoPathsById.get(person.id)));
    const personIds = dispatch(createPeople(networkId, drafts)).map(({ id }) => id);
    const createdIds = new Map(plan.people.map((person, index) => [person, personIds[index]]));
    const { typeIdsByName, createdTypeIds } = dispatch(createMissingTypes(plan.connections));

    const affectedPersonIds = new Set(personIds);
    const connectionDrafts = plan.connections.flatMap(
      ({ endpoints, typeName, strength, label }) => {
        const [aId, bId] = endpoints.map(
          (person) => createdIds.get(person) ?? person.existingPersonId,
        );
        if (aId === undefined || bId === undefined) return [];
        affectedPersonIds.add(aId).add(bId);
        return {
          aId,
          bId,
          typeId: typeIdsByName.get(typeName) ?? DEFAULT_TYPE_ID,
          strength,
          label,
        };
      },
    );
    const connections = dispatch(createConnections(networkId, connectionDrafts));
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
