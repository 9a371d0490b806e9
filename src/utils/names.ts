import { truncateGraphemes } from "./graphemes";

const collator = new Intl.Collator(undefined, { sensitivity: "base", numeric: true });

/** Orders text as the phone's language does, ignoring case and accents. */
export function compareText(first: string, second: string): number {
  return collator.compare(first, second);
}

function splitWords(name: string): string[] {
  return name.trim().split(/\s+/);
}

export function getFirstName(name: string): string {
  return splitWords(name)[0];
}

/** Returns the first grapheme of the name, and that of its last word that starts with a letter. */
export function getInitials(name: string): string {
  const [firstWord, ...otherWords] = splitWords(name);
  const lastWord = otherWords.findLast((word) => /^\p{L}/u.test(word)) ?? "";
  return (truncateGraphemes(firstWord, 1) + truncateGraphemes(lastWord, 1)).toUpperCase();
}
