import Papa from "papaparse";

import { groupBy } from "@/utils/collections";

import { MAX_TABLE_COLUMNS } from "../limits";
import { normalizeLineEndings } from "../lineEndings";
import { trimQuotedCells } from "./rewriteCsv";
import { countKnownTargets, findHeadingRow, MAX_HEADING_ROW_COUNT } from "../table/findHeadingRow";
import { isBlankRow, listFilledCells } from "../table/tableRows";

// The first delimiter wins a tie, so that a single column keeps a name such as "Silva, Ana" whole.
const DELIMITERS = ["\t", ";", ",", "|"];
const SAMPLE_LENGTH = 16_384;

export interface CsvDialect {
  delimiter: string;
  isSingleColumn: boolean;
}

interface DelimiterRating {
  delimiter: string;
  knownCount: number;
  width: number;
}

/** Returns the width that more than half of `rows` have, or 1. */
function getMajorityWidth(rows: string[][]): number {
  const groups = [...groupBy(rows, (cells) => cells.length)];
  return groups.find(([, group]) => group.length > rows.length / 2)?.[0] ?? 1;
}

function rateDelimiter(sample: string, delimiter: string): DelimiterRating {
  const config = { delimiter, newline: "\n", preview: MAX_HEADING_ROW_COUNT } as const;
  const rows = Papa.parse<string[]>(trimQuotedCells(sample, delimiter), config)
    .data.filter((cells) => !isBlankRow(cells))
    .map((cells) => cells.slice(0, MAX_TABLE_COLUMNS).map((cell) => cell.trim()));
  const headingRowIndex = findHeadingRow(
    rows.map((cells, index) => ({ number: index + 1, cells })),
  );
  const headings = headingRowIndex === undefined ? [] : rows[headingRowIndex];
  const knownCount = countKnownTargets(headings);
  const width = knownCount > 0 ? listFilledCells(headings).length : getMajorityWidth(rows);
  return { delimiter, knownCount, width };
}

function isBetterRating(rating: DelimiterRating, best: DelimiterRating): boolean {
  if (rating.knownCount !== best.knownCount) return rating.knownCount > best.knownCount;
  return rating.width > best.width && (rating.knownCount > 0 || best.width === 1);
}

/** Chooses the delimiter that gives the most known headings, or else the first that gives columns. */
export function detectDialect(text: string): CsvDialect {
  const sample = normalizeLineEndings(text.trimStart().slice(0, SAMPLE_LENGTH));
  const ratings = DELIMITERS.map((candidate) => rateDelimiter(sample, candidate));
  const { delimiter, width } = ratings.reduce((best, rating) =>
    isBetterRating(rating, best) ? rating : best,
  );
  return { delimiter, isSingleColumn: delimiter === "\t" && width === 1 };
}
