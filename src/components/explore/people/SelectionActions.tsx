import { useNavigation } from "@react-navigation/native";
import { Keyboard, Pressable, View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { BAR_FONT_SCALE_LIMIT, Text } from "@/components/ui/Text";
import type { MenuAction } from "@/context/ActionMenuContext";
import { useServices } from "@/context/ServicesContext";
import { useSnackbar } from "@/context/SnackbarContext";
import { useAppDispatch } from "@/hooks/useStore";
import { MAX_CONNECT_GROUP_SIZE } from "@/lib/analysis/unconnectedPairs";
import { deletePeople } from "@/redux/actions";
import type { NetworksScreenProps } from "@/types/routes";
import { mergeClassNames } from "@/utils/classNames";
import { formatPersonCount } from "@/utils/counts";

function ActionButton({
  label,
  icon,
  isDestructive,
  isDisabled,
  onPress,
}: MenuAction & { isDisabled: boolean }) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      className="min-h-11 flex-1 active:opacity-60"
      onPress={() => {
        Keyboard.dismiss();
        onPress();
      }}
    >
      <View className={mergeClassNames("items-center gap-0.5", isDisabled && "opacity-40")}>
        <Icon name={icon} color={isDestructive ? "danger" : "accent"} />
        <Text
          className={mergeClassNames(
            "px-2 text-center text-xs font-medium",
            isDestructive && "text-danger",
          )}
          maxFontSizeMultiplier={BAR_FONT_SCALE_LIMIT}
        >
          {label}
        </Text>
      </View>
    </Pressable>
  );
}

interface SelectionActionsProps {
  networkId: string;
  personIds: string[];
}

export function SelectionActions({ networkId, personIds }: SelectionActionsProps) {
  const navigation = useNavigation<NetworksScreenProps<"People">["navigation"]>();
  const dispatch = useAppDispatch();
  const { dialogs } = useServices();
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

  async function confirmDeletion() {
    const countText = formatPersonCount(personIds.length);
    const isConfirmed = await dialogs.requestConfirmation({
      title: `Delete ${countText}?`,
      message: "Their connections and photos will be deleted too. This can't be undone.",
      confirmLabel: "Delete",
      cancelLabel: "Cancel",
    });
    if (!isConfirmed) return;
    dispatch(deletePeople(personIds));
    showSnackbar({ message: `${countText} deleted` });
  }

  return (
    <View className="-mx-4 -my-1 flex-row">
      <ActionButton
        label="Connect to each other"
        icon="link"
        isDisabled={personIds.length < 2}
        onPress={openConnectGroup}
      />
      <ActionButton
        label="Copy to another network"
        icon="content-copy"
        isDisabled={personIds.length === 0}
        onPress={() => navigation.navigate("CopyPeople", { networkId, personIds })}
      />
      <ActionButton
        label="Delete"
        icon="delete"
        isDestructive
        isDisabled={personIds.length === 0}
        onPress={confirmDeletion}
      />
    </View>
  );
}
