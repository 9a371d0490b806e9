import { randomUUID } from "expo-crypto";
import { Directory, Paths, type File } from "expo-file-system";
import { Image } from "expo-image";
import { Platform } from "react-native";

const TEMPORARY_DIRECTORY_NAME = "temporary";

/** The cache directories of the app, expo-image-picker, expo-image-manipulator and expo-contacts. */
const CACHE_DIRECTORY_NAMES = [
  TEMPORARY_DIRECTORY_NAME,
  "ImagePicker",
  "ImageManipulator",
  "Contacts",
];

export function tryDeleteEntry(entry: File | Directory): void {
  try {
    entry.delete();
  } catch {
    // Either the entry is missing, or it stays unreferenced until the next start-up deletes it.
  }
}

export function createTemporaryDirectory(): Directory {
  const directory = new Directory(Paths.cache, TEMPORARY_DIRECTORY_NAME, randomUUID());
  directory.create({ intermediates: true });
  return directory;
}

/** iOS copies each picked file to tmp/<bundle identifier>-Inbox, which is outside the cache. */
async function clearFilePickerInbox(): Promise<void> {
  if (Platform.OS !== "ios") return;
  for (const entry of new Directory(Paths.document.parentDirectory, "tmp").list()) {
    if (entry.name.endsWith("-Inbox")) tryDeleteEntry(entry);
  }
}

export async function clearTemporaryFiles(): Promise<void> {
  for (const name of CACHE_DIRECTORY_NAMES) tryDeleteEntry(new Directory(Paths.cache, name));
  await Promise.allSettled([clearFilePickerInbox(), Image.clearDiskCache()]);
}
