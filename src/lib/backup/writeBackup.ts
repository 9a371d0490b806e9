import { replacePhotoPaths } from "@/lib/model/photoSet";
import type { Dataset } from "@/types/entities";
import type { PhotoStore } from "@/types/photos";
import type { TaskOptions } from "@/types/task";
import { splitIntoChunks } from "@/utils/collections";
import { forEachInSlices } from "@/utils/tasks";

import { countContents, listPhotoPaths } from "./contents";
import {
  CONNECTIONS_PATH,
  FORMAT_NAME,
  FORMAT_VERSION,
  MANIFEST_PATH,
  PEOPLE_PATH,
} from "./format";
import { encodeJsonLines } from "./json";
import { createStages } from "./stages";
import { createRecordParser } from "./validation";
import { createZipWriter } from "./zip/zipWriter";

const RECORDS_PER_CHUNK = 25;

interface BackupSource {
  dataset: Dataset;
  createdAt: string;
  photoStore: Pick<PhotoStore, "readPhoto">;
}

/** Returns a name with the local date, such as "Kithmap backup 2027-01-09.zip". */
export function formatBackupFileName(date: Date): string {
  const dateParts = [date.getFullYear(), date.getMonth() + 1, date.getDate()];
  return `Kithmap backup ${dateParts.map((part) => String(part).padStart(2, "0")).join("-")}.zip`;
}

/**
 * Streams a backup with one photo in memory at a time. An unreadable photo is left out. Each record
 * passes through Restore's parser, so no file is completed that Restore would refuse.
 */
export async function writeBackup(
  { dataset, createdAt, photoStore }: BackupSource,
  writeChunk: (chunk: Uint8Array) => void,
  options: TaskOptions = {},
): Promise<{ missingPhotoCount: number }> {
  const stages = createStages(countContents(dataset), options);
  const zipWriter = createZipWriter(writeChunk, options.signal);
  const versionFields = { format: FORMAT_NAME, version: FORMAT_VERSION };
  const parser = createRecordParser({ ...dataset, ...versionFields, createdAt });
  const manifestText = JSON.stringify({ ...versionFields, ...parser.manifest }, null, 2);
  await zipWriter.addEntry(MANIFEST_PATH, new TextEncoder().encode(manifestText));

  // Photos precede people, whose records must list only the photos that could be read.
  const photoPaths = listPhotoPaths(dataset.people);
  const entryPaths = new Map<string, string>();
  await forEachInSlices(photoPaths, stages.photos, async (photoPath) => {
    const bytes = await photoStore.readPhoto(photoPath).catch(() => undefined);
    if (!bytes) return;
    const entryPath = `photos/${entryPaths.size + 1}.jpg`;
    entryPaths.set(photoPath, entryPath);
    await zipWriter.addEntry(entryPath, bytes);
  });

  await zipWriter.addStreamedEntry(PEOPLE_PATH, (writeLines) =>
    forEachInSlices(splitIntoChunks(dataset.people, RECORDS_PER_CHUNK), stages.people, (people) => {
      const records = people.map((person) => replacePhotoPaths(person, entryPaths));
      writeLines(encodeJsonLines(records.map(parser.parsePerson)));
    }),
  );
  await zipWriter.addStreamedEntry(CONNECTIONS_PATH, (writeLines) =>
    forEachInSlices(
      splitIntoChunks(dataset.connections, RECORDS_PER_CHUNK),
      stages.connections,
      (connections) => writeLines(encodeJsonLines(connections.map(parser.parseConnection))),
    ),
  );

  await zipWriter.finishArchive();
  return { missingPhotoCount: photoPaths.length - entryPaths.size };
}
