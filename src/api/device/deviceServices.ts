import { Paths } from "expo-file-system";
import { openDatabaseAsync } from "expo-sqlite";

import type { AppServices } from "@/types/services";

import { contactSource } from "./contactSource";
import { dialogService } from "./dialogService";
import { fileService } from "./fileService";
import { linkService } from "./linkService";
import { photoPicker } from "./photoPicker";
import { createPhotoStore } from "./photoStore";
import { systemService } from "./systemService";
import { createSqliteRepository } from "../sqlite/sqliteRepository";

const DATABASE_NAME = "kithmap.db";

export function createDeviceServices(): AppServices {
  return {
    repository: createSqliteRepository(() => openDatabaseAsync(DATABASE_NAME)),
    photoStore: createPhotoStore(Paths.document.uri),
    photoPicker,
    contacts: contactSource,
    files: fileService,
    links: linkService,
    dialogs: dialogService,
    system: systemService,
  };
}
