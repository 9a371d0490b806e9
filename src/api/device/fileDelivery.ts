import { Directory, File, FileMode } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import type { OutgoingFile } from "@/types/files";
import { CancellationError } from "@/utils/cancellation";

import { createTemporaryDirectory, tryDeleteEntry } from "./temporaryFiles";

const SHARED_FILE_LIFETIME_MS = 10 * 60_000;
const COPY_CHUNK_BYTE_COUNT = 1024 * 1024;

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

export async function shareFile(outgoingFile: OutgoingFile): Promise<void> {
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

/** iOS refuses a name that is in use. Android's URIs can hide the names, but it numbers a repeat. */
function findUnusedName(directory: Directory, name: string): string {
  const usedNames = new Set(directory.list().map((entry) => entry.name));
  let unusedName = name;
  for (let copyNumber = 2; usedNames.has(unusedName); copyNumber++) {
    unusedName = name.replace(/\.\w+$/, ` (${copyNumber})$&`);
  }
  return unusedName;
}

/** File.copy cannot fill an existing Android document, and does not return one that it creates. */
async function copyContent(source: File, target: File): Promise<void> {
  const sourceHandle = source.open(FileMode.ReadOnly);
  try {
    const targetHandle = target.open(FileMode.WriteOnly);
    try {
      for (let remaining = source.size; remaining > 0; remaining -= COPY_CHUNK_BYTE_COUNT) {
        await targetHandle.writeBytes(await sourceHandle.readBytes(COPY_CHUNK_BYTE_COUNT));
      }
    } finally {
      targetHandle.close();
    }
  } finally {
    sourceHandle.close();
  }
}

async function createVerifiedCopy(source: File, directory: Directory, mimeType: string) {
  const copy = directory.createFile(findUnusedName(directory, source.name), mimeType);
  try {
    await copyContent(source, copy);
    if ((await copy.digest("SHA-256")) !== (await source.digest("SHA-256"))) {
      throw new Error(`The digest of ${copy.uri} differs from that of ${source.uri}`);
    }
  } catch (error) {
    tryDeleteEntry(copy);
    throw error;
  }
}

export async function saveFile(outgoingFile: OutgoingFile): Promise<void> {
  // The picker reports a cancellation by rejecting.
  const targetDirectory = await Directory.pickDirectoryAsync().catch(() => {
    throw new CancellationError();
  });
  // The temporary file is the reference for the check, and keeps a partial file from the user.
  const temporaryDirectory = createTemporaryDirectory();
  try {
    const file = await writeOutgoingFile(outgoingFile, temporaryDirectory);
    await createVerifiedCopy(file, targetDirectory, outgoingFile.mimeType);
  } finally {
    tryDeleteEntry(temporaryDirectory);
  }
}
