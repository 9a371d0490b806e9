import { FIRST_LAUNCH_DATASET } from "@/lib/model/defaults";
import { DamagedDatabaseError, NewerSchemaError } from "@/types/repository";

import type { Database } from "./database";
import { upsertRows } from "./statements";
import { RECORD_TABLES, settingsTable } from "./tables";

// "order" and a type's name have no unique index: swapping two values would violate it halfway.
const INITIAL_SCHEMA = `
  CREATE TABLE settings (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    schemaVersion INTEGER NOT NULL DEFAULT 0,
    defaultShowLabels INTEGER NOT NULL,
    theme TEXT NOT NULL CHECK (theme IN ('system', 'light', 'dark')),
    lastBackupAt TEXT,
    isBackupReminderDismissed INTEGER NOT NULL
  );

  CREATE TABLE relationshipTypes (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL,
    colorHex TEXT NOT NULL,
    builtIn INTEGER NOT NULL,
    "order" INTEGER NOT NULL
  );

  CREATE TABLE networks (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL,
    icon TEXT NOT NULL,
    "order" INTEGER NOT NULL,
    createdAt TEXT NOT NULL,
    showLabels INTEGER NOT NULL,
    viewportX REAL NOT NULL,
    viewportY REAL NOT NULL,
    viewportZoom REAL NOT NULL
  );

  CREATE TABLE people (
    id TEXT NOT NULL,
    networkId TEXT NOT NULL REFERENCES networks (id) ON DELETE CASCADE,
    name TEXT NOT NULL,
    workplace TEXT,
    phone TEXT,
    address TEXT,
    notes TEXT,
    photoUris TEXT NOT NULL,
    mainPhotoIndex INTEGER NOT NULL,
    x REAL NOT NULL,
    y REAL NOT NULL,
    sourceContactId TEXT,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL,
    PRIMARY KEY (networkId, id)
  );

  CREATE TABLE connections (
    id TEXT NOT NULL,
    networkId TEXT NOT NULL REFERENCES networks (id) ON DELETE CASCADE,
    aId TEXT NOT NULL,
    bId TEXT NOT NULL CHECK (bId <> aId),
    typeId TEXT NOT NULL REFERENCES relationshipTypes (id) DEFERRABLE INITIALLY DEFERRED,
    strength TEXT NOT NULL CHECK (strength IN ('strong', 'weak')),
    label TEXT,
    createdAt TEXT NOT NULL,
    PRIMARY KEY (networkId, id),
    FOREIGN KEY (networkId, aId) REFERENCES people (networkId, id) ON DELETE CASCADE,
    FOREIGN KEY (networkId, bId) REFERENCES people (networkId, id) ON DELETE CASCADE
  );

  CREATE UNIQUE INDEX connectionsByPair ON connections (networkId, min(aId, bId), max(aId, bId));
  CREATE INDEX connectionsByPersonA ON connections (networkId, aId);
  CREATE INDEX connectionsByPersonB ON connections (networkId, bId);
`;

// Version 1 did not record changes after a backup, nor the time of a dismissal.
const VERSION_2_MIGRATION = `
  CREATE TABLE groups (
    id TEXT NOT NULL,
    networkId TEXT NOT NULL REFERENCES networks (id) ON DELETE CASCADE,
    name TEXT NOT NULL,
    colorHex TEXT NOT NULL,
    PRIMARY KEY (networkId, id)
  );

  ALTER TABLE people ADD COLUMN jobTitle TEXT;
  ALTER TABLE people ADD COLUMN email TEXT;
  ALTER TABLE people ADD COLUMN groupIds TEXT NOT NULL DEFAULT '[]';
  ALTER TABLE people ADD COLUMN isMe INTEGER NOT NULL DEFAULT 0;

  ALTER TABLE connections ADD COLUMN role TEXT;
  ALTER TABLE connections ADD COLUMN fromPersonId TEXT;

  ALTER TABLE settings ADD COLUMN isBackupCurrent INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE settings ADD COLUMN backupReminderDismissedAt TEXT;
  UPDATE settings SET backupReminderDismissedAt = strftime('%Y-%m-%dT%H:%M:%fZ', 'now')
    WHERE isBackupReminderDismissed;
  ALTER TABLE settings DROP COLUMN isBackupReminderDismissed;
`;

/** Entry N upgrades schemaVersion N to N + 1. Append new entries; never edit a released one. */
const MIGRATIONS = [INITIAL_SCHEMA, VERSION_2_MIGRATION];

export async function hasSchema(database: Database): Promise<boolean> {
  return (await database.getAllAsync("SELECT 1 FROM sqlite_master LIMIT 1", [])).length > 0;
}

async function readSchemaVersion(database: Database): Promise<number> {
  if (!(await hasSchema(database))) return 0;
  const [row] = await database.getAllAsync<{ schemaVersion: number }>(
    "SELECT schemaVersion FROM settings WHERE schemaVersion > 0",
    [],
  );
  if (!row) throw new DamagedDatabaseError("The settings table has no schemaVersion");
  return row.schemaVersion;
}

/** Writes through the current table definitions, so it must run after the last migration. */
async function seedDatabase(database: Database): Promise<void> {
  await upsertRows(database, settingsTable, [FIRST_LAUNCH_DATASET.settings]);
  await upsertRows(
    database,
    RECORD_TABLES.relationshipTypes,
    FIRST_LAUNCH_DATASET.relationshipTypes,
  );
}

/** Applies the pending migrations in one transaction, so a failure leaves the database unchanged. */
export async function migrateDatabase(database: Database): Promise<void> {
  const schemaVersion = await readSchemaVersion(database);
  const latestVersion = MIGRATIONS.length;
  if (schemaVersion > latestVersion) throw new NewerSchemaError(schemaVersion, latestVersion);
  if (schemaVersion === latestVersion) return;

  await database.withTransactionAsync(async () => {
    for (const migration of MIGRATIONS.slice(schemaVersion)) await database.execAsync(migration);
    if (schemaVersion === 0) await seedDatabase(database);
    await database.runAsync("UPDATE settings SET schemaVersion = ?", [latestVersion]);
  });
}
