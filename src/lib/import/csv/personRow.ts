import { groupBy } from "@/utils/collections";
import { joinNonEmpty } from "@/utils/joinNonEmpty";

import { isFaxLabel, type ContactCard, type LabelledValue } from "../contactCard";
import {
  removeRepeatedCells,
  takeCells,
  takeRemainingCells,
  takeValue,
  takeValues,
  type Row,
} from "./row";

const NAME_PART_ROLES = ["firstName", "middleName", "lastName"] as const;
const GOOGLE_VALUE_SEPARATOR = " ::: ";
/** The group that Google gives every contact. */
const GOOGLE_DEFAULT_GROUP = /^\* my ?contacts$/i;
/** The "Address 2" of "Address 2 - City". On its own, "Address 2" is the second line of an address. */
const NUMBERED_ADDRESS_PREFIX = /^Address \d+(?= [^(])/;

/** Only Google's numbered columns, such as "Phone 1 - Value", hold several values. */
function splitGoogleCells(cells: LabelledValue[]): LabelledValue[] {
  return cells.flatMap((cell) => {
    if (!/\d/.test(cell.label)) return cell;
    return cell.value
      .split(GOOGLE_VALUE_SEPARATOR)
      .map((value) => ({ ...cell, value: value.trim() }));
  });
}

/** Matches whole words only, so "Lisa" does not contain "Li", but "Li, Lisa" does. */
function containsWords(name: string, words: string): boolean {
  return ` ${name.replace(",", "")} `.includes(` ${words} `);
}

function takeFullName(row: Row): string {
  const name = takeValue(row, "name");
  if (name && row.has("firstName") && row.has("lastName")) {
    // Name is the whole name. A part that it lacks stays in `row`, and so goes into the notes.
    for (const role of NAME_PART_ROLES) removeRepeatedCells(row, role, name);
    return name;
  }

  // Beside a Surname column, Name holds either the first name or the whole name.
  const [firstName, middleName, lastName] = NAME_PART_ROLES.map((role) => {
    const part = takeValue(row, role);
    return containsWords(name, part) ? "" : part;
  });
  return joinNonEmpty([firstName, name, middleName, lastName], " ");
}

function joinAddressParts(parts: LabelledValue[]): string[] {
  const partsByPrefix = groupBy(parts, ({ label }) => NUMBERED_ADDRESS_PREFIX.exec(label)?.[0]);
  return [...partsByPrefix.values()].map((group) => group.map((part) => part.value).join("\n"));
}

function takeAddresses(row: Row): string[] {
  const formattedAddresses = splitGoogleCells(takeCells(row, "formattedAddress")).map(
    (cell) => cell.value,
  );
  const parts = [...takeCells(row, "homeAddress"), ...takeCells(row, "address")];
  // Google repeats a formatted address in one column for each part.
  const addresses = formattedAddresses.length > 0 ? formattedAddresses : joinAddressParts(parts);
  return [...addresses, takeValues(row, "workAddress").join("\n")].filter(Boolean);
}

/** Google marks a fax number in another column: "Phone 1 - Label" describes "Phone 1". */
function takePhones(row: Row, metadata: LabelledValue[]): LabelledValue[] {
  return splitGoogleCells(takeCells(row, "phone")).map((phone) => {
    const description = metadata.find(({ label }) => label.startsWith(`${phone.label} - `));
    return description && isFaxLabel(description.value) ? { ...phone, label: "Fax" } : phone;
  });
}

/** Uses every cell of `row`. A cell without a field of its own is kept under its heading. */
export function takeContactCard(row: Row): ContactCard {
  const metadata = takeCells(row, "metadata");
  const company = takeValue(row, "company");
  return {
    name: takeFullName(row),
    nickname: takeValue(row, "nickname"),
    company,
    team: company ? undefined : takeValue(row, "team"),
    notes: takeValues(row, "notes").join("\n"),
    phones: takePhones(row, metadata),
    emails: splitGoogleCells(takeCells(row, "email")).map((cell) => cell.value),
    addresses: takeAddresses(row),
    otherValues: [
      { label: "Job title", value: takeValue(row, "jobTitle") },
      { label: "Website", value: takeValue(row, "website") },
      ...takeRemainingCells(row).filter(({ value }) => !GOOGLE_DEFAULT_GROUP.test(value)),
    ],
  };
}
