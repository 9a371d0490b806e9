import { useRef, useState, type ReactNode } from "react";
import { AccessibilityInfo } from "react-native";
import Animated, { useAnimatedRef } from "react-native-reanimated";
import Sortable from "react-native-sortables";

import { Text } from "@/components/ui/Text";
import { useAppDispatch } from "@/hooks/useStore";
import { reorderNetworks } from "@/redux/slices/networksSlice";
import type { Network } from "@/types/entities";

import { NetworkRow, ROW_LONG_PRESS_MS, type NetworkRowHandlers } from "./NetworkRow";

interface SortableNetworkListProps extends NetworkRowHandlers {
  networks: Network[];
  header: ReactNode;
}

export function SortableNetworkList({
  networks,
  header,
  ...rowHandlers
}: SortableNetworkListProps) {
  const dispatch = useAppDispatch();
  const scrollViewRef = useAnimatedRef<Animated.ScrollView>();
  const shownCountRef = useRef(networks.length);
  const [swipedNetworkId, setSwipedNetworkId] = useState<string>();

  // A row also reports that it closes after another row has replaced it as the open one.
  function closeRow(networkId: string) {
    setSwipedNetworkId((currentId) => (currentId === networkId ? undefined : currentId));
  }

  // A new network is the last row, which can be below the screen.
  function revealNewNetwork() {
    if (networks.length > shownCountRef.current) scrollViewRef.current?.scrollToEnd();
    shownCountRef.current = networks.length;
  }

  function moveNetwork(fromIndex: number, toIndex: number) {
    if (toIndex < 0 || toIndex >= networks.length) return;
    const networkIds = networks.map((network) => network.id);
    const [movedId] = networkIds.splice(fromIndex, 1);
    networkIds.splice(toIndex, 0, movedId);
    dispatch(reorderNetworks(networkIds));
    AccessibilityInfo.announceForAccessibility(`Moved to ${toIndex + 1} of ${networks.length}`);
  }

  return (
    <Animated.ScrollView ref={scrollViewRef} onContentSizeChange={revealNewNetwork}>
      {header}
      <Sortable.Grid
        data={networks}
        renderItem={({ item, index }) => (
          <NetworkRow
            network={item}
            isSwipedOpen={item.id === swipedNetworkId}
            onMove={(indexOffset) => moveNetwork(index, index + indexOffset)}
            onSwipeOpen={() => setSwipedNetworkId(item.id)}
            onSwipeClose={() => closeRow(item.id)}
            {...rowHandlers}
          />
        )}
        scrollableRef={scrollViewRef}
        overDrag="vertical"
        activeItemScale={1.03}
        dragActivationDelay={ROW_LONG_PRESS_MS}
        itemEntering={null}
        itemExiting={null}
        onDragEnd={({ fromIndex, toIndex }) => moveNetwork(fromIndex, toIndex)}
      />
      <Text variant="caption" className="px-4 pb-24 pt-4 text-center">
        {networks.length > 1 && "Hold to reorder · "}Swipe to edit or delete
      </Text>
    </Animated.ScrollView>
  );
}
