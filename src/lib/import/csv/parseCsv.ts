import type { TaskOptions } from "@/types/task";
import { createStageOptions, forEachInSlices } from "@/utils/tasks";

import { convertCardToPerson } from "../contactCard";
import { checkCount } from "../limits";
import { normalizeLineEndings } from "../lineEndings";
import type { ImportSource } from "../types";
import { hasConnectionColumns, hasNameRole } from "./columns";
import {
  addConnectionRows,
  isConnectionRow,
  takeConnectionRow,
  type ConnectionRow,
  type PersonRow,
} from "./connectionRows";
import { findHeader } from "./findHeader";
import { listDataRows } from "./listDataRows";
import { takeContactCard } from "./personRow";
import { readRow, takeRemainingCells, takeValue, type Row } from "./row";

/** How a spreadsheet saves a phone that it read as a number, such as 4.47701E+11. */
const SCIENTIFIC_NOTATION = /^\d([.,]\d+)?E\+\d+$/i;

/** Reads a table of people, a list of connections, or an export that holds both. */
export async function parseCsv(rawText: string, options: TaskOptions): Promise<ImportSource> {
  const text = normalizeLineEndings(rawText);
  const header = findHeader(text);
  const hasPeople = hasNameRole(header.columns);
  const hasConnections = hasConnectionColumns(header.columns);
  const source: ImportSource = { people: [], connections: [], warnings: [] };
  const { people, warnings } = source;
  const personRows: PersonRow[] = [];
  const connectionRows: ConnectionRow[] = [];
  const ignoredHeadings = new Set<string>();

  function collectPerson(row: Row, rowName: string): void {
    const fileId = hasConnections ? takeValue(row, "id") : "";
    const details = convertCardToPerson(takeContactCard(row));
    if (!details) {
      warnings.push({ kind: "missingName", subject: rowName });
      return;
    }
    if (SCIENTIFIC_NOTATION.test(details.phone ?? "")) {
      warnings.push({ kind: "roundedPhone", subject: details.name });
    }
    const person = { ...details, id: String(people.length) };
    people.push(person);
    personRows.push({ fileId, person });
    checkCount("people", people.length);
  }

  function collectConnection(row: Row, rowName: string): void {
    connectionRows.push(takeConnectionRow(row, rowName));
    checkCount("connections", connectionRows.length);
    if (hasNameRole(row)) collectPerson(row, rowName);
    for (const { label } of takeRemainingCells(row)) ignoredHeadings.add(label || "No heading");
  }

  const rows = await listDataRows(text, header, createStageOptions(options, 0, 0.2));
  await forEachInSlices(rows, createStageOptions(options, 0.2, 0.8), ({ cells, rowName }) => {
    const row = readRow(cells, header.columns);
    // An unquoted delimiter shifts the later cells, which would put values in the wrong fields.
    const hasExtraCells = cells.slice(header.headings.length).join("").trim() !== "";
    if (hasExtraCells) {
      warnings.push({ kind: "extraCells", subject: rowName });
    } else if (!hasPeople || (hasConnections && isConnectionRow(row))) {
      collectConnection(row, rowName);
    } else {
      collectPerson(row, rowName);
    }
  });
  if (hasConnections) {
    await addConnectionRows(
      source,
      personRows,
      connectionRows,
      createStageOptions(options, 0.8, 1),
    );
  }
  for (const subject of ignoredHeadings) warnings.push({ kind: "ignoredColumn", subject });
  return source;
}
