import { unzipSync } from "fflate";

import { getNetworkRow, openScenario, restartApp } from "./support/actions";
import { chooseBackupFile, downloadBackup, startRestore, transferBackup } from "./support/backup";
import { expect, test } from "./support/fixtures";

function listPhotosAsBase64(backupBytes) {
  const entries = unzipSync(backupBytes, { filter: ({ name }) => name.startsWith("photos/") });
  return Object.values(entries).map((bytes) => Buffer.from(bytes).toString("base64"));
}

test("a fresh install has the backed-up networks after a restore and a restart", async ({
  page,
}) => {
  await openScenario(page);
  const networkRows = getNetworkRow(page, "(Work|Family|Friends)");
  await expect(networkRows).toHaveCount(3);
  const expectedTexts = await networkRows.allTextContents();

  await transferBackup(page, "empty");
  await startRestore(page);
  await restartApp(page);

  await expect(networkRows).toHaveText(expectedTexts);
});

test("a backup of a restored install has the same photos", async ({ page }) => {
  await openScenario(page);
  const originalBytes = await downloadBackup(page);
  await openScenario(page, "empty");
  await chooseBackupFile(page, originalBytes);
  await startRestore(page);
  await restartApp(page);

  const photos = listPhotosAsBase64(await downloadBackup(page));

  expect(photos).not.toHaveLength(0);
  expect(photos).toEqual(listPhotosAsBase64(originalBytes));
});
