import type { TaskGenerator } from "@/types/task";
import { joinNonEmpty } from "@/utils/joinNonEmpty";

import { convertCardToPerson } from "../contactCard";
import type { ImportedPerson, ImportSource } from "../types";
import type { ImportWarning } from "../warnings";
import {
  EMPTY_CONNECTION_CELLS,
  takeConnectionCells,
  takeConnectionRow,
  type ConnectionRow,
} from "./connectionRows";
import { detectExportFormat } from "./exportFormats";
import { listDataRows } from "./listDataRows";
import type { PersonIndex } from "./personIndex";
import { takeContactCard } from "./personRow";
import { takeRelationCells, type RelationRow } from "./relationRows";
import { createRowReader, takeRemainingCells, takeValue, type Row } from "./row";
import { listHeadings } from "./tableRows";
import { ENDPOINT_TARGETS, hasEndpoints, hasPeople, isRelationList, NAME_TARGETS } from "./targets";
import type { MappedTable } from "./types";
import { getValueKind } from "./valueKinds";

/** How a spreadsheet saves a phone that it read as a number, such as 4.47701E+11. */
const SCIENTIFIC_NOTATION = /^\d([.,]\d+)?E\+\d+$/i;
const AFFIRMATIVE_VALUE = /^(yes|y|true|x|1|me)$/i;
/** A text whose only word means a total. */
const TOTAL_TEXT = /^\P{L}*(grand |sub-?)?(totals?|summe|gesamt)\P{L}*$/iu;

/** The rows of all tables, before the references between them are resolved. */
export interface CollectedRows {
  personIndex: PersonIndex;
  relationRows: RelationRow[];
  connectionRows: ConnectionRow[];
  groups: NonNullable<ImportSource["groups"]>;
  warnings: ImportWarning[];
}

interface TableContext {
  /** Precedes "row 7" in warnings, or is "" in an import of one table. */
  tableName: string;
  /** Some column of the import can refer to an ID. Otherwise an ID is kept in the notes. */
  hasReferences: boolean;
}

type PersonValues = Omit<ImportedPerson, "id">;

/** Adds the notes and groups of a person's later row in a list of relations. */
function mergeRepeatedRow(person: ImportedPerson, details: PersonValues): void {
  if (details.notes && !person.notes?.includes(details.notes)) {
    person.notes = joinNonEmpty([person.notes, details.notes], "\n");
  }
  if (details.groupNames) {
    person.groupNames = [...new Set([...(person.groupNames ?? []), ...details.groupNames])];
  }
}

function isTotalRow(cells: string[]): boolean {
  return TOTAL_TEXT.test(cells.join(" ")) && !cells.map(getValueKind).includes("phone");
}

/** Adds each row of `table` to `collected`, as a person, a connection or a group. */
export function* collectRows(
  table: MappedTable,
  { tableName, hasReferences }: TableContext,
  collected: CollectedRows,
): TaskGenerator {
  const { personIndex, warnings } = collected;
  const headings = listHeadings(table);
  const format = detectExportFormat(headings);
  const readRow = createRowReader(table);
  const listsPeople = hasPeople(table.targets);
  const listsConnections = hasEndpoints(table.targets);
  const listsRelations = isRelationList(table.targets);
  const ignoredHeadings = new Set<string>();

  /**
   * Returns the person whom an earlier row describes. A row with details of its own can be a
   * namesake, and is left to the duplicate rule, except beside Knows, where names always repeat.
   */
  function findEarlierPerson(details: PersonValues, fileId: string, relationCount: number) {
    const matches = personIndex.findByName(details.name) ?? [];
    if (fileId) return personIndex.findByFileId(fileId)?.find((match) => matches.includes(match));
    const hasOwnDetails = relationCount > 1 || Boolean(details.notes ?? details.groupNames);
    const canRepeat = !hasOwnDetails || table.targets.includes("knows");
    return canRepeat && matches.length === 1 ? matches[0] : undefined;
  }

  function collectPerson(row: Row, rowName: string): void {
    const fileId = hasReferences ? takeValue(row, "id") : (row.get("id")?.[0].value ?? "");
    const relationCells = takeRelationCells(row);
    // Without a connection to describe, these cells stay in `row` and go into the notes.
    const hasConnections = listsRelations && relationCells.some(({ target }) => target === "knows");
    const connectionCells = hasConnections ? takeConnectionCells(row) : EMPTY_CONNECTION_CELLS;
    const isMe = AFFIRMATIVE_VALUE.test(takeValue(row, "me"));
    const details = convertCardToPerson(takeContactCard(row, format));
    if (!details) {
      warnings.push({ kind: "missingName", subject: rowName });
      return;
    }
    if (SCIENTIFIC_NOTATION.test(details.phone ?? "")) {
      warnings.push({ kind: "roundedPhone", subject: details.name });
    }
    const earlierPerson = listsRelations
      ? findEarlierPerson(details, fileId, relationCells.length)
      : undefined;
    if (earlierPerson) mergeRepeatedRow(earlierPerson, details);
    const person = earlierPerson ?? personIndex.addPerson(details, fileId);
    if (isMe) person.isMe = true;
    if (relationCells.length === 0) return;
    collected.relationRows.push({
      rowName,
      person,
      relationCells,
      connectionCells,
      addsPeople: listsRelations,
    });
  }

  function collectConnection(row: Row, rowName: string): void {
    collected.connectionRows.push(takeConnectionRow(row, rowName));
    if (NAME_TARGETS.some((target) => row.has(target))) collectPerson(row, rowName);
    for (const { label } of takeRemainingCells(row)) ignoredHeadings.add(label || "No heading");
  }

  function collectRow(row: Row, rowName: string): void {
    if (row.has("groupColor") && !NAME_TARGETS.some((target) => row.has(target))) {
      collected.groups.push({
        name: takeValue(row, "group"),
        colorHex: takeValue(row, "groupColor"),
      });
    } else if (
      !listsPeople ||
      (listsConnections && ENDPOINT_TARGETS.some((target) => row.has(target)))
    ) {
      collectConnection(row, rowName);
    } else {
      collectPerson(row, rowName);
    }
  }

  const rows = yield* listDataRows(table);
  for (const [index, { cells, number }] of rows.entries()) {
    const rowName = tableName === "" ? `Row ${number}` : `${tableName} row ${number}`;
    // An unquoted delimiter shifts the later cells, which would put values in the wrong fields.
    const hasExtraCells = cells.slice(headings.length).some(Boolean);
    if (hasExtraCells) warnings.push({ kind: "extraCells", subject: rowName });
    else if (!format && isTotalRow(cells)) warnings.push({ kind: "totalRow", subject: rowName });
    else collectRow(readRow(cells), rowName);
    yield index / rows.length;
  }
  for (const subject of ignoredHeadings) warnings.push({ kind: "ignoredColumn", subject });
}
