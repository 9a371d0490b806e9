import { unzipSync, type UnzipFileInfo } from "fflate";

import { ImportError } from "../importError";

export const DAMAGED_ZIP_MESSAGE =
  "This Excel or zip file is damaged or incomplete. Download or save it again.";

/** Reads the directory of a zip archive, and unpacks nothing. */
export function listZipEntries(bytes: Uint8Array): UnzipFileInfo[] {
  const entries: UnzipFileInfo[] = [];
  try {
    unzipSync(bytes, {
      filter(entry) {
        entries.push(entry);
        return false;
      },
    });
  } catch {
    throw new ImportError(DAMAGED_ZIP_MESSAGE);
  }
  return entries;
}
