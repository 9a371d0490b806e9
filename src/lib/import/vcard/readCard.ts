import { groupBy } from "@/utils/collections";
import { joinNonEmpty } from "@/utils/joinNonEmpty";

import {
  isSystemGroupName,
  type CardPhone,
  type ContactCard,
  type LabelledValue,
} from "../contactCard";
import { joinNameParts } from "../joinNameParts";
import { readRelation } from "./cardRelations";
import { readNoteValue } from "./noteValues";
import { parseProperties, STRAY_LINE, type CardProperty } from "./parseProperties";

export interface VCard extends ContactCard {
  uid: string;
  /** Base64, a data URI, a URL or "". */
  photo: string;
  /** The UIDs of the members, if the card describes a group. */
  memberUids?: string[];
  /** The notes hold a line that is no property. */
  hasStrayText: boolean;
}

/** Returns the properties with one of `names`, and marks them as used. */
type TakeProperties = (...names: string[]) => CardProperty[];

const PHONE_LABELS = [
  { type: "fax", label: "Fax" },
  { type: "cell", label: "Mobile" },
  { type: "iphone", label: "Mobile" },
  { type: "pager", label: "Pager" },
  { type: "work", label: "Work phone" },
  { type: "home", label: "Home phone" },
];
const STANDARD_LABEL = /^(|home|work|other|main|mobile|iphone|icloud)$/i;
const ADDRESS_PART_COUNT = 7;

function listTexts(properties: CardProperty[]): string[] {
  return properties.map(({ text }) => text);
}

function collapseLineBreaks(text = ""): string {
  return text
    .split("\n")
    .map((line) => line.trim())
    .filter(Boolean)
    .join(" ");
}

function readName(takeProperties: TakeProperties): { name: string; values: LabelledValue[] } {
  const parts = takeProperties("n").at(0)?.components.map(collapseLineBreaks) ?? [];
  const [familyName = "", givenName = "", middleName, prefix, suffix] = parts;
  const joinedName = joinNameParts({ prefix, givenName, middleName, familyName, suffix });
  const displayName = collapseLineBreaks(takeProperties("fn").at(0)?.text);
  const shortName = joinNameParts({ givenName, familyName });
  // Some programs write every display name with the given name first.
  const isGivenNameFirst = displayName === joinNonEmpty([givenName, familyName], " ");
  const name = (isGivenNameFirst ? shortName : displayName) || joinedName;

  const phoneticParts = ["first", "middle", "last"].map((part) =>
    listTexts(takeProperties(`x-phonetic-${part}-name`)).join(" "),
  );
  if (!shortName.startsWith(givenName)) phoneticParts.reverse();
  const hasAllParts = name.includes(givenName) && name.includes(familyName);
  return {
    name,
    values: [
      { label: "Full name", value: hasAllParts ? "" : joinedName },
      { label: "Phonetic name", value: joinNonEmpty(phoneticParts, " ") },
    ],
  };
}

/** Google repeats the parts of an address as a formatted one, in one of the components. */
function formatAddress({ components, labelParameter }: CardProperty): string {
  const formattedAddress = components
    .slice(0, ADDRESS_PART_COUNT + 1)
    .find((text) => text.includes("\n") && components.every((part) => text.includes(part)));
  const joinedParts = joinNonEmpty(components.slice(0, ADDRESS_PART_COUNT), "\n");
  return formattedAddress ?? (joinedParts || components[ADDRESS_PART_COUNT] || labelParameter);
}

/** Android writes the user's own label as a type that starts with "X-". */
function getCustomLabel({ label, types }: CardProperty): string {
  const customLabel = label || (types.find((type) => /^x-/i.test(type))?.slice(2) ?? "");
  return STANDARD_LABEL.test(customLabel) ? "" : customLabel;
}

