import type { Dataset } from "@/types/entities";
import type { PhotoStore } from "@/types/photos";
import { DamagedDatabaseError, type Repository } from "@/types/repository";

import { diagnoseError } from "./damage";
import type { ClosableDatabase, DatabaseFiles } from "./database";
import { hasSchema } from "./migrations";
import { createSqliteRepository } from "./sqliteRepository";

const DATABASE_NAME = "kithmap.db";
const REPLACEMENT_NAME = "kithmap-replacement.db";

async function writeReplacement(files: DatabaseFiles, dataset: Dataset): Promise<void> {
  await files.deleteDatabase(REPLACEMENT_NAME);
  const database = await files.openDatabase(REPLACEMENT_NAME);
  try {
    await createSqliteRepository(async () => database)
      .replaceDataset(dataset)
      .finally(() => database.closeAsync());
  } catch (error) {
    await files.deleteDatabase(REPLACEMENT_NAME);
    throw error;
  }
}

/** A replacement is committed once the old file is deleted. Until then it can be incomplete. */
async function applyOrDiscardReplacement(files: DatabaseFiles): Promise<void> {
  if (!files.hasDatabase(REPLACEMENT_NAME)) return;
  if (files.hasDatabase(DATABASE_NAME)) await files.deleteDatabase(REPLACEMENT_NAME);
  else await files.renameDatabase(REPLACEMENT_NAME, DATABASE_NAME);
}

/** Adds to the SQLite repository what concerns its file: detecting a lost one, and replacing it. */
export function createFileRepository(files: DatabaseFiles, photoStore: PhotoStore): Repository {
  // expo-sqlite counts the opens of a file, and deletes it only after as many closes.
  let database: ClosableDatabase | undefined;
  let repository = createSqliteRepository(openDatabase);

  async function openDatabase(): Promise<ClosableDatabase> {
    await applyOrDiscardReplacement(files);
    const openedDatabase = (database ??= await files.openDatabase(DATABASE_NAME));
    const isEmpty = !(await hasSchema(openedDatabase).catch(async (error: unknown) => {
      throw await diagnoseError(openedDatabase, error);
    }));
    // Photos rule out a first launch. The file stays empty, so later launches find the same.
    if (isEmpty && (await photoStore.listPhotos()).length > 0) {
      throw new DamagedDatabaseError(`${DATABASE_NAME} is missing or empty, but photos exist`);
    }
    return openedDatabase;
  }

  return {
    loadDataset: () => repository.loadDataset(),
    saveChanges: (changes) => repository.saveChanges(changes),
    eraseRemovedText: () => repository.eraseRemovedText(),
    async replaceDataset(dataset) {
      // The old file stays as it is until the new one is complete.
      await writeReplacement(files, dataset);
      await database?.closeAsync();
      database = undefined;
      repository = createSqliteRepository(openDatabase);
      await files.deleteDatabase(DATABASE_NAME);
      // A rejection would claim that nothing changed. The next operation repeats a failed rename.
      await applyOrDiscardReplacement(files).catch(() => {});
    },
  };
}
