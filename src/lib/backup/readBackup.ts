import { compareByOrder } from "@/lib/model/order";
import type { Dataset } from "@/types/entities";
import type { PickedFile } from "@/types/files";
import type { TaskOptions } from "@/types/task";
import { throwIfCancelled } from "@/utils/cancellation";

import { findManifestEntry, indexEntries, requireEntry, type EntriesByPath } from "./archiveLayout";
import { listPhotoPaths } from "./contents";
import { CONNECTIONS_PATH, PEOPLE_PATH } from "./format";
import { decodeJson, decodeJsonLines } from "./json";
import { createProgressTracker, type ProgressTracker } from "./progressTracker";
import { createRecordParser, parseManifest } from "./validation";
import { readZipEntry } from "./zip/readZipEntry";
import { listZipEntries } from "./zip/zipDirectory";

/** The validated records of a backup. Its photos stay in `file` until they are restored. */
export interface Backup {
  createdAt: string;
  dataset: Dataset;
  file: PickedFile;
  entriesByPath: EntriesByPath;
}

async function openArchive(file: PickedFile, options: TaskOptions) {
  const entries = await listZipEntries(file);
  const manifestEntry = findManifestEntry(entries);
  // The total is unknown until the entries are indexed, so this tracker only yields.
  const manifestBytes = await readZipEntry(file, manifestEntry, createProgressTracker(0, options));
  // The version is checked before the layout, which a newer format may have changed.
  const manifest = parseManifest(decodeJson(manifestBytes));
  return { manifest, entriesByPath: indexEntries(entries, manifestEntry) };
}

export async function readBackup(file: PickedFile, options: TaskOptions = {}): Promise<Backup> {
  const { manifest, entriesByPath } = await openArchive(file, options);
  const peopleEntry = requireEntry(entriesByPath, PEOPLE_PATH);
  const connectionsEntry = requireEntry(entriesByPath, CONNECTIONS_PATH);
  const totalByteCount = peopleEntry.byteCount + connectionsEntry.byteCount;
  const tracker = createProgressTracker(totalByteCount, options);
  const { parsePerson, parseConnection } = createRecordParser(manifest);

  const peopleBytes = await readZipEntry(file, peopleEntry, tracker);
  const people = await decodeJsonLines(peopleBytes, parsePerson, tracker);
  for (const path of listPhotoPaths(people)) requireEntry(entriesByPath, path);
  const connectionBytes = await readZipEntry(file, connectionsEntry, tracker);
  const connections = await decodeJsonLines(connectionBytes, parseConnection, tracker);
  throwIfCancelled(options.signal);

  const dataset = {
    networks: manifest.networks.sort(compareByOrder),
    people,
    connections,
    relationshipTypes: manifest.relationshipTypes.sort(compareByOrder),
    settings: { ...manifest.settings, lastBackupAt: manifest.createdAt },
  };
  return { createdAt: manifest.createdAt, dataset, file, entriesByPath };
}

export function readBackupPhoto(
  { file, entriesByPath }: Backup,
  photoPath: string,
  tracker: ProgressTracker,
): Promise<Uint8Array> {
  return readZipEntry(file, requireEntry(entriesByPath, photoPath), tracker);
}
