import type { PersonDetails } from "@/types/entities";
import { flattenGroupsDescending, groupBy } from "@/utils/collections";
import { normalizeText } from "@/utils/normalizeText";

import {
  getSearchEntry,
  matchesPhone,
  parseQuery,
  type SearchEntry,
  type SearchTerm,
} from "./searchIndex";

const SCORES = { nameStart: 5, nameWordStart: 4, name: 3, details: 1, none: 0 };

function scoreTerm(entry: SearchEntry, term: SearchTerm): number {
  if (entry.name.includes(term.text)) {
    if (entry.name.startsWith(term.text)) return SCORES.nameStart;
    return entry.name.includes(` ${term.text}`) ? SCORES.nameWordStart : SCORES.name;
  }
  const isMatch = entry.details.includes(term.text) || matchesPhone(entry, term);
  return isMatch ? SCORES.details : SCORES.none;
}

function scoreEntry(entry: SearchEntry, terms: SearchTerm[]): number {
  let totalScore = 0;
  for (const term of terms) {
    const score = scoreTerm(entry, term);
    if (score === SCORES.none) return SCORES.none;
    totalScore += score;
  }
  return totalScore;
}

/** Returns the people who match every word of `query`, name matches first, then in input order. */
export function searchPeople<Item extends PersonDetails>(people: Item[], query: string): Item[] {
  const terms = parseQuery(query);
  if (terms.length === 0) return people;
  const peopleByScore = groupBy(people, (person) => scoreEntry(getSearchEntry(person), terms));
  peopleByScore.delete(SCORES.none);
  return flattenGroupsDescending(peopleByScore);
}

/** Ignores case and accents. */
export function includesName(people: PersonDetails[], name: string): boolean {
  const normalizedName = normalizeText(name);
  return people.some((person) => getSearchEntry(person).name === normalizedName);
}
