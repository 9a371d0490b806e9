import type { Connection, Person } from "@/types/entities";
import type { TaskOptions } from "@/types/task";
import { flattenGroupsDescending, groupBy } from "@/utils/collections";
import { sortByName } from "@/utils/names";
import { createScheduler } from "@/utils/scheduler";

import { buildConnectionGraph, compareIds } from "./connectionGraph";
import { createGroups, type Group } from "./createGroups";
import { findCommunities } from "./findCommunities";
import { findKeyPeople, type KeyPerson } from "./findKeyPeople";
import { suggestPairs, type SuggestedPair } from "./suggestPairs";

export interface Insights {
  personCount: number;
  connectionCount: number;
  groups: Group[];
  keyPeople: KeyPerson[];
  suggestedPairs: SuggestedPair[];
  unconnectedPeople: Person[];
}

/** The result depends on neither the order of `people` and `connections` nor the positions. */
export async function computeInsights(
  people: Person[],
  connections: Connection[],
  options?: TaskOptions,
): Promise<Insights> {
  const scheduler = createScheduler(options);
  // graphology's calls cannot be interrupted, so the caller gets a frame before the first of them.
  await scheduler.yieldControl(0);
  const graph = buildConnectionGraph(connections);

  if (scheduler.shouldYield()) await scheduler.yieldControl(0.25);
  const partition = findCommunities(graph);

  if (scheduler.shouldYield()) await scheduler.yieldControl(0.6);
  const sortedPeople = sortByName([...people].sort(compareIds));
  const connectedPeople = sortedPeople.filter(({ id }) => graph.hasNode(id));
  const rankedPeople = flattenGroupsDescending(
    groupBy(connectedPeople, ({ id }) => graph.degree(id)),
  );
  const groups = createGroups(rankedPeople, partition);

  if (scheduler.shouldYield()) await scheduler.yieldControl(0.8);
  return {
    personCount: people.length,
    connectionCount: connections.length,
    groups,
    keyPeople: findKeyPeople(rankedPeople, connections, partition),
    suggestedPairs: suggestPairs(rankedPeople, graph),
    unconnectedPeople: sortedPeople.filter(({ id }) => !graph.hasNode(id)),
  };
}

export function includesDeletedPerson(insights: Insights, currentPeople: Person[]): boolean {
  const currentIds = new Set(currentPeople.map((person) => person.id));
  const connectedPeople = insights.groups.flatMap((group) => group.members);
  return [...connectedPeople, ...insights.unconnectedPeople].some(({ id }) => !currentIds.has(id));
}
