import { sanitizeText } from "@/lib/validation/textSchemas";
import type { DeviceContact } from "@/types/contacts";

import { isSystemGroupName } from "./contactCard";
import type { ImportedPerson, ImportSource } from "./types";

function sanitizeField(text = ""): string | undefined {
  return sanitizeText(text) || undefined;
}

function convertContact(contact: DeviceContact): ImportedPerson {
  const phone = sanitizeField(contact.phone);
  return {
    id: contact.id,
    sourceContactId: contact.id,
    name: sanitizeField(contact.name) ?? phone ?? "Unnamed",
    jobTitle: sanitizeField(contact.jobTitle),
    workplace: sanitizeField(contact.company),
    phone,
    email: sanitizeField(contact.email),
    address: sanitizeField(contact.address),
    otherPhones: contact.otherPhones,
    otherEmails: contact.otherEmails,
    groupNames: contact.groupNames
      ?.map(sanitizeText)
      .filter((name) => name !== "" && !isSystemGroupName(name)),
    relations: contact.relations?.map(({ label, name }) => ({
      wording: sanitizeText(label),
      name: sanitizeText(name),
    })),
  };
}

export function convertContacts(contacts: DeviceContact[]): ImportSource {
  return {
    people: contacts.map(convertContact),
    connections: [],
    isAddressBook: true,
    warnings: [],
  };
}
