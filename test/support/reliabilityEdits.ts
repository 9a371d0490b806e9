import * as fc from "fast-check";

import { findTypeByName } from "@/lib/model/relationshipTypes";
import { personDetailsSchema } from "@/lib/validation/personSchema";
import { deleteNetwork, deletePeople } from "@/redux/actions";
import { selectDataset } from "@/redux/selectors/datasetSelectors";
import { selectMergePlan } from "@/redux/selectors/mergeSelectors";
import { deleteConnections, updateConnection } from "@/redux/slices/connectionsSlice";
import { reorderNetworks, setViewport, updateNetwork } from "@/redux/slices/networksSlice";
import { movePeople } from "@/redux/slices/peopleSlice";
import { updateRelationshipType } from "@/redux/slices/relationshipTypesSlice";
import { updateSettings } from "@/redux/slices/settingsSlice";
import { shareBackup } from "@/redux/thunks/backupThunks";
import { connectPersonToMany, undoBulkConnection } from "@/redux/thunks/bulkConnectionThunks";
import { createConnections, insertConnections } from "@/redux/thunks/connectionThunks";
import { copyPeople } from "@/redux/thunks/copyPeopleThunks";
import { previewContacts } from "@/redux/thunks/importPreviewThunks";
import { undoImport } from "@/redux/thunks/importThunks";
import { mergePeople } from "@/redux/thunks/mergeThunks";
import { createNetwork } from "@/redux/thunks/networkThunks";
import { createPeople, editPerson } from "@/redux/thunks/personThunks";
import {
  createRelationshipType,
  deleteRelationshipType,
} from "@/redux/thunks/relationshipTypeThunks";

import {
  connectionDetailsArbitrary,
  networkDetailsArbitrary,
  personDetailsArbitrary,
  pickItem,
  pointArbitrary,
  settingsArbitrary,
  typeDetailsArbitrary,
  viewportArbitrary,
} from "./arbitraries";
import { restoreBytes } from "./testBackups";
import { recordSharedFiles } from "./testFiles";
import { importNewPeople, previewFileContent } from "./testImports";

export class InjectedWriteError extends Error {}

const CONNECTION_LIST = "From,To,Type\nAna,Ivy,Choir\nIvy,Jon,Family";

async function importPreview({ dispatch, network, undoActions }, preview) {
  const result = await importNewPeople({ dispatch }, preview, { networkId: network.id });
  undoActions.push(undoImport(result));
}

const GLOBAL_EDITS = {
  createNetwork: ({ dispatch, values }) => dispatch(createNetwork(values.network)),
  reorderNetworks: ({ dispatch, networks }) =>
    dispatch(reorderNetworks(networks.map(({ id }) => id).reverse())),
  updateSettings: ({ dispatch, values }) => dispatch(updateSettings(values.settings)),
  createType({ dispatch, types, values }) {
    if (!findTypeByName(types, values.type.name)) dispatch(createRelationshipType(values.type));
  },
  updateType({ dispatch, types, type, values }) {
    if (findTypeByName(types, values.type.name)) return;
    dispatch(updateRelationshipType({ ...values.type, id: type.id }));
  },
  deleteType: ({ dispatch, types }) => dispatch(deleteRelationshipType(types.at(-1))),
  undoLastEdit({ dispatch, undoActions }) {
    if (undoActions.length > 0) dispatch(undoActions.pop());
  },
};

const NETWORK_EDITS = {
  updateNetwork({ dispatch, network, values }) {
    const changes = { ...values.network, showLabels: !network.showLabels };
    dispatch(updateNetwork({ id: network.id, changes }));
    dispatch(setViewport({ networkId: network.id, viewport: values.viewport }));
  },
  deleteNetwork: ({ dispatch, network }) => dispatch(deleteNetwork(network.id)),
  async createPerson({ dispatch, services, network, values }) {
    const photoUris = [await services.photoStore.importImage("file:///cache/new.jpg")];
    dispatch(createPeople(network.id, [{ ...values.person, photoUris, mainPhotoIndex: 0 }]));
  },
  movePeople({ dispatch, people, values, undoActions }) {
    dispatch(movePeople(people.map(({ id }) => ({ id, ...values.position }))));
    undoActions.push(movePeople(people));
  },
  async copyPeople({ dispatch, networks, network, people }) {
    const targetNetworkId = networks.find(({ id }) => id !== network.id)?.id;
    if (targetNetworkId === undefined) return;
    const personIds = people.map(({ id }) => id);
    await dispatch(copyPeople({ sourceNetworkId: network.id, targetNetworkId, personIds }));
  },
  async importContact(context) {
    const { dispatch, services, network, values } = context;
    services.contacts.listContacts.mockResolvedValue([
      { id: values.contactId, name: values.person.name },
    ]);
    services.contacts.getImageUri.mockResolvedValue("file:///cache/contact.jpg");
    await importPreview(context, await dispatch(previewContacts(network.id, {})));
  },
  async importConnectionList(context) {
    const networkId = context.network.id;
    await importPreview(context, await previewFileContent(context, CONNECTION_LIST, { networkId }));
  },
  async restoreNetwork({ dispatch, services, network }) {
    const sharedFiles = recordSharedFiles(services);
    await dispatch(shareBackup());
    try {
      await restoreBytes({ dispatch, services }, sharedFiles[0].bytes, {
        networkIds: [network.id],
      });
    } catch (error) {
      if (!(error instanceof InjectedWriteError)) throw error;
    }
  },
};

