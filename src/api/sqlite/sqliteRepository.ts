import type { Dataset } from "@/types/entities";
import type { ChangeSet, Repository, TableChanges } from "@/types/repository";

import type { Database } from "./database";
import { migrateDatabase } from "./migrations";
import { deleteRows, readNetworkRows, readRows, upsertRows } from "./statements";
import { RECORD_TABLES, settingsTable, type TableName, type TableRecord } from "./tables";

// Foreign keys are off by default on each SQLite connection. secure_delete zeroes deleted rows.
const CONNECTION_PRAGMAS = `
  PRAGMA foreign_keys = ON;
  PRAGMA journal_mode = WAL;
  PRAGMA secure_delete = ON;
`;

const TABLE_NAMES = Object.keys(RECORD_TABLES) as TableName[];

type RecordChanges = { [Name in TableName]: TableChanges<TableRecord<Name>> };

async function readDataset(database: Database): Promise<Dataset> {
  const [settings] = await readRows(database, settingsTable);
  const networks = await readRows(database, RECORD_TABLES.networks);
  const networkIds = networks.map((network) => network.id);
  return {
    settings,
    networks,
    relationshipTypes: await readRows(database, RECORD_TABLES.relationshipTypes),
    groups: await readNetworkRows(database, RECORD_TABLES.groups, networkIds),
    people: await readNetworkRows(database, RECORD_TABLES.people, networkIds),
    connections: await readNetworkRows(database, RECORD_TABLES.connections, networkIds),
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

export function createSqliteRepository(openDatabase: () => Promise<Database>): Repository {
  let migratedDatabase: Database | undefined;

  async function getDatabase(): Promise<Database> {
    const database = migratedDatabase ?? (await openDatabase());
    // expo-sqlite ignores a failed ROLLBACK, and the transaction left open would fail every BEGIN.
    if (await database.isInTransactionAsync()) await database.execAsync("ROLLBACK");
    if (!migratedDatabase) {
      await database.execAsync(CONNECTION_PRAGMAS);
      await migrateDatabase(database);
      migratedDatabase = database;
    }
    return database;
  }

  return {
    async loadDataset() {
      return readDataset(await getDatabase());
    },
    async saveChanges(changes) {
      const database = await getDatabase();
      await database.withTransactionAsync(() => writeChanges(database, changes));
    },
  };
}
