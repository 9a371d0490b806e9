import { FlatList, View } from "react-native";

import { ConnectionSummary } from "@/components/connections/ConnectionSummary";
import { PersonAvatar } from "@/components/people/PersonAvatar";
import { SectionHeader } from "@/components/ui/SectionHeader";
import { Text } from "@/components/ui/Text";
import { useConnectedPeople } from "@/hooks/person/useConnectedPeople";
import type { MergePlan } from "@/lib/merge/planMerge";
import type { ConnectedPerson } from "@/lib/model/connectedPeople";

import { DroppedPhotos } from "./DroppedPhotos";
import { MergeLossCard } from "./MergeLossCard";
import { MergePair } from "./MergePair";
import { MergeResult } from "./MergeResult";

function renderDroppedConnection({ item }: { item: ConnectedPerson }) {
  return (
    <View accessible className="flex-row items-center gap-3 pt-4">
      <PersonAvatar person={item.person} />
      <ConnectionSummary item={item} />
    </View>
  );
}

export function MergePreview({ plan }: { plan: MergePlan }) {
  const { keptPerson, mergedPerson, droppedPhotoPaths, droppedConnections } = plan;
  const droppedItems = useConnectedPeople(
    keptPerson.networkId,
    mergedPerson.id,
    droppedConnections,
  );

  return (
    <FlatList
      contentContainerClassName="p-4"
      tabIndex={0}
      data={droppedItems}
      keyExtractor={({ connection }) => connection.id}
      renderItem={renderDroppedConnection}
      windowSize={7}
      ListHeaderComponent={
        <View className="gap-3">
          <MergePair keptPerson={keptPerson} mergedPerson={mergedPerson} />
          <MergeLossCard plan={plan} />
          <MergeResult plan={plan} />
          {droppedPhotoPaths.length > 0 && <DroppedPhotos plan={plan} />}
          {droppedItems.length > 0 && (
            <View>
              <SectionHeader title="Connections left out" />
              <Text variant="secondary">
                These would replace a connection that {keptPerson.name} already has, or connect them
                to themselves.
              </Text>
            </View>
          )}
        </View>
      }
    />
  );
}
