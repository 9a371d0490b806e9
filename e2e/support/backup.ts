import { readFile } from "node:fs/promises";

import { openScenario, pickFile, tapButton, waitForHeading, openSettingsItem } from "./actions";

export async function startBackup(page, expectedHeading, buttonName = "Save to a folder") {
  await openSettingsItem(page, /^Back up, /);
  await tapButton(page, buttonName);
  await waitForHeading(page, expectedHeading);
}

/** Makes a backup of the open scenario, and returns its bytes. */
export async function downloadBackup(page) {
  const [download] = await Promise.all([
    page.waitForEvent("download"),
    startBackup(page, "Backup saved"),
  ]);
  await tapButton(page, "Done");
  return readFile(await download.path());
}

export async function chooseBackupFile(page, bytes, expectedHeading = "Networks to add") {
  await openSettingsItem(page, /^Restore, /);
  await pickFile(page, "Choose backup file", {
    name: "Kithmap backup.zip",
    mimeType: "application/zip",
    content: bytes,
  });
  await waitForHeading(page, expectedHeading);
}

/** Opens a backup of the open scenario in `targetScenario`. */
export async function transferBackup(page, targetScenario, expectedHeading) {
  const bytes = await downloadBackup(page);
  await openScenario(page, targetScenario);
  await chooseBackupFile(page, bytes, expectedHeading);
}

export async function startRestore(page, expectedHeading = "Backup restored") {
  await tapButton(page, /^Restore \d+ network/);
  await waitForHeading(page, expectedHeading);
}
