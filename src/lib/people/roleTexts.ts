import { RELATIVE_ROLES } from "@/lib/model/roles";
import type { RelativeRole } from "@/types/entities";
import { formatCount } from "@/utils/counts";

export function getRoleNoun(relativeRole: RelativeRole): string {
  return RELATIVE_ROLES[relativeRole].label.toLowerCase();
}

export function getRolePlural(relativeRole: RelativeRole): string {
  return relativeRole === "child" ? "children" : `${getRoleNoun(relativeRole)}s`;
}

/** Returns a text such as "2 children". */
export function formatRoleCount(count: number, relativeRole: RelativeRole): string {
  return formatCount(count, getRoleNoun(relativeRole), getRolePlural(relativeRole));
}

/** Explains why making `name` the `relativeRole` of `otherName` would form a cycle. */
export function describeRoleCycle(
  name: string,
  relativeRole: RelativeRole,
  otherName: string,
): string {
  const { role } = RELATIVE_ROLES[relativeRole];
  const [upperName, lowerName] = role === relativeRole ? [otherName, name] : [name, otherName];
  const reason =
    role === "parent"
      ? `${upperName} is already ${lowerName}'s ancestor`
      : `${upperName} is already above ${lowerName} at work`;
  return `${name} can't be ${otherName}'s ${getRoleNoun(relativeRole)}: ${reason}.`;
}
