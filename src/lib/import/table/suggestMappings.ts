import { detectExportFormat } from "./exportFormats";
import { countKnownTargets, findHeadingRow } from "./findHeadingRow";
import { suggestTargets } from "./suggestTargets";
import { listHeadings } from "./tableRows";
import { hasEndpoints, hasPeople } from "./targets";
import type { MappedTable, Table } from "./types";

export function suggestMapping(table: Table): MappedTable {
  const headingRowIndex = findHeadingRow(table.rows);
  const targets = suggestTargets(table.rows, headingRowIndex);
  return { ...table, isIncluded: true, headingRowIndex, targets };
}

/** Includes the first sheet of people and the first sheet of connections, or else the first sheet. */
export function suggestWorkbookMappings(tables: Table[]): MappedTable[] {
  const sheets = tables.map(suggestMapping);
  const knownSheets = sheets.filter((sheet) => countKnownTargets(listHeadings(sheet)) > 0);
  const peopleSheet = knownSheets.find(({ targets }) => hasPeople(targets));
  const connectionSheet = knownSheets.find(({ targets }) => hasEndpoints(targets));
  const includedSheets = [peopleSheet ?? connectionSheet ?? sheets[0], connectionSheet];
  return sheets.map((sheet) => ({ ...sheet, isIncluded: includedSheets.includes(sheet) }));
}

/** True for the exports of Google, Outlook, LinkedIn and Kithmap, whose columns need no check. */
export function areKnownExports(tables: MappedTable[]): boolean {
  return tables.every((table) => detectExportFormat(listHeadings(table)) !== undefined);
}
