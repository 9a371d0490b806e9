import type { ColumnTarget } from "./targets";

export interface TableRow {
  /** As a spreadsheet numbers it: from 1, counting blank rows. */
  number: number;
  /** Trimmed. */
  cells: string[];
}

/** A CSV file, a sheet of a workbook, or pasted rows. It has at least one row and no blank one. */
export interface Table {
  name: string;
  rows: TableRow[];
}

/** How one table is read. */
export interface TableMapping {
  isIncluded: boolean;
  /** An index of `Table.rows`, or undefined for a table without headings. */
  headingRowIndex: number | undefined;
  /** One target for each column. */
  targets: ColumnTarget[];
}

export interface MappedTable extends Table, TableMapping {}
