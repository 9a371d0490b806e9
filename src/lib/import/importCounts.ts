import { formatConnectionCount, formatCount, formatPersonCount } from "@/utils/counts";
import { joinNonEmpty } from "@/utils/joinNonEmpty";

import type { ImportStructure } from "./planImport";
import type { ImportPlan, ImportPreview, ImportResult } from "./types";

/** Returns texts such as "3 people" and "1 connection", without a count of 0. */
function listCountTexts(personCount: number, groupCount: number, connectionCount: number) {
  return [
    personCount > 0 && formatPersonCount(personCount),
    groupCount > 0 && formatCount(groupCount, "group"),
    connectionCount > 0 && formatConnectionCount(connectionCount),
  ].filter((text) => text !== false);
}

export function countNewGroups({ groups }: Pick<ImportPlan, "groups">): number {
  return groups.filter(({ isNew }) => isNew).length;
}

/** Counts the people who are in the network already and gain details or a group. */
export function countUpdatedPeople({ people, updates, groupsByPersonId }: ImportPlan): number {
  const personIds = new Set([
    ...updates.map(({ personId }) => personId),
    ...groupsByPersonId.keys(),
  ]);
  for (const { id } of people) personIds.delete(id);
  return personIds.size;
}

/** Returns the label of the button that runs `plan`, or undefined if `plan` changes nothing. */
export function formatPlanAction(plan: ImportPlan, verb: string): string | undefined {
  if (plan.people.length > 0) return `${verb} ${formatPersonCount(plan.people.length)}`;
  const updatedCount = countUpdatedPeople(plan);
  if (updatedCount > 0) return `Update ${formatPersonCount(updatedCount)}`;
  const countText = listCountTexts(0, countNewGroups(plan), plan.connections.length).at(-1);
  return countText && `${verb} ${countText}`;
}

/** Returns a text such as "Imported 3 people, 1 group and 2 connections". */
export function formatImportResult(result: ImportResult): string {
  const texts = listCountTexts(result.personIds.length, result.groupCount, result.connectionCount);
  const updatedText = formatPersonCount(result.updatedCount);
  if (texts.length === 0) return `Updated ${updatedText}`;
  const addedText = `Imported ${joinNonEmpty([texts.slice(0, -1).join(", "), texts.at(-1)], " and ")}`;
  return result.updatedCount > 0 ? `${addedText}, and updated ${updatedText}` : addedText;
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
  const countTexts = listCountTexts(0, countNewGroups(structure), connections.length);
  const objectText = countTexts.join(", ") || `to ${formatCount(groups.length, "group")}`;
  return { title: `Add ${objectText}`, subtitle: describeStructureSource(preview) };
}

/** Returns the line below "Fill in missing details". */
export function describeFill(matchCount: number, { updates }: ImportPlan, isOn: boolean): string {
  if (!isOn) return `From ${formatCount(matchCount, "match", "matches")}. Nothing is replaced.`;
  const personCount = new Set(updates.map(({ personId }) => personId)).size;
  if (personCount === 0) return "No details are missing.";
  return `For ${formatPersonCount(personCount)}. Nothing is replaced.`;
}
