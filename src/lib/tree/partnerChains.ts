import { getOtherPersonId } from "@/lib/model/connections";
import type { Connection } from "@/types/entities";
import { addToGroup } from "@/utils/collections";

import type { PartnerChain } from "./types";

export type ChainsByPersonId = Map<string, PartnerChain>;

export function getChain(chains: ChainsByPersonId, personId: string): PartnerChain {
  const chain = chains.get(personId);
  if (!chain) throw new Error(`personId "${personId}" is in no partner chain`);
  return chain;
}

export function areAdjacent(chains: ChainsByPersonId, firstId: string, secondId: string): boolean {
  const chain = getChain(chains, firstId);
  return (
    chain.includes(secondId) && Math.abs(chain.indexOf(firstId) - chain.indexOf(secondId)) === 1
  );
}

/** Returns `chain` with `personId` last, or undefined if that person is between two others. */
function orientToEnd(chain: PartnerChain, personId: string): PartnerChain | undefined {
  if (chain.at(-1) === personId) return chain;
  return chain[0] === personId ? [...chain].reverse() : undefined;
}

/**
 * Puts each person in one chain. Current partners are joined first. A pair stays apart if one of
 * them already has two neighbours, or if the joined chain would be its own ancestor.
 */
export function createPartnerChains(
  personIds: string[],
  connections: Connection[],
): ChainsByPersonId {
  const chains: ChainsByPersonId = new Map(personIds.map((personId) => [personId, [personId]]));
  const childIdsByParentId = new Map<string, string[]>();
  for (const connection of connections) {
    const parentId = connection.fromPersonId;
    if (parentId) addToGroup(childIdsByParentId, parentId, getOtherPersonId(connection, parentId));
  }

  /** Also true for equal chains. */
  function isAncestor(upperChain: PartnerChain, lowerChain: PartnerChain): boolean {
    const visitedChains = new Set([upperChain]);
    for (const chain of visitedChains) {
      const childIds = chain.flatMap((personId) => childIdsByParentId.get(personId) ?? []);
      for (const childId of childIds) visitedChains.add(getChain(chains, childId));
    }
    return visitedChains.has(lowerChain);
  }

  for (const { aId, bId } of [
    ...connections.filter(({ role }) => role === "partner"),
    ...connections.filter(({ role }) => role === "formerPartner"),
  ]) {
    const aChain = getChain(chains, aId);
    const bChain = getChain(chains, bId);
    const head = orientToEnd(aChain, aId);
    const tail = orientToEnd(bChain, bId);
    if (!head || !tail || isAncestor(aChain, bChain) || isAncestor(bChain, aChain)) continue;
    const joinedChain = [...head, ...[...tail].reverse()];
    for (const personId of joinedChain) chains.set(personId, joinedChain);
  }
  return chains;
}
