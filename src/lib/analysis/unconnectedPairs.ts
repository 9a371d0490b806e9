import { getPairKey } from "@/lib/model/connections";
import type { Connection, PersonPair } from "@/types/entities";

import { findConnectionsAmong } from "./subgraphs";

/** The pair count is quadratic: 30 people have 435 pairs. */
export const MAX_PAIRWISE_PERSON_COUNT = 30;

/** Returns each unordered pair of `personIds` that has no connection. */
export function findUnconnectedPairs(connections: Connection[], personIds: string[]): PersonPair[] {
  const connectedPairKeys = new Set(findConnectionsAmong(connections, personIds).map(getPairKey));
  return personIds
    .flatMap((aId, index) => personIds.slice(index + 1).map((bId) => ({ aId, bId })))
    .filter((pair) => !connectedPairKeys.has(getPairKey(pair)));
}
