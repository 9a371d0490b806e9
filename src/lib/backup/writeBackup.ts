import { strToU8 } from "fflate";

import { replacePhotoPaths } from "@/lib/model/photoSet";
import type { Dataset } from "@/types/entities";
import type { PhotoStore } from "@/types/photos";
import type { TaskOptions } from "@/types/task";
import { throwIfCancelled } from "@/utils/cancellation";

import { countContents, listPhotoPaths } from "./contents";
import {
  CONNECTIONS_PATH,
  FORMAT_NAME,
  FORMAT_VERSION,
  MANIFEST_PATH,
  PEOPLE_PATH,
} from "./format";
import { encodeJsonLines } from "./json";
import { countSteps, createProgressTracker, STEPS_PER_PHOTO } from "./progressTracker";
import { createRecordParser, parseManifest } from "./validation";
import { createZipWriter } from "./zip/zipWriter";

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

/** Streams a backup with one photo in memory at a time. An unreadable photo is left out. */
export async function writeBackup(
  { dataset, createdAt, photoStore }: BackupSource,
  writeChunk: (chunk: Uint8Array) => void,
  options: TaskOptions = {},
): Promise<{ missingPhotoCount: number }> {
  const tracker = createProgressTracker(countSteps(countContents(dataset)), options);
  const zipWriter = createZipWriter(writeChunk, tracker);
  const manifest = parseManifest({
    ...dataset,
    format: FORMAT_NAME,
    version: FORMAT_VERSION,
    createdAt,
  });
  await zipWriter.addEntry(MANIFEST_PATH, strToU8(JSON.stringify(manifest, null, 2)));

  // Photos precede people, whose records must list only the photos that could be read.
  const photoPaths = listPhotoPaths(dataset.people);
  const entryPaths = new Map<string, string>();
  for (const photoPath of photoPaths) {
    const bytes = await photoStore.readPhoto(photoPath).catch(() => undefined);
    if (bytes) {
      const entryPath = `photos/${entryPaths.size + 1}.jpg`;
      entryPaths.set(photoPath, entryPath);
      await zipWriter.addEntry(entryPath, bytes);
    }
    await tracker.completeSteps(STEPS_PER_PHOTO);
  }

  const { parsePerson, parseConnection } = createRecordParser(manifest);
  const peopleBytes = await encodeJsonLines(
    dataset.people,
    (person) => parsePerson(replacePhotoPaths(person, entryPaths)),
    tracker,
  );
  await zipWriter.addEntry(PEOPLE_PATH, peopleBytes);
  const connectionBytes = await encodeJsonLines(dataset.connections, parseConnection, tracker);
  await zipWriter.addEntry(CONNECTIONS_PATH, connectionBytes);

  throwIfCancelled(options.signal);
  zipWriter.finishArchive();
  return { missingPhotoCount: photoPaths.length - entryPaths.size };
}
