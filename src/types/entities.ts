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
  workplace?: string;
  phone?: string;
  address?: string;
  notes?: string;
}

/** The values that a person editor or an import supplies. */
export interface PersonDraft extends PersonDetails {
  /** Paths relative to the document directory, which iOS moves on app updates. */
  photoUris: string[];
  /** 0 when `photoUris` is empty. */
  mainPhotoIndex: number;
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

/** The values that a connection editor or an import supplies. */
export interface ConnectionDraft extends PersonPair, ConnectionDetails {}

export interface Connection extends ConnectionDraft {
  id: string;
  networkId: string;
  createdAt: string;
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
  isBackupReminderDismissed: boolean;
}

export interface Records {
  networks: Network[];
  people: Person[];
  connections: Connection[];
  relationshipTypes: RelationshipType[];
}

/** Everything that the database holds. */
export interface Dataset extends Records {
  settings: Settings;
}
