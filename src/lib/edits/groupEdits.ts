import { getGroupNameKey, suggestGroupColor } from "@/lib/model/groups";
import type { GroupDetails } from "@/lib/validation/groupSchema";
import type { Group, NetworkContent } from "@/types/entities";
import { addToGroup } from "@/utils/collections";

import { updatePeople } from "./personEdits";

/** A group to find by its name, or else to create. */
export interface GroupRequest {
  name: string;
  /** Used only for a new group. The default is an unused colour. */
  colorHex?: string;
}

/** Appends the requested groups whose names are new. `groupIds` has the id for each request. */
export function ensureGroups(
  content: NetworkContent,
  requests: GroupRequest[],
  { networkId, createId }: { networkId: string; createId: () => string },
): { content: NetworkContent; groupIds: string[] } {
  const groups = [...content.groups];
  const idsByNameKey = new Map(groups.map(({ id, name }) => [getGroupNameKey(name), id]));
  const groupIds = requests.map(({ name, colorHex }) => {
    const existingId = idsByNameKey.get(getGroupNameKey(name));
    if (existingId !== undefined) return existingId;
    const group: Group = {
      id: createId(),
      networkId,
      name,
      colorHex: colorHex ?? suggestGroupColor(groups),
    };
    groups.push(group);
    idsByNameKey.set(getGroupNameKey(name), group.id);
    return group.id;
  });
  const hasNewGroups = groups.length > content.groups.length;
  return { content: hasNewGroups ? { ...content, groups } : content, groupIds };
}

export function updateGroup(
  content: NetworkContent,
  groupId: string,
  details: GroupDetails,
): NetworkContent {
  const groups = content.groups.map((group) =>
    group.id === groupId ? { ...group, ...details } : group,
  );
  return { ...content, groups };
}

/** A person who is already in another group stays drawn in that one. */
export function addMembers(
  content: NetworkContent,
  memberships: { groupId: string; personIds: string[] }[],
): NetworkContent {
  const addedIdsByPersonId = new Map<string, string[]>();
  for (const { groupId, personIds } of memberships) {
    for (const personId of personIds) addToGroup(addedIdsByPersonId, personId, groupId);
  }
  return updatePeople(content, (person) => {
    const groupIds = [
      ...new Set([...person.groupIds, ...(addedIdsByPersonId.get(person.id) ?? [])]),
    ];
    return groupIds.length > person.groupIds.length ? { groupIds } : undefined;
  });
}

export function removeMembers(
  content: NetworkContent,
  groupId: string,
  personIds: string[],
): NetworkContent {
  const removedIds = new Set(personIds);
  return updatePeople(content, ({ id, groupIds }) =>
    removedIds.has(id) && groupIds.includes(groupId)
      ? { groupIds: groupIds.filter((otherId) => otherId !== groupId) }
      : undefined,
  );
}

/** Keeps the members in the network. */
export function removeGroup(content: NetworkContent, groupId: string): NetworkContent {
  const personIds = content.people.map(({ id }) => id);
  const groups = content.groups.filter(({ id }) => id !== groupId);
  return { ...removeMembers(content, groupId, personIds), groups };
}
