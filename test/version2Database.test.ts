// The fixture was written by release 1.1.0 and stands for databases that users hold. Never
// regenerate it: a change that fails this test needs a migration.
import { readFileSync } from "node:fs";

import { createSqliteRepository } from "@/api/sqlite/sqliteRepository";
import { openNodeDatabase } from "@test/nodeDatabase";

import expectedDataset from "./fixtures/version2/dataset.json";

test("a version 2 database loads every record", async () => {
  const database = openNodeDatabase();
  await database.execAsync(
    readFileSync(require.resolve("./fixtures/version2/database.sql"), "utf8"),
  );

  const dataset = await createSqliteRepository(async () => database).loadDataset();

  expect(dataset).toMatchObject(expectedDataset);
});
