import type { ConnectionRole, Group, PersonDetails, PersonPair, Strength } from "@/types/entities";

import type { ImportWarning } from "./warnings";

/** A relation that the source states by name, as in "Spouse: Ana Silva". */
export interface StatedRelation {
  /** What the named person is to the person who has the relation, in the source's words. */
  wording: string;
  name: string;
}

/** A person as the source describes them. A value can still exceed its length limit. */
export interface ImportedPerson extends PersonDetails {
  /** Unique within one source. */
  id: string;
  sourceContactId?: string;
  photoBase64?: string;
  /** The notes hold these too. They keep a person's second number from counting as a conflict. */
  otherPhones?: string[];
  otherEmails?: string[];
  /** The source holds only names, so the name alone identifies this person. */
  isNameOnly?: boolean;
  /** The file gives this person an id, so a namesake in the same source is another person. */
  hasFileId?: boolean;
  isMe?: true;
  /** The person's labels, in the order of the source. */
  groupNames?: string[];
  relations?: StatedRelation[];
}

/** `aId`, `bId` and `fromPersonId` are ids of ImportedPerson. */
export interface ImportedConnection extends PersonPair, ConnectionRole {
  typeName?: string;
  typeColorHex?: string;
  strength: Strength;
  label?: string;
}

/** The content of an address book, a file or a pasted list. */
export interface ImportSource {
  people: ImportedPerson[];
  connections: ImportedConnection[];
  /**
   * Set only by a source that lists all of its groups, such as Kithmap's export. Workplaces then
   * form no group, and each person is drawn in the first of their `groupNames`.
   */
  groups?: Pick<Group, "name" | "colorHex">[];
  warnings: ImportWarning[];
}

/** A row of the selection list. Its values are within their limits. */
export interface PersonCandidate extends ImportedPerson {
  status: "new" | "added" | "possibleDuplicate";
  /** The person of the network whom a possible duplicate matches, unless that is ambiguous. */
  existingPersonId?: string;
  /** Reported only if the candidate is imported. */
  warning?: ImportWarning;
}

export interface ConnectionCandidate extends Omit<ImportedConnection, keyof PersonPair> {
  endpoints: [PersonCandidate, PersonCandidate];
  /** Both endpoints match people who are already connected. */
  isInNetwork: boolean;
  /** Reported only if the candidate is imported. */
  warning?: ImportWarning;
}

/** An ImportSource after comparison with the target network. `people` is sorted by name. */
export interface ImportPreview {
  people: PersonCandidate[];
  connections: ConnectionCandidate[];
  warnings: ImportWarning[];
}

/** The part of an ImportPreview that the user's selection includes. */
export type ImportPlan = ImportPreview;

/** The records that an import created. */
export interface ImportResult {
  personIds: string[];
  connectionIds: string[];
  typeIds: string[];
  warnings: ImportWarning[];
}
