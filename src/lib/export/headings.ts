import { PERSON_FIELD_NAMES, PERSON_FIELDS } from "@/lib/model/personFields";

export const PERSON_HEADINGS = [
  "ID",
  ...PERSON_FIELD_NAMES.map((fieldName) => PERSON_FIELDS[fieldName].label),
  "Groups",
  "Me",
];

export const CONNECTION_HEADINGS = [
  "From ID",
  "From",
  "To ID",
  "To",
  "Type",
  "Type colour",
  "Strength",
  "Label",
  "Role",
];

export const EXPORT_HEADINGS = [
  ...PERSON_HEADINGS,
  ...CONNECTION_HEADINGS,
  "Group name",
  "Group colour",
];
