import { Directory, File } from "expo-file-system";
import { deleteDatabaseAsync } from "expo-sqlite";

import { createFile } from "@test/mockFileSystem";

import { databaseFiles } from "./databaseFiles";

jest.mock("expo-sqlite", () => ({
  defaultDatabaseDirectory: "/data/files/SQLite",
  deleteDatabaseAsync: jest.fn(),
}));

const directory = new Directory("file:///data/files/SQLite");

beforeEach(() => deleteDatabaseAsync.mockClear());

test("renameDatabase moves the file within the directory of expo-sqlite", async () => {
  createFile(directory, "old.db", "rows");

  await databaseFiles.renameDatabase("old.db", "new.db");

  expect(await new File(directory, "new.db").text()).toBe("rows");
});

test("deleteDatabase goes through expo-sqlite, which also deletes the journal", async () => {
  createFile(directory, "existing.db", "rows");

  await databaseFiles.deleteDatabase("existing.db");

  expect(deleteDatabaseAsync).toHaveBeenCalledWith("existing.db");
});

test("deleteDatabase skips a missing file, for which expo-sqlite rejects", async () => {
  await databaseFiles.deleteDatabase("missing.db");

  expect(deleteDatabaseAsync).not.toHaveBeenCalled();
});
