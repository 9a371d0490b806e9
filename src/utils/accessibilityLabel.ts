import { joinNonEmpty } from "./joinNonEmpty";

/** Joins the visible texts of a row into the one label that a screen reader speaks. */
export function joinLabelParts(...parts: (string | undefined)[]): string {
  return joinNonEmpty(parts, ", ");
}
