import {
  copyFileSync,
  readFileSync,
  renameSync,
  rmSync,
  truncateSync,
  writeFileSync,
} from "node:fs";

import { FIRST_LAUNCH_DATASET } from "@/lib/model/defaults";
import { DamagedDatabaseError } from "@/types/repository";
import { classifyStorageError } from "@/utils/storageErrors";
import { buildConnection, buildDataset, buildGroup, buildPerson } from "@test/factories";
import { createInMemoryPhotoStore } from "@test/inMemoryPhotoStore";
import { openNodeDatabase } from "@test/nodeDatabase";
import { setUpDatabaseDirectory } from "@test/nodeDatabaseFiles";

import { createSqliteRepository } from "./sqliteRepository";
import { createUpsertChangeSet } from "../../../dev/upsertChangeSet";

const PAGE_SIZE = 4096;
const WRITE_VERSION_OFFSET = 18;
const DATASET = buildDataset({
  people: [buildPerson("Ana", { photoUris: ["photos/1.jpg"] }), buildPerson("Ben")],
  connections: [buildConnection("ana", "ben")],
});
const NEW_PERSON_CHANGES = createUpsertChangeSet({
  people: [buildPerson("Zoe", { notes: "z".repeat(10 * PAGE_SIZE) })],
  connections: [buildConnection("ana", "zoe")],
});
const REPLACEMENT_NAME = "kithmap-replacement.db";
const REPLACEMENT = buildDataset({ people: [buildPerson("Kim")] });

const { getPath, listFileNames, openRepository } = setUpDatabaseDirectory();
const photoStore = createInMemoryPhotoStore(["photos/1.jpg"]);

function editFile(editBytes) {
  const bytes = readFileSync(getPath());
  editBytes(bytes);
  writeFileSync(getPath(), bytes);
}

async function overwriteRootPage(name) {
  const database = openNodeDatabase(undefined, getPath());
  const statement = "SELECT rootpage FROM sqlite_master WHERE name = ?";
  const [{ rootpage }] = await database.getAllAsync(statement, [name]);
  await database.closeAsync();
  editFile((bytes) => bytes.fill(0xab, (rootpage - 1) * PAGE_SIZE, rootpage * PAGE_SIZE));
}

const runSql = (source) => openNodeDatabase(undefined, getPath()).execAsync(source);
const readLoadError = () =>
  openRepository({ photoStore })
    .loadDataset()
    .catch((error) => error);

beforeEach(() => openRepository().replaceDataset(DATASET));

test("a missing file without photos is a first launch", async () => {
  rmSync(getPath());

  expect(await openRepository().loadDataset()).toEqual(FIRST_LAUNCH_DATASET);
});

describe.each([
  ["a missing file", () => rmSync(getPath())],
  ["a zero-length file", () => truncateSync(getPath(), 0)],
  ["a truncated file", () => truncateSync(getPath(), 3 * PAGE_SIZE)],
  ["an overwritten header", () => editFile((bytes) => bytes.fill(0xab, 0, 100))],
  ["an overwritten table", () => overwriteRootPage("people")],
  ["an overwritten index that no read uses", () => overwriteRootPage("connectionsByPersonA")],
  ["a lost settings row", () => runSql("DELETE FROM settings")],
  ["a lost person", () => runSql("DELETE FROM people WHERE id = 'ben'")],
  ["a corrupt list of photos", () => runSql("UPDATE people SET photoUris = '['")],
])("%s", (_description, damageFile) => {
  beforeEach(async () => void (await damageFile()));

  test("is reported as damage on every launch", async () => {
    const errors = [await readLoadError(), await readLoadError()];

    expect(errors.map(classifyStorageError)).toEqual(["damaged", "damaged"]);
  });

  test("can be replaced", async () => {
    const repository = openRepository({ photoStore });
    await Promise.allSettled([repository.loadDataset()]);

    await repository.replaceDataset(REPLACEMENT);

    expect(await repository.loadDataset()).toEqual(REPLACEMENT);
  });
});

