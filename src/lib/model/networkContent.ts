import type { NetworkContent } from "@/types/entities";
import { groupBy } from "@/utils/collections";

/** Joins the records of several networks. */
export function concatContents(contents: NetworkContent[]): NetworkContent {
  return {
    people: contents.flatMap((content) => content.people),
    connections: contents.flatMap((content) => content.connections),
    groups: contents.flatMap((content) => content.groups),
  };
}

/** Returns the records of each of `networkIds`, by that id. */
export function splitByNetwork(
  records: NetworkContent,
  networkIds: string[],
): Record<string, NetworkContent> {
  const people = groupBy(records.people, ({ networkId }) => networkId);
  const connections = groupBy(records.connections, ({ networkId }) => networkId);
  const groups = groupBy(records.groups, ({ networkId }) => networkId);
  return Object.fromEntries(
    networkIds.map((id) => [
      id,
      {
        people: people.get(id) ?? [],
        connections: connections.get(id) ?? [],
        groups: groups.get(id) ?? [],
      },
    ]),
  );
}
