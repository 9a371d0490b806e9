import { zipSync } from "fflate";
import readXlsxFile, { type Sheet } from "read-excel-file/universal";

import type { TaskGenerator, TaskOptions } from "@/types/task";
import { CancellationError } from "@/utils/cancellation";
import { createStageOptions, runInSlices, yieldToInterface } from "@/utils/tasks";

import { ImportError } from "../importError";
import { applyDigitFormats } from "./applyDigitFormats";
import { checkSheetSizes } from "./checkSheetSizes";
import { DAMAGED_ZIP_MESSAGE } from "./listZipEntries";
import { unpackWorkbook } from "./unpackWorkbook";
import { createRowCollector } from "../table/rowCollector";
import type { Table } from "../table/types";

/** The date that Excel gives a time of day, and the time that it gives a date. */
const UNUSED_DATE_PART = /^1899-12-3\d | 00:00$/;

function formatCell(value: unknown): string {
  if (!(value instanceof Date)) return String(value ?? "");
  return value.toISOString().slice(0, 16).replace("T", " ").replace(UNUSED_DATE_PART, "");
}

async function parseSheets(bytes: Uint8Array, options: TaskOptions): Promise<Sheet[]> {
  const entries = await runInSlices(unpackWorkbook(bytes), createStageOptions(options, 0, 0.2));
  await runInSlices(checkSheetSizes(entries), createStageOptions(options, 0.2, 0.3));
  await runInSlices(applyDigitFormats(entries), createStageOptions(options, 0.3, 0.4));
  // read-excel-file inflates a large entry in a Worker, which Hermes lacks.
  const uncompressedBytes = zipSync(entries, { level: 0 });
  options.onProgress?.(0.5);
  await yieldToInterface(options.signal);
  return readXlsxFile(uncompressedBytes);
}

function* convertSheets(sheets: Sheet[]): TaskGenerator<Table[]> {
  const tables: Table[] = [];
  for (const [sheetIndex, { sheet: name, data }] of sheets.entries()) {
    const { rows, addRow } = createRowCollector();
    for (const [rowIndex, values] of data.entries()) {
      addRow(values.map(formatCell), rowIndex + 1);
      yield (sheetIndex + rowIndex / data.length) / sheets.length;
    }
    if (rows.length > 0) tables.push({ name, rows });
  }
  return tables;
}

/** Returns a table for each sheet of an .xlsx file that is not empty. */
export async function readWorkbook(bytes: Uint8Array, options: TaskOptions): Promise<Table[]> {
  const sheets = await parseSheets(bytes, options).catch((error: unknown) => {
    if (error instanceof ImportError || error instanceof CancellationError) throw error;
    throw new ImportError(DAMAGED_ZIP_MESSAGE, { cause: error });
  });
  return runInSlices(convertSheets(sheets), createStageOptions(options, 0.9, 1));
}
