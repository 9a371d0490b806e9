import { Screen } from "@/components/layout/Screen";
import { LocatablePersonRow } from "@/components/people/LocatablePersonRow";
import { PersonSearchList } from "@/components/people/PersonSearchList";
import { Header } from "@/components/ui/Header";
import { useGraphHighlight } from "@/hooks/explore/useGraphHighlight";
import { useNetworkPersonSearch } from "@/hooks/useNetworkPersonSearch";
import { useRouteRemoval } from "@/hooks/useRouteRemoval";
import { useAppSelector } from "@/hooks/useStore";
import { formatOccupation } from "@/lib/people/occupation";
import { selectHighlightedPeople } from "@/redux/selectors/graphViewSelectors";
import type { NetworksScreenProps } from "@/types/routes";
import { formatPersonCount } from "@/utils/counts";

export function HighlightedPeopleScreen({
  navigation,
  route,
}: NetworksScreenProps<"HighlightedPeople">) {
  const { networkId, title } = route.params;
  const people = useAppSelector((state) => selectHighlightedPeople(state, networkId));
  const search = useNetworkPersonSearch(networkId, people);
  const openHighlight = useGraphHighlight(networkId);
  // An edit from a Profile above this screen can end the highlight.
  useRouteRemoval(people.length === 0);

  return (
    <Screen
      header={
        <Header
          title={title}
          subtitle={formatPersonCount(people.length)}
          onBack={navigation.goBack}
        />
      }
    >
      <PersonSearchList
        search={search}
        emptyState={null}
        renderRow={({ person, matchedText }) => (
          <LocatablePersonRow
            person={person}
            subtitle={matchedText ?? formatOccupation(person)}
            onPress={(personId) => navigation.navigate("Profile", { networkId, personId })}
            onLocate={(personId) => openHighlight({ kind: "person", personId })}
          />
        )}
      />
    </Screen>
  );
}
