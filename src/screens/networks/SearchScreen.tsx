import { useMemo } from "react";
import { View } from "react-native";

import { KeyboardSpacer } from "@/components/layout/KeyboardSpacer";
import { Screen } from "@/components/layout/Screen";
import { NoResultsMessage } from "@/components/search/NoResultsMessage";
import { SearchResults } from "@/components/search/SearchResults";
import { Header } from "@/components/ui/Header";
import { SearchField } from "@/components/ui/SearchField";
import { StatusMessage } from "@/components/ui/StatusMessage";
import { useFocusedSelector } from "@/hooks/useFocusedSelector";
import { usePersonSearch } from "@/hooks/usePersonSearch";
import { concatContents } from "@/lib/model/networkContent";
import { selectContents } from "@/redux/selectors/networkSelectors";
import type { NetworksScreenProps } from "@/types/routes";
import { sortByName } from "@/utils/names";

export function SearchScreen({ navigation }: NetworksScreenProps<"Search">) {
  const contents = useFocusedSelector(selectContents);
  const { people, groups } = useMemo(() => {
    const records = concatContents(Object.values(contents));
    return { people: sortByName(records.people), groups: records.groups };
  }, [contents]);
  const search = usePersonSearch(people, groups);

  function renderContent() {
    if (search.appliedQuery === "") {
      return (
        <StatusMessage
          icon="person-search"
          title="Find anyone"
          message="Search every network by name, job, workplace, group, phone, email, address or notes."
        />
      );
    }
    if (search.results.length === 0) return <NoResultsMessage query={search.appliedQuery} />;
    return <SearchResults search={search} />;
  }

  return (
    <Screen header={<Header title="Search" onBack={navigation.goBack} />}>
      <View className="px-4 pb-2 pt-3">
        <SearchField
          placeholder="Search all networks"
          autoFocus
          query={search.query}
          onChange={search.setQuery}
        />
      </View>
      {renderContent()}
      <KeyboardSpacer />
    </Screen>
  );
}
