import { joinNonEmpty } from "@/utils/joinNonEmpty";

import { convertCardToPerson } from "../contactCard";
import { takeConnectionRow } from "./connectionRows";
import { detectExportFormat } from "./exportFormats";
import { getFileIdKey } from "./personIndex";
import { takeContactCard } from "./personRow";
import { takeRelationCells } from "./relationRows";
import { createRowReader, type Row } from "./row";
import { listBodyRows, listHeadings } from "./tableRows";
import { hasEndpoints, hasPeople } from "./targets";
import type { MappedTable } from "./types";

const MAX_CELL_LENGTH = 200;
/** The no-break space keeps the dot from starting a line. */
const DETAIL_SEPARATOR = "\u00a0· ";
const RELATION_PREFIXES = {
  manager: "Reports to",
  parent: "Child of",
  partner: "Partner of",
  knows: "Knows",
};

export interface RowPreview {
  /** One name for a person, and two for a connection. */
  names: string[];
  details: string;
}

function takePerson(table: MappedTable, row: Row) {
  return convertCardToPerson(takeContactCard(row, detectExportFormat(listHeadings(table))));
}

/** Returns the name of the person whose ID is `value`, or else `value`. */
function resolveName(value: string, tables: MappedTable[]): string {
  const key = getFileIdKey(value);
  for (const table of tables) {
    const idIndex = table.targets.indexOf("id");
    if (!table.isIncluded || idIndex === -1) continue;
    const row = listBodyRows(table).find(({ cells }) => getFileIdKey(cells[idIndex] ?? "") === key);
    if (row) return takePerson(table, createRowReader(table)(row.cells))?.name ?? value;
  }
  return value;
}

function previewPerson(
  table: MappedTable,
  row: Row,
  tables: MappedTable[],
): RowPreview | undefined {
  const relations = takeRelationCells(row).map(
    ({ target, value }) => `${RELATION_PREFIXES[target]} ${resolveName(value, tables)}`,
  );
  const person = takePerson(table, row);
  if (!person) return undefined;
  const { name, jobTitle, workplace, phone, email, groupNames = [] } = person;
  const details = [jobTitle, workplace, ...relations, ...groupNames, phone, email];
  return { names: [name], details: joinNonEmpty(details, DETAIL_SEPARATOR) };
}

function previewConnection(row: Row, tables: MappedTable[]): RowPreview | undefined {
  const { from, to, typeName, role, label } = takeConnectionRow(row, "");
  const references = [from, to].map(({ fileId, name }) => name || fileId);
  if (references.includes("")) return undefined;
  const names = references.map((reference) => resolveName(reference, tables));
  return { names, details: joinNonEmpty([typeName, role, label], DETAIL_SEPARATOR) };
}

/** Returns what the first row of `table` becomes, or undefined if it cannot be imported. */
export function previewFirstRow(table: MappedTable, tables: MappedTable[]): RowPreview | undefined {
  const cells = listBodyRows(table).at(0)?.cells ?? [];
  const row = createRowReader(table)(cells.map((cell) => cell.slice(0, MAX_CELL_LENGTH)));
  if (hasPeople(table.targets)) return previewPerson(table, row, tables);
  return hasEndpoints(table.targets) ? previewConnection(row, tables) : undefined;
}
