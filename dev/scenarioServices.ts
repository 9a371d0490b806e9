import { openDatabaseAsync } from "expo-sqlite";

import { createSqliteRepository } from "@/api/sqlite/sqliteRepository";
import type { PhotoStore } from "@/types/photos";
import type { AppServices } from "@/types/services";

import { createFakeContactSource } from "./contacts/fakeContactSource";
import type { Scenario } from "./scenarios/scenario";
import { createUpsertChangeSet } from "./upsertChangeSet";

/** The app leaves SQLite's user_version at 0, so the value 1 marks a database as seeded. */
async function openSeededDatabase(scenario: Scenario, photoStore: PhotoStore) {
  const database = await openDatabaseAsync(scenario.name);
  const header = await database.getFirstAsync<{ user_version: number }>("PRAGMA user_version");
  if (header?.user_version === 0) {
    const changes = createUpsertChangeSet(await scenario.createRecords(photoStore));
    await createSqliteRepository(async () => database).saveChanges(changes);
    await database.execAsync("PRAGMA user_version = 1");
  }
  return database;
}

/** Completes `platformServices` with the scenario's database, fake contacts and overrides. */
export function createScenarioServices(
  scenario: Scenario,
  platformServices: Omit<AppServices, "repository" | "contacts">,
): AppServices {
  const services = {
    ...platformServices,
    repository: createSqliteRepository(() =>
      openSeededDatabase(scenario, platformServices.photoStore),
    ),
    contacts: createFakeContactSource("granted"),
  };
  return { ...services, ...scenario.overrideServices?.(services) };
}
