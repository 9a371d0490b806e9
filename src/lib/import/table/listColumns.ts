import { listBodyRows, listColumnValues, listHeadings } from "./tableRows";
import type { MappedTable } from "./types";

const SAMPLE_COUNT = 3;
const MAX_TEXT_LENGTH = 80;

export interface ColumnSummary {
  index: number;
  title: string;
  /** The column's first values, on one line. */
  samples: string;
}

/** Returns the start of each cell on one line. */
export function formatSamples(cells: string[]): string {
  return cells.map((cell) => cell.slice(0, MAX_TEXT_LENGTH).replace(/\s+/g, " ")).join(", ");
}

/** Omits the columns without a value, of which an export can have dozens. */
export function listColumns(table: Pick<MappedTable, "rows" | "headingRowIndex">): ColumnSummary[] {
  const rows = listBodyRows(table);
  const columns = listHeadings(table).map((heading, index) => ({
    index,
    title: formatSamples([heading]) || `Column ${index + 1}`,
    samples: formatSamples(listColumnValues(rows, index, SAMPLE_COUNT)),
  }));
  return columns.filter(({ samples }) => samples !== "");
}
