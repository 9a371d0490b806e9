import { Zip, ZipPassThrough } from "fflate";

import { createLimitChecker } from "../limits";
import type { ProgressTracker } from "../progressTracker";

/** The checksum of this many bytes takes a few milliseconds without a JIT. */
const CHUNK_BYTE_COUNT = 64 * 1024;

export interface ZipWriter {
  /** Calls must not overlap. */
  addEntry(path: string, bytes: Uint8Array): Promise<void>;
  finishArchive(): void;
}

/** Streams an uncompressed archive: JPEG data does not shrink, and deflate is slow without a JIT. */
export function createZipWriter(
  writeChunk: (chunk: Uint8Array) => void,
  tracker: ProgressTracker,
): ZipWriter {
  const checkEntryLimits = createLimitChecker();
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    writeChunk(chunk);
  });

  return {
    async addEntry(path, bytes) {
      checkEntryLimits(bytes.length);
      const entry = new ZipPassThrough(path);
      zip.add(entry);
      let remainingBytes = bytes;
      while (remainingBytes.length > CHUNK_BYTE_COUNT) {
        entry.push(remainingBytes.subarray(0, CHUNK_BYTE_COUNT));
        remainingBytes = remainingBytes.subarray(CHUNK_BYTE_COUNT);
        await tracker.yieldIfDue();
      }
      entry.push(remainingBytes, true);
    },
    finishArchive: () => zip.end(),
  };
}
