import { File } from "expo-file-system";
import { defaultDatabaseDirectory, deleteDatabaseAsync, openDatabaseAsync } from "expo-sqlite";

import type { DatabaseFiles } from "../sqlite/database";

function getDatabaseFile(name: string): File {
  // On both platforms the directory is a path, not a URI.
  return new File(`file://${defaultDatabaseDirectory}`, name);
}

export const databaseFiles: DatabaseFiles = {
  hasDatabase: (name) => getDatabaseFile(name).exists,
  openDatabase: (name) => openDatabaseAsync(name),
  async deleteDatabase(name) {
    if (getDatabaseFile(name).exists) await deleteDatabaseAsync(name);
  },
  renameDatabase: (name, newName) => getDatabaseFile(name).move(getDatabaseFile(newName)),
};
