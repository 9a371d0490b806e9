import { getPairKey, remapEndpoints } from "@/lib/model/connections";
import { getGroupNameKey } from "@/lib/model/groups";
import { getTypeNameKey } from "@/lib/model/relationshipTypes";
import { getSearchEntry } from "@/lib/search/searchIndex";
import type { Connection, NetworkContent } from "@/types/entities";
import type { TaskOptions } from "@/types/task";
import { sortByName } from "@/utils/names";
import { createStageOptions, forEachInSlices, runInSlices } from "@/utils/tasks";

import { fitPersonToLimits } from "./fitPersonToLimits";
import { checkCount } from "./limits";
import { markDuplicates } from "./markDuplicates";
import { proposeConnection, proposeRelations } from "./proposeConnections";
import type {
  ImportedConnection,
  ImportedPerson,
  ImportPreview,
  ImportSource,
  PersonCandidate,
  ProposedConnection,
} from "./types";

/** A plan mixes candidates with the people of the network, so their ids must not collide. */
function getCandidateId(importedId: string): string {
  return `candidate ${importedId}`;
}

async function createCandidates(people: ImportedPerson[], options: TaskOptions) {
  const candidates: PersonCandidate[] = [];
  const groupNameKeys = new Set<string>();
  let relationCount = 0;
  await forEachInSlices(people, options, (person) => {
    relationCount += person.relations?.length ?? 0;
    checkCount("connections", relationCount);
    for (const groupName of person.groupNames ?? []) {
      checkCount("groups", groupNameKeys.add(getGroupNameKey(groupName)).size);
    }
    const candidate: PersonCandidate = {
      ...fitPersonToLimits(person),
      id: getCandidateId(person.id),
      status: "new",
      relations: person.relations?.map(({ personId, ...relation }) => ({
        ...relation,
        personId: personId === undefined ? undefined : getCandidateId(personId),
      })),
    };
    // Fills the search cache now, so that the first keystroke does not index the whole list.
    getSearchEntry(candidate);
    candidates.push(candidate);
  });
  return candidates;
}

async function proposeConnections(connections: ImportedConnection[], options: TaskOptions) {
  const proposedConnections: ProposedConnection[] = [];
  const typeNameKeys = new Set<string>();
  await forEachInSlices(connections, options, (connection) => {
    proposedConnections.push(proposeConnection(remapEndpoints(connection, getCandidateId)));
    if (connection.typeName) typeNameKeys.add(getTypeNameKey(connection.typeName));
    checkCount("types", typeNameKeys.size);
  });
  return proposedConnections;
}

async function indexByPairKey(connections: Connection[], options: TaskOptions) {
  const connectionsByPairKey = new Map<string, Connection>();
  await forEachInSlices(connections, options, (connection) =>
    connectionsByPairKey.set(getPairKey(connection), connection),
  );
  return connectionsByPairKey;
}

/** Fits the values of `source` to their limits, and marks what `network` already holds. */
export async function createPreview(
  source: ImportSource,
  network: NetworkContent,
  options: TaskOptions = {},
): Promise<ImportPreview> {
  const createStage = (start: number, end: number) => createStageOptions(options, start, end);
  const people = await createCandidates(source.people, createStage(0, 0.4));
  await runInSlices(markDuplicates(people, network.people), createStage(0.4, 0.7));
  return {
    ...source,
    relations: await runInSlices(proposeRelations(people, network.people), createStage(0.7, 0.8)),
    connections: await proposeConnections(source.connections, createStage(0.8, 0.95)),
    existingConnectionsByPairKey: await indexByPairKey(network.connections, createStage(0.95, 1)),
    people: sortByName(people),
    candidatesById: new Map(people.map((candidate) => [candidate.id, candidate])),
    network,
  };
}
