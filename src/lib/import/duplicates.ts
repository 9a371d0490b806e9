import type { Person, PersonDetails } from "@/types/entities";
import { extractDigits, foldCase } from "@/utils/normalizeText";

import type { ImportedPerson } from "./types";

/** Ignores case and spacing. It keeps accents: "Hùng" and "Hưng" are different people. */
export function getNameKey(name: string): string {
  return foldCase(name).replace(/\s+/g, " ");
}

function getContactKey({ name, phone = "" }: PersonDetails): string {
  return `${getNameKey(name)}\n${extractDigits(phone)}`;
}

function getFileEntryKey(details: PersonDetails): string {
  return `${getContactKey(details)}\n${getNameKey(details.workplace ?? "")}`;
}

/**
 * A contact matches by name and phone digits, and a file's entry also by workplace. An entry with
 * `isNameOnly` matches by name alone.
 */
export function getMatchKey(person: ImportedPerson): string {
  if (person.isNameOnly) return getNameKey(person.name);
  return person.sourceContactId === undefined ? getFileEntryKey(person) : getContactKey(person);
}

/** Returns each result of getMatchKey that matches `person`. */
export function listMatchKeys(person: Person): string[] {
  const keys = [getNameKey(person.name), getFileEntryKey(person)];
  // A person who came from the address book matches only their own contact, by its id.
  return person.sourceContactId === undefined ? [...keys, getContactKey(person)] : keys;
}
