import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";

import { useSnackbar } from "@/context/SnackbarContext";
import { useDeleteConfirmation } from "@/hooks/useDeleteConfirmation";
import { useAppDispatch } from "@/hooks/useStore";
import { MAX_CONNECT_GROUP_SIZE } from "@/lib/analysis/unconnectedPairs";
import { deletePeople } from "@/redux/actions";
import type { NetworksScreenProps } from "@/types/routes";
import { formatPersonCount } from "@/utils/counts";

import { SelectionActionButton } from "./SelectionActionButton";

interface SelectionActionsProps {
  networkId: string;
  personIds: string[];
}

export function SelectionActions({ networkId, personIds }: SelectionActionsProps) {
  const navigation = useNavigation<NetworksScreenProps<"People">["navigation"]>();
  const dispatch = useAppDispatch();
  const confirmDeletion = useDeleteConfirmation();
  const { showSnackbar } = useSnackbar();

  function openConnectGroup() {
    if (personIds.length <= MAX_CONNECT_GROUP_SIZE) {
      navigation.navigate("ConnectGroup", { networkId, personIds });
    } else {
      showSnackbar({
        message: `Select up to ${MAX_CONNECT_GROUP_SIZE} people to connect to each other`,
      });
    }
  }

  async function requestDeletion() {
    const countText = formatPersonCount(personIds.length);
    const isConfirmed = await confirmDeletion(
      `Delete ${countText}?`,
      "Their connections and photos will be deleted too. This can't be undone.",
    );
    if (!isConfirmed) return;
    dispatch(deletePeople(personIds));
    showSnackbar({ message: `${countText} deleted` });
  }

  return (
    <View className="-mx-4 -my-1 flex-row">
      <SelectionActionButton
        label="Connect to each other"
        icon="link"
        isDisabled={personIds.length < 2}
        onPress={openConnectGroup}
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
