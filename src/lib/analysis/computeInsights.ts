import type { NetworkContent, Person } from "@/types/entities";
import type { TaskOptions } from "@/types/task";
import { sortByName } from "@/utils/names";
import { createStageOptions, runInSlices, yieldToInterface } from "@/utils/tasks";

import { buildConnectionGraph } from "./connectionGraph";
import { findCommunities } from "./findCommunities";
import { findKeyPeople, type KeyPerson } from "./findKeyPeople";
import { suggestGroups, type SuggestedGroup } from "./suggestGroups";
import { suggestPairs, type SuggestedPair } from "./suggestPairs";

export interface Insights {
  /** The records that the other fields describe. */
  content: NetworkContent;
  keyPeople: KeyPerson[];
  suggestedGroups: SuggestedGroup[];
  suggestedPairs: SuggestedPair[];
  unconnectedPeople: Person[];
}

const KEY_PEOPLE_END_PROGRESS = 0.6;

/** `shortNames` has an entry for each person id. The rankings depend on neither ids nor row order. */
export async function computeInsights(
  content: NetworkContent,
  shortNames: ReadonlyMap<string, string>,
  options: TaskOptions = {},
): Promise<Insights> {
  // Building the graph cannot be interrupted, so the caller gets a frame first.
  await yieldToInterface(options.signal);
  const graph = buildConnectionGraph(content.people, content.connections);
  const keyPeople = await runInSlices(
    findKeyPeople(graph),
    createStageOptions(options, 0, KEY_PEOPLE_END_PROGRESS),
  );
  const communities = await runInSlices(findCommunities(graph), options);

  const people = sortByName(content.people);
  const suggestedGroups = await runInSlices(
    suggestGroups({ people, groups: content.groups, communities, shortNames }),
    options,
  );
  const connectedPeople = new Set(graph.people);
  return {
    content,
    keyPeople,
    suggestedGroups,
    suggestedPairs: suggestPairs(graph),
    unconnectedPeople: people.filter((person) => !connectedPeople.has(person)),
  };
}

export function includesDeletedPerson({ content }: Insights, currentPeople: Person[]): boolean {
  const currentIds = new Set(currentPeople.map(({ id }) => id));
  return content.people.some(({ id }) => !currentIds.has(id));
}
