import {
  Contact,
  ContactField,
  Contacts,
  Group,
  type ContactsPermissionResponse,
  type ExistingAddress,
  type PartialContactDetails,
} from "expo-contacts";
import { Platform } from "react-native";

import { selectMainPhone } from "@/lib/phone/selectMainPhone";
import type { ContactSource, ContactsPermission, DeviceContact } from "@/types/contacts";
import { addToGroup } from "@/utils/collections";
import { joinNonEmpty } from "@/utils/joinNonEmpty";

// IMAGE is left out because iOS would write every contact's image to the cache.
const LISTED_FIELDS = [
  ContactField.FULL_NAME,
  ContactField.JOB_TITLE,
  ContactField.COMPANY,
  ContactField.PHONES,
  ContactField.EMAILS,
  ContactField.ADDRESSES,
  ContactField.RELATIONS,
] as const;

/** Android reports "denied" after a dismissed dialog, although it shows the dialog again. */
function convertPermission(response: ContactsPermissionResponse): ContactsPermission {
  if (response.accessPrivileges === "limited") return "limited";
  const status: ContactsPermission = response.status;
  return status === "denied" && response.canAskAgain ? "deniedOnce" : status;
}

/** A missing value is "" on iOS and null on Android. */
function trimToUndefined(text: string | null | undefined): string | undefined {
  return text?.trim() || undefined;
}

function formatAddress({ street, city, region, postcode, country }: ExistingAddress): string {
  return joinNonEmpty([street, city, region, postcode, country].map(trimToUndefined), "\n");
}

/** Returns the items that have a value, each with "" for a missing label. */
function listLabelledValues<Item extends { label?: string }>(
  items: Item[],
  getValue: (item: Item) => string | undefined,
): { label: string; value: string }[] {
  return items.flatMap((item) => {
    const value = trimToUndefined(getValue(item));
    return value === undefined ? [] : { label: item.label ?? "", value };
  });
}

function convertContact(
  details: PartialContactDetails<typeof LISTED_FIELDS>,
  groupNames: string[] | undefined,
): DeviceContact {
  // expo-contacts does not tell which number is the preferred one.
  const phones = listLabelledValues(details.phones, ({ number }) => number);
  const mainPhone = selectMainPhone(phones);
  const emails = listLabelledValues(details.emails, ({ address }) => address);
  const relations = listLabelledValues(details.relations, ({ name }) => name);
  return {
    id: details.id,
    name: trimToUndefined(details.fullName),
    jobTitle: trimToUndefined(details.jobTitle),
    company: trimToUndefined(details.company),
    phone: mainPhone?.value,
    otherPhones: phones.filter((phone) => phone !== mainPhone).map(({ value }) => value),
    email: emails.at(0)?.value,
    otherEmails: emails.slice(1).map(({ value }) => value),
    address: details.addresses.map(formatAddress).find(Boolean),
    relations: relations.map(({ label, value }) => ({ label, name: value })),
    groupNames,
  };
}

/** Group throws on Android. Limited access covers single contacts, and not their groups. */
async function readGroupNamesByContactId(): Promise<Map<string, string[]>> {
  const groupNamesByContactId = new Map<string, string[]>();
  if (Platform.OS !== "ios" || (await getPermission()) !== "granted") return groupNamesByContactId;
  for (const group of await Group.getAll()) {
    const name = trimToUndefined(await group.getName());
    if (name === undefined) continue;
    for (const { id } of await group.getContacts()) addToGroup(groupNamesByContactId, id, name);
  }
  return groupNamesByContactId;
}

async function getPermission(): Promise<ContactsPermission> {
  return convertPermission(await Contacts.getPermissions());
}

export const contactSource: ContactSource = {
  getPermission,
  requestPermission: async () => convertPermission(await Contacts.requestPermissions()),
  async presentAccessPicker() {
    await Contact.presentAccessPicker();
  },
  async listContacts() {
    // One query fetches all: each page would rescan the address book on iOS.
    const contacts = await Contact.getAllDetails(LISTED_FIELDS);
    const groupNamesByContactId = await readGroupNamesByContactId();
    return contacts.map((details) =>
      convertContact(details, groupNamesByContactId.get(details.id)),
    );
  },
  async getImageUri(contactId) {
    const contact = new Contact(contactId);
    return (await contact.getImage()) ?? (await contact.getThumbnail()) ?? undefined;
  },
};
