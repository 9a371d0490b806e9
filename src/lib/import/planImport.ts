import { PERSON_FIELD_NAMES } from "@/lib/model/personFields";
import { addToGroup } from "@/utils/collections";
import { joinNonEmpty } from "@/utils/joinNonEmpty";

import { fitPersonToLimits } from "./fitPersonToLimits";
import { createImportScope, type ImportScope } from "./importScope";
import { planConnections } from "./planConnections";
import { planGroups } from "./planGroups";
import { formatLabel } from "./relationWordings";
import type {
  ImportedPerson,
  ImportPlan,
  ImportPreview,
  PersonCandidate,
  PersonUpdate,
  ProposedRelation,
} from "./types";

export interface ImportChoices {
  /** Adds groups and connections. Without it, every stated relation goes into the notes. */
  shouldAddStructure: boolean;
  /** Gives the people whom unselected duplicates match the values and the roles that they lack. */
  shouldFillDetails: boolean;
}

export const DEFAULT_IMPORT_CHOICES: ImportChoices = {
  shouldAddStructure: true,
  shouldFillDetails: false,
};

/** What `shouldAddStructure` adds. */
export type ImportStructure = Pick<ImportPlan, "groups" | "connections">;

const FILLED_FIELD_NAMES = [...PERSON_FIELD_NAMES, "sourceContactId"] as const;

/** Returns the ids that "Select all" selects: those neither added nor a possible duplicate. */
export function listNewCandidateIds(candidates: PersonCandidate[]): string[] {
  return candidates.filter(({ status }) => status === "new").map(({ id }) => id);
}

/** Returns a function that appends to a candidate's notes those of `relations` that are theirs. */
function createNoteAppender(relations: ProposedRelation[], scope: ImportScope) {
  const linesByPersonId = new Map<string | undefined, string[]>();
  for (const { candidate, wording, name } of relations) {
    const line = `${formatLabel(wording) || "Related to"}: ${name}`;
    addToGroup(linesByPersonId, scope.resolveId(candidate.id), line);
  }
  return (candidate: PersonCandidate): PersonCandidate => {
    const lines = linesByPersonId.get(scope.resolveId(candidate.id));
    if (!lines) return candidate;
    const notes = joinNonEmpty([candidate.notes, ...new Set(lines)], "\n");
    return fitPersonToLimits({ ...candidate, notes });
  };
}

function hasPhoto({ photoBase64, photoUris = [] }: ImportedPerson): boolean {
  return photoBase64 !== undefined || photoUris.length > 0;
}

/** Returns nothing if `person` lacks no value of `duplicate`. */
function createUpdate(person: ImportedPerson, duplicate: PersonCandidate): PersonUpdate[] {
  const missingEntries = FILLED_FIELD_NAMES.filter(
    (fieldName) => person[fieldName] === undefined && duplicate[fieldName] !== undefined,
  ).map((fieldName) => [fieldName, duplicate[fieldName]] as const);
  const photoSource = hasPhoto(person) ? undefined : duplicate;
  if (missingEntries.length === 0 && !(photoSource && hasPhoto(photoSource))) return [];
  return [{ personId: person.id, details: Object.fromEntries(missingEntries), photoSource }];
}

/** Returns the selected candidate or the person of the network whom `candidate` duplicates. */
function findMatch(candidate: PersonCandidate, scope: ImportScope): ImportedPerson | undefined {
  if (scope.isSelected(candidate.id)) return undefined;
  const { original, existingPerson } = candidate;
  if (!original) return existingPerson;
  return scope.isSelected(original.id) ? original : original.existingPerson;
}

/** Returns what importing `selectedIds` adds, and the structure that it can add. */
export function planImport(
  preview: ImportPreview,
  selectedIds: ReadonlySet<string>,
  { shouldAddStructure, shouldFillDetails } = DEFAULT_IMPORT_CHOICES,
): ImportPlan & { availableStructure: ImportStructure } {
  const scope = createImportScope(preview, selectedIds, shouldFillDetails);
  const { groups, groupsByPersonId } = planGroups(preview, scope);
  const { connections, roleUpdates, remainingRelations, warnings } = planConnections(
    preview,
    scope,
  );
  const appendNotes = createNoteAppender(
    shouldAddStructure ? remainingRelations : preview.relations,
    scope,
  );

  const people = preview.people.filter(({ id }) => scope.isSelected(id)).map(appendNotes);
  const updates = (shouldFillDetails ? preview.people : []).flatMap((candidate) => {
    const person = findMatch(candidate, scope);
    return person ? createUpdate(person, appendNotes(candidate)) : [];
  });
  const personWarnings = people.flatMap(({ warning }) => warning ?? []);
  return {
    people,
    updates,
    ...(shouldAddStructure
      ? { groups, groupsByPersonId, connections, roleUpdates }
      : { groups: [], groupsByPersonId: new Map(), connections: [], roleUpdates: [] }),
    warnings: [...preview.warnings, ...personWarnings, ...(shouldAddStructure ? warnings : [])],
    availableStructure: { groups, connections },
  };
}
