import type { Group, PersonDetails } from "@/types/entities";
import { addToGroup, flattenGroupsDescending } from "@/utils/collections";

import { hasNumberKey } from "./numberSearch";
import { parseQuery, type SearchTerm } from "./parseQuery";
import { getSearchEntry, type SearchEntry } from "./searchIndex";

/** A stored person, or a candidate of an import, who has no groups yet. */
export type SearchablePerson = PersonDetails & { groupIds?: string[] };

const SCORES = { nameStart: 5, nameWordStart: 4, name: 3, details: 1, none: 0 };

function scoreTerm(person: SearchablePerson, entry: SearchEntry, term: SearchTerm): number {
  const { text, numberKeys, groupNamesById } = term;
  const nameIndex = entry.name.indexOf(text);
  if (nameIndex === 0) return SCORES.nameStart;
  if (nameIndex > 0) return entry.name.includes(` ${text}`) ? SCORES.nameWordStart : SCORES.name;
  const isMatch =
    entry.details.includes(text) ||
    (numberKeys.length > 0 && hasNumberKey(entry.numbers, numberKeys)) ||
    (groupNamesById.size > 0 && person.groupIds?.some((groupId) => groupNamesById.has(groupId)));
  return isMatch ? SCORES.details : SCORES.none;
}

function scorePerson(person: SearchablePerson, terms: SearchTerm[]): number {
  const entry = getSearchEntry(person);
  let totalScore = 0;
  for (let index = 0; index < terms.length; index++) {
    const score = scoreTerm(person, entry, terms[index]);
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
  // A longer word rejects more people, who then skip the other words.
  terms.sort((first, second) => second.text.length - first.text.length);
  const peopleByScore = new Map<number, Item[]>();
  people.forEach((person) => {
    const score = scorePerson(person, terms);
    if (score !== SCORES.none) addToGroup(peopleByScore, score, person);
  });
  return flattenGroupsDescending(peopleByScore);
}
