import { PERSON_FIELDS } from "@/lib/model/personFields";
import type { PersonDetails } from "@/types/entities";
import { isWithinGraphemeLimit, truncateGraphemes } from "@/utils/graphemes";
import { joinNonEmpty } from "@/utils/joinNonEmpty";

import type { ImportWarning } from "./warnings";

// Notes come first, so that no value is appended to notes that are then truncated.
const FIELDS = ["notes", "name", "workplace", "phone", "address"] as const;

export function shortenText(text: string, maxLength: number): string {
  return truncateGraphemes(text, maxLength).trimEnd();
}

/** Shortens each over-long value, and appends the whole value to the notes where it fits. */
export function shortenPerson<Details extends PersonDetails>(
  details: Details,
): Details & { warning?: ImportWarning } {
  const shortenedDetails: PersonDetails = { ...details };
  let warningKind: ImportWarning["kind"] | undefined;
  for (const field of FIELDS) {
    const value = details[field];
    const maxLength = PERSON_FIELDS[field].maxLength;
    if (value === undefined || isWithinGraphemeLimit(value, maxLength)) continue;

    shortenedDetails[field] = shortenText(value, maxLength);
    const notes = joinNonEmpty([shortenedDetails.notes, `Full ${field}: ${value}`], "\n");
    if (isWithinGraphemeLimit(notes, PERSON_FIELDS.notes.maxLength)) {
      shortenedDetails.notes = notes;
      warningKind ??= "shortenedValue";
    } else {
      warningKind = "truncatedValue";
    }
  }
  if (!warningKind) return details;
  const warning = { kind: warningKind, subject: shortenedDetails.name };
  return { ...details, ...shortenedDetails, warning };
}
