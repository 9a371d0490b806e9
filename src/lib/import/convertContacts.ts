import { sanitizeText } from "@/lib/validation/textSchemas";
import type { DeviceContact } from "@/types/contacts";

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
    workplace: sanitizeField(contact.company),
    phone,
    address: sanitizeField(contact.address),
  };
}

export function convertContacts(contacts: DeviceContact[]): ImportSource {
  return { people: contacts.map(convertContact), connections: [], warnings: [] };
}
