import { formatNumber } from "@/utils/counts";

import { ImportError } from "./importError";

export const MAX_IMPORT_MEGABYTES = 50;
export const MAX_IMPORT_COUNTS = { people: 20_000, connections: 100_000, types: 100, groups: 2000 };
const MAX_UNPACKED_MEGABYTES = 32;
export const MAX_TABLE_COLUMNS = 500;
/** These two count empty rows and cells too. */
const MAX_TABLE_ROWS = 200_000;
const MAX_TABLE_CELLS = 4_000_000;

export function checkFileSize(byteCount: number): void {
  if (byteCount <= MAX_IMPORT_MEGABYTES * 2 ** 20) return;
  throw new ImportError(
    `This file is larger than ${MAX_IMPORT_MEGABYTES} MB. Split it, or export it again without photos.`,
  );
}

export function checkCount(recordKind: keyof typeof MAX_IMPORT_COUNTS, count: number): void {
  const maxCount = MAX_IMPORT_COUNTS[recordKind];
  if (count <= maxCount) return;
  throw new ImportError(
    `This list has more than ${formatNumber(maxCount)} ${recordKind}, the most that one import can take. Split it into smaller ones.`,
  );
}

export function checkUnpackedSize(byteCount: number): void {
  if (byteCount <= MAX_UNPACKED_MEGABYTES * 2 ** 20) return;
  throw new ImportError(
    `This workbook holds more than ${MAX_UNPACKED_MEGABYTES} MB once unpacked. Copy the sheet you need into a new workbook, or export it as CSV.`,
  );
}

function createTableSizeError(maxCount: number, noun: string): ImportError {
  return new ImportError(
    `This spreadsheet has more than ${formatNumber(maxCount)} ${noun}, counting empty ones. Delete those you don't need, or split it into smaller ones.`,
  );
}

export function checkTableSize(rowCount: number, columnCount: number, cellCount: number): void {
  if (rowCount > MAX_TABLE_ROWS) throw createTableSizeError(MAX_TABLE_ROWS, "rows");
  if (columnCount > MAX_TABLE_COLUMNS) throw createTableSizeError(MAX_TABLE_COLUMNS, "columns");
  if (cellCount > MAX_TABLE_CELLS) throw createTableSizeError(MAX_TABLE_CELLS, "cells");
}
