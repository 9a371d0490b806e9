import type { PickedFile } from "@/types/files";

import { addDelay, createFailingOperation, rejectWrite } from "./faults";
import type { ScenariosByName } from "./scenario";

function delayReads(file: PickedFile): PickedFile {
  return { ...file, readBytes: addDelay(file.readBytes, 3000) };
}

export const FILE_SCENARIOS: ScenariosByName = {
  "backup-overdue": {
    overrideServices: ({ repository }) => ({
      repository: {
        ...repository,
        async loadDataset() {
          const dataset = await repository.loadDataset();
          const settings = { ...dataset.settings, lastBackupAt: "2020-03-14T12:00:00.000Z" };
          return { ...dataset, settings };
        },
      },
    }),
  },
  "disk-full": {
    overrideServices: ({ files, photoStore }) => ({
      files: { ...files, shareFile: rejectWrite, saveFile: rejectWrite },
      photoStore: {
        ...photoStore,
        importImage: rejectWrite,
        importImageBytes: rejectWrite,
        writePhoto: rejectWrite,
      },
    }),
  },
  "capture-slow": {
    overrideServices: ({ capture }) => ({
      capture: { captureView: addDelay(capture.captureView, 20_000) },
    }),
  },
  "folder-unwritable": {
    overrideServices: ({ files }) => ({
      files: { ...files, saveFile: createFailingOperation(new Error("EACCES: permission denied")) },
    }),
  },
  "files-slow": {
    overrideServices: ({ files, photoStore }) => ({
      photoStore: { ...photoStore, readPhoto: addDelay(photoStore.readPhoto, 500) },
      files: {
        ...files,
        async pickFile() {
          const file = await files.pickFile();
          return file && delayReads(file);
        },
        pickFiles: async () => (await files.pickFiles()).map(delayReads),
      },
    }),
  },
};
