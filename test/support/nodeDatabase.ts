import { DatabaseSync } from "node:sqlite";

import type { ClosableDatabase, SqlValue } from "@/api/sqlite/database";

/**
 * Opens real SQLite behind the interface of expo-sqlite, with foreign keys off as on a phone.
 * `onStatement` runs before each statement, and can throw to simulate a failed write.
 */
export function openNodeDatabase(
  onStatement?: (source: string) => void,
  filePath = ":memory:",
): ClosableDatabase {
  const database = new DatabaseSync(filePath, { enableForeignKeyConstraints: false });

  async function execAsync(source: string) {
    onStatement?.(source);
    database.exec(source);
  }

  return {
    execAsync,
    closeAsync: async () => database.close(),
    async runAsync(source, parameters) {
      onStatement?.(source);
      return database.prepare(source).run(...parameters);
    },
    async getAllAsync<Result>(source: string, parameters: SqlValue[]) {
      onStatement?.(source);
      return database.prepare(source).all(...parameters) as Result[];
    },
    isInTransactionAsync: async () => database.isTransaction,
    async withTransactionAsync(task) {
      await execAsync("BEGIN");
      try {
        await task();
        await execAsync("COMMIT");
      } catch (error) {
        // expo-sqlite also ignores a failed ROLLBACK.
        await execAsync("ROLLBACK").catch(() => {});
        throw error;
      }
    },
  };
}
