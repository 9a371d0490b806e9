import { extractNetworks } from "@/lib/backup/extractNetworks";
import { planRestore } from "@/lib/backup/planRestore";
import type { Backup } from "@/lib/backup/readBackup";
import { FIRST_LAUNCH_DATASET } from "@/lib/model/defaults";
import type { Dataset } from "@/types/entities";
import type { AppServices } from "@/types/services";
import type { TaskOptions } from "@/types/task";

/** Returns what a fresh install holds after it has restored `restoredDataset`. */
function applyToFreshInstall(restoredDataset: Dataset): Dataset {
  const { newRecords, recoloredTypes, settings } = planRestore(
    restoredDataset,
    FIRST_LAUNCH_DATASET,
  );
  const builtInTypes = FIRST_LAUNCH_DATASET.relationshipTypes.map(
    (type) => recoloredTypes.find(({ id }) => id === type.id) ?? type,
  );
  return {
    ...newRecords,
    relationshipTypes: [...builtInTypes, ...newRecords.relationshipTypes],
    settings: { ...FIRST_LAUNCH_DATASET.settings, ...settings },
  };
}

/** Replaces the database once every photo of `backup` has been checked and written. */
export async function replaceWithBackup(
  backup: Backup,
  { repository, photoStore, system }: AppServices,
  options: TaskOptions,
): Promise<void> {
  const networkIds = new Set(backup.dataset.networks.map(({ id }) => id));
  const commitDataset = (dataset: Dataset) =>
    repository.replaceDataset(applyToFreshInstall(dataset));
  await extractNetworks(backup, networkIds, { photoStore, system, commitDataset }, options);
}
