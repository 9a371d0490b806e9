import Papa from "papaparse";

import type { Connection, Person, RelationshipType } from "@/types/entities";
import type { TaskOptions } from "@/types/task";
import { splitIntoChunks } from "@/utils/collections";
import { forEachInSlices } from "@/utils/tasks";

import { escapeCell } from "./cellEscaping";

/** Without it, Excel reads the file in the system's legacy encoding. */
const BYTE_ORDER_MARK = "\uFEFF";
const ROWS_PER_CHUNK = 200;
const PERSON_HEADINGS = ["ID", "Name", "Workplace", "Phone", "Address", "Notes"];
const CONNECTION_HEADINGS = [
  "From ID",
  "From",
  "To ID",
  "To",
  "Type",
  "Type colour",
  "Strength",
  "Label",
];
const EMPTY_PERSON_CELLS = PERSON_HEADINGS.map(() => undefined);
const EMPTY_CONNECTION_CELLS = CONNECTION_HEADINGS.map(() => undefined);

interface NetworkContent {
  people: Person[];
  connections: Connection[];
  typesById: Record<string, RelationshipType>;
}

function formatRows(rows: (string | undefined)[][]): string {
  const escapedRows = rows.map((cells) => cells.map((cell) => cell && escapeCell(cell)));
  return `${Papa.unparse(escapedRows)}\r\n`;
}

/**
 * Writes one table: a row for each person, then a row for each connection. The ids mean nothing
 * outside the file, so separate files could not tell two people of the same name apart.
 */
export async function writeNetworkCsv(
  { people, connections, typesById }: NetworkContent,
  writeChunk: (chunk: Uint8Array) => void,
  options: TaskOptions = {},
): Promise<void> {
  const idAndNameByPersonId = Object.fromEntries(
    people.map(({ id, name }, index) => [id, [`P${index + 1}`, name]]),
  );

  function getPersonCells({ id, workplace, phone, address, notes }: Person) {
    const personCells = [...idAndNameByPersonId[id], workplace, phone, address, notes];
    return [...personCells, ...EMPTY_CONNECTION_CELLS];
  }

  function getConnectionCells({ aId, bId, typeId, strength, label }: Connection) {
    const type = typesById[typeId];
    const endpointCells = [...idAndNameByPersonId[aId], ...idAndNameByPersonId[bId]];
    return [...EMPTY_PERSON_CELLS, ...endpointCells, type.name, type.colorHex, strength, label];
  }

  const encoder = new TextEncoder();
  const header = formatRows([[...PERSON_HEADINGS, ...CONNECTION_HEADINGS]]);
  writeChunk(encoder.encode(BYTE_ORDER_MARK + header));
  const chunks = splitIntoChunks([...people, ...connections], ROWS_PER_CHUNK);
  await forEachInSlices(chunks, options, (records) => {
    const rows = records.map((record) =>
      "aId" in record ? getConnectionCells(record) : getPersonCells(record),
    );
    writeChunk(encoder.encode(formatRows(rows)));
  });
}
