import { indexMembersByGroupId } from "@/lib/model/groups";
import { MAX_GROUP_NAME_LENGTH } from "@/lib/model/limits";
import { getWorkplaceKey, indexByWorkplace } from "@/lib/model/workplaces";
import type { Group, Person } from "@/types/entities";
import type { TaskGenerator } from "@/types/task";
import { addToGroup, groupBy } from "@/utils/collections";
import { abbreviateText } from "@/utils/graphemes";
import { normalizeText } from "@/utils/normalizeText";

export interface SuggestedGroup {
  source: "workplace" | "address" | "connections";
  /** A valid name for a new group. */
  name: string;
  /** For the source "connections", the best-connected member is first. */
  members: Person[];
}

interface SuggestionInput {
  people: Person[];
  groups: Group[];
  communities: Person[][];
  shortNames: ReadonlyMap<string, string>;
}

const MIN_MEMBER_COUNTS = { workplace: 3, address: 2, connections: 3 };
/** Two sets of people are the same group when they share more than this part of their union. */
const MAX_JACCARD_INDEX = 0.5;

function listWorkplaceCandidates(people: Person[]): SuggestedGroup[] {
  return [...indexByWorkplace(people).values()].map(({ name, members }) => ({
    source: "workplace",
    name,
    members,
  }));
}

/**
 * Returns a key that ignores case, accents, punctuation and line breaks. It is empty for an address
 * without a digit, such as "London", which identifies no home.
 */
function getAddressKey({ address = "" }: Person): string {
  if (!/\p{Nd}/u.test(address)) return "";
  return normalizeText(address)
    .replace(/[\s,.]+/g, " ")
    .trim();
}

/** The name omits the address, because a shared picture shows the names of groups. */
function listAddressCandidates({ people, shortNames }: SuggestionInput): SuggestedGroup[] {
  const membersByKey = groupBy(people, getAddressKey);
  membersByKey.delete("");
  return [...membersByKey.values()].map((members) => ({
    source: "address",
    name: `${shortNames.get(members[0].id)}'s household`,
    members,
  }));
}

/** Returns an index of sets of people, which tells whether a similar set is among them. */
function createMembershipIndex() {
  const memberListsByPerson = new Map<Person, Person[][]>();
  return {
    addMembers(members: Person[]): void {
      for (const member of members) addToGroup(memberListsByPerson, member, members);
    },
    hasSimilarMembers(members: Person[]): boolean {
      const overlappingLists = members.flatMap((member) => memberListsByPerson.get(member) ?? []);
      return [...groupBy(overlappingLists, (list) => list)].some(
        ([list, { length: sharedCount }]) =>
          sharedCount / (list.length + members.length - sharedCount) > MAX_JACCARD_INDEX,
      );
    },
  };
}

/**
 * Returns workplaces, then addresses, then communities, each from the largest. It omits a candidate
 * whose name or members match a group or an earlier suggestion.
 */
export function* suggestGroups(input: SuggestionInput): TaskGenerator<SuggestedGroup[]> {
  const { people, groups, communities, shortNames } = input;
  const workplaceCandidates = listWorkplaceCandidates(people);
  yield;
  const addressCandidates = listAddressCandidates(input);
  yield;
  const communityCandidates = communities.map((members): SuggestedGroup => ({
    source: "connections",
    name: `Around ${shortNames.get(members[0].id)}`,
    members,
  }));
  const candidates = [workplaceCandidates, addressCandidates, communityCandidates].flatMap((list) =>
    list
      .filter(({ source, members }) => members.length >= MIN_MEMBER_COUNTS[source])
      .sort((first, second) => second.members.length - first.members.length),
  );

  // The key of a workplace also makes the group "Acme Ltd" match the candidate "Acme".
  const usedNameKeys = new Set(groups.map(({ name }) => getWorkplaceKey(name)));
  const membershipIndex = createMembershipIndex();
  indexMembersByGroupId(people).forEach(membershipIndex.addMembers);

  const suggestions: SuggestedGroup[] = [];
  for (const candidate of candidates) {
    yield;
    // The ellipsis takes one character.
    const name = abbreviateText(candidate.name, MAX_GROUP_NAME_LENGTH - 1);
    const nameKey = getWorkplaceKey(name);
    if (usedNameKeys.has(nameKey) || membershipIndex.hasSimilarMembers(candidate.members)) continue;
    usedNameKeys.add(nameKey);
    membershipIndex.addMembers(candidate.members);
    suggestions.push({ ...candidate, name });
  }
  return suggestions;
}
