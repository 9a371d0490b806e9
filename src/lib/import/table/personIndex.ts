import { addToGroup } from "@/utils/collections";

import { checkCount } from "../limits";
import { getNameKey } from "../samePerson";
import type { ImportedPerson } from "../types";

/** One word with a digit, such as "7" or "n12". */
const ID_LIKE_VALUE = /^(?=\D*\d)\S+$/;

/** How a row refers to a person. Either can be "", and `name` can also hold an id. */
export interface PersonReference {
  fileId: string;
  name: string;
}

export type PersonIndex = ReturnType<typeof createPersonIndex>;

/** A spreadsheet can show the id 7 as "007" in one column, and as "7" in another. */
export function getFileIdKey(fileId: string): string {
  return fileId.replace(/^0+(?=\d)/, "");
}

/** The people of an import, with look-up by the value of their ID column or by name. */
export function createPersonIndex() {
  const people: ImportedPerson[] = [];
  const peopleByFileId = new Map<string, ImportedPerson[]>();
  const peopleByName = new Map<string, ImportedPerson[]>();

  function addPerson(details: Omit<ImportedPerson, "id">, fileId: string): ImportedPerson {
    const person: ImportedPerson = { ...details, id: String(people.length) };
    people.push(person);
    checkCount("people", people.length);
    addToGroup(peopleByName, getNameKey(person.name), person);
    if (fileId === "") return person;
    // A row that repeats an id does not describe a different person.
    if (!findByFileId(fileId)) person.hasFileId = true;
    addToGroup(peopleByFileId, getFileIdKey(fileId), person);
    return person;
  }

  function findByFileId(fileId: string): ImportedPerson[] | undefined {
    return peopleByFileId.get(getFileIdKey(fileId));
  }

  function findByName(name: string): ImportedPerson[] | undefined {
    return peopleByName.get(getNameKey(name));
  }

  /** Adds a person for a name that matches nobody, unless it is an id that the file lacks. */
  function findOrAddPeople({ fileId, name }: PersonReference): ImportedPerson[] {
    const matches = fileId ? findByFileId(fileId) : (findByFileId(name) ?? findByName(name));
    if (matches) return matches;
    const isMissingId = !fileId && peopleByFileId.size > 0 && ID_LIKE_VALUE.test(name);
    return name === "" || isMissingId ? [] : [addPerson({ name }, fileId)];
  }

  return { people, addPerson, findByFileId, findByName, findOrAddPeople };
}
