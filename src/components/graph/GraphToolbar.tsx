import { Pressable, View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { useActionMenu } from "@/context/ActionMenuContext";
import { useGraphNavigation } from "@/hooks/graph/useGraphNavigation";
import { useAppDispatch } from "@/hooks/useStore";
import { updateNetwork } from "@/redux/slices/networksSlice";
import type { Network } from "@/types/entities";

import { ToolbarButton } from "./ToolbarButton";

const SHADOW_STYLE = { boxShadow: "0 4px 16px rgba(0, 0, 0, 0.18)" };

interface GraphToolbarProps {
  network: Network;
  personCount: number;
  isConnectModeActive: boolean;
  onConnect: () => void;
  onAutoLayout: () => void;
  onRecenter: () => void;
}

export function GraphToolbar({
  network: { id, showLabels },
  personCount,
  isConnectModeActive,
  onConnect,
  onAutoLayout,
  onRecenter,
}: GraphToolbarProps) {
  const dispatch = useAppDispatch();
  const showActionMenu = useActionMenu();
  const { openPersonEditor, openContactsImport } = useGraphNavigation(id);

  function showAddMenu() {
    showActionMenu([
      { label: "New person", icon: "person-add", onPress: openPersonEditor },
      { label: "Import from Contacts", icon: "contacts", onPress: openContactsImport },
    ]);
  }

  return (
    <View
      className="flex-row items-center rounded-full border border-divider bg-inputBackground p-[7px]"
      style={SHADOW_STYLE}
    >
      <Pressable
        role="button"
        aria-label="Add person"
        className="mr-0.5 h-12 w-12 items-center justify-center rounded-full bg-buttonBackground active:opacity-70"
        onPress={showAddMenu}
      >
        <Icon name="person-add" color="onFill" />
      </Pressable>
      <ToolbarButton
        icon="link"
        label="Connect"
        isChecked={isConnectModeActive}
        checkedColor="active"
        isDisabled={personCount < 2}
        onPress={onConnect}
      />
      <ToolbarButton
        icon={showLabels ? "label" : "label-off"}
        label="Labels"
        isChecked={showLabels}
        isDisabled={personCount === 0}
        onPress={() => dispatch(updateNetwork({ id, changes: { showLabels: !showLabels } }))}
      />
      <ToolbarButton
        icon="auto-awesome"
        label="Auto Layout"
        isDisabled={personCount < 2}
        onPress={onAutoLayout}
      />
      <ToolbarButton
        icon="center-focus-strong"
        label="Recenter"
        isDisabled={personCount === 0}
        onPress={onRecenter}
      />
    </View>
  );
}
