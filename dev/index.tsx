// PLACEHOLDER
import { registerRootComponent } from "expo";
import { openDatabaseAsync } from "expo-sqlite";
import { createSqliteRepository } from "@/api/sqlite/sqliteRepository";
import { createUpsertChangeSet } from "@/lib/model/changeSet";
import { App } from "../App";
const f = require("../test/factories");
const repository = createSqliteRepository(() => openDatabaseAsync("tmp.db"));
const services: any = {
  repository: {
    ...repository,
    loadDataset: async () => {
      if (!location.search)
        await repository.saveChanges(
          createUpsertChangeSet(
            f.buildDataset({
              networks: [
                f.buildNetwork("Work"),
                f.buildNetwork("Family", { icon: "🏠", order: 1 }),
              ],
              people: [
                f.buildPerson("Ana"),
                f.buildPerson("Ben", { x: 100, y: 90 }),
                f.buildPerson("Cy", { x: -100, y: 190 }),
              ],
              connections: [f.buildConnection("ana", "ben", { label: "cousin" })],
            }),
          ),
        );
      return repository.loadDataset();
    },
  },
  photoStore: { listPhotos: async () => [], deletePhotos: async () => {} },
  files: { clearTemporaryFiles: async () => {} },
  dialogs: { requestConfirmation: async () => true },
  system: {
    appVersion: "1.0.0",
    createId: () => crypto.randomUUID(),
    playLightHaptic() {},
    hideSplashScreen() {},
    applyTheme() {},
  },
};
registerRootComponent(() => <App services={services} />);
