import { findNumberIndex } from "./numberSearch";
import { parseQuery, type SearchTerm } from "./parseQuery";
import { normalizeSearchText } from "./searchIndex";

/** Converts an index into the normalised text to an index into `characters`. */
function findSourceIndex(characters: string[], normalizedIndex: number): number {
  let sourceIndex = 0;
  let remainingLength = normalizedIndex;
  // A binary search that normalises each slice once, so that its time is linear in a long note.
  let sliceLength = characters.length;
  while (remainingLength > 0 && sourceIndex < characters.length) {
    const slice = characters.slice(sourceIndex, sourceIndex + sliceLength);
    const normalizedLength = normalizeSearchText(slice.join("")).length;
    if (normalizedLength < remainingLength || sliceLength === 1) {
      sourceIndex += slice.length;
      remainingLength -= normalizedLength;
    }
    sliceLength = Math.ceil(sliceLength / 2);
  }
  return sourceIndex;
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
