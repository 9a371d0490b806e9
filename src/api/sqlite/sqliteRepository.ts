import type { Dataset } from "@/types/entities";
import type { ChangeSet, Repository } from "@/types/repository";

import type { Database } from "./database";
import { migrateDatabase } from "./migrations";
import { deleteRows, readNetworkRows, readRows, upsertRows } from "./statements";
import {
  connectionsTable,
  networksTable,
  peopleTable,
  relationshipTypesTable,
  settingsTable,
} from "./tables";

// Foreign keys are off by default on each SQLite connection. secure_delete zeroes deleted rows.
const CONNECTION_PRAGMAS = `
  PRAGMA foreign_keys = ON;
  PRAGMA journal_mode = WAL;
  PRAGMA secure_delete = ON;
`;

async function readDataset(database: Database): Promise<Dataset> {
  const [settings] = await readRows(database, settingsTable);
  const networks = await readRows(database, networksTable);
  const networkIds = networks.map((network) => network.id);
  return {
    settings,
    networks,
    relationshipTypes: await readRows(database, relationshipTypesTable),
    people: await readNetworkRows(database, peopleTable, networkIds),
    connections: await readNetworkRows(database, connectionsTable, networkIds),
  };
}

async function writeDeletes(database: Database, changes: ChangeSet): Promise<void> {
  const deletedNetworkIds = new Set(changes.networks.deleted.map((network) => network.id));
  // Deleting a network cascades, so its people and connections need no statements of their own.
  const isInKeptNetwork = ({ networkId }: { networkId: string }) =>
    !deletedNetworkIds.has(networkId);

  await deleteRows(database, networksTable, changes.networks.deleted);
  await deleteRows(database, connectionsTable, changes.connections.deleted.filter(isInKeptNetwork));
  await deleteRows(database, peopleTable, changes.people.deleted.filter(isInKeptNetwork));
  await deleteRows(database, relationshipTypesTable, changes.relationshipTypes.deleted);
}

async function writeChanges(database: Database, changes: ChangeSet): Promise<void> {
  // Deletes run first: a pair that was disconnected and connected again would violate its index.
  await writeDeletes(database, changes);
  await upsertRows(database, relationshipTypesTable, changes.relationshipTypes.upserted);
  await upsertRows(database, networksTable, changes.networks.upserted);
  await upsertRows(database, peopleTable, changes.people.upserted);
  await upsertRows(database, connectionsTable, changes.connections.upserted);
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
