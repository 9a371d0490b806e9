import type { ImportPreview, PersonCandidate } from "./types";

/** The user's selection, and the people for whom the candidates stand because of it. */
export interface ImportScope {
  shouldFillDetails: boolean;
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
  { people, candidatesById, isAddressBook }: ImportPreview,
  selectedIds: ReadonlySet<string>,
  shouldFillDetails: boolean,
): ImportScope {
  function isSelected(personId: string): boolean {
    return selectedIds.has(personId) && candidatesById.get(personId)?.status !== "added";
  }

  function findPersonId({ id, original, existingPerson }: PersonCandidate): string | undefined {
    if (isSelected(id)) return id;
    return original ? findPersonId(original) : existingPerson?.id;
  }

  // Computed once for each candidate, because each is resolved for every one of their connections.
  const personIdsByCandidateId = new Map<string, string | undefined>();
  for (const candidate of people) personIdsByCandidateId.set(candidate.id, findPersonId(candidate));

  function resolveId(id: string): string | undefined {
    return personIdsByCandidateId.get(id) ?? (candidatesById.has(id) ? undefined : id);
  }

  function isIncluded({ id }: PersonCandidate): boolean {
    const personId = resolveId(id);
    return personId !== undefined && (!isAddressBook || shouldFillDetails || isSelected(personId));
  }

  return { shouldFillDetails, isSelected, resolveId, isIncluded };
}
