import { useEffect } from "react";
import { View } from "react-native";

import { FilterChips } from "@/components/explore/FilterChips";
import { HighlightCard } from "@/components/explore/HighlightCard";
import { Screen } from "@/components/layout/Screen";
import { useAutoLayout } from "@/hooks/graph/useAutoLayout";
import { useCanvasFrame } from "@/hooks/graph/useCanvasFrame";
import { useConnectMode } from "@/hooks/graph/useConnectMode";
import { useGraphCamera } from "@/hooks/graph/useGraphCamera";
import { useGraphExit } from "@/hooks/graph/useGraphExit";
import { useGraphNavigation } from "@/hooks/graph/useGraphNavigation";
import { useAppDispatch, useAppSelector } from "@/hooks/useStore";
import { isFilterActive } from "@/lib/analysis/connectionFilter";
import { selectNetworkPeople } from "@/redux/selectors/personSelectors";
import { selectConnectionFilter } from "@/redux/slices/graphViewSlice";
import { openNetwork, selectHasHistory, selectHistoryNetworkId } from "@/redux/slices/historySlice";
import type { Network } from "@/types/entities";

import { ConnectBanner } from "./ConnectBanner";
import { GraphCanvas } from "./GraphCanvas";
import { GraphEmptyState } from "./GraphEmptyState";
import { GraphHeader } from "./GraphHeader";
import { GraphToolbar } from "./GraphToolbar";
import { HISTORY_BUTTONS_INSET, HISTORY_BUTTONS_WIDTH, HistoryButtons } from "./HistoryButtons";
import { LayoutProgressCard } from "./LayoutProgressCard";

/** The canvas of one network, with the controls that overlay it. */
export function NetworkGraph({ network }: { network: Network }) {
  const networkId = network.id;
  const dispatch = useAppDispatch();
  const personCount = useAppSelector((state) => selectNetworkPeople(state, networkId).length);
  const isFiltered = useAppSelector((state) =>
    isFilterActive(selectConnectionFilter(state, networkId)),
  );
  const hasHistory = useAppSelector(
    (state) => selectHistoryNetworkId(state) === networkId && selectHasHistory(state),
  );
  const { openProfile, openConnectionEditor } = useGraphNavigation(networkId);
  const { frame, onCanvasLayout, onTopControlsLayout, onBottomControlsLayout } = useCanvasFrame(
    hasHistory ? HISTORY_BUTTONS_INSET : 0,
  );
  const { camera, transition, endTransition, fitNetwork, saveViewport } = useGraphCamera(
    network,
    frame,
  );
  // Undo restores the stored viewport.
  const autoLayout = useAutoLayout(networkId, saveViewport);
  const connectMode = useConnectMode(networkId, personCount >= 2, openConnectionEditor);
  useGraphExit(networkId, connectMode.isActive, connectMode.toggleMode);
  useEffect(() => void dispatch(openNetwork(networkId)), [dispatch, networkId]);

  function startLayout() {
    // The second tap of a double tap must not add a second step.
    if (!transition) autoLayout.startLayout();
  }

  return (
    <Screen
      header={<GraphHeader network={network} />}
      toastOffset={frame?.bottomInset}
      toastRightOffset={hasHistory ? HISTORY_BUTTONS_WIDTH : 0}
    >
      <View testID="graph-canvas" className="flex-1 overflow-hidden" onLayout={onCanvasLayout}>
        {personCount === 0 && <GraphEmptyState networkId={networkId} frame={frame} />}
        {personCount > 0 && frame && (
          <GraphCanvas
            network={network}
            camera={camera}
            frame={frame}
            isConnectModeActive={connectMode.isActive}
            selectedPersonId={connectMode.firstPerson?.id}
            transition={transition}
            onTransitionEnd={endTransition}
            onPersonPress={connectMode.isActive ? connectMode.handlePersonPress : openProfile}
            onConnectionPress={openConnectionEditor}
          />
        )}
      </View>
      <View
        testID="graph-top-controls"
        pointerEvents="box-none"
        className="absolute left-0 right-0 top-0 pt-2"
        onLayout={onTopControlsLayout}
      >
        {connectMode.isActive && (
          <ConnectBanner firstPerson={connectMode.firstPerson} onDone={connectMode.toggleMode} />
        )}
        {(!connectMode.isActive || isFiltered) && <FilterChips networkId={networkId} />}
      </View>
      <View
        testID="graph-bottom-controls"
        pointerEvents="box-none"
        className="absolute bottom-0 left-0 right-0 gap-2 px-4 pb-3"
        onLayout={onBottomControlsLayout}
      >
        <HighlightCard networkId={networkId} onPersonPress={openProfile} />
        {autoLayout.progress !== undefined && (
          <LayoutProgressCard fraction={autoLayout.progress} onCancel={autoLayout.cancelLayout} />
        )}
        <GraphToolbar
          network={network}
          personCount={personCount}
          isConnectModeActive={connectMode.isActive}
          onConnect={connectMode.toggleMode}
          onAutoLayout={startLayout}
          onRecenter={fitNetwork}
        />
      </View>
      {hasHistory && frame && <HistoryButtons bottom={frame.bottomInset} />}
    </Screen>
  );
}
