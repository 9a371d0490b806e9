import { parseGroupNames } from "@/lib/export/groupNames";
import { sanitizeText } from "@/lib/validation/textSchemas";
import { groupBy } from "@/utils/collections";

import { isSystemGroupName, type CardPhone, type ContactCard } from "../contactCard";
import { joinNameParts } from "../joinNameParts";
import { checkCount } from "../limits";
import type { ExportFormat } from "./exportFormats";
import { OTHER_ADDRESS_WORD } from "./headings";
import { takeCells, takeRemainingCells, takeValue, takeValues, type Cell, type Row } from "./row";
import { ADDRESS_TARGETS } from "./targets";

const NAME_PART_TARGETS = ["firstName", "middleName", "lastName"] as const;
/** The "Address 2" of "Address 2 - City". On its own, "Address 2" is the second line of an address. */
const NUMBERED_ADDRESS_PREFIX = /^address\d+(?=[a-z])/;
/** Google puts it before its own groups, and before the label of a preferred value. */
const GOOGLE_STAR = /^\* /;
const STANDARD_PHONE_LABEL = /^(mobile|cell|home|work|main|other)$/i;

/** Matches whole words only, so "Lisa" does not contain "Li", but "Li, Lisa" does. */
function containsWords(name: string, words: string): boolean {
  return ` ${name.replace(",", "")} `.includes(` ${words} `);
}

function takeFullName(row: Row): string {
  const firstName = row.get("firstName")?.[0].value;
  const nameValue = takeValue(row, "name");
  const name = nameValue === firstName ? "" : nameValue;
  if (name && firstName && row.has("lastName")) {
    // Name is the whole name. A part that it lacks stays in `row`, and so goes into the notes.
    for (const target of NAME_PART_TARGETS) {
      const otherCells = takeCells(row, target).filter(({ value }) => !name.includes(value));
      row.set(target, otherCells);
    }
    return name;
  }

  if (!NAME_PART_TARGETS.some((target) => row.has(target))) return name;

  // Beside one part, Name holds either the other part or the whole name.
  const [givenName, middleName, familyName] = NAME_PART_TARGETS.map((target) => {
    const part = takeValue(row, target);
    return containsWords(name, part) ? "" : part;
  });
  return joinNameParts({
    givenName: givenName || name,
    middleName,
    familyName: familyName || (givenName && name),
  });
}

/** Returns a key that is equal for the parts of one address, and "" for the home address. */
function getAddressColumnKey({ headingKey }: Cell): string {
  const match = NUMBERED_ADDRESS_PREFIX.exec(headingKey) ?? OTHER_ADDRESS_WORD.exec(headingKey);
  return match?.[0] ?? "";
}

function joinAddressParts(parts: Cell[]): string[] {
  // Google repeats a formatted address in one column for each part.
  const formattedParts = parts.filter(({ headingKey }) => headingKey.endsWith("formatted"));
  if (formattedParts.length > 0) return formattedParts.map(({ value }) => value);
  return [parts.map(({ value }) => value).join("\n")];
}

/** Returns the home address first. */
function takeAddresses(row: Row): string[] {
  const parts = ADDRESS_TARGETS.flatMap((target) => takeCells(row, target));
  const partsByKey = groupBy(parts, getAddressColumnKey);
  return [...partsByKey.keys()]
    .sort()
    .flatMap((key) => joinAddressParts(partsByKey.get(key) ?? []));
}

function convertCellToPhone({ label, value, ownLabel }: Cell): CardPhone {
  const isPreferred = GOOGLE_STAR.test(ownLabel);
  return {
    label,
    value,
    isPreferred,
    hasCustomLabel: ownLabel !== "" && !STANDARD_PHONE_LABEL.test(label),
  };
}

function splitGroupNames(cell: string, format: ExportFormat | undefined): string[] {
  if (format === "kithmap") return parseGroupNames(cell).map(sanitizeText).filter(Boolean);
  const names = cell.split(format === "google" || cell.includes(":::") ? ":::" : /[,;|\n]/);
  checkCount("groups", names.length);
  return names
    .map(sanitizeText)
    .filter((name) => name !== "" && !isSystemGroupName(name))
    .map((name) => name.replace(GOOGLE_STAR, ""));
}

/** Uses every cell of `row`. A cell without a field of its own is kept under its heading. */
export function takeContactCard(row: Row, format: ExportFormat | undefined): ContactCard {
  return {
    name: takeFullName(row),
    nickname: takeValue(row, "nickname"),
    jobTitle: takeValue(row, "jobTitle"),
    company: takeValue(row, "workplace"),
    notes: "",
    phones: takeCells(row, "phone").map(convertCellToPhone),
    emails: takeValues(row, "email"),
    addresses: takeAddresses(row),
    groupNames: takeValues(row, "group").flatMap((cell) => splitGroupNames(cell, format)),
    relations: takeCells(row, "relation").map(({ label, value }) => ({
      wording: label,
      name: value,
    })),
    otherValues: [...takeCells(row, "notes"), ...takeRemainingCells(row)],
  };
}
