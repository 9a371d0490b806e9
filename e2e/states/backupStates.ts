import { readFile } from "node:fs/promises";

import { strFromU8, strToU8, unzipSync, zipSync } from "fflate";

import { getControl, openScenario, openTab, tapButton } from "../support/actions";

async function openSettingsRow(page, title) {
  await openTab(page, "Settings");
  await tapButton(page, new RegExp(`^${title}, `));
}

async function waitForHeading(page, name) {
  await getControl(page, "heading", name).waitFor();
}

async function startBackup(page, expectedHeading) {
  await openSettingsRow(page, "Back up");
  await tapButton(page, "Make backup file");
  await waitForHeading(page, expectedHeading);
}

/** Makes a backup of the open scenario, and returns its bytes. */
export async function downloadBackup(page) {
  const [download] = await Promise.all([
    page.waitForEvent("download"),
    startBackup(page, "Backup file made"),
  ]);
  await tapButton(page, "Done");
  return readFile(await download.path());
}

export async function chooseBackupFile(page, bytes, expectedHeading = "Networks to add") {
  await openSettingsRow(page, "Restore");
  const [fileChooser] = await Promise.all([
    page.waitForEvent("filechooser"),
    tapButton(page, "Choose backup file"),
  ]);
  const buffer = Buffer.from(bytes);
  await fileChooser.setFiles({ name: "Kithmap backup.zip", mimeType: "application/zip", buffer });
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

/** The preview keeps its photo files in the browser's Cache Storage. */
async function deleteStoredPhotos(page) {
  await page.evaluate(async () => {
    for (const cacheName of await caches.keys()) {
      const cache = await caches.open(cacheName);
      for (const request of await cache.keys()) await cache.delete(request);
    }
  });
}

function editEntryText(bytes, path, editText) {
  const entries = unzipSync(bytes);
  return zipSync({ ...entries, [path]: strToU8(editText(strFromU8(entries[path]))) });
}

function createRefusalState(name, expectedHeading, editBytes) {
  return {
    name,
    scenario: "people-10",
    async enterState(page) {
      await chooseBackupFile(page, editBytes(await downloadBackup(page)), expectedHeading);
    },
  };
}

export const backupStates = [
  { name: "backup-reminder", scenario: "people-500" },
  { name: "backup", enterState: (page) => openSettingsRow(page, "Back up") },
  {
    name: "backup-empty",
    scenario: "empty",
    enterState: (page) => openSettingsRow(page, "Back up"),
  },
  {
    name: "backup-progress",
    scenario: "files-slow",
    enterState: (page) => startBackup(page, "Making your backup…"),
  },
  { name: "backup-made", enterState: (page) => startBackup(page, "Backup file made") },
  {
    name: "backup-made-photos-missing",
    async enterState(page) {
      await deleteStoredPhotos(page);
      await startBackup(page, "Backup file made");
    },
  },
  {
    name: "backup-disk-full",
    scenario: "disk-full",
    enterState: (page) => startBackup(page, "Couldn't make the backup"),
  },
  { name: "restore", scenario: "empty", enterState: (page) => tapButton(page, "Restore a backup") },
  {
    name: "restore-progress",
    enterState: (page) => transferBackup(page, "files-slow", "Opening your backup…"),
  },
  { name: "restore-preview", enterState: (page) => transferBackup(page, "empty") },
  {
    name: "restore-preview-duplicate",
    enterState: (page) => transferBackup(page, "blank-network"),
  },
  {
    name: "restore-preview-extremes",
    scenario: "extremes",
    enterState: (page) => transferBackup(page, "extremes"),
  },
  {
    name: "restore-done",
    async enterState(page) {
      await transferBackup(page, "empty");
      await startRestore(page);
    },
  },
  {
    name: "restore-disk-full",
    async enterState(page) {
      await transferBackup(page, "disk-full");
      await getControl(page, "checkbox", /^Work, /).tap();
      await startRestore(page, "Couldn't restore");
    },
  },
  createRefusalState("restore-foreign-file", "This isn't a Kithmap backup", () => "Name,Phone"),
  createRefusalState("restore-truncated-file", "This file is incomplete", (bytes) =>
    bytes.subarray(0, -100),
  ),
  createRefusalState("restore-newer-version", "Update Kithmap first", (bytes) =>
    editEntryText(bytes, "kithmap.json", (text) => text.replace('"version": 1', '"version": 99')),
  ),
  createRefusalState("restore-missing-person", "Someone is missing", (bytes) =>
    editEntryText(bytes, "people.jsonl", () => ""),
  ),
];
