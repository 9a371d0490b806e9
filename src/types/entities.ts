import type { Point, Viewport } from "./geometry";

export interface Network {
  id: string;
  name: string;
  icon: string;
  order: number;
  createdAt: string;
  showLabels: boolean;
  viewport: Viewport;
}

/** The text fields of a person. An empty optional field is undefined, never "". */
export interface PersonDetails {
  name: string;
  jobTitle?: string;
  workplace?: string;
  phone?: string;
  email?: string;
  address?: string;
  notes?: string;
}

/** The values that a person editor or an import supplies. */
export interface PersonDraft extends PersonDetails {
  /** Paths relative to the document directory, which iOS moves on app updates. */
  photoUris: string[];
  /** 0 when `photoUris` is empty. */
  mainPhotoIndex: number;
  /** The groups that the person is in. The canvas draws the person in the first one. */
  groupIds: string[];
  /** Marks the owner of the phone. At most one person of a network has it. */
  isMe?: true;
  sourceContactId?: string;
}

/** (x, y) is the centre of the person's node, in world coordinates. */
export interface Person extends PersonDraft, Point {
  id: string;
  networkId: string;
  createdAt: string;
  updatedAt: string;
}

export type Strength = "strong" | "weak";

export interface ConnectionDetails {
  typeId: string;
  strength: Strength;
  label?: string;
}

/** The ids of two people. The order has no meaning. */
export interface PersonPair {
  aId: string;
  bId: string;
}

export type Role = "parent" | "sibling" | "partner" | "formerPartner" | "manager";

/** What one person is to another: a Role, or the inverse of a Role that has a direction. */
export type RelativeRole = Role | "child" | "directReport";

export interface ConnectionRole {
  role?: Role;
  /** The endpoint who is the parent or the manager. Undefined for any other role. */
  fromPersonId?: string;
}

/** The values that a connection editor or an import supplies. */
export interface ConnectionDraft extends PersonPair, ConnectionDetails, ConnectionRole {}

export interface Connection extends ConnectionDraft {
  id: string;
  networkId: string;
  createdAt: string;
}

/** Its members are the people whose `groupIds` include it. */
export interface Group {
  id: string;
  networkId: string;
  /** Unique within the network, ignoring case. */
  name: string;
  /** Upper-case #RRGGBB. */
  colorHex: string;
}

export interface RelationshipType {
  id: string;
  name: string;
  /** Upper-case #RRGGBB. */
  colorHex: string;
  builtIn: boolean;
  order: number;
}

export type ThemePreference = "system" | "light" | "dark";

export interface Settings {
  defaultShowLabels: boolean;
  theme: ThemePreference;
  lastBackupAt?: string;
  /** True from a backup until the next change to a network. */
  isBackupCurrent: boolean;
  backupReminderDismissedAt?: string;
}

/** The records that belong to a network. */
export interface NetworkContent {
  people: Person[];
  connections: Connection[];
  groups: Group[];
}

export interface Records extends NetworkContent {
  networks: Network[];
  relationshipTypes: RelationshipType[];
}

/** Everything that the database holds. */
export interface Dataset extends Records {
  settings: Settings;
}
