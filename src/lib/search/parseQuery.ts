import type { Group } from "@/types/entities";

import { listNumberKeys, removeRedundantKeys } from "./numberSearch";
import { normalizeSearchText } from "./searchIndex";

const NUMERIC_WORD = /^[\d+()./\p{Pd}]+$/u;

/** One word of a query. */
export interface SearchTerm {
  text: string;
  /** Empty unless the word could be part of a phone number. */
  numberKeys: string[];
  /** The names of the groups that the word matches, by group id. */
  groupNamesById: Map<string, string>;
}

export function parseQuery(query: string, groups: Group[]): SearchTerm[] {
  // A number that was copied from Contacts has direction marks around it.
  const words = normalizeSearchText(query.replace(/[\u200e\u200f\u202a-\u202e]/g, ""))
    .split(/[\s,]+/)
    .filter((word) => word !== "");
  // The numeric words also match as one number, in which "+44" need not be found by itself.
  const wholeNumberKeys = listNumberKeys(words.filter((word) => NUMERIC_WORD.test(word)).join(" "));
  return words.map((text) => ({
    text,
    numberKeys: NUMERIC_WORD.test(text)
      ? removeRedundantKeys([...listNumberKeys(text), ...wholeNumberKeys])
      : [],
    groupNamesById: new Map(
      groups
        .filter(({ name }) => normalizeSearchText(name).includes(text))
        .map(({ id, name }) => [id, name]),
    ),
  }));
}
