import { unescapeCell } from "@/lib/export/cellEscaping";
import { sanitizeText } from "@/lib/validation/textSchemas";
import { addToGroup } from "@/utils/collections";

import type { LabelledValue } from "../contactCard";
import { detectExportFormat, OUTLOOK_DEFAULT_VALUES } from "./exportFormats";
import { getHeadingKey, lookUpHeading } from "./lookUpHeading";
import { listHeadings } from "./tableRows";
import type { ColumnTarget } from "./targets";
import type { MappedTable } from "./types";

/** `label` is `ownLabel`, or else the heading, in sentence case. */
export interface Cell extends LabelledValue {
  headingKey: string;
  /** The value of the column that labels this one, or "". */
  ownLabel: string;
}

/** The non-empty cells of a row. */
export type Row = Map<ColumnTarget, Cell[]>;

/** A formula such as `="0113"`, which keeps a leading zero in a spreadsheet. */
const TEXT_FORMULA = /^="([^"]*)"$/;
/** A quote, the suffix of Google's "Phone 1 - Value", a final colon, or its star of "* Home". */
const HEADING_DECORATION = /"| - value$|:$|^\* /g;
/** The columns of these targets are read by the rank of their headings, and the others in order. */
const RANKED_TARGETS: ColumnTarget[] = ["phone", "workplace", "notes"];
/** What people type in a cell that they have no value for. */
const PLACEHOLDER_VALUE = /^([-–—?]+|n\/a)$/i;
/** A placeholder in one of these columns is kept: "RSVP: ?", or a person called "?". */
const LITERAL_TARGETS: ColumnTarget[] = ["notes", "label", "name", "from", "to"];
const GOOGLE_VALUE_SEPARATOR = " ::: ";

function readCell(cell: string | undefined): string {
  return cell ? sanitizeText(TEXT_FORMULA.exec(cell)?.[1] ?? unescapeCell(cell)) : "";
}

function formatHeading(heading: string): string {
  const words = heading.toLowerCase().replaceAll("_", " ").replace(HEADING_DECORATION, "");
  return words.charAt(0).toUpperCase() + words.slice(1);
}

function listReadColumns(table: MappedTable) {
  const { targets } = table;
  const headings = listHeadings(table);
  const format = detectExportFormat(headings);
  const columns = headings.map((heading, index) => {
    const target = targets[index];
    const headingKey = getHeadingKey(heading);
    const definition = lookUpHeading(heading);
    const headingRank = definition?.target === target ? definition.rank : Number.MAX_SAFE_INTEGER;
    return {
      index,
      target,
      headingKey,
      // A heading such as "Comments" adds nothing to a line of the notes.
      label: definition?.target === "notes" ? "" : formatHeading(heading),
      rank: RANKED_TARGETS.includes(target) ? headingRank : 0,
      hasLabelColumn: targets[index - 1] === "nextHeading",
      // Only Google's numbered columns hold several values.
      isMultiValued: /\d(value|formatted)$/.test(headingKey),
      ignoresPlaceholders: format === undefined && !LITERAL_TARGETS.includes(target),
      defaultValue: format === "outlook" ? OUTLOOK_DEFAULT_VALUES.get(headingKey) : undefined,
    };
  });
  return columns
    .filter(({ target }) => target !== "leaveOut" && target !== "nextHeading")
    .sort((first, second) => first.rank - second.rank || first.index - second.index);
}

/** Returns a function that sorts the cells of one of `table`'s rows by their targets. */
export function createRowReader(table: MappedTable): (cells: string[]) => Row {
  const columns = listReadColumns(table);
  return (cells) => {
    const row: Row = new Map();
    for (const column of columns) {
      const text = readCell(cells[column.index]);
      if (text === "" || text.toLowerCase() === column.defaultValue) continue;
      if (column.ignoresPlaceholders && PLACEHOLDER_VALUE.test(text)) continue;
      const { target, headingKey, hasLabelColumn } = column;
      const ownLabel = hasLabelColumn ? readCell(cells[column.index - 1]) : "";
      const label = ownLabel === "" ? column.label : formatHeading(ownLabel);
      for (const value of column.isMultiValued ? text.split(GOOGLE_VALUE_SEPARATOR) : [text]) {
        addToGroup(row, target, { label, ownLabel, headingKey, value: value.trim() });
      }
    }
    return row;
  };
}

// Each reader removes the cells that it uses, so the remaining cells are exactly the unused ones.

export function takeCells(row: Row, target: ColumnTarget): Cell[] {
  return row.get(target)?.splice(0) ?? [];
}

export function takeValues(row: Row, target: ColumnTarget): string[] {
  return takeCells(row, target).map((cell) => cell.value);
}

export function takeValue(row: Row, target: ColumnTarget): string {
  return row.get(target)?.shift()?.value ?? "";
}

export function takeRemainingCells(row: Row): Cell[] {
  return [...row.keys()].flatMap((target) => takeCells(row, target));
}
