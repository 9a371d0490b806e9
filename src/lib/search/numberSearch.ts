// Finds a phone number however it is spaced, and with or without its country code.
import { getSignificantDigits } from "@/lib/phone/comparePhones";
import { extractDigits } from "@/utils/normalizeText";

/** Contacts formats numbers with non-breaking spaces and hyphens. */
const NUMBER = /\d[\d\p{Zs}\p{Pd}()./]*/gu;
/** Precedes each number of an index, so that a key can require the start of a number. */
const NUMBER_START = "|";
const COUNTRY_CODE_LENGTHS = [1, 2, 3];
/** Fewer digits than this, once a prefix is removed, would match unrelated numbers. */
const MIN_SHORTENED_DIGIT_COUNT = 4;

/** Returns the numbers of `text` as one string, in which the keys of listNumberKeys can be found. */
export function indexNumbers(text: string): string {
  return (text.match(NUMBER) ?? [])
    .map(
      (number) =>
        NUMBER_START + extractDigits(number) + NUMBER_START + getSignificantDigits(number),
    )
    .join("");
}

/** Returns the strings that find the typed, possibly incomplete `number` in an index. */
export function listNumberKeys(number: string): string[] {
  const digits = extractDigits(number);
  if (digits === "") return [];
  const significantDigits = getSignificantDigits(number);
  const isInternational = number.startsWith("+") || digits.startsWith("00");
  const nationalKeys = (isInternational ? COUNTRY_CODE_LENGTHS : [])
    .map((codeLength) => significantDigits.slice(codeLength))
    .filter((nationalDigits) => nationalDigits.length >= MIN_SHORTENED_DIGIT_COUNT)
    .map((nationalDigits) => NUMBER_START + nationalDigits);
  const significantKeys =
    significantDigits.length >= MIN_SHORTENED_DIGIT_COUNT ? [significantDigits] : [];
  return [digits, ...significantKeys, ...nationalKeys];
}

/** Omits each of `keys` that contains another, which matches wherever it does. */
export function removeRedundantKeys(keys: string[]): string[] {
  return [...new Set(keys)].filter(
    (key) => !keys.some((other) => other !== key && key.includes(other)),
  );
}

/** Returns the index in `text` of the first number that has one of `keys`, or -1. */
export function findNumberIndex(text: string, keys: string[]): number {
  const match = [...text.matchAll(NUMBER)].find(([number]) =>
    hasNumberKey(indexNumbers(number), keys),
  );
  return match?.index ?? -1;
}

export function hasNumberKey(numbers: string, keys: string[]): boolean {
  return keys.some((key) => numbers.includes(key));
}
