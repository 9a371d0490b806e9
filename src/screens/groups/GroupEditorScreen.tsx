import { zodResolver } from "@hookform/resolvers/zod";
import { useForm, useWatch } from "react-hook-form";
import { View } from "react-native";

import { GroupIcon } from "@/components/groups/GroupIcon";
import { EditorScreen } from "@/components/layout/EditorScreen";
import { Button } from "@/components/ui/Button";
import { ColorSwatches } from "@/components/ui/ColorSwatches";
import { FormTextField } from "@/components/ui/FormTextField";
import { Text } from "@/components/ui/Text";
import { useSnackbar } from "@/context/SnackbarContext";
import { useEditorExit } from "@/hooks/useEditorExit";
import { useAppSelector, useAppStore } from "@/hooks/useStore";
import { GROUP_PALETTE, suggestGroupColor } from "@/lib/model/groups";
import { MAX_GROUP_NAME_LENGTH } from "@/lib/model/limits";
import { createGroupSchema, type GroupDetails } from "@/lib/validation/groupSchema";
import { selectNetworkGroups } from "@/redux/selectors/groupSelectors";
import { createGroups, deleteGroup, editGroup } from "@/redux/thunks/groupThunks";
import type { Group } from "@/types/entities";
import type { RootScreenProps } from "@/types/routes";
import { formatPersonCount } from "@/utils/counts";

export function GroupEditorScreen({ navigation, route }: RootScreenProps<"GroupEditor">) {
  const { networkId, groupId, personIds, name = "" } = route.params;
  const store = useAppStore();
  const { showSnackbar } = useSnackbar();
  const groups = useAppSelector((state) => selectNetworkGroups(state, networkId));
  const group = groups.find(({ id }) => id === groupId);
  const { control, formState, handleSubmit, setValue } = useForm({
    resolver: zodResolver(createGroupSchema(groups.filter(({ id }) => id !== groupId))),
    defaultValues: {
      name: group?.name ?? name,
      colorHex: group?.colorHex ?? suggestGroupColor(groups),
    },
  });
  const colorHex = useWatch({ control, name: "colorHex" });
  const finishEditing = useEditorExit(formState.isDirty);

  function createGroup(details: GroupDetails) {
    store.dispatch(createGroups(networkId, [{ ...details, personIds: personIds ?? [] }]));
    if (personIds?.length) {
      showSnackbar({
        message: `${formatPersonCount(personIds.length)} added to ${details.name}`,
        canUndo: true,
      });
    }
  }

  function pickMembersOfNewGroup() {
    const newGroup = selectNetworkGroups(store.getState(), networkId).at(-1);
    if (newGroup) navigation.replace("GroupMembers", { networkId, groupId: newGroup.id });
  }

  function saveGroup(details: GroupDetails) {
    if (group) finishEditing(() => store.dispatch(editGroup(group, details)));
    else finishEditing(() => createGroup(details), personIds ? undefined : pickMembersOfNewGroup);
  }

  function removeGroup(removedGroup: Group) {
    store.dispatch(deleteGroup(removedGroup));
    showSnackbar({ message: "Group deleted", canUndo: true });
  }

  return (
    <EditorScreen
      title={groupId ? "Edit group" : "New group"}
      onCancel={navigation.goBack}
      onSave={handleSubmit(saveGroup)}
    >
      <View className="items-center py-2">
        <GroupIcon colorHex={colorHex} size={80} />
      </View>
      <FormTextField
        control={control}
        name="name"
        label="Name"
        placeholder="Design team, choir, neighbours…"
        counterLimit={MAX_GROUP_NAME_LENGTH}
        autoFocus={!groupId}
        enterKeyHint="done"
      />
      <ColorSwatches
        palette={GROUP_PALETTE}
        selectedColor={colorHex}
        onSelect={(value) => setValue("colorHex", value, { shouldDirty: true })}
      />
      {group && (
        <View className="mt-3 gap-2">
          <Button
            label="Delete group"
            icon="delete"
            variant="destructive"
            onPress={() => finishEditing(() => removeGroup(group))}
          />
          <Text variant="caption" className="text-center">
            Its people stay in the network.
          </Text>
        </View>
      )}
    </EditorScreen>
  );
}
