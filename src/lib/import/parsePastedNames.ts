import { sanitizeText } from "@/lib/validation/textSchemas";
import type { TaskOptions } from "@/types/task";
import { runInSlices } from "@/utils/tasks";

import { readCsvRows } from "./csv/readCsvRows";
import { ImportError } from "./importError";
import { checkCount } from "./limits";
import { suggestMapping } from "./table/suggestMappings";
import type { MappedTable } from "./table/types";
import type { ImportSource } from "./types";

/** A bullet, or a number as in "1.", "1)" and "(1)". "50 Cent" and "2.0 Club" have no marker. */
const LIST_MARKER = /^\s*(?:[-–—*•●○◦·▪■‣]|\(?\d{1,5}[.)](?!\d))/;

const LINE_BREAK = /[\r\n\u2028]+/;

/** True for rows copied from a spreadsheet. A word processor also puts a tab after a list marker. */
export function isPastedTable(text: string): boolean {
  const lines = text
    .trim()
    .split(LINE_BREAK)
    .map((line) => line.replace(LIST_MARKER, "").trim());
  const tabbedLines = lines.filter((line) => line.includes("\t"));
  return lines[0].includes("\t") || tabbedLines.length >= lines.length / 2;
}

export async function readPastedTable(text: string, options: TaskOptions): Promise<MappedTable> {
  const dialect = { delimiter: "\t", isSingleColumn: false };
  const rows = await runInSlices(readCsvRows(text, dialect), options);
  return suggestMapping({ name: "Pasted rows", rows });
}

/** Reads one name a line, without the bullets or numbers of a list. */
export function parsePastedNames(text: string): ImportSource {
  const names = text
    .split(LINE_BREAK)
    .map((line) => sanitizeText(line.replace(LIST_MARKER, "").replace(/\t+/g, " ")))
    .filter((name) => name !== "");
  if (names.length === 0) throw new ImportError("Enter at least one name.");
  checkCount("people", names.length);

  const people = names.map((name, index) => ({ id: String(index), name }));
  return { people, connections: [], warnings: [] };
}
