import { getGroupNameKey, indexMembersByGroupId } from "@/lib/model/groups";
import { MAX_GROUP_NAME_LENGTH } from "@/lib/model/limits";
import { getWorkplaceKey } from "@/lib/model/workplaces";
import { typeDetailsSchema } from "@/lib/validation/relationshipTypeSchema";
import { addToGroup, groupBy } from "@/utils/collections";

import { truncateValue } from "./fitPersonToLimits";
import type { ImportScope } from "./importScope";
import type { GroupPlan, ImportPreview, PersonCandidate, PlannedGroup } from "./types";

const MIN_WORKPLACE_MEMBER_COUNT = 3;

interface GroupTally extends PlannedGroup {
  /** Includes the members that the group has already. */
  memberIds: Set<string>;
}

interface Entry {
  candidate: PersonCandidate;
  personId: string;
}

/** Returns the entries of each workplace by its key, under the spelling that most of them have. */
function groupByWorkplace(entries: Entry[]): Map<string, { name: string; personIds: Set<string> }> {
  const entriesBySpelling = groupBy(entries, ({ candidate }) => candidate.workplace ?? "");
  entriesBySpelling.delete("");
  const workplacesByKey = new Map<string, { name: string; personIds: Set<string> }>();
  const spellings = [...entriesBySpelling].sort(
    ([firstName, first], [secondName, second]) =>
      second.length - first.length || firstName.length - secondName.length,
  );
  for (const [name, spellingEntries] of spellings) {
    const key = getWorkplaceKey(name);
    const workplace = workplacesByKey.get(key) ?? { name, personIds: new Set() };
    for (const { personId } of spellingEntries) workplace.personIds.add(personId);
    workplacesByKey.set(key, workplace);
  }
  return workplacesByKey;
}

/** Returns the groups that the labels and the shared workplaces of the people of `scope` form. */
export function planGroups(preview: ImportPreview, scope: ImportScope): GroupPlan {
  const { network, groups: listedGroups } = preview;
  const groupsByNameKey = new Map<string, GroupTally>();
  const groupsByPersonId = new Map<string, GroupTally[]>();

  function ensureGroup(fullName: string, colorHex?: string): GroupTally {
    const name = truncateValue(fullName, MAX_GROUP_NAME_LENGTH);
    const key = getGroupNameKey(name);
    const group = groupsByNameKey.get(key) ?? { name, colorHex, isNew: true, memberIds: new Set() };
    groupsByNameKey.set(key, group);
    return group;
  }

  function addMember(group: GroupTally, personId: string): void {
    if (!group.memberIds.has(personId)) addToGroup(groupsByPersonId, personId, group);
    group.memberIds.add(personId);
  }

  /** A workplace joins the group that has its name, however few people share it. */
  function addWorkplaceMembers(entries: Entry[]): void {
    const groupsByWorkplaceKey = new Map(
      [...groupsByNameKey.values()].map((group) => [getWorkplaceKey(group.name), group]),
    );
    for (const [key, { name, personIds }] of groupByWorkplace(entries)) {
      const isShared = personIds.size >= MIN_WORKPLACE_MEMBER_COUNT;
      const group = groupsByWorkplaceKey.get(key) ?? (isShared ? ensureGroup(name) : undefined);
      if (group) for (const personId of personIds) addMember(group, personId);
    }
  }

  const membersByGroupId = indexMembersByGroupId(network.people);
  for (const { id, name } of network.groups) {
    const memberIds = new Set(membersByGroupId.get(id)?.map((member) => member.id));
    groupsByNameKey.set(getGroupNameKey(name), { name, isNew: false, memberIds });
  }

  const entries = preview.people.filter(scope.isIncluded).map((candidate) => ({
    candidate,
    personId: scope.resolveId(candidate.id) ?? candidate.id,
  }));
  for (const { name, colorHex } of entries.length > 0 ? (listedGroups ?? []) : []) {
    if (name !== "") ensureGroup(name, typeDetailsSchema.shape.colorHex.safeParse(colorHex).data);
  }
  for (const { candidate, personId } of entries) {
    for (const name of candidate.groupNames ?? []) addMember(ensureGroup(name), personId);
  }
  if (!listedGroups) {
    addWorkplaceMembers(entries);
    for (const groups of groupsByPersonId.values()) {
      groups.sort((first, second) => first.memberIds.size - second.memberIds.size);
    }
  }

  const joinedGroups = new Set([...groupsByPersonId.values()].flat());
  const groups = [...groupsByNameKey.values()].filter(
    (group) => group.isNew || joinedGroups.has(group),
  );
  return { groups, groupsByPersonId };
}
