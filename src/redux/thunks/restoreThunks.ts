import type { UnknownAction } from "@reduxjs/toolkit";

import { assignNewIds } from "@/lib/backup/assignNewIds";
import {
  countContents,
  filterByNetwork,
  listPhotoPaths,
  type ContentCounts,
} from "@/lib/backup/contents";
import { planRestore } from "@/lib/backup/planRestore";
import { countSteps, createProgressTracker, STEPS_PER_PHOTO } from "@/lib/backup/progressTracker";
import { readBackup, readBackupPhoto, type Backup } from "@/lib/backup/readBackup";
import { runWithPhotoRollback } from "@/lib/model/photoRollback";
import type { Dataset } from "@/types/entities";
import type { TaskOptions } from "@/types/task";
import { createScheduler } from "@/utils/scheduler";

import { addRecords } from "../actions";
import type { RootState } from "../rootReducer";
import { selectDataset } from "../selectors/datasetSelectors";
import { updateRelationshipType } from "../slices/relationshipTypesSlice";
import { updateSettings } from "../slices/settingsSlice";
import type { AppThunk } from "../store";

/**
 * Shows the file picker and reads the chosen backup, whose `file` the caller must release.
 * Resolves to undefined when the user chose no file.
 */
export function pickBackup(options: TaskOptions = {}): AppThunk<Promise<Backup | undefined>> {
  return async (_dispatch, _getState, { files }) => {
    const file = await files.pickFile();
    if (!file) return undefined;
    try {
      return await readBackup(file, options);
    } catch (error) {
      await file.releaseFile();
      throw error;
    }
  };
}

function createRestoreActions(restoredDataset: Dataset, state: RootState): UnknownAction[] {
  const { newRecords, recoloredTypes, settings } = planRestore(
    restoredDataset,
    selectDataset(state),
  );
  return [
    updateSettings(settings),
    ...recoloredTypes.map((type) => updateRelationshipType(type)),
    addRecords(newRecords),
  ];
}

/** Adds the chosen networks of `backup`. After a failure or a cancellation nothing has changed. */
export function restoreNetworks(
  backup: Backup,
  networkIds: ReadonlySet<string>,
  options: TaskOptions = {},
): AppThunk<Promise<ContentCounts>> {
  return async (_dispatch, _getState, { photoStore, system, getPersistence }) => {
    const selectedDataset = filterByNetwork(backup.dataset, networkIds);
    const counts = countContents(selectedDataset);
    const tracker = createProgressTracker(countSteps(counts), options);
    await runWithPhotoRollback(photoStore, async (newPhotoPaths) => {
      for (const photoPath of listPhotoPaths(selectedDataset.people)) {
        const bytes = await readBackupPhoto(backup, photoPath, tracker);
        newPhotoPaths.set(photoPath, await photoStore.writePhoto(bytes));
        await tracker.completeSteps(STEPS_PER_PHOTO);
      }
      const restoredDataset = await assignNewIds(
        selectedDataset,
        newPhotoPaths,
        system.createId,
        tracker,
      );
      // The commit cannot be cancelled, so a pending press on Cancel is handled first.
      await createScheduler(options).yieldControl(1);
      await getPersistence().commitActions((state) => createRestoreActions(restoredDataset, state));
    });
    return counts;
  };
}
