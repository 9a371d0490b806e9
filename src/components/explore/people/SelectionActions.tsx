import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";

import { useSnackbar } from "@/context/SnackbarContext";
import { useGroupMenu } from "@/hooks/groups/useGroupMenu";
import { useDeleteConfirmation } from "@/hooks/useDeleteConfirmation";
import { useAppStore } from "@/hooks/useStore";
import { MAX_PAIRWISE_PERSON_COUNT } from "@/lib/analysis/unconnectedPairs";
import { deletePeople } from "@/redux/actions";
import { selectSortedGroups } from "@/redux/selectors/groupSelectors";
import { selectPeopleById } from "@/redux/selectors/personSelectors";
import { changeMembers } from "@/redux/thunks/groupThunks";
import type { Group } from "@/types/entities";
import type { NetworksScreenProps } from "@/types/routes";
import { formatPersonCount } from "@/utils/counts";
import { formatNameList } from "@/utils/nameList";

import { SelectionActionButton } from "./SelectionActionButton";

const MAX_LISTED_NAME_COUNT = 8;

interface SelectionActionsProps {
  networkId: string;
  personIds: string[];
}

export function SelectionActions({ networkId, personIds }: SelectionActionsProps) {
  const navigation = useNavigation<NetworksScreenProps<"People">["navigation"]>();
  const store = useAppStore();
  const confirmDeletion = useDeleteConfirmation();
  const { showSnackbar } = useSnackbar();
  const showGroupMenu = useGroupMenu(networkId);

  function addSelectionToGroup(group: Group) {
    const peopleById = selectPeopleById(store.getState(), networkId);
    const addedIds = personIds.filter((id) => !peopleById[id].groupIds.includes(group.id));
    store.dispatch(changeMembers(group, addedIds));
    showSnackbar(
      addedIds.length === 0
        ? { message: `Already in ${group.name}` }
        : {
            message: `${formatPersonCount(addedIds.length)} added to ${group.name}`,
            canUndo: true,
          },
    );
  }

  function openGroupMenu() {
    showGroupMenu({
      groups: selectSortedGroups(store.getState(), networkId),
      personIds,
      onSelect: addSelectionToGroup,
    });
  }

  function openConnectPairs() {
    if (personIds.length <= MAX_PAIRWISE_PERSON_COUNT) {
      navigation.navigate("ConnectPairs", { networkId, personIds });
    } else {
      showSnackbar({
        message: `Select up to ${MAX_PAIRWISE_PERSON_COUNT} people to connect to each other`,
      });
    }
  }

  async function requestDeletion() {
    const countText = formatPersonCount(personIds.length);
    const peopleById = selectPeopleById(store.getState(), networkId);
    const names = personIds.map((personId) => peopleById[personId].name);
    const isConfirmed = await confirmDeletion(
      `Delete ${countText}?`,
      `You will lose ${formatNameList(names, MAX_LISTED_NAME_COUNT)}, with their connections and photos.`,
    );
    if (!isConfirmed) return;
    store.dispatch(deletePeople({ networkId, personIds }));
    showSnackbar({ message: `${countText} deleted` });
  }

  return (
    <View className="-mx-4 -my-1 flex-row">
      <SelectionActionButton
        label="Connect to each other"
        icon="link"
        isDisabled={personIds.length < 2}
        onPress={openConnectPairs}
      />
      <SelectionActionButton
        label="Add to a group"
        icon="workspaces"
        isDisabled={personIds.length === 0}
        onPress={openGroupMenu}
      />
      <SelectionActionButton
        label="Copy to another network"
        icon="content-copy"
        isDisabled={personIds.length === 0}
        onPress={() => navigation.navigate("CopyPeople", { networkId, personIds })}
      />
      <SelectionActionButton
        label="Delete"
        icon="delete"
        isDestructive
        isDisabled={personIds.length === 0}
        onPress={requestDeletion}
      />
    </View>
  );
}
