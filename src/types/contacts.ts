/** After "deniedOnce" the app can ask again. After "denied" only the system settings give access. */
export type ContactsPermission = "undetermined" | "deniedOnce" | "denied" | "limited" | "granted";

/** An address book entry. A missing or blank field is undefined. */
export interface DeviceContact {
  id: string;
  name?: string;
  jobTitle?: string;
  company?: string;
  /** The first mobile number, or else the first number that is not a fax. */
  phone?: string;
  otherPhones?: string[];
  email?: string;
  otherEmails?: string[];
  address?: string;
  /** `label` is the system's, such as "mother", or the user's own, or "". */
  relations?: { label: string; name: string }[];
  /** expo-contacts reads groups only on iOS. */
  groupNames?: string[];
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
