import { useEffect, useRef } from "react";
import { Pressable } from "react-native";
import Swipeable, { type SwipeableMethods } from "react-native-gesture-handler/ReanimatedSwipeable";

import { Icon } from "@/components/ui/Icon";
import { useServices } from "@/context/ServicesContext";
import { useNetworkSizeText } from "@/hooks/useNetworkSizeText";
import type { Network } from "@/types/entities";

import { NetworkSummary } from "./NetworkSummary";
import { NetworkThumbnail } from "./NetworkThumbnail";
import { SwipeActions, type SwipeAction } from "./SwipeActions";

export const ROW_LONG_PRESS_MS = 300;

export interface NetworkRowHandlers {
  onOpen: (network: Network) => void;
  onEdit: (network: Network) => void;
  onDelete: (network: Network) => void;
}

interface NetworkRowProps extends NetworkRowHandlers {
  network: Network;
  isSwipedOpen: boolean;
  onMove: (indexOffset: -1 | 1) => void;
  onSwipeOpen: () => void;
  onSwipeClose: () => void;
}

export function NetworkRow({
  network,
  isSwipedOpen,
  onOpen,
  onEdit,
  onDelete,
  onMove,
  onSwipeOpen,
  onSwipeClose,
}: NetworkRowProps) {
  const { system } = useServices();
  const sizeText = useNetworkSizeText(network.id);
  const swipeableRef = useRef<SwipeableMethods>(null);

  // The row slides back when it is no longer the list's open row.
  useEffect(() => {
    if (!isSwipedOpen) return;
    const swipeable = swipeableRef.current;
    return () => swipeable?.close();
  }, [isSwipedOpen]);

  const swipeActions: SwipeAction[] = [
    { name: "Edit", icon: "edit", className: "bg-neutralFill", onSelect: () => onEdit(network) },
    {
      name: "Delete",
      icon: "delete",
      className: "bg-dangerFill",
      onSelect: () => onDelete(network),
    },
  ];
  const screenReaderActions = [
    ...swipeActions,
    { name: "Move up", onSelect: () => onMove(-1) },
    { name: "Move down", onSelect: () => onMove(1) },
  ];

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      renderRightActions={() => (
        <SwipeActions
          actions={swipeActions}
          networkName={network.name}
          isOpen={isSwipedOpen}
          onClose={onSwipeClose}
        />
      )}
      onSwipeableWillOpen={onSwipeOpen}
      onSwipeableWillClose={onSwipeClose}
    >
      <Pressable
        role="button"
        aria-label={`${network.name}, ${sizeText}`}
        accessibilityActions={screenReaderActions.map(({ name }) => ({ name, label: name }))}
        onAccessibilityAction={({ nativeEvent }) =>
          screenReaderActions.find(({ name }) => name === nativeEvent.actionName)?.onSelect()
        }
        className="flex-row items-center gap-2 border-b border-divider bg-background px-4 active:bg-inputBackground"
        onPress={() => onOpen(network)}
        // A long press picks up the row. Handling it also suppresses onPress on release.
        delayLongPress={ROW_LONG_PRESS_MS}
        onLongPress={() => system.playLightHaptic()}
      >
        <NetworkSummary network={network} subtitle={sizeText} />
        <NetworkThumbnail networkId={network.id} />
        <Icon name="chevron-right" size={20} color="textSecondary" />
      </Pressable>
    </Swipeable>
  );
}
