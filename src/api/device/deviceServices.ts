import { Paths } from "expo-file-system";

import type { AppServices } from "@/types/services";

import { captureService } from "./captureService";
import { contactSource } from "./contactSource";
import { databaseFiles } from "./databaseFiles";
import { dialogService } from "./dialogService";
import { draftStore } from "./draftStore";
import { fileService } from "./fileService";
import { linkService } from "./linkService";
import { photoPicker } from "./photoPicker";
import { createPhotoStore } from "./photoStore";
import { systemService } from "./systemService";
import { createFileRepository } from "../sqlite/fileRepository";

export function createDeviceServices(): AppServices {
  const photoStore = createPhotoStore(Paths.document.uri);
  return {
    repository: createFileRepository(databaseFiles, photoStore),
    photoStore,
    photoPicker,
    drafts: draftStore,
    contacts: contactSource,
    files: fileService,
    capture: captureService,
    links: linkService,
    dialogs: dialogService,
    system: systemService,
  };
}
