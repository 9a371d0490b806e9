import { groupBy } from "./collections";
import { truncateGraphemes } from "./graphemes";
import { normalizeText } from "./normalizeText";

/**
 * Returns `items` from A to Z, ignoring case and accents. It compares precomputed keys, because on
 * Android each Intl.Collator comparison is a call into Java.
 */
export function sortByName<Item extends { name: string }>(items: Item[]): Item[] {
  const itemsByKey = groupBy(items, (item) => normalizeText(item.name));
  return [...itemsByKey.keys()].sort().flatMap((key) => itemsByKey.get(key) ?? []);
}

function splitWords(name: string): string[] {
  return name.trim().split(/\s+/);
}

/** Returns the first grapheme of the name, and that of its last word that starts with a letter. */
export function getInitials(name: string): string {
  const [firstWord, ...otherWords] = splitWords(name);
  const lastWord = otherWords.findLast((word) => /^\p{L}/u.test(word)) ?? "";
  return (truncateGraphemes(firstWord, 1) + truncateGraphemes(lastWord, 1)).toUpperCase();
}
