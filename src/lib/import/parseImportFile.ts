import type { TaskOptions } from "@/types/task";
import { createStageOptions } from "@/utils/tasks";

import { ImportError } from "./importError";
import { readImportFiles, type FileContent } from "./readImportFiles";
import { convertTables } from "./table/convertTables";
import type { ImportSource } from "./types";
import { parseVCards } from "./vcard/parseVCards";
import { summarizeWarnings, type ImportWarning } from "./warnings";

function describeMissingPeople(warnings: ImportWarning[]): string {
  const causes = summarizeWarnings(warnings).map(
    ({ title, examples }) => `${title} (${examples}).`,
  );
  return `There are no people in this file. ${causes.join(" ") || "It has only headings."}`;
}

/**
 * Reads a vCard, CSV or .xlsx file. Given its bytes, it applies the suggested mapping. To apply
 * another, pass the result of readImportFiles with the tables' mappings changed. Rejects with an
 * ImportError unless the file holds at least one person.
 */
export async function parseImportFile(
  file: Uint8Array | FileContent,
  options: TaskOptions = {},
): Promise<ImportSource> {
  if (ArrayBuffer.isView(file)) {
    const files = [{ name: "", bytes: file }];
    const content = await readImportFiles(files, createStageOptions(options, 0, 0.4));
    return parseImportFile(content, createStageOptions(options, 0.4, 1));
  }
  const source = await ("tables" in file
    ? convertTables(file.tables, options)
    : parseVCards(file.vCardText, options));
  if (source.people.length === 0) throw new ImportError(describeMissingPeople(source.warnings));
  return source;
}
