import { Inflate } from "fflate";

import type { PickedFile } from "@/types/files";
import type { TaskGenerator, TaskOptions } from "@/types/task";
import { runInSlices } from "@/utils/tasks";

import { BackupError, convertToBackupError } from "../backupError";
import { checkBufferSize, checkCompressionRatio } from "../limits";
import { createChecksum } from "./checksum";
import { DEFLATE_METHOD, STORE_METHOD } from "./records";
import { readContentOffset, readRange, type ZipEntry } from "./zipDirectory";

// Unpacking and parsing this many bytes of JSON takes about a frame without a JIT.
const STORED_CHUNK_BYTE_COUNT = 32 * 1024;
const DEFLATED_CHUNK_BYTE_COUNT = 4 * 1024;

type ChunkVisitor = (chunk: Uint8Array, isFinal: boolean) => void;

function checkEntrySupport(entry: ZipEntry): void {
  const { path, compressionMethod } = entry;
  if (entry.isEncrypted) throw new BackupError("unsupportedZip", `${path} is encrypted`);
  if (compressionMethod !== STORE_METHOD && compressionMethod !== DEFLATE_METHOD) {
    throw new BackupError("unsupportedZip", `${path} has compressionMethod ${compressionMethod}`);
  }
  checkCompressionRatio(entry.byteCount, entry.compressedByteCount);
}

/** Returns a visitor of compressed chunks that passes their content to `visitContent`. */
function createInflater(visitContent: ChunkVisitor): ChunkVisitor {
  const inflateStream = new Inflate(visitContent);
  return (chunk, isFinal) => {
    try {
      inflateStream.push(chunk, isFinal);
    } catch (error) {
      throw convertToBackupError(error, "corruptFile");
    }
  };
}

/** Passes the content of `entry` to `visitChunk`, and then verifies its size and checksum. */
export async function streamZipEntry(
  file: PickedFile,
  entry: ZipEntry,
  options: TaskOptions,
  visitChunk: ChunkVisitor,
): Promise<void> {
  checkEntrySupport(entry);
  const { path, compressedByteCount } = entry;
  const contentOffset = await readContentOffset(file, entry);
  const checksumStream = createChecksum();
  let remainingByteCount = entry.byteCount;

  function visitContent(chunk: Uint8Array, isFinal: boolean): void {
    remainingByteCount -= chunk.length;
    // Stops a zip bomb that understates its size.
    if (remainingByteCount < 0) throw new BackupError("corruptFile", `${path} exceeds its size`);
    checksumStream.addBytes(chunk);
    visitChunk(chunk, isFinal);
  }

  function* readChunks(chunkByteCount: number, visitCompressed: ChunkVisitor): TaskGenerator {
    for (let start = 0; start < compressedByteCount; start += chunkByteCount) {
      const end = Math.min(start + chunkByteCount, compressedByteCount);
      yield readRange(file, contentOffset + start, end - start).then((chunk) =>
        visitCompressed(chunk, end === compressedByteCount),
      );
      yield end / compressedByteCount;
    }
  }

  await runInSlices(
    entry.compressionMethod === DEFLATE_METHOD
      ? readChunks(DEFLATED_CHUNK_BYTE_COUNT, createInflater(visitContent))
      : readChunks(STORED_CHUNK_BYTE_COUNT, visitContent),
    options,
  );
  if (remainingByteCount > 0 || checksumStream.finish().checksum !== entry.checksum) {
    throw new BackupError("corruptFile", `${path} does not match its size or CRC-32`);
  }
}

/** Returns the content of `entry`, after verifying its size and checksum. */
export async function readZipEntry(
  file: PickedFile,
  entry: ZipEntry,
  signal?: AbortSignal,
): Promise<Uint8Array> {
  checkBufferSize(entry.byteCount);
  const content = new Uint8Array(entry.byteCount);
  let offset = 0;
  await streamZipEntry(file, entry, { signal }, (chunk) => {
    content.set(chunk, offset);
    offset += chunk.length;
  });
  return content;
}
