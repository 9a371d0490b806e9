import { useEffect, useRef } from "react";
import { View } from "react-native";

import { Chip } from "@/components/ui/Chip";
import { FieldLabel } from "@/components/ui/FieldLabel";
import { Text } from "@/components/ui/Text";
import { useActionMenu, type MenuAction } from "@/context/ActionMenuContext";
import { useGroupMenu } from "@/hooks/groups/useGroupMenu";
import { useAppSelector } from "@/hooks/useStore";
import { selectGroupsById, selectSortedGroups } from "@/redux/selectors/groupSelectors";
import type { Group } from "@/types/entities";

import { GroupChip } from "./GroupChip";

interface PersonGroupsFieldProps {
  networkId: string;
  groupIds: string[];
  onChange: (groupIds: string[]) => void;
}

export function PersonGroupsField({ networkId, groupIds, onChange }: PersonGroupsFieldProps) {
  const groups = useAppSelector((state) => selectSortedGroups(state, networkId));
  const groupsById = useAppSelector((state) => selectGroupsById(state, networkId));
  const showActionMenu = useActionMenu();
  const showGroupMenu = useGroupMenu(networkId);
  const knownGroupsRef = useRef(groups);

  // Only this field's "New group" can create a group while the editor is open.
  useEffect(() => {
    const newGroup = groups.find((group) => !knownGroupsRef.current.includes(group));
    knownGroupsRef.current = groups;
    if (newGroup) onChange([...groupIds, newGroup.id]);
  }, [groups, groupIds, onChange]);

  function showChipMenu({ id, name }: Group) {
    const otherIds = groupIds.filter((groupId) => groupId !== id);
    const drawAction: MenuAction = {
      label: `Show in ${name} on the graph`,
      icon: "workspaces",
      onPress: () => onChange([id, ...otherIds]),
    };
    const removeAction: MenuAction = {
      label: `Remove from ${name}`,
      icon: "close",
      onPress: () => onChange(otherIds),
    };
    showActionMenu(id === groupIds[0] ? [removeAction] : [drawAction, removeAction]);
  }

  function showAddMenu() {
    showGroupMenu({
      groups: groups.filter(({ id }) => !groupIds.includes(id)),
      personIds: [],
      onSelect: ({ id }) => onChange([...groupIds, id]),
    });
  }

  return (
    <View>
      <FieldLabel label="Groups" />
      <View className="flex-row flex-wrap gap-x-2">
        {groupIds.map((id) => (
          <GroupChip
            key={id}
            group={groupsById[id]}
            accessibilityHint="Shows options"
            onPress={showChipMenu}
          />
        ))}
        <Chip role="button" icon="add" label="Add to a group" onPress={showAddMenu} />
      </View>
      {groupIds.length > 1 && (
        <Text variant="caption">
          The graph shows them in {groupsById[groupIds[0]].name}. Tap another group to change that.
        </Text>
      )}
    </View>
  );
}
