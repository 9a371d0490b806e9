import {
  Contact,
  ContactField,
  Contacts,
  type ContactsPermissionResponse,
  type ExistingAddress,
  type PartialContactDetails,
} from "expo-contacts";

import type { ContactSource, ContactsPermission, DeviceContact } from "@/types/contacts";
import { joinNonEmpty } from "@/utils/joinNonEmpty";

// IMAGE is left out because iOS would write every contact's image to the cache.
const LISTED_FIELDS = [
  ContactField.FULL_NAME,
  ContactField.COMPANY,
  ContactField.PHONES,
  ContactField.ADDRESSES,
] as const;

function convertPermission(response: ContactsPermissionResponse): ContactsPermission {
  return response.accessPrivileges === "limited" ? "limited" : response.status;
}

/** A missing value is "" on iOS and null on Android. */
function trimToUndefined(text: string | null | undefined): string | undefined {
  return text?.trim() || undefined;
}

function formatAddress({ street, city, region, postcode, country }: ExistingAddress): string {
  return joinNonEmpty([street, city, region, postcode, country].map(trimToUndefined), "\n");
}

function convertContact(details: PartialContactDetails<typeof LISTED_FIELDS>): DeviceContact {
  return {
    id: details.id,
    name: trimToUndefined(details.fullName),
    company: trimToUndefined(details.company),
    phone: details.phones.map(({ number }) => trimToUndefined(number)).find(Boolean),
    address: details.addresses.map(formatAddress).find(Boolean),
  };
}

export const contactSource: ContactSource = {
  getPermission: async () => convertPermission(await Contacts.getPermissions()),
  requestPermission: async () => convertPermission(await Contacts.requestPermissions()),
  async presentAccessPicker() {
    await Contact.presentAccessPicker();
  },
  async listContacts() {
    // One query fetches all: each page would rescan the address book on iOS.
    const contacts = await Contact.getAllDetails(LISTED_FIELDS);
    return contacts.map(convertContact);
  },
  async getImageUri(contactId) {
    const contact = new Contact(contactId);
    return (await contact.getImage()) ?? (await contact.getThumbnail()) ?? undefined;
  },
};
