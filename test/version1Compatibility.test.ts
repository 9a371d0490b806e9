// The fixtures were written by release 1.0.0 and stand for files that users hold. Never regenerate
// them: a change that fails these tests needs a migration.
import { readFileSync } from "node:fs";

import { unzipSync, zipSync } from "fflate";

import { createSqliteRepository } from "@/api/sqlite/sqliteRepository";
import { MAX_LINE_BYTE_COUNT } from "@/lib/backup/limits";
import { FIRST_LAUNCH_DATASET } from "@/lib/model/defaults";
import { openNodeDatabase } from "@test/nodeDatabase";
import { normalizeDataset, restoreBytes } from "@test/testBackups";
import { createTestServices } from "@test/testServices";
import { createTestStore } from "@test/testStore";

import version1Dataset from "./fixtures/version1/dataset.json";

const { isBackupReminderDismissed: _, ...keptSettings } = version1Dataset.settings;

const expectedDataset = {
  ...version1Dataset,
  settings: keptSettings,
  people: version1Dataset.people.map((person) => ({ ...person, groupIds: [] })),
  groups: [],
};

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

test("a version 1 backup with a name of megabytes restores everyone, with that name truncated", async () => {
  const store = await createTestStore(FIRST_LAUNCH_DATASET);
  const entries = unzipSync(readFixture("backup.zip"));
  const longName = `a${"\u0301".repeat(MAX_LINE_BYTE_COUNT * 0.6)}`;
  const text = Buffer.from(entries["people.jsonl"]).toString();
  entries["people.jsonl"] = Buffer.from(text.replace(/"name":"[^"]*"/, `"name":"${longName}"`));

  await restoreBytes(store, zipSync(entries, { level: 0 }));

  const [, ...otherNames] = version1Dataset.people.map(({ name }) => name);
  const names = store.getDataset().people.map(({ name }) => name);
  expect(names).toEqual([longName.slice(0, 6400), ...otherNames]);
});

async function loadVersion1Database(extraSql = "") {
  const database = openNodeDatabase();
  await database.execAsync(readFixture("database.sql").toString() + extraSql);
  return createSqliteRepository(async () => database).loadDataset();
}

test("a version 1 database loads every record", async () => {
  expect(await loadVersion1Database()).toMatchObject(expectedDataset);
});

test("a version 1 dismissal of the backup reminder gets the time of the upgrade", async () => {
  const startedAt = new Date().toISOString();

  const { settings } = await loadVersion1Database();

  const timestamps = [startedAt, settings.backupReminderDismissedAt, new Date().toISOString()];
  expect(timestamps).toEqual([...timestamps].sort());
});

test("a version 1 backup reminder that was not dismissed gets no dismissal time", async () => {
  const { settings } = await loadVersion1Database(
    "UPDATE settings SET isBackupReminderDismissed = 0;",
  );

  expect(settings.backupReminderDismissedAt).toBeUndefined();
});

test("the last backup of a version 1 database does not count as current", async () => {
  const { settings } = await loadVersion1Database();

  expect(settings.isBackupCurrent).toBe(false);
});
