import { extractDigits } from "@/utils/normalizeText";

export interface PhoneLinks {
  callUrl: string;
  messageUrl: string;
}

/** More digits, not counting the prefix, are two numbers. */
const MAX_DIGIT_COUNTS = { national: 11, international: 14 };
/** Fewer digits beside words are something else, as in "Room 101". */
const MIN_DIGIT_COUNTS = { alone: 3, besideWords: 7 };

const ARABIC_DIGIT = /[\u0660-\u0669\u06f0-\u06f9]/g;
const INTERNATIONAL_PREFIX = /^(\+|00|011)/;
/** In "+44 (0)20" and "+44 (020)", the 0 is not dialled after the country code. */
const TRUNK_ZERO = /^(\D*(?:\+|00|011) ?(\d{1,3})\)?[ .-]?\( ?)0/;
/** Italy, Côte d'Ivoire, Benin, Gabon, Congo and San Marino have no trunk 0: theirs is dialled. */
const LEADING_ZERO_COUNTRY_CODES = ["39", "225", "229", "241", "242", "378"];

/** The first run of keys, separators and bracketed digits. It never ends in a separator. */
const FIRST_NUMBER = /(?:^#|\+ ?)?(?:[ ./-]*(?:[\d*]#?|\( ?\+?\d+ ?\)))+/;
const EXTENSION = /^(?:[ ,;(]*(?:extension|ext\.?|x)[ :=]*| #)(\d+#?)/i;
/** Excludes a second number, as in "555 0142,5550199" and "555 0142,555 0199". */
const PAUSED_CODE = /^(?:,, ?|[,;](?!\d{7}))[\d*#,;]*[\d#](?! ?\d)/;
/** The end of the number is unclear in "555 0142/43" and "555 0142 (2)". */
const AMBIGUOUS_ENDING = /\/(\D*\d){0,4}$|\)$/;
/** Letters can continue a number, as in "555 0142 2nd" and "1 800 555 HELP". */
const ADJACENT_LETTERS = /^(\p{L}|[ -][A-Z]{2})/u;

function normalizePhoneText(phone: string): string {
  return (
    phone
      .normalize("NFKC")
      // Both Arabic digit ranges start at a multiple of 16.
      .replace(ARABIC_DIGIT, (digit) => String(digit.charCodeAt(0) % 16))
      // A number that was copied from Contacts has direction marks around it.
      .replace(/\p{Cf}/gu, "")
      .replace(/\p{Pd}/gu, "-")
      .replace(/\s+/g, " ")
      .trim()
  );
}

function hasPlausibleLength(number: string, hasWords: boolean): boolean {
  const isInternational = INTERNATIONAL_PREFIX.test(number);
  const significantDigits = extractDigits(
    number.replace(INTERNATIONAL_PREFIX, "").replace(/^0/, ""),
  );
  return (
    extractDigits(number).length >= MIN_DIGIT_COUNTS[hasWords ? "besideWords" : "alone"] &&
    significantDigits.length <= MAX_DIGIT_COUNTS[isInternational ? "international" : "national"]
  );
}

function removeTrunkZero(writtenNumber: string): string {
  return writtenNumber.replace(TRUNK_ZERO, (match, textBefore: string, countryCode: string) =>
    LEADING_ZERO_COUNTRY_CODES.includes(countryCode) ? match : textBefore,
  );
}

/** Returns the keys to dial for `writtenNumber`, or undefined unless it is clearly one number. */
function parseNumber(writtenNumber: string, hasWords: boolean): string | undefined {
  if (AMBIGUOUS_ENDING.test(writtenNumber)) return undefined;
  const number = removeTrunkZero(writtenNumber).replace(/[^\d+*#]/g, "");
  return hasPlausibleLength(number, hasWords) ? number : undefined;
}

/** Returns the first number of "555 0142 / 555 0199", where each part must be a whole number. */
function parseFirstAlternative(digitRun: string): string | undefined {
  const numbers = digitRun.split("/").map((part) => parseNumber(part, true));
  return numbers.includes(undefined) ? undefined : numbers[0];
}

/** Returns the keys to send after the number. A comma makes the dialler pause. */
function parseSuffix(textAfter: string): string {
  const extension = EXTENSION.exec(textAfter)?.[1];
  return extension ? `,${extension}` : (PAUSED_CODE.exec(textAfter)?.[0].replace(" ", "") ?? "");
}

/**
 * Returns links to the first run of digits in the free text `phone`, if it is clearly one number.
 * Only dial characters reach a link.
 */
export function createPhoneLinks(phone: string): PhoneLinks | undefined {
  const text = normalizePhoneText(phone);
  const match = FIRST_NUMBER.exec(text);
  if (!match) return undefined;
  const [digitRun] = match;
  const textAfter = text.slice(match.index + digitRun.length);
  const suffix = parseSuffix(textAfter);
  if (suffix === "" && ADJACENT_LETTERS.test(textAfter)) return undefined;

  const hasWords = match.index > 0 || (textAfter !== "" && suffix === "");
  const number = parseNumber(digitRun, hasWords) ?? parseFirstAlternative(digitRun);
  if (number === undefined) return undefined;
  return {
    callUrl: `tel:${(number + suffix).replaceAll("#", "%23")}`,
    messageUrl: `sms:${number.replaceAll("#", "%23")}`,
  };
}
