import Papa from "papaparse";

import { groupBy } from "@/utils/collections";

import { ImportError } from "../importError";
import { hasConnectionColumns, hasNameRole, resolveColumns, type Columns } from "./columns";
import { AMBIGUOUS_HEADING } from "./headings";
import { trimQuotedCells } from "./rewriteCsv";

// The first delimiter wins a tie, so that a single column keeps a name such as "Silva, Ana" whole.
const DELIMITERS = ["\t", ",", ";", "|"];
const MAX_SEARCHED_LENGTH = 16_384;
const MAX_SEARCHED_ROW_COUNT = 30;
const IDENTIFYING_ROLES = ["name", "firstName", "lastName", "from", "to"] as const;

interface HeaderCandidate {
  delimiter: string;
  rowNumber: number;
  headings: string[];
  columns: Columns;
}

export interface Header extends HeaderCandidate {
  /** Less than `rowNumber` below another table, or below a title such as "Names". */
  firstCandidateRowNumber: number;
}

function hasRequiredColumns(columns: Columns): boolean {
  return hasNameRole(columns) || hasConnectionColumns(columns);
}

function listIdentifyingColumns(columns: Columns) {
  return IDENTIFYING_ROLES.flatMap((role) => columns.get(role) ?? []);
}

/** False for a row that can also be data, such as "Ana,Person,Email" or "Person 1,Person 2". */
export function isUnambiguousHeader(columns: Columns): boolean {
  if (!hasRequiredColumns(columns)) return false;
  const labelledColumns = [...columns.values()].flat().filter(({ label }) => label !== "");
  const hasUnknownHeading = labelledColumns.some(({ role }) => role === "other");
  const decidingColumns = hasUnknownHeading ? listIdentifyingColumns(columns) : labelledColumns;
  return decidingColumns.some(({ label }) => !AMBIGUOUS_HEADING.test(label));
}

function countKnownRoles({ columns }: HeaderCandidate): number {
  return [...columns.keys()].filter((role) => role !== "other").length;
}

function countHeadings({ headings }: HeaderCandidate): number {
  return headings.filter((heading) => heading.trim() !== "").length;
}

function isBetterHeader(candidate: HeaderCandidate, best: HeaderCandidate): boolean {
  // A title such as "Names" has as many roles as a header whose only known heading is "Name".
  const followsTitle =
    countHeadings(best) === 1 &&
    countHeadings(candidate) > 1 &&
    isUnambiguousHeader(candidate.columns);
  return followsTitle || countKnownRoles(candidate) > countKnownRoles(best);
}

/** Returns the first rows of `text` that have a name column, or From and To. */
function listHeaderCandidates(text: string, delimiter: string): HeaderCandidate[] {
  const config = { delimiter, newline: "\n", preview: MAX_SEARCHED_ROW_COUNT } as const;
  const searchedText = trimQuotedCells(text.slice(0, MAX_SEARCHED_LENGTH), delimiter);
  const rows = Papa.parse<string[]>(searchedText, config).data.map((headings, index) => ({
    delimiter,
    rowNumber: index + 1,
    headings,
    columns: resolveColumns(headings),
  }));
  return rows.filter((row, index) => {
    if (!hasRequiredColumns(row.columns)) return false;
    // A data row is no wider than its header.
    const isWidest = rows
      .slice(0, index)
      .every((above) => countHeadings(above) < countHeadings(row));
    return isWidest || isUnambiguousHeader(row.columns);
  });
}

/** Refuses tables side by side, in which one row holds several people. */
function checkRepeatedColumns({ columns, rowNumber }: HeaderCandidate): void {
  for (const [label, group] of groupBy(listIdentifyingColumns(columns), (column) => column.label)) {
    if (group.length === 1) continue;
    throw new ImportError(
      `Row ${rowNumber} has more than one “${label}” column. Put everyone in one list, or rename the other columns.`,
    );
  }
}

/** Returns the row and the delimiter that give the most known headings. */
export function findHeader(text: string): Header {
  const candidates = DELIMITERS.flatMap((delimiter) => listHeaderCandidates(text, delimiter));
  if (candidates.length === 0) {
    throw new ImportError(
      "This file has no name column. Put the heading “Name” above the names, or “From” and “To” above a list of connections.",
    );
  }
  const header = candidates.reduce((best, candidate) =>
    isBetterHeader(candidate, best) ? candidate : best,
  );
  checkRepeatedColumns(header);
  const firstCandidateRowNumber = Math.min(...candidates.map(({ rowNumber }) => rowNumber));
  return { ...header, firstCandidateRowNumber };
}