function readPhones(properties: CardProperty[]): CardPhone[] {
  const bestRank = properties.reduce((best, { rank }) => Math.min(best, rank), Infinity);
  return properties.map((property) => {
    const typeText = `${property.types.join()} ${property.label}`.toLowerCase();
    const typeLabel = PHONE_LABELS.find(({ type }) => typeText.includes(type))?.label;
    const customLabel = getCustomLabel(property);
    const isUnlabelledFax = typeLabel === "Fax" && !/fax/i.test(customLabel);
    return {
      label: isUnlabelledFax
        ? joinNonEmpty([typeLabel, customLabel], ", ")
        : customLabel || typeLabel || property.label || "Phone",
      value: property.text.replace(/^tel:/i, "").replace(";ext=", " ext. "),
      isPreferred: bestRank !== Infinity && property.rank === bestRank,
      hasCustomLabel: customLabel !== "",
    };
  });
}

/** A value with the user's own label goes into the notes under it, even if it also fills the field. */
function splitByLabel(properties: CardProperty[], getValue: (property: CardProperty) => string) {
  const items = properties
    .map((property) => ({ label: getCustomLabel(property), value: getValue(property) }))
    .filter(({ value }) => value !== "");
  const values = items.filter(({ label }, index) => index === 0 || label === "");
  return {
    values: [...new Set(values.map(({ value }) => value))],
    labelledValues: items.filter(({ label }) => label !== ""),
  };
}

/** A program that leaves a line break in FN unescaped splits the name, which N then has whole. */
function repairSplitName(properties: CardProperty[]): CardProperty[] {
  const index = properties.findIndex(({ name }) => name === "fn");
  const nextProperty = index === -1 ? undefined : properties.at(index + 1);
  const nameParts = properties.find(({ name }) => name === "n")?.text;
  if (nextProperty?.name !== STRAY_LINE || !nameParts?.includes(nextProperty.text)) {
    return properties;
  }
  return properties.filter(
    (property) => property !== properties[index] && property !== nextProperty,
  );
}

/** Throws an UnsupportedCharsetError if a value of `cardText` cannot be decoded. */
export function readCard(cardText: string): VCard {
  const properties = repairSplitName(parseProperties(cardText));
  const propertiesByName = groupBy(properties, ({ name }) => name);
  const takeProperties: TakeProperties = (...names) =>
    names.flatMap((name) => {
      const namedProperties = propertiesByName.get(name) ?? [];
      propertiesByName.delete(name);
      return namedProperties;
    });
  const takeTexts = (...names: string[]) => listTexts(takeProperties(...names));

  const { name, values: nameValues } = readName(takeProperties);
  const organizations = takeProperties("org");
  const [company = "", ...departments] = organizations.at(0)?.components ?? [];
  const emails = splitByLabel(
    takeProperties("email").sort((first, second) => first.rank - second.rank || 0),
    ({ text }) => text.replace(/^mailto:/i, ""),
  );
  const addresses = splitByLabel(takeProperties("adr"), formatAddress);
  const groupNames = new Set(takeProperties("categories").flatMap(({ components }) => components));
  const isGroup = takeTexts("kind", "x-addressbookserver-kind").at(0)?.toLowerCase() === "group";
  const memberUids = takeTexts("member", "x-addressbookserver-member");
  const card = {
    name,
    nickname: takeTexts("nickname").join(", "),
    jobTitle: takeTexts("title").join(", "),
    company,
    notes: takeTexts("note").join("\n"),
    phones: readPhones(takeProperties("tel", "x-ms-tel")),
    emails: emails.values,
    addresses: addresses.values.length > 0 ? addresses.values : takeTexts("label"),
    groupNames: [...groupNames].filter((text) => text !== "" && !isSystemGroupName(text)),
    uid: takeTexts("uid").at(0) ?? "",
    photo: takeTexts("photo").at(0) ?? "",
    memberUids: isGroup ? memberUids : undefined,
    hasStrayText: propertiesByName.has(STRAY_LINE),
  };

  const remainingProperties = properties.filter((property) => propertiesByName.has(property.name));
  return {
    ...card,
    relations: remainingProperties.flatMap((property) => readRelation(property) ?? []),
    otherValues: [
      ...nameValues,
      ...emails.labelledValues,
      ...addresses.labelledValues,
      { label: "Department", value: joinNonEmpty(departments, ", ") },
      { label: "Other workplace", value: listTexts(organizations.slice(1)).join(", ") },
      ...remainingProperties.filter((property) => !readRelation(property)).flatMap(readNoteValue),
    ],
  };
}
