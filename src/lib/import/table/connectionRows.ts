import { getPairKey } from "@/lib/model/connections";
import { createConnectionRole } from "@/lib/model/roles";

import { checkCount } from "../limits";
import { findRelativeRole } from "../relationWordings";
import type { ImportedConnection, ImportedPerson } from "../types";
import type { ImportWarning } from "../warnings";
import type { PersonReference } from "./personIndex";
import { takeValue, type Row } from "./row";

/** What Gephi writes under Type. With a colour, as in an export, it is a relationship type. */
const EDGE_DIRECTION = /^(un)?directed$/i;

export interface ConnectionCells {
  typeName: string;
  typeColorHex: string;
  strength: string;
  label: string;
  /** What From is to To, in the file's words. */
  role: string;
}

export interface ConnectionRow extends ConnectionCells {
  rowName: string;
  from: PersonReference;
  to: PersonReference;
}

export const EMPTY_CONNECTION_CELLS: ConnectionCells = {
  typeName: "",
  typeColorHex: "",
  strength: "",
  label: "",
  role: "",
};

export function takeConnectionCells(row: Row): ConnectionCells {
  const typeName = takeValue(row, "type");
  const typeColorHex = takeValue(row, "typeColor");
  return {
    typeName: typeColorHex === "" && EDGE_DIRECTION.test(typeName) ? "" : typeName,
    typeColorHex,
    strength: takeValue(row, "strength").toLowerCase(),
    label: takeValue(row, "label"),
    role: takeValue(row, "role"),
  };
}

export function takeConnectionRow(row: Row, rowName: string): ConnectionRow {
  return {
    rowName,
    from: { fileId: takeValue(row, "fromId"), name: takeValue(row, "from") },
    to: { fileId: takeValue(row, "toId"), name: takeValue(row, "to") },
    ...takeConnectionCells(row),
  };
}

/** Returns a function that adds a valid connection to `connections`, and returns any warning. */
export function createConnectionAdder(connections: ImportedConnection[]) {
  const pairKeys = new Set<string>();
  let candidateCount = 0;

  return function addConnection(
    fromMatches: ImportedPerson[],
    toMatches: ImportedPerson[],
    cells: ConnectionCells,
    rowName: string,
  ): ImportWarning | undefined {
    checkCount("connections", ++candidateCount);
    if (fromMatches.length === 0 || toMatches.length === 0) {
      return { kind: "incompleteConnection", subject: rowName };
    }
    if (fromMatches.length > 1) return { kind: "ambiguousName", subject: fromMatches[0].name };
    if (toMatches.length > 1) return { kind: "ambiguousName", subject: toMatches[0].name };

    const aId = fromMatches[0].id;
    const bId = toMatches[0].id;
    if (aId === bId) return { kind: "selfConnection", subject: rowName };
    const pairKey = getPairKey({ aId, bId });
    if (pairKeys.has(pairKey)) return { kind: "repeatedConnection", subject: rowName };
    pairKeys.add(pairKey);

    const strength = cells.strength === "weak" ? "weak" : "strong";
    const relativeRole =
      cells.role === "" ? undefined : findRelativeRole(cells.role.replace(/ of$/i, ""));
    connections.push({
      aId,
      bId,
      typeName: cells.typeName || undefined,
      typeColorHex: cells.typeColorHex || undefined,
      strength,
      label: cells.label || (relativeRole ? undefined : cells.role || undefined),
      ...createConnectionRole(relativeRole, aId, bId),
    });
    const isKnownStrength = cells.strength === "" || cells.strength === strength;
    return isKnownStrength ? undefined : { kind: "unknownStrength", subject: rowName };
  };
}
