import { Inflate, ZipPassThrough } from "fflate";

import type { PickedFile } from "@/types/files";

import { BackupError, convertToBackupError } from "../backupError";
import { checkLimit, MAX_ENTRY_BYTE_COUNT } from "../limits";
import type { ProgressTracker } from "../progressTracker";
import { readCompressedBytes, type ZipEntry } from "./zipDirectory";

const STORE_METHOD = 0;
const DEFLATE_METHOD = 8;
/** Inflating this many bytes of JSON takes a few milliseconds without a JIT. */
const CHUNK_BYTE_COUNT = 8 * 1024;

function checkEntrySupport({ path, isEncrypted, compressionMethod, byteCount }: ZipEntry): void {
  if (isEncrypted) throw new BackupError("unsupportedZip", `${path} is encrypted`);
  if (compressionMethod !== STORE_METHOD && compressionMethod !== DEFLATE_METHOD) {
    throw new BackupError("unsupportedZip", `${path} has compressionMethod ${compressionMethod}`);
  }
  checkLimit("byteCount", byteCount, MAX_ENTRY_BYTE_COUNT);
}

/** Returns the content of `entry`, after verifying its size and checksum. */
export async function readZipEntry(
  file: PickedFile,
  entry: ZipEntry,
  tracker: ProgressTracker,
): Promise<Uint8Array> {
  checkEntrySupport(entry);
  const compressedBytes = await readCompressedBytes(file, entry).catch((error: unknown) => {
    throw convertToBackupError(error, "unreadableFile");
  });

  const content = new Uint8Array(entry.byteCount);
  // fflate exposes its CRC-32 only through this stream.
  const checksumStream = new ZipPassThrough(entry.path);
  // `size` already includes `chunk`. `set` throws beyond entry.byteCount, which stops a zip bomb.
  checksumStream.ondata = (_error, chunk) => content.set(chunk, checksumStream.size - chunk.length);
  const inputStream =
    entry.compressionMethod === DEFLATE_METHOD
      ? new Inflate((chunk, isFinal) => checksumStream.push(chunk, isFinal))
      : checksumStream;

  // An empty entry also needs one final push.
  let offset = 0;
  do {
    const chunk = compressedBytes.subarray(offset, offset + CHUNK_BYTE_COUNT);
    offset += chunk.length;
    try {
      inputStream.push(chunk, offset === compressedBytes.length);
    } catch (error) {
      throw convertToBackupError(error, "corruptFile");
    }
    await tracker.yieldIfDue();
  } while (offset < compressedBytes.length);

  if (checksumStream.size !== entry.byteCount || checksumStream.crc !== entry.checksum) {
    throw new BackupError("corruptFile", `${entry.path} does not match its size or CRC-32`);
  }
  return content;
}
