import { arePhonesEqual } from "@/lib/phone/comparePhones";
import type { PersonDetails } from "@/types/entities";
import { foldCase } from "@/utils/normalizeText";

export interface PersonIdentity extends Pick<PersonDetails, "name" | "phone" | "email"> {
  otherPhones?: string[];
  otherEmails?: string[];
}

/** Ignores case and spacing. It keeps accents: "Hùng" and "Hưng" are different people. */
export function getNameKey(name: string): string {
  return foldCase(name).replace(/\s+/g, " ");
}

export function listPhones({ phone, otherPhones = [] }: PersonIdentity): string[] {
  return phone === undefined ? [] : [phone, ...otherPhones];
}

export function listEmailKeys({ email, otherEmails = [] }: PersonIdentity): string[] {
  return email === undefined ? [] : [email, ...otherEmails].map(foldCase);
}

/** Two lists conflict when each has a value and they share none. */
function hasConflict(
  firstValues: string[],
  secondValues: string[],
  areEqual: (first: string, second: string) => boolean,
): boolean {
  if (firstValues.length === 0 || secondValues.length === 0) return false;
  return !firstValues.some((first) => secondValues.some((second) => areEqual(first, second)));
}

/** True for the same name with no conflicting phone or email. */
export function isPossiblySamePerson(first: PersonIdentity, second: PersonIdentity): boolean {
  return (
    getNameKey(first.name) === getNameKey(second.name) &&
    !hasConflict(listEmailKeys(first), listEmailKeys(second), Object.is) &&
    !hasConflict(listPhones(first), listPhones(second), arePhonesEqual)
  );
}
