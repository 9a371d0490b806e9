import { PERSON_FIELD_NAMES, PERSON_FIELDS } from "@/lib/model/personFields";
import type { PersonDetails } from "@/types/entities";
import { isWithinGraphemeLimit, truncateGraphemes } from "@/utils/graphemes";
import { joinNonEmpty } from "@/utils/joinNonEmpty";

import type { ImportWarning } from "./warnings";

// Notes come first, so that no value is appended to notes that are then truncated.
const FIELD_NAMES = new Set(["notes" as const, ...PERSON_FIELD_NAMES]);

export function truncateValue(text: string, maxLength: number): string {
  return truncateGraphemes(text, maxLength).trimEnd();
}

/** Truncates each over-long value, and appends the whole value to the notes where it fits. */
export function fitPersonToLimits<Details extends PersonDetails>(
  details: Details,
): Details & { warning?: ImportWarning } {
  const fittedDetails: PersonDetails = { ...details };
  let warningKind: ImportWarning["kind"] | undefined;
  for (const field of FIELD_NAMES) {
    const value = details[field];
    const { label, maxLength } = PERSON_FIELDS[field];
    if (value === undefined || isWithinGraphemeLimit(value, maxLength)) continue;

    fittedDetails[field] = truncateValue(value, maxLength);
    const notes = joinNonEmpty(
      [fittedDetails.notes, `Full ${label.toLowerCase()}: ${value}`],
      "\n",
    );
    if (isWithinGraphemeLimit(notes, PERSON_FIELDS.notes.maxLength)) {
      fittedDetails.notes = notes;
      warningKind ??= "valueCopiedToNotes";
    } else {
      warningKind = "truncatedValue";
    }
  }
  if (!warningKind) return details;
  const warning = { kind: warningKind, subject: fittedDetails.name };
  return { ...details, ...fittedDetails, warning };
}
