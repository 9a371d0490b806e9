import { useState } from "react";
import { FlatList, View } from "react-native";

import { Screen } from "@/components/layout/Screen";
import { ConnectionRow } from "@/components/profile/ConnectionRow";
import { NoConnectionsCard } from "@/components/profile/NoConnectionsCard";
import { ProfileHeader } from "@/components/profile/ProfileHeader";
import { ProfileIdentity } from "@/components/profile/ProfileIdentity";
import { ProfileOverview } from "@/components/profile/ProfileOverview";
import { useConnectedPeople } from "@/hooks/person/useConnectedPeople";
import { useRouteRemoval } from "@/hooks/useRouteRemoval";
import { useAppSelector } from "@/hooks/useStore";
import { selectPersonConnections } from "@/redux/selectors/connectionSelectors";
import { selectPerson } from "@/redux/selectors/personSelectors";
import type { NetworksScreenProps } from "@/types/routes";

export function ProfileScreen({ route }: NetworksScreenProps<"Profile">) {
  const { networkId, personId } = route.params;
  const person = useAppSelector((state) => selectPerson(state, networkId, personId));
  const connections = useAppSelector((state) =>
    selectPersonConnections(state, networkId, personId),
  );
  const connectedPeople = useConnectedPeople(networkId, personId, connections);
  const [identityHeight, setIdentityHeight] = useState(Infinity);
  const [isScrolledPastName, setIsScrolledPastName] = useState(false);
  // A merge from a Profile higher in the stack can delete this person.
  useRouteRemoval(!person);
  if (!person) return null;

  return (
    <Screen
      header={
        <ProfileHeader
          person={person}
          connectionCount={connections.length}
          shouldShowName={isScrolledPastName}
        />
      }
    >
      <FlatList
        data={connectedPeople}
        keyExtractor={({ connection }) => connection.id}
        renderItem={({ item }) => <ConnectionRow item={item} />}
        windowSize={7}
        // On Android, text in a clipped subview cannot be selected.
        removeClippedSubviews={false}
        ListHeaderComponent={
          <>
            <View
              className="px-4 pt-4"
              onLayout={({ nativeEvent }) => setIdentityHeight(nativeEvent.layout.height)}
            >
              <ProfileIdentity person={person} />
            </View>
            <ProfileOverview person={person} connections={connections} />
          </>
        }
        ListEmptyComponent={NoConnectionsCard}
        onScroll={({ nativeEvent }) =>
          setIsScrolledPastName(nativeEvent.contentOffset.y > identityHeight)
        }
      />
    </Screen>
  );
}
