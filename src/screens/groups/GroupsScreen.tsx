import { FlatList } from "react-native";

import { GroupRow } from "@/components/groups/GroupRow";
import { Screen } from "@/components/layout/Screen";
import { Button } from "@/components/ui/Button";
import { Header } from "@/components/ui/Header";
import { StatusMessage } from "@/components/ui/StatusMessage";
import { useGraphHighlight } from "@/hooks/explore/useGraphHighlight";
import { useAppSelector } from "@/hooks/useStore";
import { selectMembersByGroupId, selectSortedGroups } from "@/redux/selectors/groupSelectors";
import type { NetworksScreenProps } from "@/types/routes";

export function GroupsScreen({ navigation, route }: NetworksScreenProps<"Groups">) {
  const { networkId } = route.params;
  const groups = useAppSelector((state) => selectSortedGroups(state, networkId));
  const membersByGroupId = useAppSelector((state) => selectMembersByGroupId(state, networkId));
  const openHighlight = useGraphHighlight(networkId);

  function openEditor(groupId?: string) {
    navigation.navigate("GroupEditor", { networkId, groupId });
  }

  function openGroup(groupId: string) {
    if (membersByGroupId.has(groupId)) openHighlight({ kind: "group", groupId });
    else navigation.navigate("GroupMembers", { networkId, groupId });
  }

  const suggestionsButton = (
    <Button
      label="See suggested groups"
      variant="link"
      onPress={() => navigation.navigate("Insights", { networkId })}
    />
  );

  if (groups.length === 0) {
    return (
      <Screen header={<Header title="Groups" onBack={navigation.goBack} />}>
        <StatusMessage
          icon="workspaces"
          title="No groups yet"
          message="A group shows who belongs together, such as a team or a choir, without a line between every pair."
        >
          <Button label="New group" icon="add" onPress={openEditor} />
          {suggestionsButton}
        </StatusMessage>
      </Screen>
    );
  }

  const header = (
    <Header title="Groups" onBack={navigation.goBack}>
      <Button label="New group" icon="add" size="small" onPress={openEditor} />
    </Header>
  );
  return (
    <Screen header={header}>
      <FlatList
        data={groups}
        keyExtractor={({ id }) => id}
        renderItem={({ item: group }) => (
          <GroupRow
            group={group}
            members={membersByGroupId.get(group.id) ?? []}
            onPress={() => openGroup(group.id)}
            onEdit={() => openEditor(group.id)}
          />
        )}
        ListFooterComponent={suggestionsButton}
      />
    </Screen>
  );
}
