import { useCallback, useDeferredValue, useMemo, useState } from "react";

import { prepareSearchIndex } from "@/lib/search/searchIndex";
import { searchPeople } from "@/lib/search/searchPeople";
import type { PersonDetails } from "@/types/entities";

import { useBackgroundTask } from "./useBackgroundTask";

export interface PersonSearch<Item> {
  query: string;
  setQuery: (query: string) => void;
  /** The trimmed query that produced `results`. It lags behind `query` while the user types. */
  appliedQuery: string;
  results: Item[];
}

export function usePersonSearch<Item extends PersonDetails>(people: Item[]): PersonSearch<Item> {
  const [query, setQuery] = useState("");
  const appliedQuery = useDeferredValue(query.trim());
  const results = useMemo(() => searchPeople(people, appliedQuery), [people, appliedQuery]);
  useBackgroundTask(useCallback((signal) => prepareSearchIndex(people, { signal }), [people]));
  return { query, setQuery, appliedQuery, results };
}
