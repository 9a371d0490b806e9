import type { TaskGenerator, TaskOptions } from "@/types/task";
import { createStageOptions, runInSlices } from "@/utils/tasks";

import { ImportError } from "../importError";
import type { ImportedConnection, ImportSource } from "../types";
import { collectRows, type CollectedRows } from "./collectRows";
import { createConnectionAdder } from "./connectionRows";
import { detectExportFormat } from "./exportFormats";
import { findMappingProblem } from "./findMappingProblem";
import { createPersonIndex, type PersonReference } from "./personIndex";
import { resolveRelations } from "./relationRows";
import { createNameSplitter } from "./splitNames";
import { listHeadings } from "./tableRows";
import { ENDPOINT_TARGETS, hasAnyTarget, isRelationList, RELATION_TARGETS } from "./targets";
import type { MappedTable } from "./types";

const COLLECTION_FRACTION = 0.8;

function* connectRows(collected: CollectedRows): TaskGenerator<ImportedConnection[]> {
  const { personIndex, relationRows, connectionRows, warnings } = collected;
  const connections: ImportedConnection[] = [];
  const addConnection = createConnectionAdder(connections);
  const splitNames = createNameSplitter([
    ...personIndex.people.map(({ name }) => name),
    ...connectionRows.map(({ from }) => from.name),
  ]);

  /** Returns the matches of each name in a From or To cell. */
  function findEndpoints({ fileId, name }: PersonReference) {
    const names = fileId ? [] : splitNames(name);
    return (names.length > 0 ? names : [name]).map((part) =>
      personIndex.findOrAddPeople({ fileId, name: part }),
    );
  }

  // So far, the people have only the relations of "Other relation" columns.
  for (const person of personIndex.people) {
    person.relations &&= person.relations.flatMap(({ wording, name }) =>
      splitNames(name).map((part) => ({ wording, name: part })),
    );
  }
  for (const [index, row] of connectionRows.entries()) {
    const fromEndpoints = findEndpoints(row.from);
    const toEndpoints = findEndpoints(row.to);
    for (const from of fromEndpoints) {
      for (const to of toEndpoints) {
        const warning = addConnection(from, to, row, row.rowName);
        if (warning) warnings.push(warning);
      }
      yield index / connectionRows.length;
    }
  }
  for (const row of relationRows) {
    for (const knownPerson of resolveRelations(row, personIndex, splitNames)) {
      const warning = addConnection([row.person], [knownPerson], row.connectionCells, row.rowName);
      // Two people's rows usually both state their relation.
      if (warning && warning.kind !== "repeatedConnection") warnings.push(warning);
    }
    yield;
  }
  return connections;
}

/** Reads the included tables as one source, in which each can refer to the people of another. */
export async function convertTables(
  allTables: MappedTable[],
  options: TaskOptions,
): Promise<ImportSource> {
  const problem = findMappingProblem(allTables);
  if (problem) throw new ImportError(problem);

  const tables = allTables.filter(({ isIncluded }) => isIncluded);
  // A list of relations can name the people of any other table, so it is read last.
  tables.sort(
    (first, second) =>
      Number(isRelationList(first.targets)) - Number(isRelationList(second.targets)),
  );
  const hasReferences = tables.some(({ targets }) =>
    hasAnyTarget(targets, [...ENDPOINT_TARGETS, ...RELATION_TARGETS]),
  );
  const collected: CollectedRows = {
    personIndex: createPersonIndex(),
    relationRows: [],
    connectionRows: [],
    groups: [],
    warnings: [],
  };
  const tableFraction = COLLECTION_FRACTION / tables.length;
  for (const [index, table] of tables.entries()) {
    const context = { tableName: tables.length > 1 ? table.name : "", hasReferences };
    const stage = createStageOptions(options, index * tableFraction, (index + 1) * tableFraction);
    await runInSlices(collectRows(table, context, collected), stage);
  }
  const connectionStage = createStageOptions(options, COLLECTION_FRACTION, 1);
  const connections = await runInSlices(connectRows(collected), connectionStage);

  const { personIndex, groups, warnings } = collected;
  const listsGroups = tables.every(
    (table) => detectExportFormat(listHeadings(table)) === "kithmap",
  );
  return {
    people: personIndex.people,
    connections,
    warnings,
    groups: listsGroups ? groups : undefined,
  };
}
