import { extractDigits } from "@/utils/normalizeText";

/** A shorter number is equal only to itself: its digits could end many other numbers. */
const MIN_NATIONAL_DIGIT_COUNT = 7;

/** Returns the digits without the zeros of a trunk or international prefix, as in "+44 (0)20". */
export function getSignificantDigits(phone: string): string {
  return extractDigits(phone.replace("(0", "(")).replace(/^0+/, "");
}

/** True for one number with and without its country code: "07700 900461" and "+44 7700 900461". */
export function arePhonesEqual(firstPhone: string, secondPhone: string): boolean {
  const [shorter, longer] = [firstPhone, secondPhone]
    .map(getSignificantDigits)
    .sort((first, second) => first.length - second.length);
  if (shorter === "") return firstPhone === secondPhone;
  return shorter.length < MIN_NATIONAL_DIGIT_COUNT ? shorter === longer : longer.endsWith(shorter);
}
