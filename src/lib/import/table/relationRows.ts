import type { ImportedPerson } from "../types";
import type { ConnectionCells } from "./connectionRows";
import type { PersonIndex } from "./personIndex";
import { takeValues, type Row } from "./row";
import { RELATION_TARGETS, TARGET_LABELS } from "./targets";

/** An answer such as "Yes" under Partner, or a value without letters. */
const NON_NAME_VALUE = /^(yes|no|y|n|true|false|none|n\/a|tb[acd]|unknown|\P{L}*)$/iu;

interface RelationCell {
  target: (typeof RELATION_TARGETS)[number];
  /** One or several names or ids. */
  value: string;
}

/** A person's row that has a Manager, Parent, Partner or Knows. */
export interface RelationRow {
  rowName: string;
  person: ImportedPerson;
  relationCells: RelationCell[];
  connectionCells: ConnectionCells;
  /** A name that has no row of its own is added as a person. */
  addsPeople: boolean;
}

/** `role` is what `from` is to `to`, or "". */
interface ResolvedRelation {
  from: ImportedPerson;
  to: ImportedPerson;
  role: string;
}

export function takeRelationCells(row: Row): RelationCell[] {
  return RELATION_TARGETS.flatMap((target) =>
    takeValues(row, target).map((value) => ({ target, value })),
  );
}

/**
 * Returns the relations that the file resolves itself. Each other one becomes a stated relation of
 * the person, which can still match someone in the network.
 */
export function resolveRelations(
  { person, relationCells, connectionCells, addsPeople }: RelationRow,
  personIndex: PersonIndex,
  splitNames: (cell: string) => string[],
): ResolvedRelation[] {
  function findRelatives(name: string): ImportedPerson[] {
    if (!addsPeople || NON_NAME_VALUE.test(name)) return personIndex.findByFileId(name) ?? [];
    return personIndex.findOrAddPeople({ fileId: "", name });
  }

  return relationCells.flatMap(({ target, value }) => {
    const wording = TARGET_LABELS[target];
    return splitNames(value).flatMap((name) => {
      const relatives = findRelatives(name);
      if (relatives.length === 1) {
        return target === "knows"
          ? { from: person, to: relatives[0], role: connectionCells.role }
          : { from: relatives[0], to: person, role: wording };
      }
      (person.relations ??= []).push({ wording, name });
      return [];
    });
  });
}
