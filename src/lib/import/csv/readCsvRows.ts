import Papa from "papaparse";

import type { TaskGenerator } from "@/types/task";
import { groupBy } from "@/utils/collections";

import { ImportError } from "../importError";
import { normalizeLineEndings } from "../lineEndings";
import type { CsvDialect } from "./detectDialect";
import { removeTrailingDelimiters, trimQuotedCells } from "./rewriteCsv";
import { createRowCollector } from "../table/rowCollector";
import type { TableRow } from "../table/types";

/** Papa Parse's own `chunkSize` copies the rest of the text for each chunk, which Hermes pays for. */
const SLICE_LENGTH = 32_768;
const MAX_ROW_LENGTH = 1_000_000;

/** Skips the blank rows that end `text`, of which Excel can save a million. */
function findContentEnd(text: string): number {
  let end = text.length;
  while (end > 0 && !/[^\s,;]/.test(text.slice(Math.max(end - SLICE_LENGTH, 0), end))) {
    end -= SLICE_LENGTH;
  }
  return end;
}

/** Returns the end of a slice of `length` or slightly more, which does not split a CR LF. */
function findSliceEnd(text: string, start: number, length: number): number {
  const end = start + length;
  const lineBreak = /^\r?\r?\n/.exec(text.slice(end, end + 3));
  return end + (lineBreak?.[0].length ?? 0);
}

/** Unless `nextSlice` is "", the unfinished row at the end of `slice` is returned as `remainder`. */
function parseSlice(slice: string, nextSlice: string, { delimiter, isSingleColumn }: CsvDialect) {
  const isLast = nextSlice === "";
  const linesEnd = isLast ? slice.length : slice.lastIndexOf("\n") + 1;
  const lines = slice.slice(0, linesEnd);
  const lastLine = slice.slice(linesEnd);
  const text = trimQuotedCells(
    isSingleColumn ? removeTrailingDelimiters(lines) : lines,
    delimiter,
    lastLine + nextSlice,
  );
  const parser = new Papa.Parser({ delimiter, newline: "\n" });
  const { data, errors, meta } = parser.parse(text, 0, !isLast) as Papa.ParseResult<string[]>;
  const errorsByRowIndex = groupBy(errors, (error) => error.row);
  return { data, errorsByRowIndex, remainder: text.slice(meta.cursor) + lastLine };
}

/** Allows a stray quote within one line, as in `"Robert "Bob" Lee"`, which loses no row. */
function checkQuotes(cells: string[], errors: Papa.ParseError[], rowNumber: number): void {
  if (!errors.some(({ code }) => code === "MissingQuotes") && !cells.join().includes("\n")) return;
  throw new ImportError(
    `Row ${rowNumber} has a quotation mark (") that isn't closed at the end of its cell. Close or remove it, then try again.`,
  );
}

export function* readCsvRows(text: string, dialect: CsvDialect): TaskGenerator<TableRow[]> {
  const contentEnd = findContentEnd(text);
  const { rows, addRow } = createRowCollector();
  let rowCount = 0;
  let remainder = "";

  for (let start = 0; start < contentEnd;) {
    // The remainder is parsed again with each slice, so the slice grows with it.
    const end = findSliceEnd(text, start, Math.max(SLICE_LENGTH, remainder.length));
    if (remainder.length > MAX_ROW_LENGTH) {
      throw new ImportError(
        `Row ${rowCount + 1} is too long to read. Look for a quotation mark (") that isn't closed.`,
      );
    }
    const slice = remainder + normalizeLineEndings(text.slice(start, end));
    const nextSlice = end < contentEnd ? text.slice(end, end + SLICE_LENGTH) : "";
    const result = parseSlice(slice, nextSlice, dialect);
    result.data.forEach((cells, index) => {
      const errors = result.errorsByRowIndex.get(index);
      rowCount++;
      if (errors) checkQuotes(cells, errors, rowCount);
      addRow(cells, rowCount);
    });
    remainder = result.remainder;
    start = end;
    yield Math.min(end / contentEnd, 1);
  }
  return rows;
}
