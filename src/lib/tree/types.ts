import type { Person, Role } from "@/types/entities";
import type { Point, Size } from "@/types/geometry";

/** The person in the middle of a tree. */
export interface TreeFocus {
  personId: string;
  /** People whom earlier trees showed. Among the relatives of one person, they are selected last. */
  visitedIds?: ReadonlySet<string>;
}

/** Stands for the people beyond the limit who are reached through one role of a shown person. */
export interface HiddenBranch {
  /** The shown person. */
  anchorId: string;
  personCount: number;
}

/** Joins parents or managers to the people below them, or people of one generation by a bracket. */
export interface Connector {
  role: Role;
  /** Each source is one person, or two adjacent partners. A bracket has none. */
  sources: string[][];
  targetIds: string[];
}

/** The ids of people who are drawn directly below one another, each a partner of the next. */
export type PartnerChain = string[];

/** (x, y) is the centre of the card. */
export interface CardPosition extends Point {
  personId: string;
}

/** A horizontal or vertical line, where `from` is the top or left end. */
export interface TreeLine {
  from: Point;
  to: Point;
  role: Role;
  /** Equal for the lines that form one connector. */
  connectorIndex: number;
}

/** All coordinates lie between (0, 0) and (width, height). */
export interface TreeLayout extends Size {
  /** By column, and from the top within a column. */
  cards: CardPosition[];
  lines: TreeLine[];
  /** The centres of the slashes that mark former partners. */
  slashes: Point[];
}

export interface TreeCard extends CardPosition {
  person: Person;
  /** What the person is to the tree's focus, who has none. */
  kinship?: string;
  /** Present on a card that reads "+ n more" in place of the person. */
  branch?: HiddenBranch;
}

export interface Tree extends TreeLayout {
  focusPerson: Person;
  cards: TreeCard[];
}
