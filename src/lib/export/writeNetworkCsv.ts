import Papa from "papaparse";

import { PERSON_FIELD_NAMES } from "@/lib/model/personFields";
import { getRelativeRole, RELATIVE_ROLES } from "@/lib/model/roles";
import type { Connection, Group, NetworkContent, Person, RelationshipType } from "@/types/entities";
import type { TaskOptions } from "@/types/task";
import { splitIntoChunks } from "@/utils/collections";
import { forEachInSlices } from "@/utils/tasks";

import { escapeCell } from "./cellEscaping";
import { formatGroupNames } from "./groupNames";
import { CONNECTION_HEADINGS, EXPORT_HEADINGS, PERSON_HEADINGS } from "./headings";

/** Without it, Excel reads the file in the system's legacy encoding. */
const BYTE_ORDER_MARK = "\uFEFF";
const ROWS_PER_CHUNK = 50;
const EMPTY_PERSON_CELLS = PERSON_HEADINGS.map(() => undefined);
const EMPTY_CONNECTION_CELLS = CONNECTION_HEADINGS.map(() => undefined);

type CsvRow = (string | undefined)[];

interface ExportSource extends NetworkContent {
  typesById: Record<string, RelationshipType>;
}

function formatRows(rows: CsvRow[]): string {
  const escapedRows = rows.map((row) =>
    EXPORT_HEADINGS.map((_heading, index) => escapeCell(row[index] ?? "")),
  );
  // A spreadsheet can also split an unquoted cell at ";" or a tab, and evaluate what follows.
  return `${Papa.unparse(escapedRows, { quotes: true })}\r\n`;
}

function createRowBuilder({ people, groups, typesById }: ExportSource) {
  const endpointsById = Object.fromEntries(
    people.map(({ id, name }, index) => [id, { fileId: `P${index + 1}`, name }]),
  );
  const groupNamesById = Object.fromEntries(groups.map(({ id, name }) => [id, name]));

  function buildPersonRow(person: Person): CsvRow {
    return [
      endpointsById[person.id].fileId,
      ...PERSON_FIELD_NAMES.map((fieldName) => person[fieldName]),
      formatGroupNames(person.groupIds.map((groupId) => groupNamesById[groupId])),
      person.isMe && "yes",
    ];
  }

  function buildConnectionRow(connection: Connection): CsvRow {
    const from = endpointsById[connection.aId];
    const to = endpointsById[connection.bId];
    const type = typesById[connection.typeId];
    const role = getRelativeRole(connection, connection.aId);
    return [
      ...EMPTY_PERSON_CELLS,
      from.fileId,
      from.name,
      to.fileId,
      to.name,
      type.name,
      type.colorHex,
      connection.strength,
      connection.label,
      role && RELATIVE_ROLES[role].label,
    ];
  }

  return function buildRow(record: Person | Connection | Group): CsvRow {
    if ("groupIds" in record) return buildPersonRow(record);
    if ("aId" in record) return buildConnectionRow(record);
    return [...EMPTY_PERSON_CELLS, ...EMPTY_CONNECTION_CELLS, record.name, record.colorHex];
  };
}

/**
 * Writes one table, with a row for each person, connection and group. The ids mean nothing outside
 * the file, so separate files could not tell two people of the same name apart.
 */
export async function writeNetworkCsv(
  source: ExportSource,
  writeChunk: (chunk: Uint8Array) => void,
  options: TaskOptions = {},
): Promise<void> {
  const buildRow = createRowBuilder(source);
  const encoder = new TextEncoder();
  const records = [...source.people, ...source.connections, ...source.groups];
  writeChunk(encoder.encode(BYTE_ORDER_MARK + formatRows([EXPORT_HEADINGS])));
  await forEachInSlices(splitIntoChunks(records, ROWS_PER_CHUNK), options, (chunk) =>
    writeChunk(encoder.encode(formatRows(chunk.map(buildRow)))),
  );
}
