import ICAL from "ical.js";

import { sanitizeText } from "@/lib/validation/textSchemas";

import { ImportError } from "../importError";
import { normalizeLineEndings } from "../lineEndings";
import { formatLabel } from "../relationWordings";
import { QUOTED_PRINTABLE_LINE, unfoldLines } from "./unfoldLines";

/** The name given to a line that is not a property. */
export const STRAY_LINE = "";

export interface CardProperty {
  /** In lower case. */
  name: string;
  /** The values of the TYPE parameter, as written. */
  types: string[];
  /** 1 for the most preferred value, and Infinity for one without a preference. */
  rank: number;
  /** The X-ABLabel of the property's group, in plain words, or "". */
  label: string;
  /** The LABEL parameter, which holds a formatted address. */
  labelParameter: string;
  isBase64: boolean;
  text: string;
  /** The parts of a value of STRUCTURED_PROPERTY, and otherwise only `text`. */
  components: string[];
}

export class UnsupportedCharsetError extends Error {}

// ical.js returns jCard (RFC 7095).
type JCardValue = string | (string | string[])[];
type JCardParameters = Partial<Record<"type" | "label" | "pref" | "encoding", JCardValue>>;
type JCardProperty = [name: string, JCardParameters, valueType: string, ...values: JCardValue[]];

/** These two limit one card. They admit a group card that lists 10,000 members. */
const MAX_LINE_COUNT = 12_000;
const MAX_PARSED_LENGTH = 1_000_000;
const MAX_HEAD_LENGTH = 2000;
/** Exceeds the longest notes in any encoding, so a value that is cut here is still reported. */
const MAX_VALUE_LENGTH = 200_000;

