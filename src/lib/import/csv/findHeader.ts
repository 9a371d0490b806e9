import Papa from "papaparse";

import { ImportError } from "../importError";
import { hasConnectionColumns, hasNameRole, resolveColumns, type Columns } from "./columns";

// The first delimiter wins a tie, so that a single column keeps a name such as "Silva, Ana" whole.
const DELIMITERS = ["\t", ",", ";", "|"];
const MAX_SEARCHED_LENGTH = 16_384;
const MAX_SEARCHED_ROW_COUNT = 30;

export interface Header {
  delimiter: string;
  rowNumber: number;
  headings: string[];
  columns: Columns;
}

function countKnownRoles({ columns }: Header): number {
  return [...columns.keys()].filter((role) => role !== "other").length;
}

function countHeadings({ headings }: Header): number {
  return headings.filter((heading) => heading.trim() !== "").length;
}

/**
 * A title has fewer cells than the header below it, but a header has no fewer than its data rows.
 * So a data row whose values are also headings, such as "Ana,Person,Email", is never better.
 */
function isBetterHeader(candidate: Header, best: Header): boolean {
  return (
    countKnownRoles(candidate) > countKnownRoles(best) &&
    countHeadings(candidate) > countHeadings(best)
  );
}

/** Returns the first rows of `text` that have a name column, or From and To. */
function listHeaderCandidates(text: string, delimiter: string): Header[] {
  const config = { delimiter, newline: "\n", preview: MAX_SEARCHED_ROW_COUNT } as const;
  const { data: rows } = Papa.parse<string[]>(text.slice(0, MAX_SEARCHED_LENGTH), config);
  return rows
    .map((headings, index) => ({
      delimiter,
      rowNumber: index + 1,
      headings,
      columns: resolveColumns(headings),
    }))
    .filter(({ columns }) => hasNameRole(columns) || hasConnectionColumns(columns));
}

/** Returns the row and the delimiter that give the most known headings. Earlier rows are titles. */
export function findHeader(text: string): Header {
  const candidates = DELIMITERS.flatMap((delimiter) => listHeaderCandidates(text, delimiter));
  if (candidates.length === 0) {
    throw new ImportError(
      "This file has no name column. Put the heading “Name” above the names, or “From” and “To” above a list of connections.",
    );
  }
  return candidates.reduce((best, candidate) =>
    isBetterHeader(candidate, best) ? candidate : best,
  );
}
