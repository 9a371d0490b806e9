import type { Group, PersonDetails } from "@/types/entities";
import { flattenGroupsDescending, groupBy } from "@/utils/collections";

import { hasNumberKey } from "./numberSearch";
import { parseQuery, type SearchTerm } from "./parseQuery";
import { getSearchEntry, type SearchEntry } from "./searchIndex";

/** A stored person, or a candidate of an import, who has no groups yet. */
export type SearchablePerson = PersonDetails & { groupIds?: string[] };

const SCORES = { nameStart: 5, nameWordStart: 4, name: 3, details: 1, none: 0 };

function scoreTerm(person: SearchablePerson, entry: SearchEntry, term: SearchTerm): number {
  if (entry.name.includes(term.text)) {
    if (entry.name.startsWith(term.text)) return SCORES.nameStart;
    return entry.name.includes(` ${term.text}`) ? SCORES.nameWordStart : SCORES.name;
  }
  const isMatch =
    entry.details.includes(term.text) ||
    hasNumberKey(entry.numbers, term.numberKeys) ||
    person.groupIds?.some((groupId) => term.groupNamesById.has(groupId));
  return isMatch ? SCORES.details : SCORES.none;
}

function scorePerson(person: SearchablePerson, terms: SearchTerm[]): number {
  const entry = getSearchEntry(person);
  let totalScore = 0;
  for (const term of terms) {
    const score = scoreTerm(person, entry, term);
    if (score === SCORES.none) return SCORES.none;
    totalScore += score;
  }
  return totalScore;
}

/** Returns the people who match every word of `query`, name matches first, then in input order. */
export function searchPeople<Item extends SearchablePerson>(
  people: Item[],
  query: string,
  groups: Group[] = [],
): Item[] {
  const terms = parseQuery(query, groups);
  if (terms.length === 0) return people;
  const peopleByScore = groupBy(people, (person) => scorePerson(person, terms));
  peopleByScore.delete(SCORES.none);
  return flattenGroupsDescending(peopleByScore);
}
