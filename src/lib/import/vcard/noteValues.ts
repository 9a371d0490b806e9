import type { LabelledValue } from "../contactCard";
import { formatLabel } from "../relationWordings";
import type { CardProperty } from "./parseProperties";

/** The properties that a program writes for itself. */
const TECHNICAL_PROPERTY = new RegExp(
  `^(${`begin end version prodid rev name profile source class mailer key logo agent label geo tz xml
    clientpidmap fburl caluri caladruri created sort-string x-ab(label|adr|uid|showas|org|person)
    x-(ms-(ol|cardpicture)|mozilla|evolution|apple|image|shared-photo|addressing|irmc|kaddressbook).*
    x-(class|radicale-name|file-as|primary-phone|dl-uid|altbday) vnd-.*`
    .split(/\s+/)
    .join("|")})$`,
);

const LABELS_BY_NAME = new Map([
  ["url", "Website"],
  ["bday", "Birthday"],
  ["lang", "Language"],
  ["impp", "Chat"],
  ["x-ms-imaddress", "Chat"],
  ["x-abdate", "Date"],
  ["x-maidenname", "Maiden name"],
  ["x-socialprofile", "Profile"],
]);

/** The labels of ContactsContract.CommonDataKinds.Event by their number. 0 is a custom one. */
const ANDROID_EVENT_LABELS = ["", "Anniversary", "Date", "Birthday"];

const DATE_PROPERTY = /bday|date|anniversary/;
/** 19850412, or --0412 without a year. A time can follow. */
const COMPACT_DATE = /^(?:(\d{4})|(-)-)(\d\d)(\d\d)(T.*)?$/;
/** The year that Apple writes in a date without one. */
const PLACEHOLDER_YEAR = /^1604-/;

function formatCardDate(text: string): string {
  return text.replace(COMPACT_DATE, "$1$2-$3-$4").replace(PLACEHOLDER_YEAR, "--");
}

function readAndroidValue([
  mimeType,
  value = "",
  typeNumber,
  customLabel,
]: string[]): LabelledValue {
  if (!mimeType.endsWith("/contact_event")) {
    return { label: formatLabel(mimeType.slice(mimeType.indexOf("/") + 1)), value };
  }
  return { label: ANDROID_EVENT_LABELS[Number(typeNumber)] || customLabel || "Date", value };
}

/** Returns a property that has no field as a line of the notes, or nothing if it is technical. */
export function readNoteValue(property: CardProperty): LabelledValue[] {
  const { name, label, text, components, isBase64 } = property;
  if (isBase64 || text.startsWith("data:") || TECHNICAL_PROPERTY.test(name)) return [];
  if (name === "x-android-custom") return [readAndroidValue(components)];
  const words = name.replace(/^x-(ms-)?/, "").replaceAll("-", " ");
  return [
    {
      label: label || (LABELS_BY_NAME.get(name) ?? formatLabel(words)),
      value: DATE_PROPERTY.test(name) ? formatCardDate(text) : text,
    },
  ];
}
