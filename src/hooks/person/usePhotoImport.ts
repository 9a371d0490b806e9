import { useEffect, useRef, useState } from "react";

import { useServices } from "@/context/ServicesContext";
import { importPickedImages } from "@/lib/photos/importPickedImages";
import {
  describeDeniedPermission,
  describePickerFailure,
  describeRejectedImages,
  type PhotoError,
  type PhotoSource,
} from "@/lib/photos/photoErrors";

/**
 * Picks images and passes the path of each stored photo to `onPhoto`, until `cancelImport` or the
 * unmount. `pendingCount` is 0 while idle.
 */
export function usePhotoImport(onPhoto: (photoPath: string) => void) {
  const { photoPicker, photoStore } = useServices();
  const [pendingCount, setPendingCount] = useState(0);
  const [error, setError] = useState<PhotoError>();
  const controllerRef = useRef<AbortController>(undefined);

  useEffect(() => () => controllerRef.current?.abort(), []);

  async function pickAndImportImages(source: PhotoSource, maxCount: number, signal: AbortSignal) {
    const result = await (source === "camera"
      ? photoPicker.takePhoto()
      : photoPicker.pickFromLibrary(maxCount));
    if (result.status === "denied") return describeDeniedPermission(source);

    if (!signal.aborted) setPendingCount(Math.min(result.imageUris.length, maxCount));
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

  async function importPhotos(source: PhotoSource, maxCount: number) {
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    setError(undefined);
    // A picker can still be copying files for seconds after it has closed.
    setPendingCount(1);

    const importError = await pickAndImportImages(source, maxCount, signal).catch(() =>
      describePickerFailure(source),
    );
    if (signal.aborted) return;
    setError(importError);
    setPendingCount(0);
  }

  function cancelImport() {
    controllerRef.current?.abort();
    setPendingCount(0);
  }

  return { pendingCount, error, importPhotos, cancelImport };
}
