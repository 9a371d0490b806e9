import { diffContents, diffEntities, listRemovedPhotoPaths } from "@/lib/model/changeSet";
import { concatContents } from "@/lib/model/networkContent";
import type { NetworkContent } from "@/types/entities";
import type { ChangeSet } from "@/types/repository";

import type { RootState } from "./rootReducer";
import { selectNetworkContent } from "./selectors/networkSelectors";

const STORED_SLICES = ["networks", "contents", "relationshipTypes", "settings"] as const;

export function hasStoredChanges(previous: RootState, next: RootState): boolean {
  return STORED_SLICES.some((slice) => previous[slice] !== next[slice]);
}

/** Returns the previous and the next records of only the networks that differ. */
function getChangedContents(
  previous: RootState,
  next: RootState,
): [NetworkContent, NetworkContent] {
  const changedIds = Object.keys({ ...previous.contents, ...next.contents }).filter(
    (networkId) => previous.contents[networkId] !== next.contents[networkId],
  );
  function getRecords(state: RootState) {
    const contents = changedIds.map((networkId) => selectNetworkContent(state, networkId));
    // Without a copy, an unchanged array keeps its identity and is not compared.
    return contents.length === 1 ? contents[0] : concatContents(contents);
  }
  return [getRecords(previous), getRecords(next)];
}

export function diffStates(previous: RootState, next: RootState): ChangeSet {
  return {
    ...diffContents(...getChangedContents(previous, next)),
    networks: diffEntities(
      Object.values(previous.networks.entities),
      Object.values(next.networks.entities),
    ),
    relationshipTypes: diffEntities(
      Object.values(previous.relationshipTypes.entities),
      Object.values(next.relationshipTypes.entities),
    ),
    settings: previous.settings === next.settings ? undefined : next.settings,
  };
}

export function findRemovedPhotoPaths(previous: RootState, next: RootState): string[] {
  return listRemovedPhotoPaths(...getChangedContents(previous, next));
}

export function isEmptyChangeSet({ settings, ...tables }: ChangeSet): boolean {
  return (
    settings === undefined &&
    Object.values(tables).every(({ upserted, deleted }) => upserted.length + deleted.length === 0)
  );
}
