import type { Dataset } from "@/types/entities";
import {
  DamagedDatabaseError,
  type ChangeSet,
  type Repository,
  type TableChanges,
} from "@/types/repository";

import { diagnoseError, findDamage, repairReferences } from "./damage";
import type { Database } from "./database";
import { migrateDatabase } from "./migrations";
import { deleteRows, readNetworkRows, readRows, upsertRows, type ReadOptions } from "./statements";
import { RECORD_TABLES, settingsTable, type TableName, type TableRecord } from "./tables";

// Foreign keys are off by default on each SQLite connection. secure_delete zeroes deleted rows.
// A write-ahead log would keep them, whereas a rollback journal is deleted at each commit.
// Setting the mode also moves the rows in the log of a version 1 database into the main file.
const CONNECTION_PRAGMAS = `
  PRAGMA foreign_keys = ON;
  PRAGMA secure_delete = ON;
  PRAGMA journal_mode = DELETE;
`;

const TABLE_NAMES = Object.keys(RECORD_TABLES) as TableName[];

type RecordChanges = { [Name in TableName]: TableChanges<TableRecord<Name>> };

async function readDataset(database: Database, options: ReadOptions): Promise<Dataset> {
  const [settings] = await readRows(database, settingsTable);
  const networks = await readRows(database, RECORD_TABLES.networks);
  const networkIds = networks.map((network) => network.id);
  return {
    settings,
    networks,
    relationshipTypes: await readRows(database, RECORD_TABLES.relationshipTypes),
    groups: await readNetworkRows(database, RECORD_TABLES.groups, networkIds, options),
    people: await readNetworkRows(database, RECORD_TABLES.people, networkIds, options),
    connections: await readNetworkRows(database, RECORD_TABLES.connections, networkIds, options),
  };
}

function writeDeletes<Name extends TableName>(
  database: Database,
  changes: RecordChanges,
  tableName: Name,
): Promise<void> {
  const deletedNetworkIds = new Set(changes.networks.deleted.map((network) => network.id));
  // Deleting a network cascades, so its content needs no statements of its own.
  const records = changes[tableName].deleted.filter(
    (record) => !("networkId" in record && deletedNetworkIds.has(record.networkId)),
  );
  return deleteRows(database, RECORD_TABLES[tableName], records);
}

function writeUpserts<Name extends TableName>(
  database: Database,
  changes: RecordChanges,
  tableName: Name,
): Promise<void> {
  return upsertRows(database, RECORD_TABLES[tableName], changes[tableName].upserted);
}

async function writeChanges(database: Database, changes: ChangeSet): Promise<void> {
  // Deletes run first: a pair that was disconnected and connected again would violate its index.
  for (const tableName of TABLE_NAMES) await writeDeletes(database, changes, tableName);
  for (const tableName of TABLE_NAMES) await writeUpserts(database, changes, tableName);
  if (changes.settings) await upsertRows(database, settingsTable, [changes.settings]);
}

async function replaceRows<Name extends TableName>(
  database: Database,
  records: { [Key in TableName]: TableRecord<Key>[] },
  tableName: Name,
): Promise<void> {
  const table = RECORD_TABLES[tableName];
  await database.execAsync(`DELETE FROM ${table.name}`);
  await upsertRows(database, table, records[tableName]);
}

async function writeDataset(database: Database, dataset: Dataset): Promise<void> {
  for (const tableName of TABLE_NAMES) await replaceRows(database, dataset, tableName);
  await upsertRows(database, settingsTable, [dataset.settings]);
}

export function createSqliteRepository(openDatabase: () => Promise<Database>): Repository {
  let migratedDatabase: Database | undefined;

  async function runOperation<Result>(operation: (database: Database) => Promise<Result>) {
    const database = migratedDatabase ?? (await openDatabase());
    try {
      // expo-sqlite ignores a failed ROLLBACK, and the transaction left open would fail every BEGIN.
      if (await database.isInTransactionAsync()) await database.execAsync("ROLLBACK");
      if (!migratedDatabase) {
        await database.execAsync(CONNECTION_PRAGMAS);
        await migrateDatabase(database);
        migratedDatabase = database;
      }
      return await operation(database);
    } catch (error) {
      throw await diagnoseError(database, error);
    }
  }

  function runTransaction(write: (database: Database) => Promise<void>): Promise<void> {
    return runOperation((database) => database.withTransactionAsync(() => write(database)));
  }

  /** secure_delete misses the copy that a row leaves behind when SQLite moves it to another page. */
  async function eraseRemovedText(): Promise<void> {
    // VACUUM needs free space. Its failure loses nothing, and the next one erases the same text.
    await runOperation((database) => database.execAsync("VACUUM")).catch(() => {});
  }

  return {
    loadDataset: () =>
      runOperation(async (database) => {
        // A corrupt index can hide rows without an error, and their photos would then be deleted.
        const fault = await findDamage(database);
        const dataset = await readDataset(database, { shouldUseIndexes: !fault });
        if (fault) throw new DamagedDatabaseError(fault, repairReferences(dataset));
        return dataset;
      }),
    async saveChanges(changes) {
      await runTransaction((database) => writeChanges(database, changes));
      if (TABLE_NAMES.some((name) => changes[name].deleted.length > 0)) await eraseRemovedText();
    },
    eraseRemovedText,
    replaceDataset: (dataset) => runTransaction((database) => writeDataset(database, dataset)),
  };
}
