import { useCallback, useRef, useState } from "react";

import { useServices } from "@/context/ServicesContext";
import { useStoredDraft } from "@/hooks/recovery/useStoredDraft";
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
import { selectHistoryPhotoPaths } from "@/redux/slices/historySlice";
import type { EditorDraft } from "@/types/drafts";

import { usePhotoImport } from "./usePhotoImport";

export type PhotoDraft = ReturnType<typeof usePhotoDraft>;

interface PhotoDraftOptions {
  /** Whether the initial photos come from a recovered draft, and so can be unsaved. */
  isRecovered: boolean;
  createEditorDraft: (photoSet: PhotoSet) => EditorDraft;
}

/**
 * The photos of the Person editor. It deletes each file that it imported and that was not saved.
 * A photo that the state or the history references is left to persistence.
 */
export function usePhotoDraft(
  initialPhotoSet: PhotoSet,
  { isRecovered, createEditorDraft }: PhotoDraftOptions,
) {
  const store = useAppStore();
  const { photoStore } = useServices();
  const [photoSet, setPhotoSet] = useState(initialPhotoSet);
  const importedPathsRef = useRef(new Set(isRecovered ? initialPhotoSet.photoUris : []));

  const deleteUnreferencedPhotos = useCallback(
    (photoPaths: string[]) => {
      if (photoPaths.length === 0) return;
      const statePaths = selectPhotoPaths(store.getState());
      const historyPaths = selectHistoryPhotoPaths(store.getState());
      void photoStore.deletePhotos(
        photoPaths.filter((path) => !statePaths.has(path) && !historyPaths.has(path)),
      );
    },
    [photoStore, store],
  );

  const runWithStoredDraft = useStoredDraft(
    useCallback(
      () => deleteUnreferencedPhotos([...importedPathsRef.current]),
      [deleteUnreferencedPhotos],
    ),
  );
  const { pendingCount, error, importPhotos, cancelImport } = usePhotoImport(
    (photoPath) => {
      importedPathsRef.current.add(photoPath);
      setPhotoSet((previousSet) => appendPhoto(previousSet, photoPath));
    },
    (openPicker) => runWithStoredDraft(createEditorDraft(photoSet), openPicker),
  );

  function addPhotos(source: PhotoSource) {
    importPhotos(source, MAX_PHOTO_COUNT - photoSet.photoUris.length);
  }

  function removePhoto(photoPath: string) {
    setPhotoSet((previousSet) => omitPhoto(previousSet, photoPath));
    if (importedPathsRef.current.delete(photoPath)) deleteUnreferencedPhotos([photoPath]);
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
