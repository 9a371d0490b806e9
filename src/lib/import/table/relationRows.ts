import { findRelativeRole } from "../relationWordings";
import type { ImportedPerson } from "../types";
import type { ConnectionCells } from "./connectionRows";
import type { PersonIndex } from "./personIndex";
import { takeCells, type Row } from "./row";
import { RELATION_TARGETS, TARGET_LABELS } from "./targets";

/** An answer such as "Yes" under Partner, or a value without letters. */
const NON_NAME_VALUE = /^(yes|no|y|n|true|false|none|tb[acd]|unknown|vacant|\P{L}*)$/iu;

interface RelationCell {
  target: (typeof RELATION_TARGETS)[number];
  /** The heading if it names the role, as "Mother" does, and otherwise the target's label. */
  wording: string;
  /** One or several names or ids. */
  value: string;
}

/** A person's row that has a Manager, Parent, Partner or Knows. */
export interface RelationRow {
  rowName: string;
  person: ImportedPerson;
  relationCells: RelationCell[];
  /** Describes the connections of Knows. */
  connectionCells: ConnectionCells;
  /** A name that has no row of its own is added as a person. */
  addsPeople: boolean;
}

export function takeRelationCells(row: Row): RelationCell[] {
  return RELATION_TARGETS.flatMap((target) =>
    takeCells(row, target).map(({ label, value }) => ({
      target,
      wording: findRelativeRole(label) === target ? label : TARGET_LABELS[target],
      value,
    })),
  );
}

/**
 * Returns the people under Knows whom the file identifies. Every other name becomes a stated
 * relation of the person, which can still match someone in the network.
 */
export function resolveRelations(
  { person, relationCells, addsPeople }: RelationRow,
  personIndex: PersonIndex,
  splitNames: (cell: string) => string[],
): ImportedPerson[] {
  function findRelative(name: string): ImportedPerson | undefined {
    const matches =
      addsPeople && !NON_NAME_VALUE.test(name)
        ? personIndex.findOrAddPeople({ fileId: "", name })
        : personIndex.findByFileId(name);
    return matches?.length === 1 ? matches[0] : undefined;
  }

  const knownPeople: ImportedPerson[] = [];
  for (const { target, wording, value } of relationCells) {
    for (const name of splitNames(value)) {
      const relative = findRelative(name);
      const relation = { wording, name: relative?.name ?? name, personId: relative?.id };
      if (relative && target === "knows") knownPeople.push(relative);
      else (person.relations ??= []).push(relation);
    }
  }
  return knownPeople;
}
