import { useState } from "react";

import { useServices } from "@/context/ServicesContext";
import { useTask } from "@/hooks/useTask";
import { importPickedImages } from "@/lib/photos/importPickedImages";
import {
  describeDeniedPermission,
  describePickerFailure,
  describeRejectedImages,
  type PhotoError,
  type PhotoSource,
} from "@/lib/photos/photoErrors";
import type { PhotoPickResult } from "@/types/photos";

function waitForAbort(signal: AbortSignal | undefined): Promise<undefined> {
  return new Promise((resolve) => signal?.addEventListener("abort", () => resolve(undefined)));
}

/**
 * Picks images and passes the path of each stored photo to `onPhoto`, until `cancelImport` or the
 * unmount. `pendingCount` is 0 while idle.
 */
export function usePhotoImport(
  onPhoto: (photoPath: string) => void,
  runPicker: (openPicker: () => Promise<PhotoPickResult>) => Promise<PhotoPickResult>,
) {
  const { photoPicker, photoStore } = useServices();
  const [pendingCount, setPendingCount] = useState(0);
  const [error, setError] = useState<PhotoError>();
  const { runTask, cancelTask } = useTask();

  async function pickAndImportImages(source: PhotoSource, maxCount: number, signal?: AbortSignal) {
    const result = await runPicker(() =>
      source === "camera" ? photoPicker.takePhoto() : photoPicker.pickFromLibrary(maxCount),
    );
    if (result.status === "denied") return describeDeniedPermission(source);

    if (!signal?.aborted) setPendingCount(Math.min(result.imageUris.length, maxCount));
    const rejectedCounts = await importPickedImages(photoStore, result.imageUris, {
      maxCount,
      signal,
      onPhoto(photoPath) {
        onPhoto(photoPath);
        setPendingCount((count) => count - 1);
      },
    });
    return describeRejectedImages(rejectedCounts);
  }

  function importPhotos(source: PhotoSource, maxCount: number) {
    void runTask(async ({ signal }) => {
      setError(undefined);
      // A picker can still be copying files for seconds after it has closed.
      setPendingCount(1);
      const completion = pickAndImportImages(source, maxCount, signal).catch(() =>
        describePickerFailure(source),
      );
      // A cancelled import deletes its files in the background, and must not block the next one.
      setError(await Promise.race([completion, waitForAbort(signal)]));
      setPendingCount(0);
    });
  }

  return { pendingCount, error, importPhotos, cancelImport: cancelTask };
}
