import type { PersonDetails } from "@/types/entities";
import type { TaskOptions } from "@/types/task";
import { extractDigits, normalizeText } from "@/utils/normalizeText";
import { forEachInSlices } from "@/utils/tasks";

export const DETAIL_FIELDS = ["workplace", "phone", "address", "notes"] as const;

const PHONE_LIKE_WORD = /^[\d+().-]+$/;

export interface SearchTerm {
  text: string;
  /** The digits of a term that could be part of a phone number. Empty for any other term. */
  digits: string;
}

export interface SearchEntry {
  name: string;
  details: string;
  phoneDigits: string;
}

// People are immutable, so an edit invalidates only the entry of the edited person.
const entryCache = new WeakMap<PersonDetails, SearchEntry>();

export function getSearchEntry(person: PersonDetails): SearchEntry {
  let entry = entryCache.get(person);
  if (!entry) {
    entry = {
      name: normalizeText(person.name),
      details: normalizeText(DETAIL_FIELDS.map((field) => person[field]).join("\n")),
      phoneDigits: extractDigits(person.phone ?? ""),
    };
    entryCache.set(person, entry);
  }
  return entry;
}

/** Builds the entries in time slices, so that long notes do not delay the first keystroke. */
export async function prepareSearchIndex(
  people: PersonDetails[],
  options: TaskOptions,
): Promise<void> {
  await forEachInSlices(people, options, getSearchEntry);
}

export function parseQuery(query: string): SearchTerm[] {
  return normalizeText(query)
    .split(/\s+/)
    .filter((text) => text !== "")
    .map((text) => ({ text, digits: PHONE_LIKE_WORD.test(text) ? extractDigits(text) : "" }));
}

export function matchesPhone(entry: SearchEntry, term: SearchTerm): boolean {
  return term.digits !== "" && entry.phoneDigits.includes(term.digits);
}
