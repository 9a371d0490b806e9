import { PERSON_FIELD_NAMES } from "@/lib/model/personFields";
import type { Person } from "@/types/entities";
import type { TaskGenerator } from "@/types/task";
import { addToGroup, flattenGroupsDescending, groupBy } from "@/utils/collections";

import { createDuplicateIndex } from "./duplicateIndex";
import type { PersonCandidate } from "./types";

/** A contact id or an id in the file tells a candidate from the namesakes who also have one. */
function isIdentified({ status, hasFileId }: PersonCandidate): boolean {
  return status === "added" || hasFileId === true;
}

function countValues(candidate: PersonCandidate): number {
  const { photoBase64, groupNames = [], relations = [] } = candidate;
  const values = [photoBase64, ...PERSON_FIELD_NAMES.map((fieldName) => candidate[fieldName])];
  return values.filter(Boolean).length + groupNames.length + relations.length;
}

function markAddedContacts(candidates: PersonCandidate[], people: Person[]): void {
  const peopleByContactId = new Map(people.map((person) => [person.sourceContactId, person]));
  peopleByContactId.delete(undefined);
  for (const candidate of candidates) {
    candidate.existingPerson = peopleByContactId.get(candidate.sourceContactId);
    if (candidate.existingPerson) candidate.status = "added";
  }
}

/** Of the entries of one source that match each other, all but the fullest are duplicates. */
function* markRepeatedEntries(candidates: PersonCandidate[]): TaskGenerator {
  const originals = createDuplicateIndex<PersonCandidate>();
  const candidatesByRank = groupBy(candidates, (candidate) =>
    isIdentified(candidate) ? Number.MAX_SAFE_INTEGER : countValues(candidate),
  );
  for (const candidate of flattenGroupsDescending(candidatesByRank)) {
    const matches = isIdentified(candidate) ? [] : originals.findMatches(candidate);
    if (matches.length === 0) originals.addItem(candidate);
    else candidate.status = "possibleDuplicate";
    if (matches.length === 1) candidate.original = matches[0];
    yield;
  }
}

function* markNetworkMatches(candidates: PersonCandidate[], people: Person[]): TaskGenerator {
  const index = createDuplicateIndex<Person>();
  for (const person of people) yield index.addItem(person);

  const candidatesByPerson = new Map<Person, PersonCandidate[]>();
  for (const candidate of candidates) {
    if (candidate.status !== "new") continue;
    const matches = index.findMatches(candidate);
    if (matches.length > 0) candidate.status = "possibleDuplicate";
    if (matches.length === 1) addToGroup(candidatesByPerson, matches[0], candidate);
    yield;
  }

  // Only a one-to-one match identifies a person.
  for (const [person, matchingCandidates] of candidatesByPerson) {
    if (matchingCandidates.length === 1) matchingCandidates[0].existingPerson = person;
  }
}

/** Sets `status`, `existingPerson` and `original` of `candidates`, which must all be "new". */
export function* markDuplicates(candidates: PersonCandidate[], people: Person[]): TaskGenerator {
  markAddedContacts(candidates, people);
  yield* markRepeatedEntries(candidates);
  yield 0.5;
  yield* markNetworkMatches(candidates, people);
}
