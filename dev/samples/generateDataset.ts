import { getPairKey } from "@/lib/model/connections";
import { DEFAULT_VIEWPORT, FIRST_LAUNCH_DATASET } from "@/lib/model/defaults";
import { GROUP_PALETTE } from "@/lib/model/groups";
import type { Connection, Dataset, Group, Network, Person } from "@/types/entities";
import type { Point } from "@/types/geometry";
import { createSeededRandom } from "@/utils/random";

import {
  generatePersonDetails,
  generateWorkplace,
  getGroupName,
  pickRandom,
  type GetRandom,
} from "./randomDetails";

export const SAMPLE_TIMESTAMP = "2026-03-14T09:00:00.000Z";

export const NETWORK: Network = {
  id: "everyone",
  name: "Everyone",
  icon: "🌍",
  order: 0,
  createdAt: SAMPLE_TIMESTAMP,
  showLabels: true,
  viewport: DEFAULT_VIEWPORT,
};

const UNCONNECTED_RATIO = 0.03;
const BRIDGE_RATIO = 0.05;
const LABELLED_RATIO = 0.15;
const WEAK_RATIO = 0.3;
const MIN_COMMUNITY_SIZE = 4;
const GRID_SPACING = 130;
const GRID_BAND_ROW_COUNT = 5;

const COLLEAGUES = { typeId: "professional", labels: ["manager", "mentor", "same team", "client"] };
const FRIENDS = { typeId: "personal", labels: ["school", "flatmates", "book club", "climbing"] };
const RELATIVES = { typeId: "family", labels: ["cousins", "siblings", "in-laws", "godparent"] };
const ACQUAINTANCES = { typeId: "acquaintance", labels: ["gym", "neighbours", "conference"] };
const COMMUNITY_RELATIONSHIPS = [COLLEAGUES, FRIENDS, COLLEAGUES, RELATIVES];

type Relationship = typeof COLLEAGUES;

interface Community {
  relationship: Relationship;
  members: Person[];
}

export interface DatasetOptions {
  personCount: number;
  connectionCount: number;
  seed: number;
  /** Connects the first person to all others, even when that exceeds `connectionCount`. */
  hasHub?: boolean;
  /** Makes this many communities, each of which is a group. */
  groupCount?: number;
}

/** Fills a square grid in bands of a few rows, so that consecutive indexes form a compact group. */
function getGridPosition(index: number, personCount: number): Point {
  const columnCount = Math.ceil(Math.sqrt(personCount));
  const bandColumnIndex = Math.floor(index / GRID_BAND_ROW_COUNT);
  const bandIndex = Math.floor(bandColumnIndex / columnCount);
  const rowIndex = bandIndex * GRID_BAND_ROW_COUNT + (index % GRID_BAND_ROW_COUNT);
  return {
    x: ((bandColumnIndex % columnCount) - columnCount / 2) * GRID_SPACING,
    y: (rowIndex - columnCount / 2) * GRID_SPACING,
  };
}

export function generatePeople(personCount: number, getRandom: GetRandom): Person[] {
  return Array.from({ length: personCount }, (_, index) => ({
    ...generatePersonDetails(getRandom),
    ...getGridPosition(index, personCount),
    id: `person-${index}`,
    networkId: NETWORK.id,
    photoUris: [],
    mainPhotoIndex: 0,
    groupIds: [],
    createdAt: SAMPLE_TIMESTAMP,
    updatedAt: SAMPLE_TIMESTAMP,
  }));
}

function getRelativeCommunitySize(getRandom: GetRandom): number {
  return 0.2 + 2 * getRandom() ** 2;
}

/** Returns `groupCount` sizes whose sum is `personCount`. */
function generateGroupSizes(personCount: number, groupCount: number, getRandom: GetRandom) {
  let totalSize = 0;
  const cumulativeSizes = Array.from({ length: groupCount }, () => {
    totalSize += getRelativeCommunitySize(getRandom);
    return totalSize;
  });
  const extraCount = personCount - groupCount;
  const endIndexes = cumulativeSizes.map((size) => Math.round((size / totalSize) * extraCount));
  return endIndexes.map((endIndex, index) => 1 + endIndex - (endIndexes[index - 1] ?? 0));
}

