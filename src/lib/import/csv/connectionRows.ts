import { getPairKey } from "@/lib/model/connections";
import type { TaskOptions } from "@/types/task";
import { addToGroup } from "@/utils/collections";
import { createStageOptions, forEachInSlices } from "@/utils/tasks";

import { getNameKey } from "../duplicates";
import { checkCount } from "../limits";
import type { ImportedPerson, ImportSource } from "../types";
import type { ImportWarning } from "../warnings";
import { takeValue, type Row } from "./row";

/** What Gephi writes under Type. With a colour, as in an export, it is a relationship type. */
const EDGE_DIRECTION = /^(un)?directed$/i;

/** How a row refers to a person. `fileId` is the value of an ID column. Either can be "". */
interface PersonReference {
  fileId: string;
  name: string;
}

export interface PersonRow {
  fileId: string;
  person: ImportedPerson;
}

export interface ConnectionRow {
  rowName: string;
  from: PersonReference;
  to: PersonReference;
  typeName: string;
  typeColorHex: string;
  strength: string;
  label: string;
}

export function isConnectionRow(row: Row): boolean {
  return row.has("from") || row.has("to") || row.has("fromId") || row.has("toId");
}

export function takeConnectionRow(row: Row, rowName: string): ConnectionRow {
  const typeName = takeValue(row, "type");
  const typeColorHex = takeValue(row, "typeColor");
  return {
    rowName,
    from: { fileId: takeValue(row, "fromId"), name: takeValue(row, "from") },
    to: { fileId: takeValue(row, "toId"), name: takeValue(row, "to") },
    typeName: typeColorHex === "" && EDGE_DIRECTION.test(typeName) ? "" : typeName,
    typeColorHex,
    strength: takeValue(row, "strength").toLowerCase() || "strong",
    label: takeValue(row, "label"),
  };
}

/** Looks people up by file id or by name. A person who is not found is appended to `people`. */
function createPersonIndex(people: ImportedPerson[]) {
  const peopleByFileId = new Map<string, ImportedPerson[]>();
  const peopleByName = new Map<string, ImportedPerson[]>();

  function indexPerson({ fileId, person }: PersonRow): void {
    addToGroup(peopleByFileId, fileId, person);
    addToGroup(peopleByName, getNameKey(person.name), person);
  }

  function findOrAddPeople({ fileId, name }: PersonReference): ImportedPerson[] {
    const matches = fileId ? peopleByFileId.get(fileId) : peopleByName.get(getNameKey(name));
    if (matches) return matches;
    if (name === "") return [];

    const person = { id: String(people.length), name, isNameOnly: true };
    people.push(person);
    checkCount("people", people.length);
    indexPerson({ fileId, person });
    return [person];
  }

  return { indexPerson, findOrAddPeople };
}

/** Adds the valid rows to `source` as connections, and a warning for each other row. */
export async function addConnectionRows(
  { people, connections, warnings }: ImportSource,
  personRows: PersonRow[],
  connectionRows: ConnectionRow[],
  options: TaskOptions,
): Promise<void> {
  const { indexPerson, findOrAddPeople } = createPersonIndex(people);
  const pairKeys = new Set<string>();

  function addConnection(row: ConnectionRow): ImportWarning | undefined {
    const fromMatches = findOrAddPeople(row.from);
    const toMatches = findOrAddPeople(row.to);
    if (fromMatches.length === 0 || toMatches.length === 0) {
      return { kind: "incompleteConnection", subject: row.rowName };
    }
    if (fromMatches.length > 1) return { kind: "ambiguousName", subject: fromMatches[0].name };
    if (toMatches.length > 1) return { kind: "ambiguousName", subject: toMatches[0].name };

    const aId = fromMatches[0].id;
    const bId = toMatches[0].id;
    if (aId === bId) return { kind: "selfConnection", subject: row.rowName };
    const pairKey = getPairKey({ aId, bId });
    if (pairKeys.has(pairKey)) return { kind: "repeatedConnection", subject: row.rowName };
    pairKeys.add(pairKey);

    const strength = row.strength === "weak" ? "weak" : "strong";
    connections.push({
      aId,
      bId,
      typeName: row.typeName || undefined,
      typeColorHex: row.typeColorHex || undefined,
      strength,
      label: row.label || undefined,
    });
    const isKnownStrength = strength === row.strength;
    return isKnownStrength ? undefined : { kind: "unknownStrength", subject: row.rowName };
  }

  await forEachInSlices(personRows, createStageOptions(options, 0, 0.2), indexPerson);
  await forEachInSlices(connectionRows, createStageOptions(options, 0.2, 1), (row) => {
    const warning = addConnection(row);
    if (warning) warnings.push(warning);
  });
}
