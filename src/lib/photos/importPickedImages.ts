import type { PhotoStore } from "@/types/photos";

interface ImportOptions {
  maxCount: number;
  signal?: AbortSignal;
  /** The caller owns the file at `photoPath` from this call on. */
  onPhoto: (photoPath: string) => void;
}

export interface RejectedImageCounts {
  unreadableCount: number;
  /** The images beyond `maxCount`. Some Android pickers ignore the selection limit. */
  excessCount: number;
}

/**
 * Imports up to `maxCount` of `imageUris`, one at a time. An image beyond the limit or after an
 * abort is imported too and then deleted, because only the import removes the picker's cache copy.
 */
export async function importPickedImages(
  photoStore: PhotoStore,
  imageUris: string[],
  { maxCount, signal, onPhoto }: ImportOptions,
): Promise<RejectedImageCounts> {
  let readableCount = 0;
  for (const imageUri of imageUris) {
    const photoPath = await photoStore.importImage(imageUri).catch(() => undefined);
    if (photoPath === undefined) continue;
    readableCount++;
    if (signal?.aborted || readableCount > maxCount) await photoStore.deletePhotos([photoPath]);
    else onPhoto(photoPath);
  }
  return {
    unreadableCount: imageUris.length - readableCount,
    excessCount: Math.max(readableCount - maxCount, 0),
  };
}
