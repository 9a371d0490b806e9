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
  { people }: NetworkContent,
): GraphHighlight | undefined {
  const existingIds = new Set(people.map(({ id }) => id));
  const hasPerson = (personId: string) => existingIds.has(personId);
  switch (highlight.kind) {
    case "person":
    case "focus":
      return hasPerson(highlight.personId) ? highlight : undefined;
    case "path":
      return hasPerson(highlight.sourceId) && hasPerson(highlight.targetId) ? highlight : undefined;
    case "group": {
      const personIds = highlight.personIds.filter(hasPerson);
      if (personIds.length === highlight.personIds.length) return highlight;
      return personIds.length > 0 ? { ...highlight, personIds } : undefined;
    }
  }
}

/** `path` is the chosen path of a path highlight, and undefined when there is none. */
export function computeEmphasis(
  highlight: GraphHighlight,
  connections: Connection[],
  path: Path | undefined,
): GraphEmphasis {
  switch (highlight.kind) {
    case "person":
      return { ringedPersonIds: [highlight.personId] };
    case "focus": {
      const subgraph = findNeighborhood(connections, highlight.personId, highlight.stepCount);
      return { ringedPersonIds: [highlight.personId], subgraph };
    }
    case "path": {
      const endpointIds = [highlight.sourceId, highlight.targetId];
      const subgraph = createSubgraph(path?.personIds ?? endpointIds, path?.connections ?? []);
      return { ringedPersonIds: endpointIds, subgraph };
    }
    case "group": {
      const { personIds } = highlight;
      const subgraph = createSubgraph(personIds, findConnectionsAmong(connections, personIds));
      return { ringedPersonIds: [], subgraph };
    }
  }
}
