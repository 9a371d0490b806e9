import { formatConnectionCount, formatCount, formatPersonCount } from "@/utils/counts";

import type { ImportStructure } from "./planImport";
import type { ImportCounts, ImportPlan, ImportPreview } from "./types";

/** Returns texts such as "2 groups" and "1 connection", without a count of 0. */
function listStructureTexts(groupCount: number, connectionCount: number): string[] {
  return [
    groupCount > 0 && formatCount(groupCount, "group"),
    connectionCount > 0 && formatConnectionCount(connectionCount),
  ].filter((text) => text !== false);
}

function countNewGroups({ groups }: ImportStructure): number {
  return groups.filter(({ isNew }) => isNew).length;
}

/** Returns the ids of the people who gain something from "Fill in missing details". */
function listFilledIds({ updates, roleUpdates }: ImportPlan): string[] {
  return [
    ...updates.map(({ personId }) => personId),
    ...roleUpdates.flatMap(({ aId, bId }) => [aId, bId]),
  ];
}

export function countChanges(plan: ImportPlan): ImportCounts {
  const { people, groupsByPersonId, connections } = plan;
  const updatedIds = new Set([...listFilledIds(plan), ...groupsByPersonId.keys()]);
  for (const { id } of people) updatedIds.delete(id);
  return {
    personCount: people.length,
    updatedCount: updatedIds.size,
    groupCount: countNewGroups(plan),
    connectionCount: connections.length,
  };
}

/** Names the main change, as in "Import 3 people" or "Updated 1 person". No change gives "". */
export function describeChanges(counts: ImportCounts, addVerb: string, updateVerb: string): string {
  const { personCount, updatedCount, groupCount, connectionCount } = counts;
  if (personCount > 0) return `${addVerb} ${formatPersonCount(personCount)}`;
  if (updatedCount > 0) return `${updateVerb} ${formatPersonCount(updatedCount)}`;
  const countText = listStructureTexts(groupCount, connectionCount).at(-1);
  return countText === undefined ? "" : `${addVerb} ${countText}`;
}

function describeStructureSource({ groups, connections }: ImportPreview): string {
  if (groups) return "As they are in the original";
  return connections.length > 0
    ? "As the file lists them"
    : "From labels, workplaces and relatives";
}

/** Returns the texts of the switch that adds `structure`, or undefined if there is none to add. */
export function describeStructure(preview: ImportPreview, structure: ImportStructure) {
  const { groups, connections } = structure;
  if (groups.length === 0 && connections.length === 0) return undefined;
  const countTexts = listStructureTexts(countNewGroups(structure), connections.length);
  const objectText = countTexts.join(", ") || `to ${formatCount(groups.length, "group")}`;
  return { title: `Add ${objectText}`, subtitle: describeStructureSource(preview) };
}

/** Returns the line below "Fill in missing details". */
export function describeFill(matchCount: number, plan: ImportPlan, isOn: boolean): string {
  if (!isOn) return `From ${formatCount(matchCount, "match", "matches")}. Nothing is replaced.`;
  const personCount = new Set(listFilledIds(plan)).size;
  if (personCount === 0) return "No details are missing.";
  return `For ${formatPersonCount(personCount)}. Nothing is replaced.`;
}
