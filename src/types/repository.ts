import type { Dataset, Records, Settings } from "./entities";

export interface TableChanges<Entity> {
  upserted: Entity[];
  deleted: Entity[];
}

/** The changes to each table of `Tables`. */
export type ChangesByTable<Tables extends Record<keyof Tables, unknown[]>> = {
  [TableName in keyof Tables]: TableChanges<Tables[TableName][number]>;
};

export interface ChangeSet extends ChangesByTable<Records> {
  /** Undefined when the settings did not change. */
  settings?: Settings;
}

/** Calls must not overlap. */
export interface Repository {
  /** Opens the storage, creating it on first launch. May be called again after a failure. */
  loadDataset(): Promise<Dataset>;
  /** Applies all of `changes` or none, and erases the deleted records from the files. */
  saveChanges(changes: ChangeSet): Promise<void>;
  /** Erases from the files every copy of text that an update replaced. Never rejects. */
  eraseRemovedText(): Promise<void>;
  /** Replaces everything that is stored, damaged or not. On failure nothing changes. */
  replaceDataset(dataset: Dataset): Promise<void>;
}

/** The database was written by a later release of the app. */
export class NewerSchemaError extends Error {
  constructor(schemaVersion: number, supportedVersion: number) {
    super(`schemaVersion ${schemaVersion} exceeds the supported version ${supportedVersion}`);
  }
}

/** The database is corrupt or missing, so the operation fails again on every retry. */
export class DamagedDatabaseError extends Error {
  /** The records that could still be read, if any. */
  readonly readableDataset: Dataset | undefined;

  constructor(message: string, readableDataset?: Dataset) {
    super(message);
    this.readableDataset = readableDataset;
  }
}
