import { DEFAULT_TYPE_ID } from "@/lib/model/defaults";
import { MAX_CONNECTION_LABEL_LENGTH, MAX_TYPE_NAME_LENGTH } from "@/lib/model/limits";
import { createConnectionRole, RELATIVE_ROLES } from "@/lib/model/roles";
import type { Person } from "@/types/entities";
import type { TaskGenerator } from "@/types/task";
import { addToGroup } from "@/utils/collections";

import { truncateValue } from "./fitPersonToLimits";
import {
  findRelativeRole,
  formatLabel,
  getWordingTypeId,
  isSpecificWording,
} from "./relationWordings";
import { getNameKey } from "./samePerson";
import type {
  ImportedConnection,
  PersonCandidate,
  ProposedConnection,
  ProposedRelation,
} from "./types";

/** Fits the texts of `connection` to their limits. */
export function proposeConnection(connection: ImportedConnection): ProposedConnection {
  const typeName = connection.typeName && truncateValue(connection.typeName, MAX_TYPE_NAME_LENGTH);
  const label = connection.label && truncateValue(connection.label, MAX_CONNECTION_LABEL_LENGTH);
  return {
    ...connection,
    typeName,
    label,
    defaultTypeId: connection.role ? RELATIVE_ROLES[connection.role].typeId : DEFAULT_TYPE_ID,
    isTruncated: typeName !== connection.typeName || label !== connection.label,
  };
}

/** Returns the connection in which `bId` is the `wording` of `aId`. */
function convertRelation(aId: string, bId: string, wording: string): ProposedConnection {
  const role = findRelativeRole(wording);
  const label = !role && isSpecificWording(wording) ? formatLabel(wording) : undefined;
  const connectionRole = createConnectionRole(role, bId, aId);
  return {
    ...proposeConnection({ aId, bId, strength: "strong", label, ...connectionRole }),
    defaultTypeId: getWordingTypeId(wording),
  };
}

/** Lists each person once: a candidate stands for the entries and the person that it matches. */
function* indexIdsByNameKey(
  candidates: PersonCandidate[],
  people: Person[],
): TaskGenerator<Map<string, string[]>> {
  const idsByNameKey = new Map<string, string[]>();
  const candidatesByPerson = new Map<Person, PersonCandidate>();
  for (const candidate of candidates) {
    if (candidate.existingPerson) candidatesByPerson.set(candidate.existingPerson, candidate);
    if (!candidate.original) addToGroup(idsByNameKey, getNameKey(candidate.name), candidate.id);
    yield;
  }
  for (const person of people) {
    const nameKey = getNameKey(person.name);
    const candidate = candidatesByPerson.get(person);
    const isListed = candidate !== undefined && getNameKey(candidate.name) === nameKey;
    if (!isListed) addToGroup(idsByNameKey, nameKey, candidate?.id ?? person.id);
    yield;
  }
  return idsByNameKey;
}

/** A child can have the name of the parent whom their entry states, so `ownId` does not count. */
function findOnlyOtherId(ids: string[], ownId: string): string | undefined {
  if (ids.length > 2) return undefined;
  const otherIds = ids.filter((id) => id !== ownId);
  return otherIds.length === 1 ? otherIds[0] : undefined;
}

/** Looks up the name of each stated relation among `candidates` and the network's `people`. */
export function* proposeRelations(
  candidates: PersonCandidate[],
  people: Person[],
): TaskGenerator<ProposedRelation[]> {
  if (!candidates.some(({ relations }) => relations)) return [];
  const idsByNameKey = yield* indexIdsByNameKey(candidates, people);
  const relations: ProposedRelation[] = [];
  for (const candidate of candidates) {
    for (const relation of candidate.relations ?? []) {
      const namesakeIds = idsByNameKey.get(getNameKey(relation.name)) ?? [];
      const relativeId =
        relation.personId ?? findOnlyOtherId(namesakeIds, (candidate.original ?? candidate).id);
      const connection =
        relativeId === undefined
          ? undefined
          : convertRelation(candidate.id, relativeId, relation.wording);
      relations.push({ ...relation, candidate, connection });
      yield;
    }
  }
  return relations;
}
