import type { PersonDetails } from "@/types/entities";
import { normalizeText } from "@/utils/normalizeText";

import {
  DETAIL_FIELDS,
  getSearchEntry,
  matchesPhone,
  parseQuery,
  type SearchTerm,
} from "./searchIndex";

/** The most characters that an excerpt keeps before the match. */
const CONTEXT_LENGTH = 16;

/** Converts an index into the normalised text to an index into `characters`, by binary search. */
function findSourceIndex(characters: string[], normalizedIndex: number): number {
  let low = 0;
  let high = characters.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    const prefixLength = normalizeText(characters.slice(0, middle).join("")).length;
    if (prefixLength < normalizedIndex) low = middle + 1;
    else high = middle;
  }
  return low;
}

function createExcerpt(line: string, terms: SearchTerm[]): string | undefined {
  const normalizedLine = normalizeText(line);
  const matchIndexes = terms
    .map((term) => normalizedLine.indexOf(term.text))
    .filter((index) => index >= 0);
  if (matchIndexes.length === 0) return undefined;

  const characters = [...line];
  const matchIndex = findSourceIndex(characters, Math.min(...matchIndexes));
  if (matchIndex <= CONTEXT_LENGTH) return line;
  const context = characters.slice(matchIndex - CONTEXT_LENGTH, matchIndex).join("");
  const wholeWordContext = context.slice(context.indexOf(" ") + 1);
  return `…${wholeWordContext}${characters.slice(matchIndex).join("")}`;
}

/** Returns the text outside the name that `query` matched, or undefined if the name suffices. */
export function getMatchedText(person: PersonDetails, query: string): string | undefined {
  const entry = getSearchEntry(person);
  const terms = parseQuery(query).filter((term) => !entry.name.includes(term.text));
  if (terms.length === 0) return undefined;

  const isPhoneMatch = terms.some((term) => matchesPhone(entry, term));
  const excerpts = DETAIL_FIELDS.flatMap((field) => {
    if (field === "phone" && isPhoneMatch) return person.phone;
    return person[field]?.split("\n").map((line) => createExcerpt(line.trim(), terms));
  });
  return excerpts.filter((excerpt) => excerpt !== undefined).join(" · ");
}
