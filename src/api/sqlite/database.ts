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
