// These limits protect the reader's memory. A backup can have any number of records and photos.
import { BackupError } from "./backupError";

/** For what is in memory as a whole: the manifest, a photo or the zip directory. */
export const MAX_BUFFER_BYTE_COUNT = 100e6;
/** A person whose every text has its greatest length takes 1.3 MB. */
export const MAX_LINE_BYTE_COUNT = 5e6;

/** Records deflate to a third to a twentieth of their size, and a zip bomb to a thousandth. */
const MAX_COMPRESSION_RATIO = 100;
/** An entry up to this size is cheap to read, however repetitive it is. */
const SMALL_ENTRY_BYTE_COUNT = 1e6;

function checkLimit(name: string, value: number, limit: number): void {
  if (value > limit) {
    throw new BackupError("limitExceeded", `${name} ${value} exceeds the limit ${limit}`);
  }
}

export function checkBufferSize(byteCount: number): void {
  checkLimit("Buffer byteCount", byteCount, MAX_BUFFER_BYTE_COUNT);
}

export function checkLineSize(byteCount: number, maxByteCount: number): void {
  checkLimit("Line byteCount", byteCount, maxByteCount);
}

export function checkCompressionRatio(byteCount: number, compressedByteCount: number): void {
  const limit = Math.max(SMALL_ENTRY_BYTE_COUNT, compressedByteCount * MAX_COMPRESSION_RATIO);
  checkLimit("Unpacked byteCount", byteCount, limit);
}
