import type { Connection, Dataset, Network, Person, RelationshipType, Settings } from "./entities";

export interface TableChanges<Entity> {
  upserted: Entity[];
  deleted: Entity[];
}

export interface ChangeSet {
  networks: TableChanges<Network>;
  people: TableChanges<Person>;
  connections: TableChanges<Connection>;
  relationshipTypes: TableChanges<RelationshipType>;
  /** Undefined when the settings did not change. */
  settings?: Settings;
}

export interface Repository {
  /** Opens the storage, creating it on first launch. May be called again after a failure. */
  loadDataset(): Promise<Dataset>;
  /** Applies all of `changes` or none. Calls must not overlap. */
  saveChanges(changes: ChangeSet): Promise<void>;
}

/** The database was written by a later release of the app. */
export class NewerSchemaError extends Error {
  constructor(schemaVersion: number, supportedVersion: number) {
    super(`schemaVersion ${schemaVersion} exceeds the supported version ${supportedVersion}`);
  }
}
