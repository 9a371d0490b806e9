import type { TaskOptions } from "@/types/task";
import { createStageOptions } from "@/utils/tasks";

import type { ContentCounts } from "./contents";

/** Copying a photo takes about as long as processing this many records. */
const RECORDS_PER_PHOTO = 100;

/** Divides the progress of a task that handles photos, then people, then connections. */
export function createStages(counts: ContentCounts, options: TaskOptions) {
  const photoWeight = counts.photoCount * RECORDS_PER_PHOTO;
  const totalWeight = Math.max(photoWeight + counts.personCount + counts.connectionCount, 1);
  const photosEnd = photoWeight / totalWeight;
  const peopleEnd = (photoWeight + counts.personCount) / totalWeight;
  return {
    photos: createStageOptions(options, 0, photosEnd),
    people: createStageOptions(options, photosEnd, peopleEnd),
    connections: createStageOptions(options, peopleEnd, 1),
  };
}

export type StageOptionsByContent = ReturnType<typeof createStages>;
