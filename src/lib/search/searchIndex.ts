import { PERSON_FIELD_NAMES } from "@/lib/model/personFields";
import type { PersonDetails } from "@/types/entities";
import type { TaskOptions } from "@/types/task";
import { normalizeText } from "@/utils/normalizeText";
import { forEachInSlices } from "@/utils/tasks";

import { indexNumbers } from "./numberSearch";

export const DETAIL_FIELD_NAMES = PERSON_FIELD_NAMES.filter((fieldName) => fieldName !== "name");

const APOSTROPHE = /['‘’ʼ`´]/g;

export interface SearchEntry {
  name: string;
  details: string;
  /** The result of indexNumbers for the phone and the notes. */
  numbers: string;
}

/** Also removes apostrophes, so that "obrien" finds O’Brien. */
export function normalizeSearchText(text: string): string {
  return normalizeText(text.replace(APOSTROPHE, ""));
}

// People are immutable, so an edit invalidates only the entry of the edited person.
const entryCache = new WeakMap<PersonDetails, SearchEntry>();

export function getSearchEntry(person: PersonDetails): SearchEntry {
  let entry = entryCache.get(person);
  if (!entry) {
    const { phone = "", notes = "" } = person;
    entry = {
      name: normalizeSearchText(person.name),
      details: normalizeSearchText(
        DETAIL_FIELD_NAMES.map((fieldName) => person[fieldName]).join("\n"),
      ),
      numbers: indexNumbers(`${phone}\n${notes}`),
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
