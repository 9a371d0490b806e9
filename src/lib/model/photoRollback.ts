import type { PhotoStore } from "@/types/photos";

/**
 * Runs `task`, which records each photo that it creates as a value of `newPhotoPaths`. If `task`
 * rejects, those files are deleted: they never reached the state, so persistence cannot find them.
 */
export async function runWithPhotoRollback<Result>(
  photoStore: PhotoStore,
  task: (newPhotoPaths: Map<string, string>) => Promise<Result>,
): Promise<Result> {
  const newPhotoPaths = new Map<string, string>();
  try {
    return await task(newPhotoPaths);
  } catch (error) {
    await photoStore.deletePhotos([...newPhotoPaths.values()]);
    throw error;
  }
}
