import { classifyStorageError } from "@/utils/storageErrors";

export type BackupErrorCode =
  | "unreadableFile"
  | "foreignFile"
  | "truncatedFile"
  | "corruptFile"
  | "unsupportedZip"
  | "newerVersion"
  | "limitExceeded"
  | "unexpectedPath"
  | "invalidRecord"
  | "missingPerson"
  | "missingEntry"
  | "damagedDatabase"
  | "writeFailed";

/** A failed backup or restore. `code` selects the text that the user sees. */
export class BackupError extends Error {
  readonly code: BackupErrorCode;

  constructor(code: BackupErrorCode, message: string) {
    super(message);
    this.code = code;
  }
}

/** Wraps `error` unless it is a BackupError. An unknown cause gets `fallbackCode`. */
export function convertToBackupError(error: unknown, fallbackCode: BackupErrorCode): BackupError {
  if (error instanceof BackupError) return error;
  const code = classifyStorageError(error) === "damaged" ? "damagedDatabase" : fallbackCode;
  return new BackupError(code, String(error));
}
