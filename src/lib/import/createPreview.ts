import { getPairKey } from "@/lib/model/connections";
import { MAX_CONNECTION_LABEL_LENGTH, MAX_TYPE_NAME_LENGTH } from "@/lib/model/limits";
import { getTypeNameKey } from "@/lib/model/relationshipTypes";
import { getSearchEntry } from "@/lib/search/searchIndex";
import type { Connection, Person, Records } from "@/types/entities";
import type { TaskOptions } from "@/types/task";
import { addToGroup } from "@/utils/collections";
import { sortByName } from "@/utils/names";
import { createStageOptions, forEachInSlices } from "@/utils/tasks";

import { getMatchKey, listMatchKeys } from "./duplicates";
import { checkCount } from "./limits";
import { describeEndpoints } from "./planImport";
import { shortenPerson, shortenText } from "./shortenPerson";
import type {
  ConnectionCandidate,
  ImportedConnection,
  ImportedPerson,
  ImportPreview,
  ImportSource,
  PersonCandidate,
} from "./types";

async function createPersonCandidates(
  importedPeople: ImportedPerson[],
  existingPeople: Person[],
  options: TaskOptions,
): Promise<PersonCandidate[]> {
  const addedContactIds = new Set(existingPeople.map((person) => person.sourceContactId));
  const personIdsByKey = new Map<string, string[]>();
  await forEachInSlices(existingPeople, createStageOptions(options, 0, 0.2), (person) => {
    for (const key of listMatchKeys(person)) addToGroup(personIdsByKey, key, person.id);
  });

  const candidates: PersonCandidate[] = [];
  const duplicatesByPersonId = new Map<string, PersonCandidate[]>();
  await forEachInSlices(importedPeople, createStageOptions(options, 0.2, 1), (person) => {
    const candidate: PersonCandidate = { ...shortenPerson(person), status: "new" };
    const matchingIds = personIdsByKey.get(getMatchKey(candidate));
    const { sourceContactId } = candidate;
    const isAdded = sourceContactId !== undefined && addedContactIds.has(sourceContactId);
    if (isAdded) candidate.status = "added";
    else if (matchingIds) candidate.status = "possibleDuplicate";
    if (matchingIds?.length === 1) addToGroup(duplicatesByPersonId, matchingIds[0], candidate);
    // Fills the search cache now, so that the first keystroke does not index the whole list.
    getSearchEntry(candidate);
    candidates.push(candidate);
  });

  // Only a one-to-one match identifies a person.
  for (const [personId, duplicates] of duplicatesByPersonId) {
    if (duplicates.length === 1) duplicates[0].existingPersonId = personId;
  }
  return candidates;
}

function createConnectionCandidate(
  connection: ImportedConnection,
  endpoints: ConnectionCandidate["endpoints"],
  existingPairKeys: Set<string>,
): ConnectionCandidate {
  const [aId, bId] = endpoints.map((endpoint) => endpoint.existingPersonId);
  const typeName = connection.typeName && shortenText(connection.typeName, MAX_TYPE_NAME_LENGTH);
  const label = connection.label && shortenText(connection.label, MAX_CONNECTION_LABEL_LENGTH);
  const isTruncated = typeName !== connection.typeName || label !== connection.label;
  return {
    endpoints,
    typeName,
    typeColorHex: connection.typeColorHex,
    strength: connection.strength,
    label,
    isInNetwork:
      aId !== undefined && bId !== undefined && existingPairKeys.has(getPairKey({ aId, bId })),
    warning: isTruncated
      ? { kind: "truncatedValue", subject: describeEndpoints(endpoints) }
      : undefined,
  };
}

async function createConnectionCandidates(
  importedConnections: ImportedConnection[],
  existingConnections: Connection[],
  people: PersonCandidate[],
  options: TaskOptions,
): Promise<ConnectionCandidate[]> {
  if (importedConnections.length === 0) return [];
  const existingPairKeys = new Set<string>();
  await forEachInSlices(existingConnections, createStageOptions(options, 0, 0.2), (connection) => {
    existingPairKeys.add(getPairKey(connection));
  });

  const peopleById = Object.fromEntries(people.map((person) => [person.id, person]));
  const typeNameKeys = new Set<string>();
  const candidates: ConnectionCandidate[] = [];
  await forEachInSlices(importedConnections, createStageOptions(options, 0.2, 1), (connection) => {
    const { aId, bId, typeName } = connection;
    candidates.push(
      createConnectionCandidate(connection, [peopleById[aId], peopleById[bId]], existingPairKeys),
    );
    if (typeName) typeNameKeys.add(getTypeNameKey(typeName));
    checkCount("types", typeNameKeys.size);
  });
  return candidates;
}

/** Fits the values of `source` to their limits, and marks what `network` already holds. */
export async function createPreview(
  source: ImportSource,
  network: Pick<Records, "people" | "connections">,
  options: TaskOptions = {},
): Promise<ImportPreview> {
  const people = await createPersonCandidates(
    source.people,
    network.people,
    createStageOptions(options, 0, 0.7),
  );
  const connections = await createConnectionCandidates(
    source.connections,
    network.connections,
    people,
    createStageOptions(options, 0.7, 1),
  );
  return { people: sortByName(people), connections, warnings: source.warnings };
}
