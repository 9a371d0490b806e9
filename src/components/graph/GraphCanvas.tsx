import { memo, useCallback, useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";

import type { Camera } from "@/hooks/camera/camera";
import { useDoubleTapZoom } from "@/hooks/camera/useDoubleTapZoom";
import { useCanvasGesture } from "@/hooks/graph/useCanvasGesture";
import { useDrawnViewport } from "@/hooks/graph/useDrawnViewport";
import { useNodeDrag } from "@/hooks/graph/useNodeDrag";
import { useScene } from "@/hooks/graph/useScene";
import { useAppDispatch } from "@/hooks/useStore";
import { computeDrawing } from "@/lib/graph/drawing";
import { computeMinZoom, type CanvasFrame } from "@/lib/graph/fit";
import { createHitMap } from "@/lib/graph/hitMap";
import { findTapTarget } from "@/lib/graph/hitTest";
import type { LayoutTransition } from "@/lib/graph/transition";
import { showHighlight } from "@/redux/thunks/graphViewThunks";
import type { Connection, Network } from "@/types/entities";
import type { Point } from "@/types/geometry";

import { DraggedEdges } from "./DraggedEdges";
import { DraggedNode } from "./DraggedNode";
import { DrawingLayer } from "./DrawingLayer";
import { TransitionOverlay } from "./TransitionOverlay";
import { WorldView } from "./WorldView";

interface GraphCanvasProps {
  network: Network;
  camera: Camera;
  frame: CanvasFrame;
  isConnectModeActive: boolean;
  /** The first person of Connect mode. */
  selectedPersonId: string | undefined;
  transition: LayoutTransition | undefined;
  onTransitionEnd: () => void;
  onPersonPress: (personId: string) => void;
  onConnectionPress: (connection: Connection) => void;
}

export const GraphCanvas = memo(function GraphCanvas({
  network: { id: networkId, viewport: storedViewport, showLabels },
  camera,
  frame,
  isConnectModeActive,
  selectedPersonId,
  transition,
  onTransitionEnd,
  onPersonPress,
  onConnectionPress,
}: GraphCanvasProps) {
  const dispatch = useAppDispatch();
  const canvasSize = frame.size;
  const scene = useScene(networkId, selectedPersonId);
  const drawnViewport = useDrawnViewport(camera, storedViewport, canvasSize);
  // Drawing a transition's end state first keeps that work out of its animation frames.
  const viewport = transition?.viewport ?? drawnViewport;
  const nodeDrag = useNodeDrag(networkId, scene);
  const { draggedNode, position: dragPosition } = nodeDrag;
  const drawing = useMemo(
    () => computeDrawing(scene, { viewport, canvasSize, showLabels, draggedNode }),
    [scene, viewport, canvasSize, showLabels, draggedNode],
  );
  const hitMap = useMemo(() => createHitMap(drawing), [drawing]);
  const minZoom = useMemo(() => computeMinZoom(scene.nodes, frame), [scene, frame]);

  const { recordBackgroundTap, completeDoubleTap } = useDoubleTapZoom(camera, canvasSize);
  const highlightGroup = useCallback(
    (groupId: string) => dispatch(showHighlight(networkId, { kind: "group", groupId })),
    [dispatch, networkId],
  );

  function onTap(screenPoint: Point, worldPoint: Point) {
    if (completeDoubleTap(screenPoint)) return;
    const target = findTapTarget(scene, drawing, worldPoint, isConnectModeActive);
    // A tap that misses the second person must not open one of their connections.
    const canOpenConnection = selectedPersonId === undefined;
    if (target?.kind === "person") onPersonPress(target.personId);
    else if (target?.kind === "group") highlightGroup(target.groupId);
    else if (target && canOpenConnection) onConnectionPress(target.connection);
    else recordBackgroundTap(screenPoint);
  }

  const gesture = useCanvasGesture({ camera, canvasSize, minZoom, hitMap, nodeDrag, onTap });

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View testID="graph-touch-area" collapsable={false} style={styles.touchArea}>
          <WorldView viewport={camera.viewport} canvasSize={canvasSize}>
            {draggedNode && (
              <DraggedEdges
                scene={scene}
                node={draggedNode}
                position={dragPosition}
                viewport={viewport}
                canvasSize={canvasSize}
              />
            )}
            <DrawingLayer
              drawing={drawing}
              liveViewport={camera.viewport}
              draggedNode={draggedNode}
              onPersonActivate={onPersonPress}
              onGroupActivate={highlightGroup}
            />
            {draggedNode && (
              <DraggedNode
                person={draggedNode.person}
                position={dragPosition}
                zoom={viewport.zoom}
              />
            )}
          </WorldView>
        </View>
      </GestureDetector>
      {transition && (
        <TransitionOverlay
          scene={scene}
          transition={transition}
          canvasSize={canvasSize}
          onEnd={onTransitionEnd}
        />
      )}
    </>
  );
});

const styles = StyleSheet.create({ touchArea: { flex: 1, overflow: "hidden" } });
