import { useMemo, useState } from "react";

import { AddPeopleMessage } from "@/components/explore/AddPeopleMessage";
import { PathCandidateRow } from "@/components/explore/PathCandidateRow";
import { PathEndpoints } from "@/components/explore/PathEndpoints";
import { Screen } from "@/components/layout/Screen";
import { PersonSearchList } from "@/components/people/PersonSearchList";
import { Header } from "@/components/ui/Header";
import { useNetworkPersonSearch } from "@/hooks/useNetworkPersonSearch";
import { useAppDispatch, useAppSelector } from "@/hooks/useStore";
import { useTapGuard } from "@/hooks/useTapGuard";
import {
  selectMe,
  selectPerson,
  selectSortedNetworkPeople,
} from "@/redux/selectors/personSelectors";
import { showHighlight } from "@/redux/thunks/graphViewThunks";
import type { RootScreenProps } from "@/types/routes";

export function FindPathScreen({ navigation, route }: RootScreenProps<"FindPath">) {
  const { networkId } = route.params;
  const dispatch = useAppDispatch();
  const guardTap = useTapGuard();
  const me = useAppSelector((state) => selectMe(state, networkId));
  const [sourceId, setSourceId] = useState(route.params.sourceId ?? me?.id);
  const source = useAppSelector((state) => selectPerson(state, networkId, sourceId));
  const people = useAppSelector((state) => selectSortedNetworkPeople(state, networkId));
  const hasEnoughPeople = people.length >= 2;
  const candidates = useMemo(
    () => (hasEnoughPeople ? people.filter((person) => person !== source) : []),
    [hasEnoughPeople, people, source],
  );
  const search = useNetworkPersonSearch(networkId, candidates);

  function selectEndpoint(personId: string) {
    if (!source) {
      setSourceId(personId);
      search.setQuery("");
      return;
    }
    const endpoints = { sourceId: source.id, targetId: personId };
    dispatch(showHighlight(networkId, { kind: "path", ...endpoints, pathIndex: 0 }));
    // This modal is on the root stack, so the route to the Graph names each nested navigator.
    navigation.popTo("Tabs", {
      screen: "NetworksTab",
      params: { screen: "Graph", params: { networkId }, pop: true },
    });
  }

  return (
    <Screen header={<Header title="Find a path" onClose={navigation.goBack} />}>
      {hasEnoughPeople && (
        <PathEndpoints source={source} onClearSource={() => setSourceId(undefined)} />
      )}
      <PersonSearchList
        search={search}
        scrollResetKey={sourceId}
        emptyState={
          <AddPeopleMessage
            networkId={networkId}
            title="A path needs two people"
            message="Add more people to see who can introduce whom."
          />
        }
        renderRow={({ person, matchedText }) => (
          <PathCandidateRow
            person={person}
            matchedText={matchedText}
            onPress={(personId) => guardTap(() => selectEndpoint(personId))}
          />
        )}
      />
    </Screen>
  );
}
