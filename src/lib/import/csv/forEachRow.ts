import Papa from "papaparse";

import type { TaskOptions } from "@/types/task";
import { groupBy } from "@/utils/collections";
import { createScheduler } from "@/utils/scheduler";

import { ImportError } from "../importError";

const CHUNK_LENGTH = 32_768;
/** Papa Parse reads an unfinished row again with each chunk, so an unbounded row is quadratic. */
const MAX_ROW_LENGTH = 1_000_000;

/** False for a stray quote within one line, as in `"Robert "Bob" Lee"`, which loses no row. */
function hasUnclosedQuote(cells: string[], errors: Papa.ParseError[]): boolean {
  if (errors.length === 0) return false;
  return errors.some(({ code }) => code === "MissingQuotes") || cells.join().includes("\n");
}

/** Calls `visitRow` for each row of `text`, in cancellable time slices. Rows are numbered from 1. */
export function forEachRow(
  text: string,
  delimiter: string,
  options: TaskOptions,
  visitRow: (cells: string[], rowNumber: number) => void,
): Promise<void> {
  const scheduler = createScheduler(options);
  let rowNumber = 0;
  let readLength = 0;

  async function visitChunk({ data, errors, meta }: Papa.ParseResult<string[]>): Promise<void> {
    const errorsByRowIndex = groupBy(errors, (error) => error.row);
    data.forEach((cells, index) => {
      rowNumber++;
      if (hasUnclosedQuote(cells, errorsByRowIndex.get(index) ?? [])) {
        throw new ImportError(
          `Row ${rowNumber} has a quotation mark (") that isn't closed at the end of its cell. Close or remove it, then try again.`,
        );
      }
      visitRow(cells, rowNumber);
    });
    readLength += CHUNK_LENGTH;
    const unfinishedRowLength = readLength - meta.cursor;
    if (unfinishedRowLength > MAX_ROW_LENGTH) {
      throw new ImportError(
        `Row ${rowNumber + 1} is too long to read. Look for a quotation mark (") that isn't closed.`,
      );
    }
    if (scheduler.shouldYield()) await scheduler.yieldControl(meta.cursor / text.length);
  }

  return new Promise((resolve, reject) => {
    // Papa Parse's types omit chunked parsing of strings, which rules out an inline literal.
    const config = {
      delimiter,
      // The detection of line endings is quadratic on Hermes.
      newline: "\n" as const,
      chunkSize: CHUNK_LENGTH,
      chunk(chunk: Papa.ParseResult<string[]>, parser: Papa.Parser) {
        parser.pause();
        visitChunk(chunk)
          .then(() => parser.resume())
          .catch(reject);
      },
      complete: () => resolve(),
    };
    Papa.parse<string[]>(text, config);
  });
}
