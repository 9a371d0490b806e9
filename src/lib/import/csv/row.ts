import { unescapeCell } from "@/lib/export/cellEscaping";
import { sanitizeText } from "@/lib/validation/textSchemas";
import { addToGroup } from "@/utils/collections";

import type { LabelledValue } from "../contactCard";
import type { Columns } from "./columns";
import type { ColumnRole } from "./headings";

/** The non-empty cells of a row. */
export type Row = Map<ColumnRole, LabelledValue[]>;

/** A formula such as `="0113"`, which keeps a leading zero in a spreadsheet. */
const TEXT_FORMULA = /^ *="([^"]*)" *$/;

function readCell(cell: string): string {
  return sanitizeText(TEXT_FORMULA.exec(cell)?.[1] ?? unescapeCell(cell));
}

export function readRow(cells: string[], columns: Columns): Row {
  const row: Row = new Map();
  for (const roleColumns of columns.values()) {
    for (const { index, role, label, defaultValue } of roleColumns) {
      const value = cells[index] && readCell(cells[index]);
      if (value && value.toLowerCase() !== defaultValue) addToGroup(row, role, { label, value });
    }
  }
  return row;
}

// Each reader removes the cells that it uses, so the remaining cells are exactly the unused ones.

export function takeCells(row: Row, role: ColumnRole): LabelledValue[] {
  return row.get(role)?.splice(0) ?? [];
}

export function takeValues(row: Row, role: ColumnRole): string[] {
  return takeCells(row, role).map((cell) => cell.value);
}

export function takeValue(row: Row, role: ColumnRole): string {
  return row.get(role)?.shift()?.value ?? "";
}

/** Removes the cells of `role` whose value `text` already contains. */
export function removeRepeatedCells(row: Row, role: ColumnRole, text: string): void {
  const otherCells = takeCells(row, role).filter(({ value }) => !text.includes(value));
  row.set(role, otherCells);
}

export function takeRemainingCells(row: Row): LabelledValue[] {
  return [...row.keys()].flatMap((role) => takeCells(row, role));
}
