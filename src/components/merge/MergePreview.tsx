import { SectionList, View } from "react-native";

import { ConnectionSummary } from "@/components/connections/ConnectionSummary";
import { PersonAvatar } from "@/components/people/PersonAvatar";
import { SectionHeader } from "@/components/ui/SectionHeader";
import { Text } from "@/components/ui/Text";
import { useConnectedPeople } from "@/hooks/person/useConnectedPeople";
import type { MergePlan } from "@/lib/merge/planMerge";
import type { ConnectedPerson } from "@/lib/model/connectedPeople";

import { MergeLossCard } from "./MergeLossCard";
import { MergePair } from "./MergePair";
import { MergeResult } from "./MergeResult";

function renderConnection({ item }: { item: ConnectedPerson }) {
  return (
    <View accessible className="flex-row items-center gap-3 pt-4">
      <PersonAvatar person={item.person} />
      <ConnectionSummary item={item} />
    </View>
  );
}

export function MergePreview({ plan }: { plan: MergePlan }) {
  const { keptPerson, mergedPerson, droppedConnections, cyclicConnections } = plan;
  const { id: mergedId, networkId } = mergedPerson;
  const sections = [
    {
      title: "Connections left out",
      reason: `These would replace a connection that ${keptPerson.name} already has, or connect them to themselves.`,
      data: useConnectedPeople(networkId, mergedId, droppedConnections),
    },
    {
      title: "Roles left out",
      reason:
        "These people stay connected, without the role. It would make someone their own ancestor or manager.",
      data: useConnectedPeople(networkId, mergedId, cyclicConnections),
    },
  ];

  return (
    <SectionList
      contentContainerStyle={{ padding: 16 }}
      sections={sections.filter(({ data }) => data.length > 0)}
      keyExtractor={({ connection }) => connection.id}
      renderItem={renderConnection}
      renderSectionHeader={({ section }) => (
        <View className="pt-3">
          <SectionHeader title={section.title} />
          <Text variant="secondary">{section.reason}</Text>
        </View>
      )}
      stickySectionHeadersEnabled={false}
      windowSize={7}
      ListHeaderComponent={
        <View className="gap-3">
          <MergePair keptPerson={keptPerson} mergedPerson={mergedPerson} />
          <MergeLossCard plan={plan} />
          <MergeResult plan={plan} />
        </View>
      }
    />
  );
}
