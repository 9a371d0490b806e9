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
/** In "+44 (0)20" and "+44 (020)", the 0 is not dialled after the country code. Italy's is. */
const TRUNK_ZERO = /^(\(?(?:\+|00)(?!39)\d{1,3}\)? ?\()0/;

const NUMBER = String.raw`(?:\(\+\d+\)|\+)?(?:[\d*# ./-]|\(\d+\))*?[\d*#]`;
const EXTENSION = String.raw`[ ,;(]*(?:extension|ext\.?|x)[ :=]*| #`;
const PAUSED_CODE = String.raw`[,;][\d*#,;]*[\d#]`;
/** The whole text: words, the number, an extension or a code, and words. Words have no digits. */
const PHONE_TEXT = new RegExp(
  String.raw`^(\D*?)(${NUMBER})(?:(?:${EXTENSION})(\d+)\)?|(${PAUSED_CODE}))?([ ,(]\D*)?$`,
  "i",
);
/** A slash before a short ending gives an alternative, as in "555 0142/43". */
const ALTERNATIVE_ENDING = /\/(\D*\d){0,4}$/;
/** Capitals after the digits can be the keys of a number, as in "1 800 555 HELP". */
const KEYPAD_LETTERS = /^ [A-Z]{2}/;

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

/**
 * Returns links only when every digit of the free text `phone` belongs to one number or to its
 * extension. Only dial characters reach a link.
 */
export function createPhoneLinks(phone: string): PhoneLinks | undefined {
  const match = PHONE_TEXT.exec(normalizePhoneText(phone));
  if (!match) return undefined;
  const [, textBefore, writtenNumber, extension, pausedCode = "", textAfter = ""] = match;
  if (ALTERNATIVE_ENDING.test(writtenNumber) || KEYPAD_LETTERS.test(textAfter)) return undefined;

  const number = writtenNumber
    .trim()
    .replace(TRUNK_ZERO, "$1")
    .replace(/[^\d+*#]/g, "");
  if (!hasPlausibleLength(number, textBefore + textAfter !== "")) return undefined;
  // A comma makes the dialler pause before it sends the rest.
  const dialSequence = number + (extension ? `,${extension}` : pausedCode);
  return {
    callUrl: `tel:${dialSequence.replaceAll("#", "%23")}`,
    messageUrl: `sms:${number.replaceAll("#", "%23")}`,
  };
}
