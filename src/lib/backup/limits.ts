import { BackupError } from "./backupError";

// An archive within these limits needs no Zip64 records, which start at 4 GiB or 65,535 entries.
export const MAX_ENTRY_COUNT = 60_000;
export const MAX_ENTRY_BYTE_COUNT = 100e6;
export const MAX_TOTAL_BYTE_COUNT = 4e9;

export function checkLimit(name: string, value: number, limit: number): void {
  if (value > limit) {
    throw new BackupError("limitExceeded", `${name} ${value} exceeds the limit ${limit}`);
  }
}

/**
 * Returns a function to call with the unpacked size of each entry of an archive. The writer and the
 * reader both use it, so no backup is written that is too large to restore.
 */
export function createLimitChecker() {
  let entryCount = 0;
  let totalByteCount = 0;
  return function checkEntryLimits(entryByteCount: number): void {
    entryCount += 1;
    totalByteCount += entryByteCount;
    checkLimit("entryCount", entryCount, MAX_ENTRY_COUNT);
    checkLimit("entryByteCount", entryByteCount, MAX_ENTRY_BYTE_COUNT);
    checkLimit("totalByteCount", totalByteCount, MAX_TOTAL_BYTE_COUNT);
  };
}
