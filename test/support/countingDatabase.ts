import { openNodeDatabase } from "./nodeDatabase";

/** Opens real SQLite, with a function that counts the work that an operation causes in it. */
export function openCountingDatabase() {
  let statementCount = 0;
  const database = openNodeDatabase(() => statementCount++);

  async function readWrittenRowCount(): Promise<number> {
    const statement = "SELECT total_changes() AS rowCount";
    const [{ rowCount }] = await database.getAllAsync<{ rowCount: number }>(statement, []);
    return rowCount;
  }

  /** On a phone each statement is a round trip to native code. BEGIN and COMMIT count too. */
  async function countDatabaseWork(run: () => unknown) {
    const initialRowCount = await readWrittenRowCount();
    statementCount = 0;
    await run();
    return { statementCount, writtenRowCount: (await readWrittenRowCount()) - initialRowCount };
  }

  return { database, countDatabaseWork };
}
