import { getGroupNameKey, indexMembersByGroupId } from "@/lib/model/groups";
import { MAX_GROUP_NAME_LENGTH } from "@/lib/model/limits";
import { getWorkplaceKey, indexByWorkplace } from "@/lib/model/workplaces";
import { typeDetailsSchema } from "@/lib/validation/relationshipTypeSchema";
import { addToGroup } from "@/utils/collections";

import { truncateValue } from "./fitPersonToLimits";
import type { ImportScope } from "./importScope";
import type { GroupPlan, ImportPreview, PersonCandidate, PlannedGroup } from "./types";

const MIN_WORKPLACE_MEMBER_COUNT = 3;

interface GroupTally extends PlannedGroup {
  /** Includes the members that the group has already. */
  memberIds: Set<string>;
}

interface MembershipSource extends Pick<PersonCandidate, "workplace" | "groupNames"> {
  personId: string;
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
  function addWorkplaceMembers(entries: MembershipSource[]): void {
    const groupsByWorkplaceKey = new Map(
      [...groupsByNameKey.values()].map((group) => [getWorkplaceKey(group.name), group]),
    );
    for (const [key, { name, members }] of indexByWorkplace(entries)) {
      const personIds = new Set(members.map(({ personId }) => personId));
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

  const entries = preview.people.filter(scope.isIncluded).map(({ id, workplace, groupNames }) => ({
    personId: scope.resolveId(id) ?? id,
    workplace,
    groupNames,
  }));
  for (const { name, colorHex } of entries.length > 0 ? (listedGroups ?? []) : []) {
    if (name !== "") ensureGroup(name, typeDetailsSchema.shape.colorHex.safeParse(colorHex).data);
  }
  for (const { personId, groupNames = [] } of entries) {
    for (const name of groupNames) addMember(ensureGroup(name), personId);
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
