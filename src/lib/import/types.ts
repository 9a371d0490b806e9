import type { GroupRequest } from "@/lib/edits/groupEdits";
import type { PhotoSet } from "@/lib/model/photoSet";
import type {
  Connection,
  ConnectionRole,
  Group,
  NetworkContent,
  Person,
  PersonDetails,
  PersonPair,
  Strength,
} from "@/types/entities";
import type { Point } from "@/types/geometry";

import type { ImportWarning } from "./warnings";

/** A relation that the source states by name, as in "Spouse: Ana Silva". */
export interface StatedRelation {
  /** What the named person is to the person who has the relation, in the source's words. */
  wording: string;
  name: string;
  /** The id of the ImportedPerson, if the source refers to them by an id and not by name. */
  personId?: string;
}

/** A person as the source describes them. A value can still exceed its length limit. */
export interface ImportedPerson extends PersonDetails, Partial<PhotoSet> {
  /** Unique within one source. */
  id: string;
  sourceContactId?: string;
  photoBase64?: string;
  /** Set, like `photoUris`, only for a person who is copied from another network. */
  position?: Point;
  /** The notes hold these too. They keep a person's second number from counting as a conflict. */
  otherPhones?: string[];
  otherEmails?: string[];
  /** The file gives this person an id, so a namesake in the same source is another person. */
  hasFileId?: boolean;
  isMe?: true;
  /** The person's labels, in the order of the source. */
  groupNames?: string[];
  relations?: StatedRelation[];
}

/** `aId`, `bId` and `fromPersonId` are ids of ImportedPerson. */
export interface ImportedConnection extends PersonPair, ConnectionRole {
  /** Without it, the connection has the built-in type of its role, or else the default type. */
  typeName?: string;
  typeColorHex?: string;
  strength: Strength;
  label?: string;
}

/** The content of an address book, a file, a pasted list or a selection to copy. */
export interface ImportSource {
  people: ImportedPerson[];
  connections: ImportedConnection[];
  /**
   * Set only by a source that lists all of its groups, such as Kithmap's export. Workplaces then
   * form no group, and each person is drawn in the first of their `groupNames`.
   */
  groups?: Pick<Group, "name" | "colorHex">[];
  /** The groups and relations of an entry that matches a person are then imported only on request. */
  isAddressBook?: boolean;
  warnings: ImportWarning[];
}

/** A row of the selection list. Its values are within their limits, and no Person has its id. */
export interface PersonCandidate extends ImportedPerson {
  status: "new" | "added" | "possibleDuplicate";
  /** The person of the network whom this candidate matches, unless that is ambiguous. */
  existingPerson?: Person;
  /** The fuller entry of the same source that this candidate repeats, unless that is ambiguous. */
  original?: PersonCandidate;
  /** Reported only if the candidate is imported. */
  warning?: ImportWarning;
}

/** An endpoint is the id of a PersonCandidate or of a person of the network. */
export interface ProposedConnection extends ImportedConnection {
  /** A built-in type, for a connection without `typeName`. */
  defaultTypeId: string;
  isTruncated: boolean;
}

export interface ProposedRelation extends StatedRelation {
  /** The candidate whose entry states the relation. */
  candidate: PersonCandidate;
  /** Set if the relation names exactly one person. `aId` is the id of `candidate`. */
  connection?: ProposedConnection;
}

/** An ImportSource after comparison with the target network. `people` is sorted by name. */
export interface ImportPreview extends Pick<ImportSource, "groups" | "isAddressBook" | "warnings"> {
  people: PersonCandidate[];
  candidatesById: Map<string, PersonCandidate>;
  connections: ProposedConnection[];
  relations: ProposedRelation[];
  network: NetworkContent;
  existingConnectionsByPairKey: Map<string, Connection>;
}

/** The values of an unselected duplicate that the person whom it matches lacks. */
export interface PersonUpdate {
  personId: string;
  details: Partial<Pick<Person, keyof PersonDetails | "sourceContactId">>;
  /** Set if the person has no photo. */
  photoSource?: PersonCandidate;
}

/** The role that the source gives a pair who are connected without one. */
type RoleUpdate = PersonPair & ConnectionRole;

export interface PlannedGroup extends GroupRequest {
  isNew: boolean;
}

export interface GroupPlan {
  /** The groups that are created or gain a member. */
  groups: PlannedGroup[];
  /** The groups that each person joins, starting with the one to draw them in. */
  groupsByPersonId: Map<string, PlannedGroup[]>;
}

/** What the user's selection adds. A person id is that of one of `people` or of the network. */
export interface ImportPlan extends GroupPlan {
  people: PersonCandidate[];
  updates: PersonUpdate[];
  connections: ProposedConnection[];
  roleUpdates: RoleUpdate[];
  warnings: ImportWarning[];
}

export interface ImportCounts {
  personCount: number;
  /** The people who were in the network before, and gain details, a role or a group. */
  updatedCount: number;
  groupCount: number;
  connectionCount: number;
}

/** What an import stored. */
export interface ImportResult extends ImportCounts {
  personIds: string[];
  warnings: ImportWarning[];
}
