import type { TaskOptions } from "@/types/task";

import { ImportError } from "../importError";
import { checkCount, MAX_IMPORT_COUNTS } from "../limits";
import { getHeadingKey, hasConnectionColumns, isHeadingKey, resolveColumns } from "./columns";
import { isUnambiguousHeader, type Header } from "./findHeader";
import { forEachRow } from "./forEachRow";
import { removeTrailingDelimiters, trimQuotedCells } from "./rewriteCsv";

/** Includes the separator row and the code fence of a Markdown table. */
const BLANK_ROW = /^[-:`\s]*$/;

/** Refuses an oversized file before the slower conversion of its rows. */
function checkRowCount(rowCount: number, hasConnections: boolean): void {
  // With connection columns, up to MAX_IMPORT_COUNTS.people of the rows can still be people.
  if (hasConnections) checkCount("connections", rowCount - MAX_IMPORT_COUNTS.people);
  else checkCount("people", rowCount);
}

function createSecondTableError(firstRowNumber: number, secondRowNumber: number): ImportError {
  return new ImportError(
    `Row ${secondRowNumber} starts a second table, below the one in row ${firstRowNumber}. Save each table as its own file, or delete the rows you don't need.`,
  );
}

function getFirstCellKey(cells: string[]): string {
  return getHeadingKey(cells.find(Boolean) ?? "");
}

/** Returns the rows below `header` that are neither empty nor a repetition of it. */
export async function listDataRows(text: string, header: Header, options: TaskOptions) {
  const { delimiter, headings, firstCandidateRowNumber } = header;
  const rows: { cells: string[]; rowName: string }[] = [];
  const headerKey = getHeadingKey(headings.join(""));
  const firstHeadingKey = getFirstCellKey(headings);
  const hasConnections = hasConnectionColumns(header.columns);
  let blankRowNumber = 0;

  /** False for a row such as "Ana,Surname", in which only a later value equals a heading. */
  function canStartTable(cells: string[], rowNumber: number): boolean {
    const key = getFirstCellKey(cells);
    return rowNumber === blankRowNumber + 1 || key === firstHeadingKey || isHeadingKey(key);
  }

  function collectRow(cells: string[], rowNumber: number): void {
    if (canStartTable(cells, rowNumber)) {
      if (getHeadingKey(cells.join("")) === headerKey) return;
      if (isUnambiguousHeader(resolveColumns(cells))) {
        throw createSecondTableError(header.rowNumber, rowNumber);
      }
    }
    rows.push({ cells, rowName: `Row ${rowNumber}` });
    checkRowCount(rows.length, hasConnections);
  }

  const tableText = headings.length === 1 ? removeTrailingDelimiters(text) : text;
  await forEachRow(
    trimQuotedCells(tableText, delimiter),
    delimiter,
    options,
    (cells, rowNumber) => {
      if (BLANK_ROW.test(cells.join(""))) {
        blankRowNumber = rowNumber;
      } else if (rowNumber > header.rowNumber) {
        collectRow(cells, rowNumber);
      } else if (rowNumber > firstCandidateRowNumber && rowNumber < header.rowNumber) {
        throw createSecondTableError(firstCandidateRowNumber, header.rowNumber);
      }
    },
  );
  return rows;
}
