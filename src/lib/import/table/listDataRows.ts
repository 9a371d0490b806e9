import type { TaskGenerator } from "@/types/task";

import { ImportError } from "../importError";
import { checkCount, MAX_IMPORT_COUNTS } from "../limits";
import { detectExportFormat } from "./exportFormats";
import { isUnambiguousHeadingRow } from "./findHeadingRow";
import { getHeadingKey, isHeadingKey } from "./lookUpHeading";
import { listBodyRows, listHeadings } from "./tableRows";
import { hasEndpoints, isRelationList } from "./targets";
import type { MappedTable, TableRow } from "./types";

/** Refuses an oversized table before the slower conversion of its rows. */
function checkRowCount({ targets }: MappedTable, rowCount: number): void {
  const hasConnections = hasEndpoints(targets) || isRelationList(targets);
  // With connection columns, up to MAX_IMPORT_COUNTS.people of the rows can still be people.
  if (hasConnections) checkCount("connections", rowCount - MAX_IMPORT_COUNTS.people);
  else checkCount("people", rowCount);
}

function getFirstCellKey(cells: string[]): string {
  return getHeadingKey(cells.find(Boolean) ?? "");
}

/** Returns the rows below the headings, without repetitions of them. Refuses a second table. */
export function* listDataRows(table: MappedTable): TaskGenerator<TableRow[]> {
  const headings = listHeadings(table);
  const bodyRows = listBodyRows(table);
  // In Kithmap's export, a person or a group can have a heading as their name.
  if (table.headingRowIndex === undefined || detectExportFormat(headings) === "kithmap") {
    checkRowCount(table, bodyRows.length);
    return bodyRows;
  }

  const rows: TableRow[] = [];
  const headingsKey = headings.map(getHeadingKey).join("");
  const firstHeadingKey = getFirstCellKey(headings);
  let previousNumber = table.rows[table.headingRowIndex].number;
  for (const row of bodyRows) {
    const { cells, number } = row;
    const key = getFirstCellKey(cells);
    // False for a row such as "Ana,Surname", in which only a later value equals a heading.
    const canStartTable =
      number > previousNumber + 1 || key === firstHeadingKey || isHeadingKey(key);
    previousNumber = number;
    if (canStartTable && cells.map(getHeadingKey).join("") === headingsKey) continue;
    if (canStartTable && isUnambiguousHeadingRow(cells)) {
      throw new ImportError(
        `Row ${number} starts a second table. Put each table in its own sheet, or choose that row under Headings to import only the second.`,
      );
    }
    rows.push(row);
    checkRowCount(table, rows.length);
    yield;
  }
  return rows;
}
