import type { TaskGenerator } from "@/types/task";

import { checkTableSize } from "../limits";

const LAST_EXCEL_ROW = 1_048_576;
/** The address of a row (`r="7"`) or of a cell (`r="B7"`), and the rest of its tag. */
const ADDRESS_ATTRIBUTE = / r="([A-Z]*)(\d+)"([^>]*)>/g;

function getColumnNumber(letters: string): number {
  let columnNumber = 0;
  for (const letter of letters) columnNumber = columnNumber * 26 + parseInt(letter, 36) - 9;
  return columnNumber;
}

/**
 * read-excel-file pads each sheet to a rectangle, so one distant cell in a small file would
 * exhaust the memory. This measures the rectangles before it runs.
 */
export function* checkSheetSizes(entries: Record<string, Uint8Array>): TaskGenerator {
  let cellCount = 0;
  for (const [path, bytes] of Object.entries(entries)) {
    if (!path.startsWith("xl/worksheets/")) continue;
    const xml = new TextDecoder().decode(bytes);
    let rowCount = 0;
    let columnCount = 0;
    for (const { 1: letters, 2: digits, 3: tagEnd, index } of xml.matchAll(ADDRESS_ATTRIBUTE)) {
      const rowNumber = Number(digits);
      const hasValue = letters !== "" && !tagEnd.endsWith("/");
      if (hasValue || rowNumber > LAST_EXCEL_ROW) rowCount = Math.max(rowCount, rowNumber);
      if (hasValue) columnCount = Math.max(columnCount, getColumnNumber(letters));
      if (letters === "") yield index / xml.length;
    }
    cellCount += rowCount * columnCount;
    checkTableSize(rowCount, columnCount, cellCount);
  }
}
