import { countContents, type ContentCounts } from "@/lib/backup/contents";
import { formatBackupFileName, writeBackup } from "@/lib/backup/writeBackup";
import type { FileDestination } from "@/types/files";
import type { TaskOptions } from "@/types/task";
import { deliverFile } from "@/utils/deliverFile";

import { selectDataset } from "../selectors/datasetSelectors";
import { updateSettings } from "../slices/settingsSlice";
import type { AppThunk } from "../store";

export interface BackupSummary {
  fileName: string;
  createdAt: string;
  counts: ContentCounts;
  missingPhotoCount: number;
}

/** Returns the action that records that the user holds the backup of the time `createdAt`. */
export function recordBackup(createdAt: string) {
  return updateSettings({ lastBackupAt: createdAt, isBackupCurrent: true });
}

/**
 * Writes the current state, unsaved edits included, to a file. Only a file that was read back from a
 * directory is recorded, because the share sheet does not report whether the user kept it.
 */
export function createBackup(
  destination: FileDestination,
  options: TaskOptions = {},
): AppThunk<Promise<BackupSummary>> {
  return async (dispatch, getState, { files, photoStore }) => {
    const now = new Date();
    const createdAt = now.toISOString();
    const dataset = selectDataset(getState());
    const fileName = formatBackupFileName(now);
    let missingPhotoCount = 0;

    await deliverFile(files, destination, {
      name: fileName,
      mimeType: "application/zip",
      async writeContent(writeChunk) {
        const result = await writeBackup({ dataset, createdAt, photoStore }, writeChunk, options);
        missingPhotoCount = result.missingPhotoCount;
        options.onProgress?.(1);
      },
    });
    if (destination === "directory") dispatch(recordBackup(createdAt));

    const counts = countContents(dataset);
    const photoCount = counts.photoCount - missingPhotoCount;
    return { fileName, createdAt, counts: { ...counts, photoCount }, missingPhotoCount };
  };
}
