import type { Connection, NetworkContent } from "@/types/entities";
import type { GraphEmphasis, GraphHighlight } from "@/types/graphView";

import type { Path } from "./findPaths";
import { createSubgraph, findConnectionsAmong, findNeighborhood } from "./subgraphs";

/**
 * Returns `highlight` without deleted people, or undefined if it has no subject left. An unaffected
 * highlight keeps its identity, on which the memoised selectors depend.
 */
export function pruneHighlight(
  highlight: GraphHighlight,
  { people, groups }: NetworkContent,
): GraphHighlight | undefined {
  const existingIds = new Set(people.map(({ id }) => id));
  const hasPerson = (personId: string) => existingIds.has(personId);
  switch (highlight.kind) {
    case "person":
    case "focus":
      return hasPerson(highlight.personId) ? highlight : undefined;
    case "path":
      return hasPerson(highlight.sourceId) && hasPerson(highlight.targetId) ? highlight : undefined;
    case "group":
      return groups.some(({ id }) => id === highlight.groupId) ? highlight : undefined;
    case "people": {
      const personIds = highlight.personIds.filter(hasPerson);
      if (personIds.length === highlight.personIds.length) return highlight;
      return personIds.length > 0 ? { ...highlight, personIds } : undefined;
    }
  }
}

function emphasizePeople(personIds: string[], connections: Connection[]): GraphEmphasis {
  const subgraph = createSubgraph(personIds, findConnectionsAmong(connections, personIds));
  return { selectedPersonIds: [], subgraph };
}

/** `path` is the chosen path of a path highlight, and `memberIds` the members of a highlighted group. */
export function computeEmphasis(
  highlight: GraphHighlight,
  connections: Connection[],
  path: Path | undefined,
  memberIds: string[],
): GraphEmphasis {
  switch (highlight.kind) {
    case "person":
      return { selectedPersonIds: [highlight.personId] };
    case "focus": {
      const subgraph = findNeighborhood(connections, highlight.personId, highlight.stepCount);
      return { selectedPersonIds: [highlight.personId], subgraph };
    }
    case "path": {
      const endpointIds = [highlight.sourceId, highlight.targetId];
      const subgraph = createSubgraph(path?.personIds ?? endpointIds, path?.connections ?? []);
      return { selectedPersonIds: endpointIds, subgraph };
    }
    case "group":
      return { ...emphasizePeople(memberIds, connections), groupId: highlight.groupId };
    case "people":
      return emphasizePeople(highlight.personIds, connections);
  }
}
