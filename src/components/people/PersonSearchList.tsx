import type { ReactElement, ReactNode } from "react";
import { FlatList, View } from "react-native";

import { KeyboardSpacer } from "@/components/layout/KeyboardSpacer";
import { NoResultsMessage } from "@/components/search/NoResultsMessage";
import { SearchField, type SearchInputProps } from "@/components/ui/SearchField";
import type { PersonSearch } from "@/hooks/usePersonSearch";
import type { PersonDetails } from "@/types/entities";

export interface PersonListItem<Item> {
  person: Item;
  index: number;
  /** The text outside the name that the query matched, for the row's subtitle. */
  matchedText?: string;
}

interface PersonSearchListProps<Item> {
  search: PersonSearch<Item>;
  placeholder?: string;
  inputProps?: SearchInputProps;
  /** The list returns to its first row when this changes. */
  scrollResetKey?: string | number;
  /** Shown when there are no people and no query. */
  emptyState: ReactNode;
  /** False where `children` already respond to a query without results. */
  shouldReportNoMatch?: boolean;
  renderRow: (item: PersonListItem<Item>) => ReactElement;
  /** Fixed content between the search field and the rows. */
  children?: ReactNode;
}

/** The virtualised, searchable list behind every screen that shows or picks people. */
export function PersonSearchList<Item extends PersonDetails & { id: string }>({
  search: { query, setQuery, appliedQuery, results, describeMatch },
  placeholder = "Name, workplace or notes",
  inputProps,
  scrollResetKey = "",
  emptyState,
  shouldReportNoMatch = true,
  renderRow,
  children,
}: PersonSearchListProps<Item>) {
  const hasNoPeople = results.length === 0 && appliedQuery === "";
  if (hasNoPeople && !children) return emptyState;

  return (
    <>
      <View className="px-4 pb-2 pt-3">
        <SearchField placeholder={placeholder} query={query} onChange={setQuery} {...inputProps} />
      </View>
      {children}
      {results.length > 0 && (
        <FlatList
          // A new query starts at the best match, not at the previous scroll offset.
          key={`${scrollResetKey}|${appliedQuery}`}
          data={results}
          keyExtractor={(person) => person.id}
          renderItem={({ item: person, index }) =>
            renderRow({ person, index, matchedText: describeMatch(person) })
          }
          windowSize={7}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
        />
      )}
      {hasNoPeople && emptyState}
      {shouldReportNoMatch && results.length === 0 && appliedQuery !== "" && (
        <NoResultsMessage query={appliedQuery} />
      )}
      <KeyboardSpacer />
    </>
  );
}
