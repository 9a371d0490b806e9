import { arePhonesEqual } from "@/lib/phone/comparePhones";
import type { NetworkContent, Person } from "@/types/entities";
import { foldCase } from "@/utils/normalizeText";

function isSamePerson(first: Person, second: Person): boolean {
  if (first.sourceContactId !== undefined && first.sourceContactId === second.sourceContactId) {
    return true;
  }
  if (!(first.phone && second.phone) && !(first.email && second.email)) return false;
  if (foldCase(first.name) !== foldCase(second.name)) return false;
  const hasSamePhone = first.phone && second.phone && arePhonesEqual(first.phone, second.phone);
  const hasSameEmail =
    first.email && second.email && foldCase(first.email) === foldCase(second.email);
  return Boolean(hasSamePhone || hasSameEmail);
}

/** Returns the first record of each content that is the same contact, or has the same name and the same phone or email. */
export function findCounterparts(person: Person, otherContents: NetworkContent[]): Person[] {
  return otherContents.flatMap(
    ({ people }) => people.find((other) => isSamePerson(person, other)) ?? [],
  );
}
