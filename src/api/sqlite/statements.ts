import { splitIntoChunks } from "@/utils/collections";

import type { Database, Row } from "./database";
import type { Table } from "./tables";

// Each statement is a native call, and SQLite allows 32,766 parameters in one statement.
const ROWS_PER_STATEMENT = 500;

function formatColumnList(columns: string[], prefix = ""): string {
  return columns.map((column) => `${prefix}"${column}"`).join(", ");
}

/** Runs the statement that `formatStatement` builds around a VALUES list of bound parameters. */
async function runWithValues<Entity>(
  database: Database,
  entities: Entity[],
  toRow: (entity: Entity) => Row,
  columns: string[],
  formatStatement: (valuesClause: string) => string,
): Promise<void> {
  const rowPlaceholder = `(${columns.map(() => "?").join(", ")})`;
  for (const chunk of splitIntoChunks(entities, ROWS_PER_STATEMENT)) {
    const valuesClause = `VALUES ${chunk.map(() => rowPlaceholder).join(", ")}`;
    const parameters = chunk.map(toRow).flatMap((row) => columns.map((column) => row[column]));
    await database.runAsync(formatStatement(valuesClause), parameters);
  }
}

export async function upsertRows<Entity>(
  database: Database,
  table: Table<Entity>,
  entities: Entity[],
): Promise<void> {
  if (entities.length === 0) return;
  const columns = Object.keys(table.toRow(entities[0]));
  const valueColumns = columns.filter((column) => !table.keyColumns.includes(column));
  // INSERT OR REPLACE would delete the old row first, and that delete cascades.
  await runWithValues(
    database,
    entities,
    table.toRow,
    columns,
    (valuesClause) =>
      `INSERT INTO ${table.name} (${formatColumnList(columns)}) ${valuesClause}
       ON CONFLICT (${formatColumnList(table.keyColumns)}) DO UPDATE
       SET (${formatColumnList(valueColumns)}) = (${formatColumnList(valueColumns, "excluded.")})`,
  );
}

export async function deleteRows<Entity>(
  database: Database,
  table: Table<Entity>,
  entities: Entity[],
): Promise<void> {
  // Without the SELECT around VALUES, SQLite scans the table instead of using its primary key.
  await runWithValues(
    database,
    entities,
    table.toRow,
    table.keyColumns,
    (valuesClause) =>
      `DELETE FROM ${table.name}
       WHERE (${formatColumnList(table.keyColumns)}) IN (SELECT * FROM (${valuesClause}))`,
  );
}

export async function readRows<Entity>(
  database: Database,
  table: Table<Entity>,
): Promise<Entity[]> {
  const rows = await database.getAllAsync<Row>(`SELECT * FROM ${table.name} ORDER BY rowid`, []);
  return rows.map(table.fromRow);
}

export interface ReadOptions {
  /** False scans the table for each network, which also finds the rows that a corrupt index lacks. */
  shouldUseIndexes: boolean;
}

export async function readNetworkRows<Entity>(
  database: Database,
  table: Table<Entity>,
  networkIds: string[],
  { shouldUseIndexes }: ReadOptions,
): Promise<Entity[]> {
  const source = shouldUseIndexes ? table.name : `${table.name} NOT INDEXED`;
  const statement = `SELECT * FROM ${source} WHERE networkId = ? ORDER BY rowid`;
  const entities: Entity[] = [];
  for (const networkId of networkIds) {
    const rows = await database.getAllAsync<Row>(statement, [networkId]);
    for (const row of rows) entities.push(table.fromRow(row));
  }
  return entities;
}
