import { groupBy } from "@/utils/collections";

import { HEADINGS_BY_ROLE, OUTLOOK_DEFAULT_VALUES, type ColumnRole } from "./headings";

interface Column {
  index: number;
  role: ColumnRole;
  /** The heading in sentence case. */
  label: string;
  /** A lower-case value that stands for an empty cell. */
  defaultValue?: string;
}

export type Columns = Map<ColumnRole, Column[]>;

/** The digit of "Phone 2", or the remark of "Phone (home)". */
const HEADING_QUALIFIER = /\d|\(\w*\)/g;
/** A quote, the suffix of Google's "Phone 1 - Value", or a final colon. */
const LABEL_DECORATION = /"| - value$|:$/g;

function getHeadingKey(heading: string): string {
  return heading.toLowerCase().replace(/[\s_.:/*#"-]/g, "");
}

/** `rank` is a heading's index in its role. Columns of one role are read by ascending rank. */
const DEFINITIONS_BY_KEY = new Map(
  (Object.keys(HEADINGS_BY_ROLE) as ColumnRole[]).flatMap((role) =>
    HEADINGS_BY_ROLE[role].map(
      (heading, rank) => [getHeadingKey(heading), { role, rank }] as const,
    ),
  ),
);

/** The exact key is tried first, because the digits of "Person 1" and "Person 2" decide the role. */
function findDefinition(heading: string): { role: ColumnRole; rank: number } {
  const key = getHeadingKey(heading);
  const definition =
    DEFINITIONS_BY_KEY.get(key) ?? DEFINITIONS_BY_KEY.get(key.replace(HEADING_QUALIFIER, ""));
  return definition ?? { role: "other", rank: 0 };
}

function formatLabel(heading: string): string {
  const words = heading.trim().toLowerCase().replaceAll("_", " ").replace(LABEL_DECORATION, "");
  return words.charAt(0).toUpperCase() + words.slice(1);
}

export function resolveColumns(headings: string[]): Columns {
  const isOutlookExport = headings.map(getHeadingKey).includes("sensitivity");
  const columns = headings.map((heading, index) => ({
    ...findDefinition(heading),
    index,
    label: formatLabel(heading),
    defaultValue: isOutlookExport ? OUTLOOK_DEFAULT_VALUES.get(getHeadingKey(heading)) : undefined,
  }));
  columns.sort((first, second) => first.rank - second.rank || first.index - second.index);
  return groupBy(columns, (column) => column.role);
}

export function hasNameRole(itemsByRole: Map<ColumnRole, unknown>): boolean {
  return itemsByRole.has("name") || itemsByRole.has("firstName") || itemsByRole.has("lastName");
}

export function hasConnectionColumns(columns: Columns): boolean {
  if (!columns.has("from") || !columns.has("to")) return false;
  // Beside a Name column, From and To alone are more likely dates or places than people.
  return !hasNameRole(columns) || columns.has("fromId") || columns.has("strength");
}
