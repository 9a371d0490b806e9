export type TreeKind = "family" | "work";

/** A TreeFocus in one tab, in the serialisable form that a route needs. */
export interface TreeSubject {
  kind: TreeKind;
  personId: string;
  visitedIds: string[];
}
