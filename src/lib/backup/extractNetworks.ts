import { runWithPhotoRollback } from "@/lib/model/photoRollback";
import type { Dataset } from "@/types/entities";
import type { AppServices } from "@/types/services";
import type { TaskOptions } from "@/types/task";
import { forEachInSlices, yieldToInterface } from "@/utils/tasks";

import { assignNewIds } from "./assignNewIds";
import { countContents, filterByNetwork, listPhotoPaths, type ContentCounts } from "./contents";
import { readBackupPhoto, type Backup } from "./readBackup";
import { createStages } from "./stages";

interface ExtractionTarget extends Pick<AppServices, "photoStore" | "system"> {
  /** Stores the records, which have new ids and refer to the new photo files. */
  commitDataset(dataset: Dataset): Promise<void>;
}

/**
 * Writes the photos of the chosen networks, and then commits their records. After a failure or a
 * cancellation it deletes those photos.
 */
export async function extractNetworks(
  backup: Backup,
  networkIds: ReadonlySet<string>,
  { photoStore, system, commitDataset }: ExtractionTarget,
  options: TaskOptions = {},
): Promise<ContentCounts> {
  const selectedDataset = filterByNetwork(backup.dataset, networkIds);
  const counts = countContents(selectedDataset);
  const stages = createStages(counts, options);
  await runWithPhotoRollback(photoStore, async (newPhotoPaths) => {
    await forEachInSlices(listPhotoPaths(selectedDataset.people), stages.photos, async (path) => {
      const bytes = await readBackupPhoto(backup, path, options.signal);
      newPhotoPaths.set(path, await photoStore.writePhoto(bytes));
    });
    const dataset = await assignNewIds(selectedDataset, newPhotoPaths, system.createId, stages);
    // The commit cannot be cancelled, so a pending press on Cancel is handled first.
    options.onProgress?.(1);
    await yieldToInterface(options.signal);
    await commitDataset(dataset);
  });
  return counts;
}