test.each([
  "connectionsByPersonA",
  "connectionsByPersonB",
  "sqlite_autoindex_people_1",
  "sqlite_autoindex_connections_1",
])("the error holds every record when only the index %s is damaged", async (indexName) => {
  await overwriteRootPage(indexName);

  expect((await readLoadError()).readableDataset).toEqual(DATASET);
});

test("the readable records omit the connections of a lost person", async () => {
  await runSql("DELETE FROM people WHERE id = 'ben'");

  expect((await readLoadError()).readableDataset.connections).toEqual([]);
});

test("the readable records omit the memberships of a lost group", async () => {
  const groups = [buildGroup("Band"), buildGroup("Club")];
  const people = [buildPerson("Ana", { groupIds: ["band", "club"] })];
  await openRepository().replaceDataset(buildDataset({ groups, people }));
  await runSql("DELETE FROM groups WHERE id = 'band'");
  await overwriteRootPage("connectionsByPersonA");

  expect((await readLoadError()).readableDataset.people[0].groupIds).toEqual(["club"]);
});

test("the readable records keep the connections of a lost built-in type", async () => {
  await runSql("DELETE FROM relationshipTypes WHERE id = 'personal'");

  expect((await readLoadError()).readableDataset.connections).toEqual(DATASET.connections);
});

test("a file that opens and refuses every write is reported as damage", async () => {
  editFile((bytes) => (bytes[WRITE_VERSION_OFFSET] = 0xab));
  const repository = openRepository();
  await repository.loadDataset();

  await expect(repository.saveChanges(NEW_PERSON_CHANGES)).rejects.toThrow(DamagedDatabaseError);
});

test.each([
  ["deleted", () => rmSync(getPath())],
  ["overwritten", () => editFile((bytes) => bytes.fill(0xab))],
])("a file that is %s while open is reported as damage", async (_description, damageFile) => {
  const repository = openRepository();
  await repository.loadDataset();

  damageFile();

  await expect(repository.saveChanges(NEW_PERSON_CHANGES)).rejects.toThrow(DamagedDatabaseError);
});

test("a full disk is not reported as damage", async () => {
  const database = openNodeDatabase(undefined, getPath());
  await database.execAsync("PRAGMA max_page_count = 1");
  const repository = createSqliteRepository(async () => database);

  expect(await repository.saveChanges(NEW_PERSON_CHANGES).catch(classifyStorageError)).toBe("full");
});

test("a locked database is not reported as damage", async () => {
  await runSql("BEGIN EXCLUSIVE");

  expect(classifyStorageError(await readLoadError())).toBe("other");
});

describe("a replacement that fails", () => {
  async function replaceOnFullDisk() {
    function onStatement(source) {
      if (source.startsWith("INSERT INTO people")) throw new Error("database or disk is full");
    }
    await expect(openRepository({ onStatement }).replaceDataset(REPLACEMENT)).rejects.toThrow();
  }

  test("keeps the old file", async () => {
    const bytes = readFileSync(getPath());

    await replaceOnFullDisk();

    expect(readFileSync(getPath()).equals(bytes)).toBe(true);
  });

  test("leaves no second file", async () => {
    await replaceOnFullDisk();

    expect(listFileNames()).toEqual(["kithmap.db"]);
  });
});

describe("the launch after an interrupted replacement", () => {
  test("opens the replacement when the old file was already deleted", async () => {
    renameSync(getPath(), getPath(REPLACEMENT_NAME));

    expect(await openRepository({ photoStore }).loadDataset()).toEqual(DATASET);
  });

  test("deletes the replacement when the old file still exists", async () => {
    copyFileSync(getPath(), getPath(REPLACEMENT_NAME));

    await openRepository().loadDataset();

    expect(listFileNames()).toEqual(["kithmap.db"]);
  });
});
