import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";

import { GroupIcon } from "@/components/groups/GroupIcon";
import { Button } from "@/components/ui/Button";
import { IconButton } from "@/components/ui/IconButton";
import { useMemberSummary } from "@/hooks/groups/useMemberSummary";
import { useAppSelector } from "@/hooks/useStore";
import { selectHighlightedPeople } from "@/redux/selectors/graphViewSelectors";
import { selectGroupsById } from "@/redux/selectors/groupSelectors";
import type { NetworksScreenProps } from "@/types/routes";

import { HighlightHeader } from "./HighlightHeader";
import { HighlightListButton } from "./HighlightListButton";

export function GroupDetails({ networkId, groupId }: { networkId: string; groupId: string }) {
  const navigation = useNavigation<NetworksScreenProps<"Graph">["navigation"]>();
  const group = useAppSelector((state) => selectGroupsById(state, networkId)[groupId]);
  const members = useAppSelector((state) => selectHighlightedPeople(state, networkId));
  const summary = useMemberSummary(networkId, members);

  return (
    <>
      <HighlightHeader
        networkId={networkId}
        title={group.name}
        subtitle={summary}
        icon={<GroupIcon colorHex={group.colorHex} size={40} />}
      />
      <View className="flex-row pl-4 pr-1">
        <View className="flex-1 flex-row flex-wrap gap-x-2">
          {members.length > 0 && (
            <HighlightListButton networkId={networkId} label="Members" title={group.name} />
          )}
          <Button
            label="Add people"
            variant="outline"
            size="small"
            onPress={() => navigation.navigate("GroupMembers", { networkId, groupId })}
          />
        </View>
        <IconButton
          icon="edit"
          label="Edit"
          onPress={() => navigation.navigate("GroupEditor", { networkId, groupId })}
        />
      </View>
    </>
  );
}
