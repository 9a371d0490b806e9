import { describeDeliveryError } from "@/components/export/describeDeliveryError";
import { STORAGE_FULL_MESSAGE, type ErrorText } from "@/components/ui/FailureMessage";
import { BackupError, type BackupErrorCode } from "@/lib/backup/backupError";
import type { FileDestination } from "@/types/files";

const USE_ORIGINAL_TEXT = "Choose the original file, exactly as Kithmap made it.";

export const RESTORE_ERROR_TEXTS: Record<BackupErrorCode, ErrorText> = {
  unreadableFile: {
    title: "Couldn't read the file",
    message: "If it's in a cloud drive, download it to this phone first, then choose it again.",
  },
  foreignFile: {
    title: "This isn't a Kithmap backup",
    message: "Look for a zip file whose name starts with “Kithmap backup”.",
  },
  truncatedFile: {
    title: "This file is incomplete",
    message:
      "Its end is missing, as happens when a download stops early. Copy it to this phone again.",
  },
  corruptFile: {
    title: "This backup is damaged",
    message: "Part of it has changed since it was made. Try another copy, or an earlier backup.",
  },
  unsupportedZip: {
    title: "Can't open this kind of zip",
    message: `It has a password, or was zipped in a way that Kithmap can't read. ${USE_ORIGINAL_TEXT}`,
  },
  newerVersion: {
    title: "Update Kithmap first",
    message: "This backup was made by a newer version of Kithmap. Update the app, then try again.",
  },
  limitExceeded: {
    title: "This file is too large",
    message: `Part of it is far larger than in a real backup. ${USE_ORIGINAL_TEXT}`,
  },
  unexpectedPath: {
    title: "This backup has been altered",
    message: `It lists a file that isn't one of the photos in its photos folder. ${USE_ORIGINAL_TEXT}`,
  },
  invalidRecord: {
    title: "This backup has been altered",
    message: `Some of the details in it aren't valid. ${USE_ORIGINAL_TEXT}`,
  },
  missingPerson: {
    title: "Someone is missing",
    message: `This backup has a connection to a person who isn't in it. ${USE_ORIGINAL_TEXT}`,
  },
  missingEntry: {
    title: "Part of this backup is missing",
    message: `A photo or another file has been taken out of it. ${USE_ORIGINAL_TEXT}`,
  },
  damagedDatabase: {
    title: "Couldn't restore",
    message: "The data on this phone is damaged, so nothing can be added to it. Fix that first.",
  },
  writeFailed: {
    title: "Couldn't restore",
    message: STORAGE_FULL_MESSAGE,
  },
};

export function getBackupErrorText(error: unknown, destination: FileDestination): ErrorText {
  const message =
    error instanceof BackupError
      ? `One of your details isn't valid, so the file couldn't be restored later. Correct it, then try again. (${error.message})`
      : describeDeliveryError(error, destination);
  return { title: "Couldn't make the backup", message };
}
