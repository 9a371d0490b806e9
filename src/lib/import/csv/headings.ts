const ADDRESS_PARTS = [
  "address",
  "address line",
  "street address",
  "street",
  "extended address",
  "po box",
  "town",
  "city",
  "county",
  "state",
  "region",
  "postcode",
  "postal code",
  "zip",
  "zip code",
  "country",
  "country region",
];

function listAddressHeadings(prefix: string): string[] {
  return ADDRESS_PARTS.map((part) => `${prefix} ${part}`);
}

/**
 * The headings of Google, Outlook and LinkedIn exports, of typed sheets and of connection lists.
 * The columns of a role are read in the order of its headings here, so a mobile number comes first.
 */
export const HEADINGS_BY_ROLE = {
  name: [
    "full name",
    "name",
    "names",
    "display name",
    "contact name",
    "employee name",
    "staff name",
    "member name",
  ],
  // The name only in a table without another: beside one, Contact is a phone and Guest a companion.
  fallbackName: ["person", "your name", "guest name", "guest", "attendee", "who", "contact"],
  firstName: [
    "first name",
    "first names",
    "given name",
    "given names",
    "forename",
    "forenames",
    "first",
  ],
  middleName: ["middle name", "middle names", "additional name"],
  lastName: ["last name", "family name", "surname", "last", "second name"],
  nickname: ["nickname"],
  company: [
    "workplace",
    "company",
    "company name",
    "employer",
    "organisation",
    "organisation name",
    "organization",
    "organization name",
  ],
  team: ["team", "department", "dept"],
  phone: [
    "mobile",
    "mobile phone",
    "mobile number",
    "mobile no",
    "cell",
    "cell phone",
    "phone",
    "phone number",
    "phone no",
    "phone value",
    "telephone",
    "telephone number",
    "tel",
    "contact number",
    "primary phone",
    "home phone",
    "work phone",
    "business phone",
    "other phone",
  ],
  email: ["email", "email address", "email value"],
  formattedAddress: ["address formatted"],
  address: [...ADDRESS_PARTS, ...listAddressHeadings("address")],
  homeAddress: listAddressHeadings("home"),
  workAddress: ["work", "business", "office"].flatMap(listAddressHeadings),
  notes: ["notes", "note", "comments", "comment"],
  jobTitle: ["job title", "position", "organization title"],
  website: ["website", "website value", "web page", "url"],
  // Describes another column, and says nothing about the person.
  metadata: [
    "phone label",
    "phone type",
    "email label",
    "email type",
    "email display name",
    "address label",
    "address type",
    "website label",
    "website type",
  ],
  id: ["id"],
  from: ["from", "from name", "source", "person 1", "person a", "name 1"],
  fromId: ["from id", "source id"],
  to: ["to", "to name", "target", "person 2", "person b", "name 2"],
  connectedTo: ["connected to", "connected with", "linked to", "knows"],
  toId: ["to id", "target id"],
  type: ["relationship", "relationship type", "type"],
  typeColor: ["type colour", "type color"],
  strength: ["strength"],
  label: ["label"],
  other: [],
} satisfies Record<string, string[]>;

export type ColumnRole = keyof typeof HEADINGS_BY_ROLE;

/** Headings of names that are also usual values, such as the type "Person" or the class "First". */
export const AMBIGUOUS_HEADING = /^(person|guest|attendee|who|contact|first|last|label)(?!.*name)/i;

/** The values that Outlook writes in a column that the user never filled in. */
export const OUTLOOK_DEFAULT_VALUES = new Map([
  ["anniversary", "0/0/00"],
  ["birthday", "0/0/00"],
  ["gender", "unspecified"],
  ["priority", "normal"],
  ["private", "false"],
  ["sensitivity", "normal"],
]);
