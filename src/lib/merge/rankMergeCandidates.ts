import { arePhonesEqual, getSignificantDigits } from "@/lib/phone/comparePhones";
import { getSearchEntry } from "@/lib/search/searchIndex";
import type { Person } from "@/types/entities";
import { groupBy } from "@/utils/collections";
import { foldCase } from "@/utils/normalizeText";

/** From the strongest evidence to the weakest. */
const DUPLICATE_REASONS = [
  "Same name and phone",
  "Similar name, same phone",
  "Same email",
  "Same name",
  "Similar name",
  "Same phone",
] as const;

type DuplicateReason = (typeof DUPLICATE_REASONS)[number];

/** A shorter number is an extension or a short code, which unrelated people share. */
const MIN_PHONE_DIGIT_COUNT = 6;

interface MatchKeys {
  nameWords: string[];
  phone?: string;
  email?: string;
}

function getMatchKeys(person: Person): MatchKeys {
  const { name } = getSearchEntry(person);
  const { phone, email } = person;
  return {
    nameWords: name.match(/[^\s.,()-]+/g) ?? [name],
    phone,
    email: email && foldCase(email),
  };
}

function hasSamePhone({ phone }: MatchKeys, other: MatchKeys): boolean {
  if (phone === undefined || other.phone === undefined) return false;
  return (
    arePhonesEqual(phone, other.phone) &&
    getSignificantDigits(phone).length >= MIN_PHONE_DIGIT_COUNT
  );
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
  const isSamePhone = hasSamePhone(first, second);
  const isFirstShortForm = isShortForm(first.nameWords, second.nameWords);
  const isSecondShortForm = isShortForm(second.nameWords, first.nameWords);
  const isSameName = isFirstShortForm && isSecondShortForm;
  const isSimilarName = isFirstShortForm || isSecondShortForm;
  const evidence: Record<DuplicateReason, boolean> = {
    "Same name and phone": isSameName && isSamePhone,
    "Similar name, same phone": isSimilarName && isSamePhone,
    "Same email": first.email !== undefined && first.email === second.email,
    "Same name": isSameName,
    "Similar name": isSimilarName,
    "Same phone": isSamePhone,
  };
  return DUPLICATE_REASONS.find((reason) => evidence[reason]);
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
