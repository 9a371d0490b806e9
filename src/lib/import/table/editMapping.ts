import { suggestTargets } from "./suggestTargets";
import {
  CONNECTION_DETAIL_TARGETS,
  ENDPOINT_TARGETS,
  NAME_TARGETS,
  type ColumnTarget,
} from "./targets";
import type { MappedTable } from "./types";

/** Only one column of a table can have each of these. */
const UNIQUE_TARGETS: ColumnTarget[] = [
  ...NAME_TARGETS,
  ...ENDPOINT_TARGETS,
  ...CONNECTION_DETAIL_TARGETS,
  "id",
];

/** Another column that has the same unique target changes to Notes. */
export function setColumnTarget(
  table: MappedTable,
  columnIndex: number,
  target: ColumnTarget,
): MappedTable {
  const targets = table.targets.map((oldTarget, index) => {
    if (index === columnIndex) return target;
    return oldTarget === target && UNIQUE_TARGETS.includes(target) ? "notes" : oldTarget;
  });
  return { ...table, targets };
}

/** Suggests new targets if the heading row changes. */
export function setHeadingRow(
  table: MappedTable,
  headingRowIndex: number | undefined,
): MappedTable {
  if (headingRowIndex === table.headingRowIndex) return table;
  return { ...table, headingRowIndex, targets: suggestTargets(table.rows, headingRowIndex) };
}
