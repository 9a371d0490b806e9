import { checkTableSize, MAX_TABLE_COLUMNS } from "../limits";
import { isBlankRow } from "./tableRows";
import type { TableRow } from "./types";

/** Collects the rows that are not blank, with trimmed cells. `addRow` throws once the table is too large. */
export function createRowCollector() {
  const rows: TableRow[] = [];
  let cellCount = 0;

  function addRow(allCells: string[], number: number): void {
    // A spreadsheet saves the empty cells of every column that was ever formatted.
    const isPadded =
      allCells.length > MAX_TABLE_COLUMNS && isBlankRow(allCells.slice(MAX_TABLE_COLUMNS));
    const cells = isPadded ? allCells.slice(0, MAX_TABLE_COLUMNS) : allCells;
    cellCount += allCells.length;
    checkTableSize(number, cells.length, cellCount);
    // Trimming also flattens a cell that unquoting built from many pieces, which take far more memory.
    if (!isBlankRow(cells)) rows.push({ number, cells: cells.map((cell) => cell.trim()) });
  }

  return { rows, addRow };
}
