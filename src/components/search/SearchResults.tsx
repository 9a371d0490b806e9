import { useNavigation } from "@react-navigation/native";
import { useMemo } from "react";
import { SectionList, View } from "react-native";

import { LocatablePersonRow } from "@/components/people/LocatablePersonRow";
import { Text } from "@/components/ui/Text";
import type { PersonSearch } from "@/hooks/usePersonSearch";
import { useAppDispatch, useAppSelector } from "@/hooks/useStore";
import { formatOccupation } from "@/lib/people/occupation";
import { groupResultsByNetwork } from "@/lib/search/groupResults";
import { selectNetworks } from "@/redux/selectors/networkSelectors";
import { showHighlight } from "@/redux/thunks/graphViewThunks";
import type { Network, Person } from "@/types/entities";
import type { NetworksScreenProps } from "@/types/routes";
import { formatNumber, formatPersonCount } from "@/utils/counts";
import { isolateDirection } from "@/utils/textDirection";

function NetworkHeading({ network, resultCount }: { network: Network; resultCount: number }) {
  return (
    <View className="flex-row items-center gap-3 bg-background px-4 pb-1 pt-3">
      <Text role="heading" variant="row" className="flex-1 font-semibold" numberOfLines={1}>
        {isolateDirection(`${network.icon} ${network.name}`)}
      </Text>
      <Text variant="secondary" accessibilityLabel={formatPersonCount(resultCount)}>
        {formatNumber(resultCount)}
      </Text>
    </View>
  );
}

/** The results of a search in all networks, under their networks. */
export function SearchResults({ search }: { search: PersonSearch<Person> }) {
  const { results, appliedQuery, describeMatch } = search;
  const navigation = useNavigation<NetworksScreenProps<"Search">["navigation"]>();
  const dispatch = useAppDispatch();
  const networks = useAppSelector(selectNetworks);
  const sections = useMemo(
    () =>
      groupResultsByNetwork(results, networks).map((section) => ({
        ...section,
        key: section.network.id,
      })),
    [results, networks],
  );

  function locatePerson({ id: personId, networkId }: Person) {
    dispatch(showHighlight(networkId, { kind: "person", personId }));
    navigation.navigate("Graph", { networkId });
  }

  return (
    <SectionList
      // A new query starts at the best match, not at the previous scroll offset.
      key={appliedQuery}
      sections={sections}
      keyExtractor={({ id }) => id}
      renderSectionHeader={({ section }) => (
        <NetworkHeading network={section.network} resultCount={section.data.length} />
      )}
      renderItem={({ item: person }) => (
        <LocatablePersonRow
          person={person}
          subtitle={describeMatch(person) ?? formatOccupation(person)}
          query={appliedQuery}
          onPress={(personId) =>
            navigation.navigate("Profile", { networkId: person.networkId, personId })
          }
          onLocate={() => locatePerson(person)}
        />
      )}
      stickySectionHeadersEnabled
      windowSize={7}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
    />
  );
}
