import { DamagedDatabaseError } from "@/types/repository";

export type StorageErrorKind = "full" | "damaged" | "other";

// Expo passes on only the message of SQLITE_FULL, of ENOSPC and of NSFileWriteOutOfSpaceError.
const FULL_DISK_PATTERN = /disk is full|no space left|out of space|enough space/i;

/** Returns the cause of an error from the repository, the photo store or the file service. */
export function classifyStorageError(error: unknown): StorageErrorKind {
  if (error instanceof DamagedDatabaseError) return "damaged";
  return FULL_DISK_PATTERN.test(String(error)) ? "full" : "other";
}
