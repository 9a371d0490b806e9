// The fixtures were written by release 1.0.0 and stand for files that users hold. Never regenerate
// them: a change that fails these tests needs a migration.
import { readFileSync } from "node:fs";

import { createSqliteRepository } from "@/api/sqlite/sqliteRepository";
import { FIRST_LAUNCH_DATASET } from "@/lib/model/defaults";
import { openNodeDatabase } from "@test/nodeDatabase";
import { normalizeDataset, restoreBytes } from "@test/testBackups";
import { createTestServices } from "@test/testServices";
import { createTestStore } from "@test/testStore";

import expectedDataset from "./fixtures/version1/dataset.json";

function readFixture(fileName) {
  return readFileSync(require.resolve(`./fixtures/version1/${fileName}`));
}

test("a version 1 backup restores every record", async () => {
  const store = await createTestStore(FIRST_LAUNCH_DATASET);

  await restoreBytes(store, readFixture("backup.zip"));

  expect(await normalizeDataset(store.getDataset(), store.services.photoStore)).toMatchObject(
    await normalizeDataset(expectedDataset, createTestServices(expectedDataset).photoStore),
  );
});

test("a version 1 database loads every record", async () => {
  const database = openNodeDatabase();
  await database.execAsync(readFixture("database.sql").toString());

  const dataset = await createSqliteRepository(async () => database).loadDataset();

  expect(dataset).toMatchObject(expectedDataset);
});
