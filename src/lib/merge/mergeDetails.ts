import type { PersonDetails } from "@/types/entities";
import { joinNonEmpty } from "@/utils/joinNonEmpty";
import { foldCase } from "@/utils/normalizeText";

/** The label of each field's conflicting value in the notes. */
const CONFLICT_LABELS = [
  { field: "name", label: "Other name" },
  { field: "workplace", label: "Other workplace" },
  { field: "phone", label: "Other phone" },
  { field: "address", label: "Other address" },
] as const;

/** Returns a key that is equal for values that differ only in case, spacing or phone punctuation. */
function getValueKey(field: keyof PersonDetails, value: string): string {
  const key = foldCase(value);
  return field === "phone" ? key.replace(/[\s().-]/g, "") : key.replace(/\s+/g, " ");
}

function hasConflict(
  field: keyof PersonDetails,
  keptDetails: PersonDetails,
  mergedDetails: PersonDetails,
) {
  const keptValue = keptDetails[field];
  const mergedValue = mergedDetails[field];
  if (keptValue === undefined || mergedValue === undefined) return false;
  return getValueKey(field, keptValue) !== getValueKey(field, mergedValue);
}

function mergeNotes(keptDetails: PersonDetails, mergedDetails: PersonDetails): string | undefined {
  const conflicts = CONFLICT_LABELS.filter(({ field }) =>
    hasConflict(field, keptDetails, mergedDetails),
  );
  const conflictLines = conflicts.map(({ field, label }) => `${label}: ${mergedDetails[field]}`);
  const paragraphs = [
    keptDetails.notes ?? mergedDetails.notes,
    hasConflict("notes", keptDetails, mergedDetails) ? mergedDetails.notes : undefined,
    conflictLines.join("\n"),
  ];
  return joinNonEmpty(paragraphs, "\n\n") || undefined;
}

/**
 * Fills the empty fields of `keptDetails` from `mergedDetails`, and appends each conflicting value to
 * the notes. The notes are never truncated, so they can exceed their limit.
 */
export function mergeDetails(
  keptDetails: PersonDetails,
  mergedDetails: PersonDetails,
): PersonDetails {
  return {
    name: keptDetails.name,
    workplace: keptDetails.workplace ?? mergedDetails.workplace,
    phone: keptDetails.phone ?? mergedDetails.phone,
    address: keptDetails.address ?? mergedDetails.address,
    notes: mergeNotes(keptDetails, mergedDetails),
  };
}
