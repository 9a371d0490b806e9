// The fixtures were written by release 1.1.0 and stand for files that users hold. Never regenerate
// them: a change that fails this test needs a new format version.
import { readFileSync } from "node:fs";

import { FIRST_LAUNCH_DATASET } from "@/lib/model/defaults";
import { normalizeDataset, restoreBytes } from "@test/testBackups";
import { createTestServices } from "@test/testServices";
import { createTestStore } from "@test/testStore";

import dataset from "./fixtures/version2/dataset.json";

test("a version 2 backup restores every record", async () => {
  const store = await createTestStore(FIRST_LAUNCH_DATASET);
  const { backupReminderDismissedAt: _, ...settings } = dataset.settings;

  await restoreBytes(store, readFileSync(require.resolve("./fixtures/version2/backup.zip")));

  expect(await normalizeDataset(store.getDataset(), store.services.photoStore)).toEqual(
    await normalizeDataset({ ...dataset, settings }, createTestServices(dataset).photoStore),
  );
});
