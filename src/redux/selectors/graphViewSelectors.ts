import { shallowEqual } from "react-redux";

import { isFilterActive, matchesFilter } from "@/lib/analysis/connectionFilter";
import { findPaths, type Path } from "@/lib/analysis/findPaths";
import { computeEmphasis, pruneHighlight } from "@/lib/analysis/highlights";
import { sortByName } from "@/utils/names";

import type { RootState } from "../rootReducer";
import { selectConnectionsByPersonId, selectNetworkConnections } from "./connectionSelectors";
import { createAppSelector } from "./createAppSelector";
import { selectNetworkContent } from "./networkSelectors";
import { selectNetworkPeople } from "./personSelectors";
import { selectRelationshipTypes } from "./relationshipTypeSelectors";
import { selectConnectionFilter, selectHighlight } from "../slices/graphViewSlice";

const NO_PATHS: Path[] = [];

export const selectVisibleConnections = createAppSelector(
  [selectNetworkConnections, selectConnectionFilter],
  (connections, filter) =>
    isFilterActive(filter)
      ? connections.filter((connection) => matchesFilter(connection, filter))
      : connections,
);

/** The types in use, and those in the filter: a type must keep its chip until it is deselected. */
export const selectLegendTypes = createAppSelector(
  [selectNetworkConnections, selectConnectionFilter, selectRelationshipTypes],
  (connections, filter, types) => {
    const usedTypeIds = new Set(connections.map((connection) => connection.typeId));
    return types.filter(({ id }) => usedTypeIds.has(id) || filter.typeIds.includes(id));
  },
);

/** The highlight without deleted people. Moving a person does not change its identity. */
export const selectActiveHighlight = createAppSelector(
  [selectHighlight, selectNetworkContent],
  (highlight, content) => highlight && pruneHighlight(highlight, content),
);

const selectPathsBetween = createAppSelector(
  [
    selectConnectionsByPersonId,
    (_state: RootState, _networkId: string, sourceId: string) => sourceId,
    (_state: RootState, _networkId: string, _sourceId: string, targetId: string) => targetId,
  ],
  findPaths,
);

/** The paths that a path highlight offers. Empty for any other highlight. */
export function selectPathOptions(state: RootState, networkId: string): Path[] {
  const highlight = selectActiveHighlight(state, networkId);
  if (highlight?.kind !== "path") return NO_PATHS;
  return selectPathsBetween(state, networkId, highlight.sourceId, highlight.targetId);
}

/** Falls back to the first path when an edit has removed the option at `pathIndex`. */
export function selectHighlightedPath(state: RootState, networkId: string): Path | undefined {
  const highlight = selectActiveHighlight(state, networkId);
  if (highlight?.kind !== "path") return undefined;
  const paths = selectPathOptions(state, networkId);
  return paths.at(highlight.pathIndex) ?? paths.at(0);
}

/** Moving a person does not change the identity of the result. */
const selectHighlightedMemberIds = createAppSelector(
  [selectActiveHighlight, selectNetworkPeople],
  (highlight, people) =>
    highlight?.kind === "group"
      ? people.filter(({ groupIds }) => groupIds.includes(highlight.groupId)).map(({ id }) => id)
      : [],
  { memoizeOptions: { resultEqualityCheck: shallowEqual } },
);

export const selectGraphEmphasis = createAppSelector(
  [
    selectActiveHighlight,
    selectNetworkConnections,
    selectHighlightedPath,
    selectHighlightedMemberIds,
  ],
  (highlight, connections, path, memberIds) =>
    highlight && computeEmphasis(highlight, connections, path, memberIds),
);

/** The people who are not dimmed by the highlight, from A to Z. */
export const selectHighlightedPeople = createAppSelector(
  [selectGraphEmphasis, selectNetworkPeople],
  (emphasis, people) =>
    sortByName(people.filter(({ id }) => emphasis?.subgraph?.personIds.has(id))),
);
