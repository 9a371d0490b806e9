import { useDeferredValue, useMemo, useState } from "react";

import { searchPeople } from "@/lib/search/searchPeople";
import type { PersonDetails } from "@/types/entities";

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
  return { query, setQuery, appliedQuery, results };
}
