import { deleteDatabaseAsync } from "expo-sqlite";

const PERMANENT_SCENARIO_NAMES = ["samples", "empty"];

/**
 * In a browser, expo-sqlite can hold only six files, journals included. This deletes the data of
 * every scenario but the current and the permanent ones. Each has a photo cache of its own name.
 */
export async function deleteOtherScenarios(currentName: string): Promise<void> {
  for (const name of await caches.keys()) {
    if (name === currentName || PERMANENT_SCENARIO_NAMES.includes(name)) continue;
    await deleteDatabaseAsync(name);
    await caches.delete(name);
  }
}
