import { mapPersonFields, PERSON_FIELDS } from "@/lib/model/personFields";

/** What a column can become, with the text that the Columns screen shows. */
export const TARGET_LABELS = {
  ...mapPersonFields((fieldName) => PERSON_FIELDS[fieldName].label),
  firstName: "First name",
  middleName: "Middle name",
  lastName: "Last name",
  nickname: "Nickname",
  city: "Town or city",
  region: "County or state",
  postcode: "Postcode",
  country: "Country",
  group: "Group",
  groupColor: "Group colour",
  me: "This is me",
  id: "ID",
  manager: "Manager",
  parent: "Parent",
  partner: "Partner",
  knows: "Knows",
  relation: "Other relation",
  from: "From",
  to: "To",
  fromId: "From ID",
  toId: "To ID",
  type: "Type",
  typeColor: "Type colour",
  strength: "Strength",
  label: "Label",
  role: "Role",
  nextHeading: "Labels next column",
  leaveOut: "Leave out",
};

export type ColumnTarget = keyof typeof TARGET_LABELS;

export const NAME_TARGETS = ["name", "firstName", "middleName", "lastName"] as const;
export const ADDRESS_TARGETS = ["address", "city", "region", "postcode", "country"] as const;
/** The cells of these columns give the names or the ids of other people. */
export const RELATION_TARGETS = ["manager", "parent", "partner", "knows"] as const;
export const ENDPOINT_TARGETS = ["from", "to", "fromId", "toId"] as const;
export const CONNECTION_DETAIL_TARGETS = [
  "type",
  "typeColor",
  "strength",
  "label",
  "role",
] as const;

const DETAIL_TARGETS = ["jobTitle", "workplace", "phone", "email", ...ADDRESS_TARGETS] as const;

export function hasAnyTarget(
  targets: readonly ColumnTarget[],
  searchedTargets: readonly ColumnTarget[],
): boolean {
  return searchedTargets.some((target) => targets.includes(target));
}

export function hasPeople(targets: ColumnTarget[]): boolean {
  return hasAnyTarget(targets, NAME_TARGETS);
}

export function hasEndpoints(targets: ColumnTarget[]): boolean {
  return hasAnyTarget(targets, ["from", "fromId"]) && hasAnyTarget(targets, ["to", "toId"]);
}

/**
 * True for a table such as "Employee, Manager", which only says who is related to whom. Each name
 * in it is one person, also a name that has no row or several rows.
 */
export function isRelationList(targets: ColumnTarget[]): boolean {
  const hasDetails = hasAnyTarget(targets, DETAIL_TARGETS);
  return hasAnyTarget(targets, RELATION_TARGETS) && !hasDetails;
}
