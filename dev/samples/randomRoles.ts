import { getPairKey } from "@/lib/model/connections";
import { createConnectionRole, RELATIVE_ROLES } from "@/lib/model/roles";
import type { Connection, Dataset, Person, Role } from "@/types/entities";
import { createSeededRandom } from "@/utils/random";

import { SAMPLE_TIMESTAMP } from "./generateDataset";
import { pickRandom } from "./randomDetails";

const MAX_PARTNER_COUNT = 3;

interface FamilyMember {
  id: string;
  generation: number;
  hasParents: boolean;
  partnerCount: number;
}

type RolePerson = Pick<Person, "id" | "networkId">;

/** Collects connections with roles, at most one for each pair. */
function createRoleCollector(networkId: string) {
  const connectionsByPair = new Map<string, Connection>();
  function addRole(aId: string, role: Role, bId: string): void {
    const id = getPairKey({ aId, bId });
    if (aId === bId || connectionsByPair.has(id)) return;
    connectionsByPair.set(id, {
      id,
      networkId,
      aId,
      bId,
      typeId: RELATIVE_ROLES[role].typeId,
      strength: "strong",
      createdAt: SAMPLE_TIMESTAMP,
      ...createConnectionRole(role, aId, bId),
    });
  }
  return { addRole, listConnections: () => [...connectionsByPair.values()] };
}

/**
 * Joins `people` into one irregular family: remarriages, in-laws, single parents, siblings without
 * parents, and partners who are relatives. Each new person attaches to an earlier one.
 */
export function generateFamilyRoles(people: RolePerson[], seed: number): Connection[] {
  const getRandom = createSeededRandom(seed);
  const { addRole, listConnections } = createRoleCollector(people[0].networkId);
  const unusedIds = people.map(({ id }) => id).reverse();
  const members: FamilyMember[] = [];

  function addMember(generation: number, hasParents = false): string | undefined {
    const id = unusedIds.pop();
    if (id !== undefined) members.push({ id, generation, hasParents, partnerCount: 0 });
    return id;
  }

  function addChildren(parentIds: string[], generation: number): void {
    for (let count = Math.floor(getRandom() * 4); count > 0; count--) {
      const childId = addMember(generation + 1, true);
      if (childId) parentIds.forEach((parentId) => addRole(parentId, "parent", childId));
    }
  }

  addMember(0);
  while (unusedIds.length > 0) {
    const member = pickRandom(members, getRandom);
    const { id, generation } = member;
    const choice = getRandom();
    if (choice < 0.4 && !member.hasParents) {
      member.hasParents = true;
      const parentIds = [addMember(generation - 1), addMember(generation - 1)].filter(
        (parentId) => parentId !== undefined,
      );
      parentIds.forEach((parentId) => addRole(parentId, "parent", id));
      if (parentIds.length === 2) addRole(parentIds[0], "partner", parentIds[1]);
      addChildren(parentIds, generation - 1);
    } else if (choice < 0.8) {
      // Each further partner is less likely.
      if (getRandom() * MAX_PARTNER_COUNT < member.partnerCount) continue;
      member.partnerCount++;
      const relative = pickRandom(members, getRandom);
      const isRelative = choice > 0.75 && relative !== member && relative.generation === generation;
      const partnerId = (isRelative ? relative.id : addMember(generation)) ?? id;
      addRole(id, getRandom() < 0.3 ? "formerPartner" : "partner", partnerId);
      addChildren([id, partnerId], generation);
    } else if (choice < 0.9) {
      addRole(id, "sibling", addMember(generation) ?? id);
    } else {
      addChildren([id], generation);
    }
  }
  return listConnections();
}

/** Gives everyone but the first person an earlier person as manager, and one in 20 a second. */
export function generateWorkRoles(people: RolePerson[], seed: number): Connection[] {
  const getRandom = createSeededRandom(seed);
  const { addRole, listConnections } = createRoleCollector(people[0].networkId);
  people.forEach(({ id }, index) => {
    for (let count = getRandom() < 0.05 ? 2 : 1; count > 0; count--) {
      const managerIndex = Math.floor(index / (4 + 2 * getRandom()));
      addRole(people[managerIndex].id, "manager", id);
    }
  });
  return listConnections();
}

/** Marks the person at `meIndex`, and puts everyone in one family and one organisation. */
export function addGeneratedRoles(dataset: Dataset, meIndex: number): Dataset {
  const { people } = dataset;
  const connections = [
    ...dataset.connections,
    ...generateWorkRoles(people, 1),
    ...generateFamilyRoles(people, 1),
  ];
  return {
    ...dataset,
    people: people.map((person, index) => ({ ...person, isMe: index === meIndex || undefined })),
    // The last connection of a pair replaces the earlier ones.
    connections: [...new Map(connections.map((item) => [getPairKey(item), item])).values()],
  };
}
