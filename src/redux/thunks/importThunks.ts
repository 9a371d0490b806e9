import { appendConnections } from "@/lib/edits/connectionEdits";
import { appendPeople } from "@/lib/edits/personEdits";
import { storePhotos } from "@/lib/import/storePhotos";
import type {
  ConnectionCandidate,
  ImportPlan,
  ImportResult,
  PersonCandidate,
} from "@/lib/import/types";
import { DEFAULT_TYPE_ID } from "@/lib/model/defaults";
import { getNextOrder } from "@/lib/model/order";
import { findTypeByName, suggestTypeColor } from "@/lib/model/relationshipTypes";
import { typeDetailsSchema } from "@/lib/validation/relationshipTypeSchema";
import type { ConnectionDraft, PersonDraft, RelationshipType } from "@/types/entities";
import type { TaskOptions } from "@/types/task";

import { selectNetworkConnections } from "../selectors/connectionSelectors";
import { selectRelationshipTypes } from "../selectors/relationshipTypeSelectors";
import type { AppThunk } from "../store";
import { buildConnections } from "./connectionThunks";
import { editNetwork } from "./editThunks";
import { fitPeople } from "./graphViewThunks";
import { buildPeople } from "./personThunks";

/** Returns a new record for each named type that is missing. An existing type keeps its colour. */
function buildMissingTypes(
  connections: ConnectionCandidate[],
): AppThunk<{ typeIdsByName: Map<string, string>; createdTypes: RelationshipType[] }> {
  return (_dispatch, getState, { system }) => {
    const typeIdsByName = new Map<string, string>();
    const existingTypes = selectRelationshipTypes(getState());
    const types = [...existingTypes];
    for (const { typeName: name, typeColorHex } of connections) {
      if (name === undefined || typeIdsByName.has(name)) continue;
      let type = findTypeByName(types, name);
      if (!type) {
        const parsedColor = typeDetailsSchema.shape.colorHex.safeParse(typeColorHex);
        const colorHex = parsedColor.success ? parsedColor.data : suggestTypeColor(types);
        type = {
          id: system.createId(),
          name,
          colorHex,
          builtIn: false,
          order: getNextOrder(types),
        };
        types.push(type);
      }
      typeIdsByName.set(name, type.id);
    }
    return { typeIdsByName, createdTypes: types.slice(existingTypes.length) };
  };
}

function createPersonDraft(candidate: PersonCandidate, photoPath: string | undefined): PersonDraft {
  const { name, workplace, phone, address, notes, sourceContactId } = candidate;
  const photoUris = photoPath === undefined ? [] : [photoPath];
  return {
    name,
    workplace,
    phone,
    address,
    notes,
    sourceContactId,
    photoUris,
    mainPhotoIndex: 0,
    groupIds: [],
  };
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
  return (dispatch, getState) => {
    const drafts = plan.people.map((person) =>
      createPersonDraft(person, photoPathsById.get(person.id)),
    );
    const people = dispatch(buildPeople(networkId, drafts));
    const personIds = people.map(({ id }) => id);
    const createdIds = new Map(plan.people.map((person, index) => [person, personIds[index]]));

    const { typeIdsByName, createdTypes } = dispatch(buildMissingTypes(plan.connections));
    const connectionDrafts = createConnectionDrafts(plan.connections, createdIds, typeIdsByName);
    const candidates = dispatch(buildConnections(networkId, connectionDrafts));
    const previousCount = selectNetworkConnections(getState(), networkId).length;
    dispatch(
      editNetwork({
        networkId,
        description: "import",
        updateContent: (content) => appendConnections(appendPeople(content, people), candidates),
        createdTypes,
        shouldRestoreView: true,
      }),
    );
    const connections = selectNetworkConnections(getState(), networkId).slice(previousCount);

    const affectedPersonIds = new Set(personIds);
    for (const { aId, bId } of connections) affectedPersonIds.add(aId).add(bId);
    dispatch(fitPeople(networkId, affectedPersonIds));
    return {
      personIds,
      connectionIds: connections.map(({ id }) => id),
      typeIds: createdTypes.map(({ id }) => id),
    };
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
