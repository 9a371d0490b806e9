import type { Group, Person } from "@/types/entities";
import { addToGroup } from "@/utils/collections";
import { foldCase } from "@/utils/normalizeText";

import { TYPE_PALETTE } from "./relationshipTypes";
import { suggestColor } from "./suggestColor";

/** The canvas uses grey for people without a group. */
export const GROUP_PALETTE = [
  ...TYPE_PALETTE.filter(({ name }) => name !== "Grey"),
  { name: "Lime", colorHex: "#84CC16" },
];

export function suggestGroupColor(groups: Pick<Group, "colorHex">[]): string {
  return suggestColor(GROUP_PALETTE, groups);
}

/** Returns a key that is equal for group names that differ only in case. */
export function getGroupNameKey(name: string): string {
  return foldCase(name);
}

/** A group without members has no entry. */
export function indexMembersByGroupId(people: Person[]): Map<string, Person[]> {
  const membersByGroupId = new Map<string, Person[]>();
  for (const person of people) {
    for (const groupId of person.groupIds) addToGroup(membersByGroupId, groupId, person);
  }
  return membersByGroupId;
}
