import { randomUUID } from "node:crypto";

import { FIRST_LAUNCH_DATASET } from "@/lib/model/defaults";

import { createInMemoryDraftStore } from "./inMemoryDraftStore";
import { createInMemoryPhotoStore } from "./inMemoryPhotoStore";
import { createInMemoryRepository } from "./inMemoryRepository";
import { createTestCaptureService } from "./testCaptureService";
import { createTestContactSource } from "./testContactSource";
import { createTestFileService } from "./testFileService";
import { createTestPhotoPicker } from "./testPhotoPicker";

/** Returns AppServices that hold `dataset` and its photos. The user confirms every dialog. */
export function createTestServices(dataset = FIRST_LAUNCH_DATASET) {
  const repository = createInMemoryRepository(dataset);
  return {
    repository: {
      loadDataset: jest.fn(repository.loadDataset),
      saveChanges: jest.fn(repository.saveChanges),
      eraseRemovedText: jest.fn(repository.eraseRemovedText),
      replaceDataset: jest.fn(repository.replaceDataset),
    },
    photoStore: createInMemoryPhotoStore(dataset.people.flatMap((person) => person.photoUris)),
    photoPicker: createTestPhotoPicker(),
    drafts: createInMemoryDraftStore(),
    contacts: createTestContactSource(),
    files: createTestFileService(),
    capture: createTestCaptureService(),
    links: { openUrl: jest.fn(async () => {}), openSystemSettings: jest.fn(async () => {}) },
    dialogs: { requestConfirmation: jest.fn(async () => true) },
    system: {
      appVersion: "1.2.3",
      createId: () => randomUUID(),
      playLightHaptic: jest.fn(),
      keepScreenAwake: jest.fn(() => jest.fn()),
      isScreenReaderEnabled: jest.fn(async () => false),
      hideSplashScreen: jest.fn(),
      applyTheme: jest.fn(),
    },
  };
}
