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

function createRestoreActions(restored: Dataset, state: RootState): UnknownAction[] {
  const { newRecords, recoloredTypes, settings } = planRestore(restored, selectDataset(state));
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
    const selected = filterByNetwork(backup.dataset, networkIds);
    const counts = countContents(selected);
    const tracker = createProgressTracker(countSteps(counts), options);
    const newPhotoPaths = new Map<string, string>();
    try {
      for (const photoPath of listPhotoPaths(selected.people)) {
        const bytes = await readBackupPhoto(backup, photoPath, tracker);
        newPhotoPaths.set(photoPath, await photoStore.writePhoto(bytes));
        await tracker.completeSteps(STEPS_PER_PHOTO);
      }
      const restored = await assignNewIds(selected, newPhotoPaths, system.createId, tracker);
      // The commit cannot be cancelled, so a pending press on Cancel is handled first.
      await createScheduler(options).yieldControl(1);
      await getPersistence().commitActions((state) => createRestoreActions(restored, state));
    } catch (error) {
      await photoStore.deletePhotos([...newPhotoPaths.values()]);
      throw error;
    }
    return counts;
  };
}