/** Splits `people` into many small and a few large communities. Colleagues get one workplace. */
function assignCommunities(
  people: Person[],
  groupCount: number,
  getRandom: GetRandom,
): Community[] {
  const typicalSize = Math.sqrt(people.length);
  const groupSizes = generateGroupSizes(people.length, groupCount, getRandom);
  const communities: Community[] = [];
  let startIndex = 0;
  while (startIndex < people.length) {
    const memberCount =
      groupSizes[communities.length] ??
      MIN_COMMUNITY_SIZE + Math.floor(typicalSize * getRelativeCommunitySize(getRandom));
    const members = people.slice(startIndex, startIndex + memberCount);
    const relationship =
      COMMUNITY_RELATIONSHIPS[communities.length % COMMUNITY_RELATIONSHIPS.length];
    if (relationship === COLLEAGUES) {
      const workplace = generateWorkplace(getRandom);
      for (const member of members) member.workplace = workplace;
    }
    communities.push({ relationship, members });
    startIndex += memberCount;
  }
  return communities;
}

export function createGroup(name: string, index: number): Group {
  const { colorHex } = GROUP_PALETTE[index % GROUP_PALETTE.length];
  return { id: `group-${index}`, networkId: NETWORK.id, name, colorHex };
}

/** Favours low indexes, which makes the first members of a community its hubs. */
function pickLowIndexMember(members: Person[], getRandom: GetRandom): Person {
  return pickRandom(members, () => getRandom() ** 2);
}

type Candidate = [Person, Person, Relationship];

/** Yields a spanning tree of all communities, then random pairs indefinitely. Pairs can repeat. */
function* generateCandidates(
  communities: Community[],
  getRandom: GetRandom,
): Generator<Candidate, never> {
  for (const [communityIndex, { members, relationship }] of communities.entries()) {
    for (let index = 1; index < members.length; index++) {
      yield [members[index], pickLowIndexMember(members.slice(0, index), getRandom), relationship];
    }
    if (communityIndex > 0) {
      const earlierCommunity = pickRandom(communities.slice(0, communityIndex), getRandom);
      yield [members[0], pickLowIndexMember(earlierCommunity.members, getRandom), ACQUAINTANCES];
    }
  }

  const memberships = communities.flatMap((community) =>
    community.members.map((person) => ({ person, community })),
  );
  while (true) {
    const { person, community } = pickRandom(memberships, getRandom);
    const isBridge = getRandom() < BRIDGE_RATIO;
    const { members } = isBridge ? pickRandom(communities, getRandom) : community;
    const relationship = isBridge ? ACQUAINTANCES : community.relationship;
    yield [person, pickLowIndexMember(members, getRandom), relationship];
  }
}

/** Generates one network of communities, hubs and bridges. Equal options give an equal dataset. */
export function generateDataset(options: DatasetOptions): Dataset {
  const { personCount, connectionCount, seed, hasHub = false, groupCount = 0 } = options;
  const connectedCount = Math.ceil(personCount * (1 - UNCONNECTED_RATIO));
  const pairCount = (connectedCount * (connectedCount - 1)) / 2;
  if (connectionCount > pairCount) {
    throw new RangeError(`connectionCount ${connectionCount} exceeds the ${pairCount} pairs`);
  }

  const getRandom = createSeededRandom(seed);
  const people = generatePeople(personCount, getRandom);
  const communities = assignCommunities(people.slice(0, connectedCount), groupCount, getRandom);
  const groups = communities.slice(0, groupCount).map(({ members }, index) => {
    const group = createGroup(getGroupName(index), index);
    for (const member of members) member.groupIds = [group.id];
    return group;
  });
  const connectionsByPairKey = new Map<string, Connection>();

  function addConnection([personA, personB, { typeId, labels }]: Candidate): void {
    const pair = { aId: personA.id, bId: personB.id };
    if (personA === personB || connectionsByPairKey.has(getPairKey(pair))) return;
    connectionsByPairKey.set(getPairKey(pair), {
      ...pair,
      id: `connection-${connectionsByPairKey.size}`,
      networkId: NETWORK.id,
      typeId,
      strength: getRandom() < WEAK_RATIO ? "weak" : "strong",
      label: getRandom() < LABELLED_RATIO ? pickRandom(labels, getRandom) : undefined,
      createdAt: SAMPLE_TIMESTAMP,
    });
  }

  if (hasHub) {
    for (const person of people.slice(1)) addConnection([people[0], person, FRIENDS]);
  }
  const candidates = generateCandidates(communities, getRandom);
  while (connectionsByPairKey.size < connectionCount) addConnection(candidates.next().value);

  const connections = [...connectionsByPairKey.values()];
  return { ...FIRST_LAUNCH_DATASET, networks: [NETWORK], people, connections, groups };
}
