// PLACEHOLDER
import { Screen } from "@/components/layout/Screen";
import { PersonRow } from "@/components/people/PersonRow";
import { PersonSearchList } from "@/components/people/PersonSearchList";
import { Header } from "@/components/ui/Header";
import { usePersonSearch } from "@/hooks/usePersonSearch";
import { useAppSelector } from "@/hooks/useStore";
import { selectSortedNetworkPeople } from "@/redux/selectors/personSelectors";
import type { NetworksScreenProps } from "@/types/routes";

export function PeopleScreen({ navigation, route }: NetworksScreenProps<"People">) {
  const people = useAppSelector((state) =>
    selectSortedNetworkPeople(state, route.params.networkId),
  );
  const search = usePersonSearch(people);
  return (
    <Screen header={<Header title="People" onBack={navigation.goBack} />}>
      <PersonSearchList
        search={search}
        emptyState={null}
        renderRow={({ person, matchedText }) => (
          <PersonRow
            person={person}
            subtitle={matchedText}
            onPress={(personId) => navigation.push("Profile", { personId })}
          />
        )}
      />
    </Screen>
  );
}
