import { File, FileMode, type Directory } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";

import type { FileService, OutgoingFile, PickedFile } from "@/types/files";
import { createSerialQueue } from "@/utils/serialQueue";

import { clearTemporaryFiles, createTemporaryDirectory, tryDeleteEntry } from "./temporaryFiles";

const MAX_COPIED_BYTE_COUNT = 100_000_000;
const SHARED_FILE_LIFETIME_MS = 10 * 60_000;

/** Opens `file` for reading. Releasing it deletes `temporaryEntry`. */
function openPickedFile(file: File, temporaryEntry?: File | Directory): PickedFile {
  const handle = file.open(FileMode.ReadOnly);
  // The handle has one offset, so reads must not overlap.
  const enqueueTask = createSerialQueue();
  return {
    name: file.name,
    byteCount: file.size,
    readBytes(offset, length) {
      return enqueueTask(() => {
        handle.offset = offset;
        return handle.readBytes(length);
      });
    },
    async releaseFile() {
      await Promise.allSettled([enqueueTask(async () => handle.close())]);
      if (temporaryEntry) tryDeleteEntry(temporaryEntry);
    },
  };
}

/**
 * Android's picker returns the user's own document, which must never be deleted. Its URI lacks the
 * file name and its provider may not support seeking. A copy has both, but a large document is read
 * in place, so that an oversized one is refused without delay.
 */
async function openAndroidDocument(source: File): Promise<PickedFile> {
  if (source.size > MAX_COPIED_BYTE_COUNT) return openPickedFile(source);
  const directory = createTemporaryDirectory();
  try {
    await source.copy(directory);
    const [copy] = directory.list();
    return openPickedFile(new File(copy.uri), directory);
  } catch (error) {
    tryDeleteEntry(directory);
    throw error;
  }
}

async function pickFile(): Promise<PickedFile | undefined> {
  // No MIME type filter: providers report CSV and vCard files under many different types.
  const { result: file } = await File.pickFileAsync({ mimeTypes: ["*/*"] });
  if (!file) return undefined;
  // On iOS the picker returns a temporary copy.
  return Platform.OS === "ios" ? openPickedFile(file, file) : openAndroidDocument(file);
}

async function writeOutgoingFile(outgoingFile: OutgoingFile, directory: Directory): Promise<File> {
  const file = new File(directory, outgoingFile.name);
  file.create();
  const handle = file.open(FileMode.WriteOnly);
  try {
    await outgoingFile.writeContent((chunk) => handle.writeBytesSync(chunk));
    return file;
  } finally {
    handle.close();
  }
}

async function shareFile(outgoingFile: OutgoingFile): Promise<void> {
  const directory = createTemporaryDirectory();
  try {
    const file = await writeOutgoingFile(outgoingFile, directory);
    await shareAsync(file.uri, { mimeType: outgoingFile.mimeType });
  } catch (error) {
    tryDeleteEntry(directory);
    throw error;
  }
  // The file must outlive shareAsync. On Android the receiving app can open it later. On iOS
  // cancelling one destination resolves the call, and the sheet stays open for another.
  setTimeout(tryDeleteEntry, SHARED_FILE_LIFETIME_MS, directory);
}

export const fileService: FileService = { pickFile, shareFile, clearTemporaryFiles };
