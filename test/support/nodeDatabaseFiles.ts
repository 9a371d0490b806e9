import { existsSync, mkdtempSync, readdirSync, readFileSync, renameSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { createFileRepository } from "@/api/sqlite/fileRepository";

import { createInMemoryPhotoStore } from "./inMemoryPhotoStore";
import { openNodeDatabase } from "./nodeDatabase";

/** Gives each test of the calling file an empty directory of real database files. */
export function setUpDatabaseDirectory() {
  let directoryPath;
  const getPath = (name = "kithmap.db") => join(directoryPath, name);
  const listFileNames = () => readdirSync(directoryPath);

  beforeEach(() => {
    directoryPath = mkdtempSync(join(tmpdir(), "kithmap-"));
  });
  afterEach(() => rmSync(directoryPath, { recursive: true }));

  /** Each call stands for a launch of the app. */
  function openRepository({ photoStore = createInMemoryPhotoStore(), onStatement } = {}) {
    const files = {
      async openDatabase(name) {
        const database = openNodeDatabase(onStatement, getPath(name));
        await database.execAsync("PRAGMA synchronous = OFF").catch(() => {});
        return database;
      },
      hasDatabase: (name) => existsSync(getPath(name)),
      deleteDatabase: async (name) => rmSync(getPath(name), { force: true }),
      renameDatabase: async (name, newName) => renameSync(getPath(name), getPath(newName)),
    };
    return createFileRepository(files, photoStore);
  }

  function readAllFiles() {
    return listFileNames()
      .map((name) => readFileSync(getPath(name), "latin1"))
      .join("");
  }

  return { getPath, listFileNames, openRepository, readAllFiles };
}
