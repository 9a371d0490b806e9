import { joinNonEmpty } from "@/utils/joinNonEmpty";

import type { ContactCard, LabelledValue } from "../contactCard";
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

function takeAddresses(row: Row): string[] {
  const formattedAddresses = splitGoogleCells(takeCells(row, "formattedAddress")).map(
    (cell) => cell.value,
  );
  // Google repeats a formatted address in one column for each part.
  const joinedParts = [...takeValues(row, "homeAddress"), ...takeValues(row, "address")].join("\n");
  const addresses = formattedAddresses.length > 0 ? formattedAddresses : [joinedParts];
  return [...addresses, takeValues(row, "workAddress").join("\n")].filter(Boolean);
}

/** Uses every cell of `row`. A cell without a field of its own is kept under its heading. */
export function takeContactCard(row: Row): ContactCard {
  row.delete("metadata");
  const company = takeValue(row, "company");
  return {
    name: takeFullName(row),
    nickname: takeValue(row, "nickname"),
    company,
    team: company ? undefined : takeValue(row, "team"),
    notes: takeValues(row, "notes").join("\n"),
    phones: splitGoogleCells(takeCells(row, "phone")),
    emails: splitGoogleCells(takeCells(row, "email")).map((cell) => cell.value),
    addresses: takeAddresses(row),
    otherValues: [
      { label: "Job title", value: takeValue(row, "jobTitle") },
      { label: "Website", value: takeValue(row, "website") },
      ...takeRemainingCells(row).filter(({ value }) => !GOOGLE_DEFAULT_GROUP.test(value)),
    ],
  };
}
