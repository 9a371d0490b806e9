export interface PhoneLinks {
  callUrl: string;
  messageUrl: string;
}

const ARABIC_DIGIT = /[\u0660-\u0669\u06f0-\u06f9]/g;
/** Spaces, dots, dashes, and the direction marks around a number that was copied from Contacts. */
const SEPARATOR = /[\s.\p{Pd}\p{Cf}]/gu;
/** Matches "1-800-FLOWERS", whose digits alone are a wrong number. */
const VANITY_NUMBER = /\d-[A-Z]{2}/;
/** After a comma or a semicolon, 7 or more digits are a second number and not an extension. */
const NUMBER_WITH_EXTENSION =
  /(\+?[\d*#]{3,})(?:(?:[,;(]*(?:extension|ext|x)[:=]?|[,;]+(?!\d{7}))(\d+#?))?/i;

function removeFormatting(phone: string): string {
  return (
    phone
      .normalize("NFKC")
      // Both Arabic digit ranges start at a multiple of 16.
      .replace(ARABIC_DIGIT, (digit) => String(digit.charCodeAt(0) % 16))
      // In "555 0142 #12", the # marks an extension and is not a key.
      .replace(/(\d)\s+#(\d+)$/, "$1x$2")
      .replace(SEPARATOR, "")
      // In "+44 (0)20", the 0 is dialled only without the country code.
      .replace(/(\+\d+\)?)\(0\)/, "$1")
      .replace(/\((\+?\d+)\)/g, "$1")
      // In "030/123456" the slash follows an area code. A later one starts a second number.
      .replace(/^(\D*\d{1,6})\//, "$1")
  );
}

/**
 * Returns the links to the first number in the free text `phone`, or undefined when it has none.
 * Only dial characters reach a link.
 */
export function createPhoneLinks(phone: string): PhoneLinks | undefined {
  const match = NUMBER_WITH_EXTENSION.exec(removeFormatting(phone));
  if (!match || VANITY_NUMBER.test(phone)) return undefined;

  const [, number, extension] = match;
  // A comma makes the dialler pause before it sends the extension.
  const dialSequence = extension ? `${number},${extension}` : number;
  return {
    callUrl: `tel:${dialSequence.replaceAll("#", "%23")}`,
    messageUrl: `sms:${number.replaceAll("#", "%23")}`,
  };
}
