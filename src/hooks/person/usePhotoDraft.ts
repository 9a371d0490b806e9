import { useEffect, useRef, useState } from "react";

import { useServices } from "@/context/ServicesContext";
import { useAppStore } from "@/hooks/useStore";
import { MAX_PHOTO_COUNT } from "@/lib/model/limits";
import {
  appendPhoto,
  createPhotoSet,
  getPhotoSetKey,
  omitPhoto,
  type PhotoSet,
} from "@/lib/model/photoSet";
import type { PhotoSource } from "@/lib/photos/photoErrors";
import { selectPhotoPaths } from "@/redux/selectors/personSelectors";

import { usePhotoImport } from "./usePhotoImport";

export type PhotoDraft = ReturnType<typeof usePhotoDraft>;

/**
 * The photos of the Person editor. It deletes each file that it imported and that was not saved.
 * It never deletes a stored photo: persistence does, after the write that drops the reference.
 */
export function usePhotoDraft(initialPhotoSet: PhotoSet) {
  const store = useAppStore();
  const { photoStore } = useServices();
  const [photoSet, setPhotoSet] = useState(initialPhotoSet);
  const importedPathsRef = useRef(new Set<string>());
  const { pendingCount, error, importPhotos, cancelImport } = usePhotoImport((photoPath) => {
    importedPathsRef.current.add(photoPath);
    setPhotoSet((previousSet) => appendPhoto(previousSet, photoPath));
  });

  useEffect(() => {
    const importedPaths = importedPathsRef.current;
    return function deleteUnsavedPhotos() {
      const savedPaths = selectPhotoPaths(store.getState());
      void photoStore.deletePhotos([...importedPaths].filter((path) => !savedPaths.has(path)));
    };
  }, [photoStore, store]);

  function addPhotos(source: PhotoSource) {
    void importPhotos(source, MAX_PHOTO_COUNT - photoSet.photoUris.length);
  }

  function removePhoto(photoPath: string) {
    setPhotoSet((previousSet) => omitPhoto(previousSet, photoPath));
    const wasImported = importedPathsRef.current.delete(photoPath);
    if (wasImported) void photoStore.deletePhotos([photoPath]);
  }

  function setMainPhoto(photoPath: string) {
    setPhotoSet(({ photoUris }) => createPhotoSet(photoUris, photoPath));
  }

  return {
    photoUris: photoSet.photoUris,
    mainPhotoIndex: photoSet.mainPhotoIndex,
    isDirty: pendingCount > 0 || getPhotoSetKey(photoSet) !== getPhotoSetKey(initialPhotoSet),
    pendingCount,
    error,
    addPhotos,
    cancelImport,
    removePhoto,
    setMainPhoto,
  };
}
