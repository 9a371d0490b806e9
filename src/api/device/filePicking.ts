import { File, FileMode, type Directory } from "expo-file-system";
import { Platform } from "react-native";

import type { PickedFile } from "@/types/files";
import { createSerialQueue } from "@/utils/serialQueue";

import { createTemporaryDirectory, tryDeleteEntry } from "./temporaryFiles";

const MAX_COPIED_BYTE_COUNT = 100_000_000;
const FALLBACK_FILE_NAME = "Your file";
/** No filter: providers report CSV and vCard files under many different types. */
const MIME_TYPES = ["*/*"];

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
    await source.copy(directory).catch(() => {
      // A provider's display name can contain "/" or exceed 255 bytes, which a file name cannot.
      for (const partialCopy of directory.list()) partialCopy.delete();
      return source.copy(new File(directory, FALLBACK_FILE_NAME));
    });
    const [copy] = directory.list();
    return openPickedFile(new File(copy.uri), directory);
  } catch (error) {
    tryDeleteEntry(directory);
    throw error;
  }
}

async function openPickerResult(file: File): Promise<PickedFile> {
  // On iOS the picker returns a temporary copy.
  return Platform.OS === "ios" ? openPickedFile(file, file) : openAndroidDocument(file);
}

export async function pickFile(): Promise<PickedFile | undefined> {
  const { result: file } = await File.pickFileAsync({ mimeTypes: MIME_TYPES });
  return file ? openPickerResult(file) : undefined;
}

export async function pickFiles(): Promise<PickedFile[]> {
  const { result } = await File.pickFileAsync({ mimeTypes: MIME_TYPES, multipleFiles: true });
  const pickedFiles: PickedFile[] = [];
  try {
    for (const file of result ?? []) pickedFiles.push(await openPickerResult(file));
    return pickedFiles;
  } catch (error) {
    await Promise.all(pickedFiles.map((file) => file.releaseFile()));
    throw error;
  }
}
