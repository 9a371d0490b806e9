import { sanitizeText } from "@/lib/validation/textSchemas";

import { ImportError } from "./importError";
import { checkCount } from "./limits";
import type { ImportSource } from "./types";

/** A bullet, or a number as in "1.", "1)" and "(1)". "50 Cent" and "2.0 Club" have no marker. */
const LIST_MARKER = /^\s*(?:[-–—*•●○◦·▪■‣]|\(?\d{1,5}[.)](?!\d))/;

/** Reads one name a line, without the bullets or numbers of a list. */
export function parsePastedNames(text: string): ImportSource {
  const names = text
    .split(/[\r\n\u2028]+/)
    .map((line) => sanitizeText(line.replace(LIST_MARKER, "").replace(/\t+/g, " ")))
    .filter((name) => name !== "");
  if (names.length === 0) throw new ImportError("Enter at least one name.");
  checkCount("people", names.length);

  const people = names.map((name, index) => ({ id: String(index), name, isNameOnly: true }));
  return { people, connections: [], warnings: [] };
}
