import { strFromU8, strToU8, unzipSync, zipSync } from "fflate";

import { getControl, openSettingsItem, tapButton } from "../support/actions";
import {
  chooseBackupFile,
  downloadBackup,
  startBackup,
  startRestore,
  transferBackup,
} from "../support/backup";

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

function createInvalidBackupState(name, expectedHeading, editBytes) {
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
  { name: "backup-reminder-overdue", scenario: "backup-overdue" },
  { name: "backup", enterState: (page) => openSettingsItem(page, /^Back up, /) },
  {
    name: "backup-empty",
    scenario: "empty",
    enterState: (page) => openSettingsItem(page, /^Back up, /),
  },
  {
    name: "backup-progress",
    scenario: "files-slow",
    enterState: (page) => startBackup(page, "Making your backup…"),
  },
  {
    name: "backup-shared",
    enterState: (page) => startBackup(page, "Was the file saved?", "Share the file"),
  },
  { name: "backup-saved", enterState: (page) => startBackup(page, "Backup saved") },
  {
    name: "backup-saved-photos-missing",
    async enterState(page) {
      await deleteStoredPhotos(page);
      await startBackup(page, "Backup saved");
    },
  },
  {
    name: "backup-disk-full",
    scenario: "disk-full",
    enterState: (page) => startBackup(page, "Couldn't make the backup"),
  },
  {
    name: "backup-folder-unwritable",
    scenario: "folder-unwritable",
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
  createInvalidBackupState(
    "restore-foreign-file",
    "This isn't a Kithmap backup",
    () => "Name,Phone",
  ),
  createInvalidBackupState("restore-truncated-file", "This file is incomplete", (bytes) =>
    bytes.subarray(0, -100),
  ),
  createInvalidBackupState("restore-newer-version", "Update Kithmap first", (bytes) =>
    editEntryText(bytes, "kithmap.json", (text) => text.replace('"version": 2', '"version": 99')),
  ),
  createInvalidBackupState("restore-missing-person", "Someone is missing", (bytes) =>
    editEntryText(bytes, "people.jsonl", () => ""),
  ),
];
