import { detectExportFormat } from "./exportFormats";
import { lookUpHeading } from "./lookUpHeading";
import { listBodyRows, listColumnValues, listHeadings } from "./tableRows";
import {
  CONNECTION_DETAIL_TARGETS,
  ENDPOINT_TARGETS,
  hasAnyTarget,
  hasEndpoints,
  hasPeople,
  isRelationList,
  NAME_TARGETS,
  type ColumnTarget,
} from "./targets";
import type { TableRow } from "./types";
import { getMajorityKind, type ValueKind } from "./valueKinds";

const SAMPLED_ROW_COUNT = 200;
const SAMPLED_VALUE_COUNT = 9;
const NON_NAME_KINDS: ValueKind[] = ["date", "phone", "email", "number", "honorific"];
/** A heading that means the name only in a table without another: beside one, it is a companion. */
const SECONDARY_NAME_RANK = lookUpHeading("contact name")?.rank ?? 0;

interface ColumnSample {
  target: ColumnTarget;
  /** Infinity for a heading that is not in the table of headings. */
  rank: number;
  values: string[];
  kind: ValueKind;
}

function listTargets(columns: ColumnSample[]): ColumnTarget[] {
  return columns.map(({ target }) => target);
}

function replaceTargets(
  columns: ColumnSample[],
  oldTargets: readonly ColumnTarget[],
  target: ColumnTarget,
): void {
  for (const column of columns) if (oldTargets.includes(column.target)) column.target = target;
}

/** Leaves `target` only to the columns with the heading of the lowest rank. */
function keepBestHeading(columns: ColumnSample[], target: ColumnTarget): void {
  const candidates = columns.filter((column) => column.target === target);
  const bestRank = Math.min(...candidates.map(({ rank }) => rank));
  for (const column of candidates) if (column.rank > bestRank) column.target = "notes";
}

/** Corrects the headings that the values contradict, such as "Contact" above phone numbers. */
function applyValueKinds(columns: ColumnSample[]): void {
  const hasKnownHeading = columns.some(({ rank }) => rank < Infinity);
  for (const column of columns) {
    const { target, kind } = column;
    const isName = hasAnyTarget(NAME_TARGETS, [target]);
    if ((isName || !hasKnownHeading) && (kind === "phone" || kind === "email")) {
      column.target = kind;
    } else if (target === "jobTitle" && kind === "honorific") {
      column.target = "notes";
    }
  }
}

/** "Guest,From,To" lists people, but "From,To,Contact" lists connections. */
function removeSecondaryNames(columns: ColumnSample[]): void {
  const targets = listTargets(columns);
  columns.forEach((column, index) => {
    if (column.target !== "name" || column.rank < SECONDARY_NAME_RANK) return;
    const followsEndpoints = hasEndpoints(targets.slice(0, index));
    if (followsEndpoints || targets.includes("firstName")) column.target = "notes";
  });
}

function isConnectionTable(targets: ColumnTarget[]): boolean {
  // Beside a Name column, From and To alone are more likely dates or places than people.
  const hasEvidence = !hasPeople(targets) || hasAnyTarget(targets, ["fromId", "strength"]);
  return hasEndpoints(targets) && hasEvidence;
}

/** Takes the first column of text without a known heading, or two adjacent columns of words. */
function chooseNameColumns(columns: ColumnSample[], hasHeadings: boolean): void {
  const candidates = columns.filter(
    ({ rank, kind, values }) =>
      rank === Infinity && !NON_NAME_KINDS.includes(kind) && /^\D+$/.test(values.at(0) ?? ""),
  );
  const column = candidates.find(({ kind }) => kind === "fullName") ?? candidates.at(0);
  if (!column) return;
  const nextColumn = columns.at(columns.indexOf(column) + 1);
  if (!hasHeadings && column.kind === "word" && nextColumn?.kind === "word") {
    column.target = "firstName";
    nextColumn.target = "lastName";
  } else {
    column.target = "name";
  }
}

function adjustPeopleTable(columns: ColumnSample[], hasHeadings: boolean): void {
  replaceTargets(columns, ENDPOINT_TARGETS, "notes");
  // Kumu and Gephi call the name of a node its label.
  if (!hasPeople(listTargets(columns))) replaceTargets(columns, ["label"], "name");
  if (!hasPeople(listTargets(columns))) chooseNameColumns(columns, hasHeadings);
  if (!listTargets(columns).includes("jobTitle")) replaceTargets(columns, ["role"], "jobTitle");
  const targets = listTargets(columns);
  if (!isRelationList(targets) || !targets.includes("knows")) {
    replaceTargets(columns, CONNECTION_DETAIL_TARGETS, "notes");
  }
}

/** Returns the target that each column most likely has, from its heading and its first values. */
export function suggestTargets(
  rows: TableRow[],
  headingRowIndex: number | undefined,
): ColumnTarget[] {
  const headings = listHeadings({ rows, headingRowIndex });
  const sampledRows = listBodyRows({ rows, headingRowIndex }).slice(0, SAMPLED_ROW_COUNT);
  const columns = headings.map((heading, index): ColumnSample => {
    const { target = "notes", rank = Infinity } = lookUpHeading(heading) ?? {};
    const values = listColumnValues(sampledRows, index, SAMPLED_VALUE_COUNT);
    return { target, rank, values, kind: getMajorityKind(values) };
  });
  // In an address book's export, a contact without a name can be named after their phone.
  if (!detectExportFormat(headings)) applyValueKinds(columns);
  removeSecondaryNames(columns);
  for (const target of ["name", "jobTitle", "id"] as const) keepBestHeading(columns, target);

  if (!isConnectionTable(listTargets(columns))) {
    adjustPeopleTable(columns, headingRowIndex !== undefined);
  }
  const targets = listTargets(columns);
  if (hasPeople(targets) || !hasEndpoints(targets)) return targets;
  const connectionTargets = [...ENDPOINT_TARGETS, ...CONNECTION_DETAIL_TARGETS];
  return targets.map((target) => (hasAnyTarget(connectionTargets, [target]) ? target : "leaveOut"));
}
