import { checkCount } from "../limits";
import { getNameKey } from "../samePerson";

const NAME_SEPARATOR = /[;|\n]/;
const CONJUNCTION = / (?:and|&) /;

function splitText(text: string, separator: RegExp | string): string[] {
  return text
    .split(separator)
    .map((name) => name.trim())
    .filter(Boolean);
}

/**
 * Returns a function that splits a cell of several names. `knownNames` are the file's Name and From
 * values, which show whether a comma separates two people or is part of a name, as in "Reid, Tam".
 */
export function createNameSplitter(knownNames: string[]): (cell: string) => string[] {
  const commaCount = knownNames.filter((name) => name.includes(",")).length;
  const hasCommasInNames = commaCount > knownNames.length / 2;
  let furtherNameCount = 0;
  let knownKeys: Set<string> | undefined;

  function isKnown(name: string): boolean {
    knownKeys ??= new Set(knownNames.map(getNameKey));
    return knownKeys.has(getNameKey(name));
  }

  function splitAtCommas(text: string): string[] {
    if (!text.includes(",") || isKnown(text)) return [text];
    const names = splitText(text, ",");
    // A part with a digit is an id.
    if (names.every((name) => isKnown(name) || /\d/.test(name))) return names;
    if (hasCommasInNames) return [text];
    const isList =
      names.length > 2 || names.some(isKnown) || names.every((name) => name.includes(" "));
    return isList ? names : [text];
  }

  /** Keeps "Tom & Lucy Hart" whole, because "Tom" is not a full name. */
  function splitAtConjunctions(text: string): string[] {
    if (!CONJUNCTION.test(text) || isKnown(text)) return [text];
    const names = splitText(text, CONJUNCTION);
    return names.every((name) => name.includes(" ") || isKnown(name)) ? names : [text];
  }

  return (cell) => {
    const names = splitText(cell, NAME_SEPARATOR)
      .flatMap(splitAtCommas)
      .flatMap(splitAtConjunctions);
    furtherNameCount += Math.max(names.length - 1, 0);
    checkCount("connections", furtherNameCount);
    return names;
  };
}
