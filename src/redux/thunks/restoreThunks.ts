import type { UnknownAction } from "@reduxjs/toolkit";

import type { ContentCounts } from "@/lib/backup/contents";
import { extractNetworks } from "@/lib/backup/extractNetworks";
import { planRestore } from "@/lib/backup/planRestore";
import type { Backup } from "@/lib/backup/readBackup";
import type { Dataset } from "@/types/entities";
import type { TaskOptions } from "@/types/task";

import { addRecords } from "../actions";
import type { RootState } from "../rootReducer";
import { selectDataset } from "../selectors/datasetSelectors";
import { updateRelationshipType } from "../slices/relationshipTypesSlice";
import { updateSettings } from "../slices/settingsSlice";
import type { AppThunk } from "../store";

function createRestoreActions(restoredDataset: Dataset, state: RootState): UnknownAction[] {
  const { newRecords, recoloredTypes, settings } = planRestore(
    restoredDataset,
    selectDataset(state),
  );
  return [
    ...recoloredTypes.map((type) => updateRelationshipType(type)),
    addRecords(newRecords),
    // Last, because adding records resets isBackupCurrent.
    updateSettings(settings),
  ];
}

/** Adds the chosen networks of `backup`. After a failure or a cancellation nothing has changed. */
export function restoreNetworks(
  backup: Backup,
  networkIds: ReadonlySet<string>,
  options: TaskOptions = {},
): AppThunk<Promise<ContentCounts>> {
  return (_dispatch, _getState, { photoStore, system, getPersistence }) => {
    const commitDataset = (dataset: Dataset) =>
      getPersistence().commitActions((state) => createRestoreActions(dataset, state));
    return extractNetworks(backup, networkIds, { photoStore, system, commitDataset }, options);
  };
}