const PERSON_EDITS = {
  async editPerson({ dispatch, services, person, values }) {
    const newPath = await services.photoStore.importImage("file:///cache/replacement.jpg");
    const photoUris = [newPath, ...person.photoUris.slice(1)];
    dispatch(editPerson(person.id, { ...values.person, photoUris, mainPhotoIndex: 0 }));
  },
  deletePerson: ({ dispatch, person }) => dispatch(deletePeople([person.id])),
  connectPair({ dispatch, person, otherPerson, type, values }) {
    const draft = { ...values.connection, typeId: type.id, aId: person.id, bId: otherPerson.id };
    dispatch(createConnections(person.networkId, [draft]));
  },
  connectToMany({ dispatch, person, people, type, values, undoActions }) {
    const targets = [...people, { id: "new", name: values.person.name, isNew: true }];
    const details = { ...values.connection, typeId: type.id };
    undoActions.push(undoBulkConnection(dispatch(connectPersonToMany(person, targets, details))));
  },
  mergePeople({ dispatch, getState, person, otherPerson }) {
    const draft = selectMergePlan(getState(), person.id, otherPerson.id)?.draft;
    if (!draft) return;
    dispatch(
      mergePeople(person.id, otherPerson.id, { ...draft, ...personDetailsSchema.parse(draft) }),
    );
  },
};

const CONNECTION_EDITS = {
  updateConnection: ({ dispatch, connection, type, values }) =>
    dispatch(
      updateConnection({ id: connection.id, changes: { ...values.connection, typeId: type.id } }),
    ),
  deleteConnection({ dispatch, connection, undoActions }) {
    dispatch(deleteConnections([connection.id]));
    undoActions.push(insertConnections([connection]));
  },
};

export const editArbitrary = fc.record({
  name: fc.constantFrom(
    ...Object.keys({ ...GLOBAL_EDITS, ...NETWORK_EDITS, ...PERSON_EDITS, ...CONNECTION_EDITS }),
  ),
  targetIndices: fc.record({
    network: fc.nat(),
    person: fc.nat(),
    otherPerson: fc.nat(),
    connection: fc.nat(),
    type: fc.nat(),
  }),
  values: fc.record({
    network: networkDetailsArbitrary,
    viewport: viewportArbitrary,
    person: personDetailsArbitrary,
    position: pointArbitrary,
    connection: connectionDetailsArbitrary,
    type: typeDetailsArbitrary,
    settings: settingsArbitrary,
    contactId: fc.constantFrom("C1", "C2", "C3"),
  }),
});

function pickTargets(dataset, indices) {
  const network = pickItem(dataset.networks, indices.network);
  const people = dataset.people.filter(({ networkId }) => networkId === network.id);
  return {
    networks: dataset.networks,
    network,
    people,
    person: pickItem(people, indices.person),
    otherPerson: pickItem(people, indices.otherPerson),
    connection: pickItem(dataset.connections, indices.connection),
    types: dataset.relationshipTypes,
    type: pickItem(dataset.relationshipTypes, indices.type),
  };
}

/** Applies a value of `editArbitrary`. Does nothing when the state has no record to apply it to. */
export async function applyEdit(app, { name, targetIndices, values }) {
  const targets = pickTargets(selectDataset(app.getState()), targetIndices);
  const availableEdits = {
    ...GLOBAL_EDITS,
    ...(targets.network && NETWORK_EDITS),
    ...(targets.person && PERSON_EDITS),
    ...(targets.connection && CONNECTION_EDITS),
  };
  await availableEdits[name]?.({ ...app, ...targets, values });
}
