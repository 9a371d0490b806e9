import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";

import { Button } from "@/components/ui/Button";
import { SectionHeader } from "@/components/ui/SectionHeader";
import { StatsRow } from "@/components/ui/StatsRow";
import type { Connection, Person } from "@/types/entities";
import type { NetworksScreenProps } from "@/types/routes";
import { pluralizeNoun } from "@/utils/counts";

import { AddRelativeButtons } from "./AddRelativeButtons";
import { DetailsCard } from "./DetailsCard";
import { ExploreButtons } from "./ExploreButtons";
import { RelationshipCard } from "./RelationshipCard";

function getConnectionStats(connections: Connection[]) {
  const strongCount = connections.filter(({ strength }) => strength === "strong").length;
  return [
    { count: connections.length, label: pluralizeNoun(connections.length, "connection") },
    { count: strongCount, label: "strong" },
    { count: connections.length - strongCount, label: "weak" },
  ];
}

interface ProfileOverviewProps {
  person: Person;
  connections: Connection[];
}

/** The part of the Profile between the name and the connection rows. */
export function ProfileOverview({ person, connections }: ProfileOverviewProps) {
  const navigation = useNavigation<NetworksScreenProps<"Profile">["navigation"]>();
  const { id: personId, networkId } = person;

  return (
    <View className="gap-2 px-4 pt-2">
      <RelationshipCard person={person} />
      {connections.length > 0 && <StatsRow stats={getConnectionStats(connections)} />}
      <ExploreButtons person={person} />
      <DetailsCard person={person} />
      <View>
        <SectionHeader title="Connections">
          <Button
            label="Connect to…"
            variant="link"
            size="small"
            onPress={() => navigation.navigate("ConnectTo", { networkId, personId })}
          />
        </SectionHeader>
        <AddRelativeButtons
          onPress={(relativeRole) =>
            navigation.navigate("ConnectTo", { networkId, personId, relativeRole })
          }
        />
      </View>
    </View>
  );
}
