import type { Table, TableMapping, TableRow } from "./types";

/** Includes the separator row and the code fence of a Markdown table. */
const BLANK_ROW = /^[-:`\s]*$/;

type TableWithHeadings = Pick<Table, "rows"> & Pick<TableMapping, "headingRowIndex">;

export function isBlankRow(cells: string[]): boolean {
  return BLANK_ROW.test(cells.join(""));
}

export function listFilledCells(cells: string[]): string[] {
  return cells.filter(Boolean);
}

/** A table without headings has "" for each column. */
export function listHeadings({ rows, headingRowIndex }: TableWithHeadings): string[] {
  if (headingRowIndex !== undefined) return rows[headingRowIndex].cells;
  const columnCount = rows.reduce((count, { cells }) => Math.max(count, cells.length), 0);
  return new Array<string>(columnCount).fill("");
}

export function listBodyRows({ rows, headingRowIndex = -1 }: TableWithHeadings): TableRow[] {
  return rows.slice(headingRowIndex + 1);
}

/** Returns the first `maxCount` filled cells of a column. */
export function listColumnValues(
  rows: TableRow[],
  columnIndex: number,
  maxCount: number,
): string[] {
  const values: string[] = [];
  for (let index = 0; index < rows.length && values.length < maxCount; index++) {
    const cell = rows[index].cells[columnIndex];
    if (cell) values.push(cell);
  }
  return values;
}
