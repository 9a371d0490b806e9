import { Pressable, View } from "react-native";

import { IconButton } from "@/components/ui/IconButton";
import { Text } from "@/components/ui/Text";
import { useMemberSummary } from "@/hooks/groups/useMemberSummary";
import { useRowLineCount } from "@/hooks/useRowLineCount";
import type { Group, Person } from "@/types/entities";
import { joinLabelParts } from "@/utils/accessibilityLabel";

import { GroupIcon } from "./GroupIcon";

interface GroupRowProps {
  group: Group;
  members: Person[];
  onPress: () => void;
  onEdit: () => void;
}

export function GroupRow({ group, members, onPress, onEdit }: GroupRowProps) {
  const lineCount = useRowLineCount();
  const summary = useMemberSummary(group.networkId, members);

  return (
    <View className="flex-row items-center border-b border-divider pr-1.5">
      <Pressable
        role="button"
        aria-label={joinLabelParts(group.name, summary)}
        className="flex-1 flex-row items-center gap-3 py-3 pl-4 active:opacity-60"
        onPress={() => onPress()}
      >
        <GroupIcon colorHex={group.colorHex} />
        <View className="flex-1">
          <Text variant="row" numberOfLines={lineCount}>
            {group.name}
          </Text>
          <Text variant="secondary" numberOfLines={lineCount}>
            {summary}
          </Text>
        </View>
      </Pressable>
      <IconButton icon="edit" label={`Edit ${group.name}`} color="textSecondary" onPress={onEdit} />
    </View>
  );
}
