import { getOtherPersonId, groupConnectionsByPerson } from "@/lib/model/connections";
import { getWorkplaceKey } from "@/lib/model/workplaces";
import type { DeviceContact } from "@/types/contacts";
import { indexById } from "@/utils/collections";

import { generateAddressBook } from "../samples/generateAddressBook";

/** This many contacts are there twice, as after a sync with a second account. */
const REPEATED_CONTACT_COUNT = 12;
const REPEATED_CONTACT_INTERVAL = 20;

/** Returns 400 contacts with labels, relations, repeats, and several spellings of a workplace. */
export function generateUntidyContacts(): Omit<DeviceContact, "id">[] {
  const { people, connections, groups } = generateAddressBook();
  const peopleById = indexById(people);
  const groupsById = indexById(groups);
  const connectionsByPersonId = groupConnectionsByPerson(connections);
  const workplaceKeys = new Set(people.map(({ workplace = "" }) => getWorkplaceKey(workplace)));

  const contacts = people.slice(0, -REPEATED_CONTACT_COUNT).map((person) => ({
    name: person.name,
    jobTitle: person.jobTitle,
    company: person.workplace,
    phone: person.phone,
    email: person.email,
    address: person.address,
    groupNames: person.groupIds
      .map((groupId) => groupsById[groupId].name)
      .filter((name) => !workplaceKeys.has(getWorkplaceKey(name))),
    relations: (connectionsByPersonId.get(person.id) ?? [])
      .filter(({ fromPersonId }) => fromPersonId !== person.id)
      .map((connection) => ({
        label: connection.role === "partner" ? "spouse" : "parent",
        name: peopleById[getOtherPersonId(connection, person.id)].name,
      })),
  }));
  const repeatedContacts = Array.from({ length: REPEATED_CONTACT_COUNT }, (_, index) => {
    const { name, phone } = contacts[index * REPEATED_CONTACT_INTERVAL];
    return { name: name.toLowerCase(), phone: phone?.replaceAll(" ", "") };
  });
  return [...contacts, ...repeatedContacts];
}
