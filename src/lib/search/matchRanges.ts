import { findNumberIndex } from "./numberSearch";
import { parseQuery, type SearchTerm } from "./parseQuery";
import { normalizeSearchText } from "./searchIndex";

/** Converts an index into the normalised text to an index into `characters`, by binary search. */
function findSourceIndex(characters: string[], normalizedIndex: number): number {
  let low = 0;
  let high = characters.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    const prefixLength = normalizeSearchText(characters.slice(0, middle).join("")).length;
    if (prefixLength < normalizedIndex) low = middle + 1;
    else high = middle;
  }
  return low;
}

/**
 * Splits `text` around the first match of one of `terms`, or returns undefined without a match. A
 * number that is written differently from the query is an empty match at its start.
 */
export function splitAtFirstMatch(text: string, terms: SearchTerm[]) {
  const normalizedText = normalizeSearchText(text);
  const [range] = terms
    .map((term) => {
      const start = normalizedText.indexOf(term.text);
      if (start >= 0 || term.numberKeys.length === 0) return { start, length: term.text.length };
      return { start: findNumberIndex(normalizedText, term.numberKeys), length: 0 };
    })
    .filter(({ start }) => start >= 0)
    .sort((first, second) => first.start - second.start);
  if (!range) return undefined;

  const characters = [...text];
  const start = findSourceIndex(characters, range.start);
  const end = findSourceIndex(characters, range.start + range.length);
  return {
    before: characters.slice(0, start).join(""),
    match: characters.slice(start, end).join(""),
    after: characters.slice(end).join(""),
  };
}

/** Splits `text` around the first word of `query` that it has. */
export function splitAtQuery(text: string, query: string) {
  return splitAtFirstMatch(text, parseQuery(query, []));
}
