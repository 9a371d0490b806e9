import { groupBy } from "@/utils/collections";

import { getHeadingKey } from "./lookUpHeading";
import { listBodyRows, listColumnValues, listHeadings } from "./tableRows";
import { ENDPOINT_TARGETS, hasAnyTarget, hasEndpoints, hasPeople, NAME_TARGETS } from "./targets";
import type { MappedTable } from "./types";

const SAMPLED_VALUE_COUNT = 20;

/** Finds tables side by side, in which one row holds several people. */
function findRepeatedHeading(table: MappedTable): string | undefined {
  const headings = listHeadings(table).filter(
    (heading, index) =>
      heading !== "" &&
      hasAnyTarget([...NAME_TARGETS, ...ENDPOINT_TARGETS], [table.targets[index]]),
  );
  return [...groupBy(headings, getHeadingKey).values()].find((group) => group.length > 1)?.[0];
}

function findTableProblem(table: MappedTable): string | undefined {
  if (!hasPeople(table.targets) && !hasEndpoints(table.targets)) {
    return "There is no name column. Set one column to Name, or two to From and To.";
  }
  const heading = findRepeatedHeading(table);
  if (heading === undefined) return undefined;
  return `There is more than one “${heading}” column. Set the others to Leave out, or put everyone in one list.`;
}

/** True for a list of connections that has no name in From and To. */
function hasOnlyIds(table: MappedTable): boolean {
  if (hasPeople(table.targets)) return false;
  const rows = listBodyRows(table);
  const names = table.targets.flatMap((target, index) =>
    target === "from" || target === "to" ? listColumnValues(rows, index, SAMPLED_VALUE_COUNT) : [],
  );
  return rows.length > 0 && names.every((name) => /^[a-z]?\d{1,6}$/i.test(name));
}

/** Returns why the included tables cannot be imported as they are mapped, in the user's words. */
export function findMappingProblem(tables: MappedTable[]): string | undefined {
  const includedTables = tables.filter(({ isIncluded }) => isIncluded);
  if (includedTables.length === 0) return "Choose at least one sheet.";
  for (const table of includedTables) {
    const problem = findTableProblem(table);
    if (problem) return includedTables.length > 1 ? `${table.name}: ${problem}` : problem;
  }
  if (includedTables.every((table) => listBodyRows(table).length === 0)) {
    return "There are only headings. Choose another file, or change the row under Headings.";
  }
  const hasIds = includedTables.some(({ targets }) => hasPeople(targets) && targets.includes("id"));
  if (hasIds || !includedTables.some(hasOnlyIds)) return undefined;
  return "These connections give numbers instead of names. Choose the list of people too, as a second sheet or as two files at once, and set its numbers to ID.";
}
