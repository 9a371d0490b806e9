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

function isBetterHeader(candidate: Header, best: Header): boolean {
  const hasMoreRoles = countKnownRoles(candidate) > countKnownRoles(best);
  const hasMoreHeadings = countHeadings(candidate) > countHeadings(best);
  // Values can equal headings, as in "Ana,Person,Email", but a data row is no wider than its header.
  const mayBeDataRow = !candidate.headings.some((heading) => /name\b/i.test(heading));
  if (mayBeDataRow) return hasMoreRoles && hasMoreHeadings;

  // A title such as "Names" has as many roles as a header whose only known heading is "Name".
  const followsTitle = countHeadings(best) === 1 && hasMoreHeadings;
  return hasMoreRoles || followsTitle;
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
