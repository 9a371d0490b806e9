import { isFilterActive, matchesFilter } from "@/lib/analysis/connectionFilter";
import type { NetworkContent } from "@/types/entities";
import type { ConnectionFilter, GraphEmphasis } from "@/types/graphView";

/** Returns only the people and connections that are both in the highlight and in the filter. */
export function extractSubset(
  content: NetworkContent,
  emphasis: GraphEmphasis | undefined,
  filter: ConnectionFilter,
): NetworkContent {
  const { subgraph, groupId } = emphasis ?? {};
  const connections = content.connections.filter(
    (connection) =>
      matchesFilter(connection, filter) && (!subgraph || subgraph.connectionIds.has(connection.id)),
  );
  const personIds = isFilterActive(filter)
    ? new Set(connections.flatMap(({ aId, bId }) => [aId, bId]))
    : subgraph?.personIds;
  const people = content.people.filter(({ id }) => !personIds || personIds.has(id));
  return {
    ...content,
    connections,
    // The canvas draws a person in their first group, which may not be the highlighted one.
    people: groupId ? people.map((person) => ({ ...person, groupIds: [groupId] })) : people,
  };
}
