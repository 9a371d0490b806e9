export type ContactsPermission = "undetermined" | "denied" | "limited" | "granted";

/** An address book entry. A missing or blank field is undefined. */
export interface DeviceContact {
  id: string;
  name?: string;
  company?: string;
  phone?: string;
  address?: string;
}

export interface ContactSource {
  getPermission(): Promise<ContactsPermission>;
  requestPermission(): Promise<ContactsPermission>;
  /** Shows the system picker that extends limited access to more contacts. */
  presentAccessPicker(): Promise<void>;
  /** Resolves to every accessible contact, unsorted. */
  listContacts(): Promise<DeviceContact[]>;
  getImageUri(contactId: string): Promise<string | undefined>;
}
