import { MAX_PHOTO_COUNT } from "@/lib/model/limits";
import { findTypeByName } from "@/lib/model/relationshipTypes";
import { createConnectionRole } from "@/lib/model/roles";
import { personDetailsSchema } from "@/lib/validation/personSchema";
import { deleteNetwork, deletePeople } from "@/redux/actions";
import { selectMergePlan } from "@/redux/selectors/mergeSelectors";
import { openNetwork } from "@/redux/slices/historySlice";
import { reorderNetworks, setViewport, updateNetwork } from "@/redux/slices/networksSlice";
import { updateRelationshipType } from "@/redux/slices/relationshipTypesSlice";
import { updateSettings } from "@/redux/slices/settingsSlice";
import { createBackup } from "@/redux/thunks/backupThunks";
import { connectPersonToMany } from "@/redux/thunks/bulkConnectionThunks";
import { deleteConnection, saveConnection } from "@/redux/thunks/connectionThunks";
import { changeMembers, createGroups, deleteGroup, editGroup } from "@/redux/thunks/groupThunks";
import { redoStep, undoStep } from "@/redux/thunks/historyThunks";
import { previewContacts } from "@/redux/thunks/importPreviewThunks";
import { applyLayout } from "@/redux/thunks/layoutThunks";
import { mergePeople } from "@/redux/thunks/mergeThunks";
import { createNetwork } from "@/redux/thunks/networkThunks";
import { createPerson, editPerson, movePerson, toggleMe } from "@/redux/thunks/personThunks";
import {
  createRelationshipType,
  deleteRelationshipType,
} from "@/redux/thunks/relationshipTypeThunks";

import { restoreBytes } from "./testBackups";
import { recordSharedFiles } from "./testFiles";
import { copyNewPeople, importNewPeople, previewFileContent } from "./testImports";

export class InjectedWriteError extends Error {}

const CONNECTION_LIST = "From,To,Type\nAna,Ivy,Choir\nIvy,Jon,Family";

/** An edit that is stored before it is applied rejects when its write fails. */
async function ignoreWriteError(pendingEdit) {
  try {
    await pendingEdit;
  } catch (error) {
    if (!(error instanceof InjectedWriteError)) throw error;
  }
}

function importPreview({ dispatch, network }, preview) {
  return ignoreWriteError(importNewPeople({ dispatch }, preview, { networkId: network.id }));
}

// Each key lists the edits that need that kind of record, or "app" for none.

/** The edits that are steps of the history, and Undo and Redo. */
export const UNDOABLE_EDITS = {
  app: {
    undo: ({ dispatch }) => dispatch(undoStep()),
    undoTwice({ dispatch }) {
      dispatch(undoStep());
      dispatch(undoStep());
    },
    redo: ({ dispatch }) => dispatch(redoStep()),
  },
  network: {
    async createPerson({ dispatch, services, network, values }) {
      const photoUris = [await services.photoStore.importImage("file:///cache/new.jpg")];
      dispatch(
        createPerson(network.id, { ...values.person, photoUris, mainPhotoIndex: 0, groupIds: [] }),
      );
    },
    applyLayout: ({ dispatch, network, people, values }) =>
      dispatch(
        applyLayout(
          network.id,
          people.map(({ id }) => ({ id, ...values.position })),
        ),
      ),
    createGroup: ({ dispatch, network, people, values }) =>
      dispatch(
        createGroups(network.id, [
          { name: values.type.name, personIds: people.map(({ id }) => id) },
        ]),
      ),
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
      await importPreview(
        context,
        await previewFileContent(context, CONNECTION_LIST, { networkId }),
      );
    },
  },
  person: {
    async editPerson({ dispatch, services, person, values }) {
      const newPath = await services.photoStore.importImage("file:///cache/replacement.jpg");
      const photoUris = [newPath, ...person.photoUris.slice(1)];
      dispatch(
        editPerson(person.networkId, person.id, { ...values.person, photoUris, mainPhotoIndex: 0 }),
      );
    },
    movePerson: ({ dispatch, person, values }) =>
      dispatch(movePerson(person.networkId, { id: person.id, ...values.position })),
    toggleMe: ({ dispatch, person }) => dispatch(toggleMe(person)),
    saveConnection({ dispatch, person, otherPerson, type, values }) {
      if (person === otherPerson) return;
      const role = createConnectionRole(values.relativeRole, person.id, otherPerson.id);
      const draft = {
        ...values.connection,
        ...role,
        typeId: type.id,
        aId: person.id,
        bId: otherPerson.id,
      };
      dispatch(saveConnection(person.networkId, draft));
    },
    connectToMany({ dispatch, person, people, type, values }) {
      const otherPeople = people.filter((otherPerson) => otherPerson !== person);
      const targets = [...otherPeople, { id: "new", name: values.person.name, isNew: true }];
      const details = { ...values.connection, typeId: type.id };
      dispatch(connectPersonToMany(person, targets, details, values.relativeRole));
    },
    mergePeople({ dispatch, getState, person: { id, networkId }, otherPerson }) {
      const draft = selectMergePlan(getState(), networkId, id, otherPerson.id)?.draft;
      if (!draft) return;
      dispatch(
        mergePeople(networkId, id, otherPerson.id, {
          ...draft,
          ...personDetailsSchema.parse(draft),
          photoUris: draft.photoUris.slice(0, MAX_PHOTO_COUNT),
        }),
      );
    },
  },
  connection: {
    deleteConnection: ({ dispatch, connection }) => dispatch(deleteConnection(connection)),
  },
  group: {
    recolorGroup: ({ dispatch, group, values }) =>
      dispatch(editGroup(group, { name: group.name, colorHex: values.type.colorHex })),
    changeMembers: ({ dispatch, group, person, otherPerson }) =>
      dispatch(changeMembers(group, [person?.id], [otherPerson?.id])),
    deleteGroup: ({ dispatch, group }) => dispatch(deleteGroup(group)),
  },
};

export const FINAL_EDITS = {
  app: {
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
  },
  network: {
    openNetwork: ({ dispatch, network }) => dispatch(openNetwork(network.id)),
    updateNetwork({ dispatch, network, values }) {
      const changes = { ...values.network, showLabels: !network.showLabels };
      dispatch(updateNetwork({ id: network.id, changes }));
      dispatch(setViewport({ networkId: network.id, viewport: values.viewport }));
    },
    deleteNetwork: ({ dispatch, network }) => dispatch(deleteNetwork(network.id)),
    async copyPeople({ dispatch, networks, network, people }) {
      const targetNetworkId = networks.find(({ id }) => id !== network.id)?.id;
      if (targetNetworkId === undefined) return;
      const personIds = people.map(({ id }) => id);
      await ignoreWriteError(
        copyNewPeople({ dispatch }, { sourceNetworkId: network.id, targetNetworkId, personIds }),
      );
    },
    async restoreNetwork({ dispatch, services, network }) {
      const sharedFiles = recordSharedFiles(services);
      await dispatch(createBackup("shareSheet"));
      await ignoreWriteError(
        restoreBytes({ dispatch, services }, sharedFiles[0].bytes, { networkIds: [network.id] }),
      );
    },
  },
  person: {
    deletePerson: ({ dispatch, person }) =>
      dispatch(deletePeople({ networkId: person.networkId, personIds: [person.id] })),
  },
};
