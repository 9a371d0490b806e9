import type { PhotoPickResult } from "@/types/photos";

import { rejectRead } from "./faults";
import type { ScenariosByName } from "./scenario";

const denyPhotoAccess = async (): Promise<PhotoPickResult> => ({ status: "denied" });

export const PHOTO_SCENARIOS: ScenariosByName = {
  "photos-denied": {
    overrideServices: ({ photoPicker }) => ({
      photoPicker: { ...photoPicker, pickFromLibrary: denyPhotoAccess, takePhoto: denyPhotoAccess },
    }),
  },
  "photos-unreadable": {
    overrideServices: ({ photoStore }) => ({
      photoStore: { ...photoStore, importImage: rejectRead, importImageBytes: rejectRead },
    }),
  },
};
