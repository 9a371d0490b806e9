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
const HEADING_WITH_REMARK = /^(\w+)\((\w+)\)$/;
/** A quote, the suffix of Google's "Phone 1 - Value", or a final colon. */
const LABEL_DECORATION = /"| - value$|:$/g;
/** Roles that mark a table of people, whose values a list of connections could not keep. */
const PERSON_DETAIL_ROLES = [
  "firstName",
  "lastName",
  "company",
  "team",
  "phone",
  "email",
  "address",
  "homeAddress",
  "workAddress",
  "jobTitle",
] as const;

export function getHeadingKey(heading: string): string {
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

export function isHeadingKey(key: string): boolean {
  return DEFINITIONS_BY_KEY.has(key);
}

/**
 * A qualifier is dropped last, because it can decide the role: "Person 2" is To, and
 * "Address (work)" is "Work address".
 */
function findDefinition(heading: string): { role: ColumnRole; rank: number } {
  const key = getHeadingKey(heading);
  const definition =
    DEFINITIONS_BY_KEY.get(key) ??
    DEFINITIONS_BY_KEY.get(key.replace(HEADING_WITH_REMARK, "$2$1")) ??
    DEFINITIONS_BY_KEY.get(key.replace(HEADING_QUALIFIER, ""));
  return definition ?? { role: "other", rank: 0 };
}

function formatLabel(heading: string): string {
  const words = heading.trim().toLowerCase().replaceAll("_", " ").replace(LABEL_DECORATION, "");
  return words.charAt(0).toUpperCase() + words.slice(1);
}

function replaceRole(columns: Columns, oldRole: ColumnRole, role: ColumnRole): void {
  const roleColumns = columns.get(oldRole)?.map((column) => ({ ...column, role }));
  if (roleColumns) columns.set(role, roleColumns);
  columns.delete(oldRole);
}

/** Assigns the roles that depend on which other columns exist. */
function resolveDependentRoles(columns: Columns): void {
  const getIndex = (role: ColumnRole) => columns.get(role)?.[0].index ?? Infinity;
  const hasName = columns.has("name") || columns.has("firstName");
  // "Guest,From,To" lists people, but "From,To,Contact" lists connections.
  if (!hasName && getIndex("fallbackName") < getIndex("from")) {
    replaceRole(columns, "fallbackName", "name");
  }
  if (columns.has("from") || columns.has("to")) return;

  // Kumu and Gephi call the name of a node its label.
  if (!hasNameRole(columns)) replaceRole(columns, "label", "name");
  if (columns.has("connectedTo") && !PERSON_DETAIL_ROLES.some((role) => columns.has(role))) {
    replaceRole(columns, "name", "from");
    replaceRole(columns, "connectedTo", "to");
  }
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
  const columnsByRole = groupBy(columns, (column) => column.role);
  resolveDependentRoles(columnsByRole);
  return columnsByRole;
}

export function hasNameRole(itemsByRole: Map<ColumnRole, unknown>): boolean {
  return itemsByRole.has("name") || itemsByRole.has("firstName") || itemsByRole.has("lastName");
}

export function hasConnectionColumns(columns: Columns): boolean {
  if (!columns.has("from") || !columns.has("to")) return false;
  // Beside a Name column, From and To alone are more likely dates or places than people.
  return !hasNameRole(columns) || columns.has("fromId") || columns.has("strength");
}
