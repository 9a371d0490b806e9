import type { ContactSource, ContactsPermission } from "@/types/contacts";

import { SAMPLE_CONTACTS } from "./sampleContacts";

/** The number of contacts that limited access starts with, and that the access picker adds. */
const LIMITED_ACCESS_STEP = 4;

/** Returns an address book whose owner accepts the permission prompt. */
export function createFakeContactSource(
  initialPermission: ContactsPermission,
  contacts = SAMPLE_CONTACTS,
): ContactSource {
  const contactsById = new Map(contacts.map((contact, index) => [`C${index + 1}`, contact]));
  let permission = initialPermission;
  let accessibleCount = permission === "limited" ? LIMITED_ACCESS_STEP : contacts.length;

  return {
    getPermission: async () => permission,
    async requestPermission() {
      if (permission === "undetermined" || permission === "deniedOnce") permission = "granted";
      return permission;
    },
    async presentAccessPicker() {
      accessibleCount += LIMITED_ACCESS_STEP;
    },
    async listContacts() {
      return [...contactsById]
        .slice(0, accessibleCount)
        .map(([id, contact]) => ({ ...contact, id }));
    },
    getImageUri: async (contactId) => contactsById.get(contactId)?.imageUri,
  };
}
