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
  | "writeFailed";

/** A failed backup or restore. `code` selects the text that the user sees. */
export class BackupError extends Error {
  readonly code: BackupErrorCode;

  constructor(code: BackupErrorCode, message: string) {
    super(message);
    this.code = code;
  }
}

/** Returns `error` itself if it is a BackupError, and otherwise wraps it with `fallbackCode`. */
export function convertToBackupError(error: unknown, fallbackCode: BackupErrorCode): BackupError {
  return error instanceof BackupError ? error : new BackupError(fallbackCode, String(error));
}
