import type { ImportPreview, PersonCandidate } from "./types";

/** The user's selection, and the people for whom the candidates stand because of it. */
export interface ImportScope {
  isSelected: (personId: string) => boolean;
  /**
   * Returns the id of a selected candidate or of a person of the network. An unselected duplicate
   * stands for the person whom it matches, and any other unselected candidate for nobody.
   */
  resolveId: (personId: string) => string | undefined;
  /** True if the groups and relations that the entry of `candidate` states are imported. */
  isIncluded: (candidate: PersonCandidate) => boolean;
}

export function createImportScope(
  { candidatesById, isAddressBook }: ImportPreview,
  selectedIds: ReadonlySet<string>,
  shouldFillDetails: boolean,
): ImportScope {
  function isSelected(personId: string): boolean {
    return selectedIds.has(personId) && candidatesById.get(personId)?.status !== "added";
  }

  function resolveId(personId: string): string | undefined {
    const candidate = candidatesById.get(personId);
    if (!candidate || isSelected(personId)) return personId;
    return candidate.original ? resolveId(candidate.original.id) : candidate.existingPerson?.id;
  }

  function isIncluded({ id }: PersonCandidate): boolean {
    const personId = resolveId(id);
    return personId !== undefined && (isSelected(personId) || shouldFillDetails || !isAddressBook);
  }

  return { isSelected, resolveId, isIncluded };
}
