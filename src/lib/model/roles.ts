import type { ConnectionRole, RelativeRole, Role } from "@/types/entities";

interface RelativeRoleDefinition {
  label: string;
  /** The role that a connection stores. */
  role: Role;
  /** What the other person is in return. */
  inverse: RelativeRole;
  /** The built-in relationship type that matches the role. */
  typeId: string;
}

export const RELATIVE_ROLES: Record<RelativeRole, RelativeRoleDefinition> = {
  parent: { label: "Parent", role: "parent", inverse: "child", typeId: "family" },
  child: { label: "Child", role: "parent", inverse: "parent", typeId: "family" },
  sibling: { label: "Sibling", role: "sibling", inverse: "sibling", typeId: "family" },
  partner: { label: "Partner", role: "partner", inverse: "partner", typeId: "romantic" },
  formerPartner: {
    label: "Ex-partner",
    role: "formerPartner",
    inverse: "formerPartner",
    typeId: "romantic",
  },
  manager: { label: "Manager", role: "manager", inverse: "directReport", typeId: "professional" },
  directReport: {
    label: "Direct report",
    role: "manager",
    inverse: "manager",
    typeId: "professional",
  },
};

export const ROLE_ORDER = Object.keys(RELATIVE_ROLES) as RelativeRole[];

export const NO_ROLE: ConnectionRole = { role: undefined, fromPersonId: undefined };

/** True for the roles whose connection has a `fromPersonId`. */
export function isDirectedRole(role: Role): boolean {
  return RELATIVE_ROLES[role].inverse !== role;
}

/** Returns what the endpoint `personId` is to the other endpoint. */
export function getRelativeRole(
  { role, fromPersonId }: ConnectionRole,
  personId: string,
): RelativeRole | undefined {
  if (role === undefined) return undefined;
  return fromPersonId === personId ? role : RELATIVE_ROLES[role].inverse;
}

/** Returns the fields of a connection in which `personId` is the `relativeRole` of `otherId`. */
export function createConnectionRole(
  relativeRole: RelativeRole | undefined,
  personId: string,
  otherId: string,
): ConnectionRole {
  const role = relativeRole && RELATIVE_ROLES[relativeRole].role;
  if (role === undefined || !isDirectedRole(role)) return { role, fromPersonId: undefined };
  return { role, fromPersonId: role === relativeRole ? personId : otherId };
}
