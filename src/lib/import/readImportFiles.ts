import type { PickedFile } from "@/types/files";
import type { TaskOptions } from "@/types/task";
import { throwIfCancelled } from "@/utils/cancellation";
import { createStageOptions, runInSlices } from "@/utils/tasks";

import { detectDialect } from "./csv/detectDialect";
import { readCsvRows } from "./csv/readCsvRows";
import { detectFileFormat } from "./fileFormats";
import { ImportError } from "./importError";
import { checkFileSize } from "./limits";
import { suggestMapping, suggestWorkbookMappings } from "./table/suggestMappings";
import type { MappedTable } from "./table/types";
import { isVCard } from "./vcard/parseVCards";
import { readWorkbook } from "./xlsx/readWorkbook";

interface ImportFile {
  name: string;
  bytes: Uint8Array;
}

/** The content of the picked files, before its conversion to people. */
export type FileContent = { vCardText: string } | { tables: MappedTable[] };

function decodeText(bytes: Uint8Array): string {
  try {
    return new TextDecoder("utf-8", { fatal: true }).decode(bytes);
  } catch {
    throw new ImportError(
      "This file's text isn't UTF-8: it may be UTF-16 or an older Windows format. Choose the .xlsx file instead, or open this one in Excel, Numbers or Google Sheets and save it as .xlsx or “CSV UTF-8”.",
    );
  }
}

async function readFile({ name, bytes }: ImportFile, options: TaskOptions): Promise<FileContent> {
  if (detectFileFormat(bytes) === "workbook") {
    return { tables: suggestWorkbookMappings(await readWorkbook(bytes, options)) };
  }
  const text = decodeText(bytes);
  if (isVCard(text)) return { vCardText: text };
  const rows = await runInSlices(readCsvRows(text, detectDialect(text)), options);
  return { tables: rows.length > 0 ? [suggestMapping({ name, rows })] : [] };
}

/** Reads vCard files or spreadsheets. Each table of the result has its suggested mapping. */
export async function readImportFiles(
  files: ImportFile[],
  options: TaskOptions,
): Promise<FileContent> {
  checkFileSize(files.reduce((byteCount, { bytes }) => byteCount + bytes.length, 0));
  const vCardTexts: string[] = [];
  const tables: MappedTable[] = [];
  for (const [index, file] of files.entries()) {
    const stage = createStageOptions(options, index / files.length, (index + 1) / files.length);
    const content = await readFile(file, stage).catch((error: unknown) => {
      const needsFileName = files.length > 1 && error instanceof ImportError;
      throw needsFileName ? new ImportError(`${file.name}: ${error.message}`) : error;
    });
    if ("tables" in content) tables.push(...content.tables);
    else vCardTexts.push(content.vCardText);
  }

  if (vCardTexts.length > 0 && tables.length > 0) {
    throw new ImportError("Choose contacts files (.vcf) or spreadsheets, but not both at once.");
  }
  if (vCardTexts.length > 0) return { vCardText: vCardTexts.join("\n") };
  if (tables.length === 0) throw new ImportError("This file is empty. Save or export it again.");
  return { tables };
}

/** Reads and releases the files of the picker. */
export async function readPickedFiles(
  pickedFiles: PickedFile[],
  options: TaskOptions,
): Promise<FileContent> {
  const files: ImportFile[] = [];
  try {
    checkFileSize(pickedFiles.reduce((sum, { byteCount }) => sum + byteCount, 0));
    for (const file of pickedFiles) {
      files.push({ name: file.name, bytes: await file.readBytes(0, file.byteCount) });
    }
  } finally {
    await Promise.all(pickedFiles.map((file) => file.releaseFile()));
  }
  throwIfCancelled(options.signal);
  return readImportFiles(files, options);
}
