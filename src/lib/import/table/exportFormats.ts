import { getHeadingKey } from "./lookUpHeading";

/** A heading that only the exports of one program have. */
const DISTINCT_HEADINGS = {
  kithmap: /^typecolour$/,
  google: /^(phone|email)1value$/,
  outlook: /^(sensitivity|emaildisplayname|email2address)$/,
  linkedIn: /^connectedon$/,
};

export type ExportFormat = keyof typeof DISTINCT_HEADINGS;

/** The values that Outlook writes in a column that the user never filled in, by heading key. */
export const OUTLOOK_DEFAULT_VALUES = new Map([
  ["anniversary", "0/0/00"],
  ["birthday", "0/0/00"],
  ["gender", "unspecified"],
  ["priority", "normal"],
  ["private", "false"],
  ["sensitivity", "normal"],
]);

/** Returns the program whose export has `headings`, or undefined for any other table. */
export function detectExportFormat(headings: string[]): ExportFormat | undefined {
  const keys = headings.map(getHeadingKey);
  const formats = Object.keys(DISTINCT_HEADINGS) as ExportFormat[];
  const format = formats.find((name) => keys.some((key) => DISTINCT_HEADINGS[name].test(key)));
  const requiredKeys = format === "kithmap" ? ["id"] : ["firstname", "givenname"];
  return requiredKeys.some((key) => keys.includes(key)) ? format : undefined;
}
