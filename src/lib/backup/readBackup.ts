import { compareByOrder } from "@/lib/model/order";
import type { Dataset } from "@/types/entities";
import type { FileService, PickedFile } from "@/types/files";
import type { TaskOptions } from "@/types/task";
import { throwIfCancelled } from "@/utils/cancellation";
import { createStageOptions } from "@/utils/tasks";

import { findManifestEntry, indexEntries, requireEntry, type EntriesByPath } from "./archiveLayout";
import { BackupError } from "./backupError";
import { listPhotoPaths } from "./contents";
import { CONNECTIONS_PATH, PEOPLE_PATH } from "./format";
import { createJsonLinesDecoder, decodeJson } from "./json";
import { createRecordParser } from "./validation";
import { readZipEntry, streamZipEntry } from "./zip/readZipEntry";
import { listZipEntries, type ZipEntry } from "./zip/zipDirectory";

/** The validated records of a backup. Its photos stay in `file` until they are restored. */
export interface Backup {
  createdAt: string;
  dataset: Dataset;
  file: PickedFile;
  entriesByPath: EntriesByPath;
}

async function readRecords<Item>(
  file: PickedFile,
  entry: ZipEntry,
  parseRecord: (value: unknown) => Item,
  maxLineByteCount: number,
  options: TaskOptions,
): Promise<Item[]> {
  const records: Item[] = [];
  const decodeChunk = createJsonLinesDecoder(maxLineByteCount);
  try {
    await streamZipEntry(file, entry, options, (chunk, isFinal) => {
      for (const value of decodeChunk(chunk, isFinal)) records.push(parseRecord(value));
    });
    return records;
  } catch (error) {
    // Corruption also makes a record invalid, and only the entry's checksum tells the two apart.
    if (error instanceof BackupError && error.code !== "limitExceeded") {
      await streamZipEntry(file, entry, { signal: options.signal }, () => {});
    }
    throw error;
  }
}

export async function readBackup(file: PickedFile, options: TaskOptions = {}): Promise<Backup> {
  const entries = await listZipEntries(file, options.signal);
  const manifestEntry = findManifestEntry(entries);
  // The version is checked before the layout, which a newer format may have changed.
  const { manifest, parsePerson, parseConnection, maxLineByteCount } = createRecordParser(
    decodeJson(await readZipEntry(file, manifestEntry, options.signal)),
  );
  const entriesByPath = indexEntries(entries, manifestEntry);
  const peopleEntry = requireEntry(entriesByPath, PEOPLE_PATH);
  const connectionsEntry = requireEntry(entriesByPath, CONNECTIONS_PATH);
  const peopleEnd = peopleEntry.byteCount / (peopleEntry.byteCount + connectionsEntry.byteCount);

  const peopleOptions = createStageOptions(options, 0, peopleEnd);
  const people = await readRecords(file, peopleEntry, parsePerson, maxLineByteCount, peopleOptions);
  for (const path of listPhotoPaths(people)) requireEntry(entriesByPath, path);
  const connectionOptions = createStageOptions(options, peopleEnd, 1);
  const connections = await readRecords(
    file,
    connectionsEntry,
    parseConnection,
    maxLineByteCount,
    connectionOptions,
  );
  throwIfCancelled(options.signal);

  const dataset = {
    networks: manifest.networks.sort(compareByOrder),
    people,
    connections,
    groups: manifest.groups,
    relationshipTypes: manifest.relationshipTypes.sort(compareByOrder),
    settings: { ...manifest.settings, lastBackupAt: manifest.createdAt, isBackupCurrent: true },
  };
  return { createdAt: manifest.createdAt, dataset, file, entriesByPath };
}

/**
 * Shows the file picker and reads the chosen backup, whose `file` the caller must release.
 * Resolves to undefined when the user chose no file.
 */
export async function pickBackup(
  files: FileService,
  options: TaskOptions = {},
): Promise<Backup | undefined> {
  const file = await files.pickFile();
  if (!file) return undefined;
  try {
    return await readBackup(file, options);
  } catch (error) {
    await file.releaseFile();
    throw error;
  }
}

export function readBackupPhoto(
  { file, entriesByPath }: Backup,
  photoPath: string,
  signal?: AbortSignal,
): Promise<Uint8Array> {
  return readZipEntry(file, requireEntry(entriesByPath, photoPath), signal);
}
