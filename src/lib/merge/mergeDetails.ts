import type { PersonDetails } from "@/types/entities";
import { joinNonEmpty } from "@/utils/joinNonEmpty";

/** The label of each field's conflicting value in the notes. */
const CONFLICT_LABELS = [
  { field: "name", label: "Other name" },
  { field: "workplace", label: "Other workplace" },
  { field: "phone", label: "Other phone" },
  { field: "address", label: "Other address" },
] as const;

/** Returns a key that is equal for values that differ only in case, spacing or phone punctuation. */
function getValueKey(field: keyof PersonDetails, value: string): string {
  const key = value.normalize().toLowerCase();
  return field === "phone" ? key.replace(/[\s().-]/g, "") : key.replace(/\s+/g, " ");
}

function hasConflict(field: keyof PersonDetails, kept: PersonDetails, merged: PersonDetails) {
  const keptValue = kept[field];
  const mergedValue = merged[field];
  if (keptValue === undefined || mergedValue === undefined) return false;
  return getValueKey(field, keptValue) !== getValueKey(field, mergedValue);
}

function mergeNotes(kept: PersonDetails, merged: PersonDetails): string | undefined {
  const conflictLines = CONFLICT_LABELS.filter(({ field }) => hasConflict(field, kept, merged)).map(
    ({ field, label }) => `${label}: ${merged[field]}`,
  );
  const paragraphs = [
    kept.notes ?? merged.notes,
    hasConflict("notes", kept, merged) ? merged.notes : undefined,
    conflictLines.join("\n"),
  ];
  return joinNonEmpty(paragraphs, "\n\n") || undefined;
}

/**
 * Fills the empty fields of `kept` from `merged`, and appends each conflicting value to the notes.
 * The notes are never truncated, so they can exceed their limit.
 */
export function mergeDetails(kept: PersonDetails, merged: PersonDetails): PersonDetails {
  return {
    name: kept.name,
    workplace: kept.workplace ?? merged.workplace,
    phone: kept.phone ?? merged.phone,
    address: kept.address ?? merged.address,
    notes: mergeNotes(kept, merged),
  };
}
