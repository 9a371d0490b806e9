import { AMBIGUOUS_HEADING } from "./headings";
import { getHeadingKey, lookUpHeading } from "./lookUpHeading";
import { listColumnValues, listFilledCells } from "./tableRows";
import { ENDPOINT_TARGETS, hasAnyTarget, hasEndpoints, NAME_TARGETS } from "./targets";
import type { TableRow } from "./types";
import { getMajorityKind, getValueKind, type ValueKind } from "./valueKinds";

export const MAX_HEADING_ROW_COUNT = 30;

const IDENTIFYING_TARGETS = [...NAME_TARGETS, ...ENDPOINT_TARGETS, "label"] as const;
const VALUE_ONLY_KINDS: ValueKind[] = ["date", "phone", "email", "number"];

function listKnownTargets(cells: string[]) {
  return listFilledCells(cells).flatMap((cell) => lookUpHeading(cell)?.target ?? []);
}

export function countKnownTargets(cells: string[]): number {
  return new Set(listKnownTargets(cells)).size;
}

/** True if `cells` have a heading for the people's names, or From and To. */
function hasRequiredHeadings(cells: string[]): boolean {
  const targets = listKnownTargets(cells);
  return hasAnyTarget(targets, [...NAME_TARGETS, "label"]) || hasEndpoints(targets);
}

/** False for a row that can also be data, such as "Ana,Person,Email" or "Person 1,Person 2". */
export function isUnambiguousHeadingRow(cells: string[]): boolean {
  if (!hasRequiredHeadings(cells)) return false;
  const headings = listFilledCells(cells);
  const decidingHeadings = headings.every(lookUpHeading)
    ? headings
    : headings.filter((heading) => hasAnyTarget(listKnownTargets([heading]), IDENTIFYING_TARGETS));
  return decidingHeadings.some((heading) => !AMBIGUOUS_HEADING.test(getHeadingKey(heading)));
}

function getKindBelow(rows: TableRow[], rowIndex: number, columnIndex: number): ValueKind {
  return getMajorityKind(listColumnValues(rows.slice(rowIndex + 1), columnIndex, rows.length));
}

/** True for a row that has a phone or an email, or that starts a column of full names. */
function isDataRow(rows: TableRow[], rowIndex: number): boolean {
  const { cells } = rows[rowIndex];
  const kinds = cells.map(getValueKind);
  if (kinds.includes("phone") || kinds.includes("email")) return true;
  const startsWithName = kinds[0] === "fullName" && !lookUpHeading(cells[0]);
  return startsWithName && getKindBelow(rows, rowIndex, 0) === "fullName";
}

function isKnownHeadingRow(rows: TableRow[], rowIndex: number): boolean {
  const { cells } = rows[rowIndex];
  if (isUnambiguousHeadingRow(cells)) return true;
  // A data row is no wider than its headings.
  const width = listFilledCells(cells).length;
  const isWidest = rows
    .slice(0, rowIndex)
    .every((row) => listFilledCells(row.cells).length < width);
  return isWidest && hasRequiredHeadings(cells) && !isDataRow(rows, rowIndex);
}

/** True if `cells` are a title such as "Names", above the headings `nextCells`. */
function isTitle(cells: string[], nextCells: string[]): boolean {
  if (!isUnambiguousHeadingRow(nextCells)) return false;
  const isWider = listFilledCells(cells).length === 1 && listFilledCells(nextCells).length > 1;
  return isWider || countKnownTargets(nextCells) > countKnownTargets(cells);
}

/** Accepts the first row of several cells if it has known headings, or is unlike the rows below. */
function findUnknownHeadingRow(rows: TableRow[]): number | undefined {
  const rowIndex = rows.findIndex(({ cells }) => listFilledCells(cells).length > 1);
  if (rowIndex === -1 || isDataRow(rows, rowIndex)) return undefined;
  const hasHeading = rows[rowIndex].cells.some((cell, columnIndex) => {
    const kind = getValueKind(cell);
    if (cell === "" || VALUE_ONLY_KINDS.includes(kind)) return false;
    const kindBelow = getKindBelow(rows, rowIndex, columnIndex);
    const isAboveNames = kind === "word" && kindBelow === "fullName";
    return isAboveNames || VALUE_ONLY_KINDS.includes(kindBelow);
  });
  return hasHeading || countKnownTargets(rows[rowIndex].cells) > 1 ? rowIndex : undefined;
}

/** Returns the index of the row that most likely holds the headings, or undefined for none. */
export function findHeadingRow(allRows: TableRow[]): number | undefined {
  const rows = allRows.slice(0, MAX_HEADING_ROW_COUNT);
  const rowIndex = rows.findIndex(
    ({ cells }, index) =>
      isKnownHeadingRow(rows, index) && !isTitle(cells, rows.at(index + 1)?.cells ?? []),
  );
  return rowIndex === -1 ? findUnknownHeadingRow(rows) : rowIndex;
}
