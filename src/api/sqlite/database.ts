export type SqlValue = string | number | null;
export type Row = Record<string, SqlValue>;

/** The part of expo-sqlite's SQLiteDatabase that the repository uses. */
export interface Database {
  execAsync(source: string): Promise<void>;
  runAsync(source: string, parameters: SqlValue[]): Promise<unknown>;
  getAllAsync<Result>(source: string, parameters: SqlValue[]): Promise<Result[]>;
  isInTransactionAsync(): Promise<boolean>;
  withTransactionAsync(task: () => Promise<void>): Promise<void>;
}

export interface ClosableDatabase extends Database {
  closeAsync(): Promise<void>;
}

/** The directory of the databases. Only a closed database can be deleted or renamed. */
export interface DatabaseFiles {
  hasDatabase(name: string): boolean;
  /** Creates an empty file if there is none. */
  openDatabase(name: string): Promise<ClosableDatabase>;
  /** Deletes the journal and the log too. Does nothing if the file is missing. */
  deleteDatabase(name: string): Promise<void>;
  renameDatabase(name: string, newName: string): Promise<void>;
}
