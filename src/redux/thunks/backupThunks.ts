import { countContents, type ContentCounts } from "@/lib/backup/contents";
import { formatBackupFileName, writeBackup } from "@/lib/backup/writeBackup";
import type { TaskOptions } from "@/types/task";

import { selectDataset } from "../selectors/datasetSelectors";
import { updateSettings } from "../slices/settingsSlice";
import type { AppThunk } from "../store";

export interface BackupSummary {
  fileName: string;
  counts: ContentCounts;
  missingPhotoCount: number;
}

/** Writes the current state, unsaved edits included, to a file and shows the share sheet. */
export function shareBackup(options: TaskOptions = {}): AppThunk<Promise<BackupSummary>> {
  return async (dispatch, getState, { files, photoStore }) => {
    const now = new Date();
    const source = { dataset: selectDataset(getState()), createdAt: now.toISOString(), photoStore };
    const fileName = formatBackupFileName(now);
    let missingPhotoCount = 0;

    await files.shareFile({
      name: fileName,
      mimeType: "application/zip",
      async writeContent(writeChunk) {
        const result = await writeBackup(source, writeChunk, options);
        missingPhotoCount = result.missingPhotoCount;
        options.onProgress?.(1);
      },
    });
    dispatch(updateSettings({ lastBackupAt: source.createdAt }));

    const counts = countContents(source.dataset);
    const photoCount = counts.photoCount - missingPhotoCount;
    return { fileName, counts: { ...counts, photoCount }, missingPhotoCount };
  };
}
