import { useCallback, useDeferredValue, useMemo, useState } from "react";

import { getMatchedText } from "@/lib/search/getMatchedText";
import { prepareSearchIndex } from "@/lib/search/searchIndex";
import { searchPeople, type SearchablePerson } from "@/lib/search/searchPeople";
import type { Group } from "@/types/entities";

import { useBackgroundTask } from "./useBackgroundTask";

export interface PersonSearch<Item> {
  query: string;
  setQuery: (query: string) => void;
  /** The trimmed query that produced `results`. It lags behind `query` while the user types. */
  appliedQuery: string;
  results: Item[];
  /** Returns the text outside the name that the query matched. */
  describeMatch: (person: Item) => string | undefined;
}

/** With `groups`, the name of a group also finds its members. */
export function usePersonSearch<Item extends SearchablePerson>(
  people: Item[],
  groups?: Group[],
): PersonSearch<Item> {
  const [query, setQuery] = useState("");
  const appliedQuery = useDeferredValue(query.trim());
  const results = useMemo(
    () => searchPeople(people, appliedQuery, groups),
    [people, appliedQuery, groups],
  );
  useBackgroundTask(useCallback((signal) => prepareSearchIndex(people, { signal }), [people]));
  const describeMatch = (person: Item) => getMatchedText(person, appliedQuery, groups);
  return { query, setQuery, appliedQuery, results, describeMatch };
}
