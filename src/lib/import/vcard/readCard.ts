import ICAL from "ical.js";

import { sanitizeText } from "@/lib/validation/textSchemas";
import { groupBy } from "@/utils/collections";
import { joinNonEmpty } from "@/utils/joinNonEmpty";

import type { ContactCard, LabelledValue } from "../contactCard";
import { BIRTHDAY_TEXT_PROPERTY, rewriteCard } from "./rewriteCard";

// ical.js returns jCard (RFC 7095). It splits a value at each unescaped semicolon and comma.
type Value = string | (string | string[])[];
type Property = [
  name: string,
  parameters: { type?: Value; label?: string },
  valueType: string,
  ...values: Value[],
];
type JCard = [name: string, properties: Property[]];

const PHONE_LABELS = [
  { type: "fax", label: "Fax" },
  { type: "cell", label: "Mobile" },
  { type: "work", label: "Work phone" },
  { type: "home", label: "Home phone" },
];
const OTHER_PROPERTIES = [{ name: "url", label: "Website" }];
/** 19850412, or --0412 without a year. */
const COMPACT_DATE = /^(?:(\d{4})|(-)-)(\d\d)(\d\d)$/;
/** The year that Apple writes in a birthday without one. */
const PLACEHOLDER_YEAR = /^1604-/;

function getText([, , , ...values]: Property): string {
  return sanitizeText(values.join(","));
}

function getComponents(property: Property | undefined): string[] {
  const [, , , ...values] = property ?? [];
  return values.flat().map((component) => sanitizeText(String(component)));
}

function formatName(property: Property | undefined): string {
  const [familyName, givenName, middleName, prefix, suffix] = getComponents(property);
  return joinNonEmpty([prefix, givenName, middleName, familyName, suffix], " ");
}

function formatBirthday(text: string): string {
  return text.replace(COMPACT_DATE, "$1$2-$3-$4").replace(PLACEHOLDER_YEAR, "--");
}

function formatAddress(property: Property): string {
  const [, { label = "" }] = property;
  return joinNonEmpty(getComponents(property), "\n") || sanitizeText(label.replaceAll("\\n", "\n"));
}

function readPhone(property: Property): LabelledValue {
  const [, parameters] = property;
  const types = String(parameters.type).toLowerCase();
  return {
    label: PHONE_LABELS.find(({ type }) => types.includes(type))?.label ?? "Phone",
    value: getText(property).replace(/^tel:/i, "").replace(";ext=", " ext. "),
  };
}

/** `photo` is base64, a data URI, a URL or "". Throws when `cardText` is malformed. */
export function readCard(cardText: string): ContactCard & { photo: string; isGroup: boolean } {
  const [, properties] = ICAL.parse(rewriteCard(cardText)) as JCard;
  const propertiesByName = groupBy(properties, ([name]) => name);
  const getProperties = (name: string) => propertiesByName.get(name) ?? [];
  const getTexts = (name: string) => getProperties(name).map(getText).filter(Boolean);

  const [mainOrganization = [], ...otherOrganizations] = getProperties("org").map(getComponents);
  const [company = "", ...departments] = mainOrganization;
  const addresses = getProperties("adr").map(formatAddress).filter(Boolean);
  const kind = getTexts("kind").at(0) ?? getTexts("x-addressbookserver-kind").at(0);
  return {
    name: getTexts("fn").at(0) ?? formatName(getProperties("n").at(0)),
    nickname: getTexts("nickname").join(", "),
    jobTitle: getTexts("title").join(", "),
    company,
    groupNames: [],
    relations: [],
    notes: getTexts("note").join("\n"),
    phones: getProperties("tel")
      .map(readPhone)
      .filter(({ value }) => value !== ""),
    emails: getTexts("email"),
    addresses: addresses.length > 0 ? addresses : getTexts("label"),
    otherValues: [
      { label: "Department", value: joinNonEmpty(departments, ", ") },
      { label: "Other workplace", value: joinNonEmpty(otherOrganizations.flat(), ", ") },
      ...OTHER_PROPERTIES.map(({ name, label }) => ({ label, value: getTexts(name).join(", ") })),
      { label: "Birthday", value: getTexts(BIRTHDAY_TEXT_PROPERTY).map(formatBirthday).join(", ") },
    ],
    photo: getTexts("photo").at(0) ?? "",
    isGroup: kind?.toLowerCase() === "group",
  };
}
