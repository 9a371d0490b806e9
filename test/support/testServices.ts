import { randomUUID } from "node:crypto";

import { FIRST_LAUNCH_DATASET } from "@/lib/model/defaults";

import { createInMemoryPhotoStore } from "./inMemoryPhotoStore";
import { createInMemoryRepository } from "./inMemoryRepository";

/** Returns AppServices that hold `dataset` and its photos. The user confirms every dialog. */
export function createTestServices(dataset = FIRST_LAUNCH_DATASET) {
  const repository = createInMemoryRepository(dataset);
  const cancelledPick = { status: "picked", imageUris: [] };
  return {
    repository: {
      loadDataset: jest.fn(repository.loadDataset),
      saveChanges: jest.fn(repository.saveChanges),
    },
    photoStore: createInMemoryPhotoStore(dataset.people.flatMap((person) => person.photoUris)),
    photoPicker: {
      pickFromLibrary: jest.fn(async () => cancelledPick),
      takePhoto: jest.fn(async () => cancelledPick),
    },
    contacts: {
      getPermission: jest.fn(async () => "granted"),
      requestPermission: jest.fn(async () => "granted"),
      presentAccessPicker: jest.fn(async () => {}),
      listContacts: jest.fn(async () => []),
      getImageUri: jest.fn(async () => undefined),
    },
    files: {
      pickFile: jest.fn(async () => undefined),
      shareFile: jest.fn(async () => {}),
      clearTemporaryFiles: jest.fn(async () => {}),
    },
    links: { openUrl: jest.fn(async () => {}), openSystemSettings: jest.fn(async () => {}) },
    dialogs: { requestConfirmation: jest.fn(async () => true) },
    system: {
      appVersion: "1.2.3",
      createId: () => randomUUID(),
      playLightHaptic: jest.fn(),
      isScreenReaderEnabled: jest.fn(async () => false),
      hideSplashScreen: jest.fn(),
      applyTheme: jest.fn(),
    },
  };
}
