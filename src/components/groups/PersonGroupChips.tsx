import { View } from "react-native";

import { useGraphHighlight } from "@/hooks/explore/useGraphHighlight";
import { useAppSelector } from "@/hooks/useStore";
import { selectGroupsById } from "@/redux/selectors/groupSelectors";
import type { Person } from "@/types/entities";

import { GroupChip } from "./GroupChip";

/** The groups of a person. A press shows that group on the Graph. */
export function PersonGroupChips({ person: { networkId, groupIds } }: { person: Person }) {
  const groupsById = useAppSelector((state) => selectGroupsById(state, networkId));
  const openHighlight = useGraphHighlight(networkId);
  if (groupIds.length === 0) return null;

  return (
    <View className="flex-row flex-wrap gap-x-2">
      {groupIds.map((groupId) => (
        <GroupChip
          key={groupId}
          group={groupsById[groupId]}
          accessibilityHint="Shows the group on the graph"
          onPress={() => openHighlight({ kind: "group", groupId })}
        />
      ))}
    </View>
  );
}
