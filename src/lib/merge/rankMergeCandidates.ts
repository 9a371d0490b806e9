import { getSearchEntry } from "@/lib/search/searchIndex";
import type { Person } from "@/types/entities";
import { groupBy } from "@/utils/collections";

/** From the strongest evidence to the weakest. */
const DUPLICATE_REASONS = [
  "Same name and phone",
  "Similar name, same phone",
  "Same name",
  "Similar name",
  "Same phone",
] as const;

type DuplicateReason = (typeof DUPLICATE_REASONS)[number];

/** A shorter number is an extension or a short code, which unrelated people share. */
const MIN_PHONE_DIGIT_COUNT = 6;

interface MatchKeys {
  nameWords: string[];
  phoneDigits: string;
}

function getMatchKeys(person: Person): MatchKeys {
  const { name, phoneDigits } = getSearchEntry(person);
  return {
    nameWords: name.match(/[^\s.,()-]+/g) ?? [name],
    // Without its leading zeros, a national number is a suffix of the international one.
    phoneDigits: phoneDigits.replace(/^0+/, ""),
  };
}

function endsWithPhone(digits: string, suffix: string): boolean {
  return suffix.length >= MIN_PHONE_DIGIT_COUNT && digits.endsWith(suffix);
}

/** "ana", "ana s" and "silva ana" are all short forms of "ana silva". */
function isShortForm(words: string[], fullWords: string[]): boolean {
  const unmatchedWords = [...fullWords];
  // In "s silva", the initial must not consume the only match of the longer word.
  const wordsLongestFirst = [...words].sort((first, second) => second.length - first.length);
  for (const word of wordsLongestFirst) {
    const matchIndex = unmatchedWords.findIndex((fullWord) => fullWord.startsWith(word));
    if (matchIndex < 0) return false;
    unmatchedWords.splice(matchIndex, 1);
  }
  return true;
}

function findDuplicateReason(first: MatchKeys, second: MatchKeys): DuplicateReason | undefined {
  const isSamePhone =
    endsWithPhone(first.phoneDigits, second.phoneDigits) ||
    endsWithPhone(second.phoneDigits, first.phoneDigits);
  const isFirstShortForm = isShortForm(first.nameWords, second.nameWords);
  const isSecondShortForm = isShortForm(second.nameWords, first.nameWords);

  if (isFirstShortForm && isSecondShortForm) {
    return isSamePhone ? "Same name and phone" : "Same name";
  }
  if (isFirstShortForm || isSecondShortForm) {
    return isSamePhone ? "Similar name, same phone" : "Similar name";
  }
  return isSamePhone ? "Same phone" : undefined;
}

export interface MergeCandidates {
  /** The likely duplicates, most likely first, then the others in input order. */
  people: Person[];
  /** Has an entry for each likely duplicate. */
  reasonsByPersonId: Map<string, DuplicateReason>;
}

/** Ranks everybody in `people`, except `person`, by how likely they are a duplicate of `person`. */
export function rankMergeCandidates(person: Person, people: Person[]): MergeCandidates {
  const matchKeys = getMatchKeys(person);
  const peopleByReason = groupBy(
    people.filter((candidate) => candidate.id !== person.id),
    (candidate) => findDuplicateReason(matchKeys, getMatchKeys(candidate)),
  );
  const likelyDuplicates: Person[] = [];
  const reasonsByPersonId = new Map<string, DuplicateReason>();
  for (const reason of DUPLICATE_REASONS) {
    for (const candidate of peopleByReason.get(reason) ?? []) {
      likelyDuplicates.push(candidate);
      reasonsByPersonId.set(candidate.id, reason);
    }
  }
  const otherPeople = peopleByReason.get(undefined) ?? [];
  return { people: [...likelyDuplicates, ...otherPeople], reasonsByPersonId };
}
