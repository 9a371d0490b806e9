import {
  mapPersonFields,
  PERSON_FIELD_NAMES,
  PERSON_FIELDS,
  type PersonFieldName,
} from "@/lib/model/personFields";
import type { PersonDetails } from "@/types/entities";
import { joinNonEmpty } from "@/utils/joinNonEmpty";
import { foldCase } from "@/utils/normalizeText";

/** Returns a key that is equal for texts that differ only in case or spacing. */
export function getTextKey(text: string): string {
  return foldCase(text).replace(/\s+/g, " ").trim();
}

function getValueKey(fieldName: PersonFieldName, value: string): string {
  return getTextKey(fieldName === "phone" ? value.replace(/[\s().-]/g, "") : value);
}

/** Returns a line such as "Other phone: 555 0142" for each value that `kept` cannot take. */
function listConflictLines(kept: PersonDetails, merged: PersonDetails): string[] {
  return PERSON_FIELD_NAMES.flatMap((fieldName) => {
    const keptValue = kept[fieldName];
    const mergedValue = merged[fieldName];
    if (fieldName === "notes" || keptValue === undefined || mergedValue === undefined) return [];
    if (getValueKey(fieldName, keptValue) === getValueKey(fieldName, mergedValue)) return [];
    const label = PERSON_FIELDS[fieldName].label.toLowerCase();
    return `Other ${label}: ${mergedValue.replace(/\s*\n\s*/g, ", ")}`;
  });
}

/** Appends, as a paragraph, the `lines` that `notes` lacks. */
function appendNewLines(notes: string, lines: string[]): string {
  const lineKeys = new Set(notes.split("\n").map(getTextKey));
  lineKeys.delete("");
  const newLines = lines.filter((line) => !lineKeys.has(getTextKey(line)));
  return joinNonEmpty([notes, newLines.join("\n").trim()], "\n\n");
}

/**
 * Fills the empty fields of `kept` from `merged`, and appends each conflicting value to the notes.
 * The notes are never truncated, so they can exceed their limit.
 */
export function mergeDetails(kept: PersonDetails, merged: PersonDetails): PersonDetails {
  const notes = appendNewLines(kept.notes ?? "", merged.notes?.split("\n") ?? []);
  return {
    ...mapPersonFields((fieldName) => kept[fieldName] ?? merged[fieldName]),
    name: kept.name,
    notes: appendNewLines(notes, listConflictLines(kept, merged)) || undefined,
  };
}
