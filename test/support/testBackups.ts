import { unzipSync, zipSync } from "fflate";

import { pickBackup } from "@/lib/backup/readBackup";
import { writeBackup } from "@/lib/backup/writeBackup";
import { restoreNetworks } from "@/redux/thunks/restoreThunks";

import { buildPickedFile } from "./testFiles";

const BACKUP_CREATED_AT = "2026-03-04T12:00:00.000Z";

/** By default a photo's content is its path, as in the in-memory photo store. */
export async function createBackupBytes(dataset, readPhoto = async (path) => Buffer.from(path)) {
  const chunks = [];
  const source = { dataset, createdAt: BACKUP_CREATED_AT, photoStore: { readPhoto } };
  await writeBackup(source, (chunk) => chunks.push(chunk));
  return Uint8Array.from(Buffer.concat(chunks));
}

/** Unzips `bytes`, and deflates the entries that `editEntries` returns into a new archive. */
export function rezipArchive(bytes, editEntries = (entries) => entries) {
  return zipSync(editEntries(unzipSync(bytes)));
}

export function replaceEntryText(bytes, path, pattern, replacement) {
  return rezipArchive(bytes, (entries) => {
    const text = Buffer.from(entries[path]).toString().replace(pattern, replacement);
    return { ...entries, [path]: Uint8Array.from(Buffer.from(text)) };
  });
}

/** Makes the file picker return `bytes` once, and returns the PickedFile. */
export function mockPickedBackup(services, bytes) {
  const file = buildPickedFile("backup.zip", bytes);
  services.files.pickFile.mockResolvedValueOnce(file);
  return file;
}

/** Restores the networks of `networkIds`, by default all, into a store of createTestStore. */
export async function restoreBytes({ services, dispatch }, bytes, { networkIds, signal } = {}) {
  mockPickedBackup(services, bytes);
  const backup = await pickBackup(services.files);
  const selectedIds = new Set(networkIds ?? backup.dataset.networks.map(({ id }) => id));
  return dispatch(restoreNetworks(backup, selectedIds, { signal }));
}

/** Replaces each id with its record's index, and each photo path with the photo's content. */
export async function normalizeDataset(dataset, photoStore) {
  const { networks, people, connections, groups, relationshipTypes, settings } = dataset;
  const findIndex = (records, id) => records.findIndex((record) => record.id === id);
  const readPhotoAsHex = async (path) =>
    Buffer.from(await photoStore.readPhoto(path)).toString("hex");
  return {
    settings,
    networks: networks.map(({ id, ...network }) => network),
    relationshipTypes: relationshipTypes.map(({ id, ...type }) => type),
    groups: groups.map(({ id, ...group }) => ({
      ...group,
      networkId: findIndex(networks, group.networkId),
    })),
    people: await Promise.all(
      people.map(async ({ id, sourceContactId, ...person }) => ({
        ...person,
        networkId: findIndex(networks, person.networkId),
        groupIds: person.groupIds.map((groupId) => findIndex(groups, groupId)),
        photoUris: await Promise.all(person.photoUris.map(readPhotoAsHex)),
      })),
    ),
    connections: connections.map(({ id, ...connection }) => ({
      ...connection,
      networkId: findIndex(networks, connection.networkId),
      aId: findIndex(people, connection.aId),
      bId: findIndex(people, connection.bId),
      fromPersonId: findIndex(people, connection.fromPersonId),
      typeId: findIndex(relationshipTypes, connection.typeId),
    })),
  };
}