// The group, name and parameters, as in `item1.TEL;TYPE=CELL:`. A quoted parameter can hold a colon.
const LINE_HEAD = /^(?:([\w-]+)\.)?([a-z][\w-]*)((?:;[^:"]*(?:"[^"]*"[^:"]*)*)?):/i;
const STRUCTURED_PROPERTY = /^(n|adr|org|x-android-custom)$/;
const CHARSET_PARAMETER = /CHARSET=([\w-]+)/i;
/** Hermes decodes none of the East Asian charsets, which Node does. */
const MULTIBYTE_CHARSET = /jis|^(x-)?(gb|euc|big5|ks_?c|ms932|cp9|windows-(31j|9)|iso-2022)/i;
// vCard 2.1 writes `TEL;CELL` for `TEL;TYPE=CELL`. A quoted value matches so that it is skipped.
const UNNAMED_PARAMETER_START = /"[^"]*"|;(?=[^;="]*(?:;|$))/g;
// Consecutive bytes are decoded together, because one character can span several.
const ENCODED_BYTE_SEQUENCE = /(?:=[0-9A-F]{2})+/gi;

function createDecoder(charset = "utf-8"): TextDecoder {
  const message = `charset ${charset} is not supported`;
  if (MULTIBYTE_CHARSET.test(charset)) throw new UnsupportedCharsetError(message);
  try {
    return new TextDecoder(charset);
  } catch {
    throw new UnsupportedCharsetError(message);
  }
}

/** A byte that is invalid in `charset` becomes U+FFFD. */
function decodeQuotedPrintable(value: string, charset: string | undefined): string {
  const decoder = createDecoder(charset);
  const text = value.replace(ENCODED_BYTE_SEQUENCE, (sequence) => {
    const hexBytes = sequence.slice(1).split("=");
    return decoder.decode(Uint8Array.from(hexBytes, (hexByte) => parseInt(hexByte, 16)));
  });
  return normalizeLineEndings(text).replaceAll("\n", "\\n");
}

/** Removes the escapes that ical.js keeps: `\:`, `\"`, and `\;` outside a structured value. */
function removeUnknownEscapes(value: string, isStructured: boolean): string {
  const unescapedCharacters = isStructured ? ':"' : ':";';
  return value.replace(/\\./g, (escape) =>
    unescapedCharacters.includes(escape[1]) ? escape[1] : escape,
  );
}

/**
 * ical.js formats a value by the property's name, so that "12 April" becomes an invalid date. Each
 * value is therefore read under the name of a property with the required syntax.
 */
function getSyntaxName(name: string): string {
  if (STRUCTURED_PROPERTY.test(name)) return "org";
  return name === "categories" ? name : "note";
}

function parseValue(name: string, parameters: string, value: string): JCardProperty {
  const namedParameters = parameters
    .replace(UNNAMED_PARAMETER_START, (match) => (match === ";" ? ";TYPE=" : match))
    .replace(/;VALUE=[^;]*/i, "");
  const text = removeUnknownEscapes(value, STRUCTURED_PROPERTY.test(name));
  const line = `${getSyntaxName(name)}${namedParameters}:${text}`;
  return ICAL.parse.property(line, ICAL.design.vcard) as JCardProperty;
}

function createProperty(name: string, text: string): CardProperty {
  const defaults = { types: [], rank: Infinity, label: "", labelParameter: "", isBase64: false };
  return { ...defaults, name, text, components: [text] };
}

function convertProperty(name: string, [, parameters, , ...values]: JCardProperty): CardProperty {
  const types = String(parameters.type ?? "").split(",");
  const components = values.flat().map((component) => sanitizeText(String(component)));
  const isPreferred = types.some((type) => type.toLowerCase() === "pref");
  return {
    ...createProperty(name, components.filter(Boolean).join(" ")),
    types,
    rank: Number(parameters.pref) || (isPreferred ? 1 : Infinity),
    labelParameter: sanitizeText(String(parameters.label ?? "").replaceAll("\\n", "\n")),
    isBase64: [parameters.encoding, ...types].some((word) => /^(b|base64)$/i.test(String(word))),
    components,
  };
}

function parseLine(line: string): { group?: string; property: CardProperty } {
  const createStrayLine = () => ({
    property: createProperty(STRAY_LINE, sanitizeText(line.slice(0, MAX_VALUE_LENGTH))),
  });
  const match = LINE_HEAD.exec(line.slice(0, MAX_HEAD_LENGTH));
  if (!match) return createStrayLine();

  const [head, group, writtenName, parameters] = match;
  const name = writtenName.toLowerCase();
  if (name === "photo") return { property: createProperty(name, line.slice(head.length).trim()) };
  const encodedValue = line.slice(head.length, head.length + MAX_VALUE_LENGTH);
  const value = QUOTED_PRINTABLE_LINE.test(head)
    ? decodeQuotedPrintable(encodedValue, CHARSET_PARAMETER.exec(head)?.[1])
    : encodedValue;
  try {
    return { group, property: convertProperty(name, parseValue(name, parameters, value)) };
  } catch {
    return createStrayLine();
  }
}

/** Throws an ImportError for a card that would take seconds to parse, which cannot be cancelled. */
function listLines(cardText: string): string[] {
  const lines: string[] = [];
  let parsedLength = 0;
  for (const line of unfoldLines(cardText)) {
    lines.push(line);
    parsedLength += Math.min(line.length, MAX_VALUE_LENGTH);
    if (lines.length <= MAX_LINE_COUNT && parsedLength <= MAX_PARSED_LENGTH) continue;
    throw new ImportError(
      "One contact in this file holds far more text than a contact can, so the file is probably damaged. Export it again.",
    );
  }
  return lines;
}

/** Reads the lines of one card of vCard 2.1, 3.0 or 4.0. It leaves out properties without a value. */
export function parseProperties(cardText: string): CardProperty[] {
  const entries = listLines(cardText).map(parseLine);
  const labelsByGroup = new Map<string | undefined, string>();
  for (const { group, property } of entries) {
    if (group && property.name === "x-ablabel") {
      labelsByGroup.set(group, formatLabel(property.text));
    }
  }
  for (const { group, property } of entries) property.label = labelsByGroup.get(group) ?? "";
  return entries
    .map(({ property }) => property)
    .filter(({ text, labelParameter }) => text !== "" || labelParameter !== "");
}
