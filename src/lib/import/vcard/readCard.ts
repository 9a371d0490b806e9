import ICAL from "ical.js";

import { sanitizeText } from "@/lib/validation/textSchemas";
import { groupBy } from "@/utils/collections";
import { joinNonEmpty } from "@/utils/joinNonEmpty";

import type { ContactCard, LabelledValue } from "../contactCard";
import { rewriteCard } from "./rewriteCard";

// ical.js returns jCard (RFC 7095). It splits a value at each unescaped semicolon and comma.
type Value = string | (string | string[])[];
type Property = [name: string, parameters: { type?: Value }, valueType: string, ...values: Value[]];
type JCard = [name: string, properties: Property[]];

const FAX_LABEL = "Fax";
const PHONE_LABELS = [
  { type: "fax", label: FAX_LABEL },
  { type: "cell", label: "Mobile" },
  { type: "work", label: "Work phone" },
  { type: "home", label: "Home phone" },
];
const OTHER_PROPERTIES = [
  { name: "title", label: "Job title" },
  { name: "url", label: "Website" },
  { name: "bday", label: "Birthday" },
];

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

function readPhone(property: Property): LabelledValue {
  const [, parameters] = property;
  const types = String(parameters.type).toLowerCase();
  return {
    label: PHONE_LABELS.find(({ type }) => types.includes(type))?.label ?? "Phone",
    value: getText(property).replace(/^tel:/i, "").replace(";ext=", " ext. "),
  };
}

/** `photo` is base64, a data URI, a URL or "". Throws when `cardText` is malformed. */
export function readCard(cardText: string): ContactCard & { photo: string } {
  const [, properties] = ICAL.parse(rewriteCard(cardText)) as JCard;
  const propertiesByName = groupBy(properties, ([name]) => name);
  const getProperties = (name: string) => propertiesByName.get(name) ?? [];
  const getTexts = (name: string) => getProperties(name).map(getText).filter(Boolean);

  const [mainOrganization = [], ...otherOrganizations] = getProperties("org").map(getComponents);
  const [company = "", ...departments] = mainOrganization;
  const phoneAndFaxNumbers = getProperties("tel")
    .map(readPhone)
    .filter(({ value }) => value !== "");
  return {
    name: getTexts("fn").at(0) ?? formatName(getProperties("n").at(0)),
    nickname: getTexts("nickname").join(", "),
    company,
    notes: getTexts("note").join("\n"),
    phones: phoneAndFaxNumbers.filter(({ label }) => label !== FAX_LABEL),
    emails: getTexts("email"),
    addresses: getProperties("adr")
      .map((address) => joinNonEmpty(getComponents(address), "\n"))
      .filter(Boolean),
    otherValues: [
      ...phoneAndFaxNumbers.filter(({ label }) => label === FAX_LABEL),
      { label: "Department", value: joinNonEmpty(departments, ", ") },
      { label: "Other workplace", value: joinNonEmpty(otherOrganizations.flat(), ", ") },
      ...OTHER_PROPERTIES.map(({ name, label }) => ({ label, value: getTexts(name).join(", ") })),
    ],
    photo: getTexts("photo").at(0) ?? "",
  };
}
