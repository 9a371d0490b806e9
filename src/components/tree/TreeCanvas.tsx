import { useCallback, useEffect, useImperativeHandle, useState, type Ref } from "react";
import { StyleSheet, View } from "react-native";
import { GestureDetector, useSimultaneousGestures } from "react-native-gesture-handler";
import Animated, { useAnimatedReaction, useAnimatedStyle } from "react-native-reanimated";
import { scheduleOnRN, scheduleOnUI } from "react-native-worklets";

import { animateCamera } from "@/hooks/camera/camera";
import { useCamera } from "@/hooks/camera/useCamera";
import { useCameraGestures } from "@/hooks/camera/useCameraGestures";
import { convertWorldToScreen } from "@/lib/graph/viewport";
import { computeFitZoom, computeTreeViewport } from "@/lib/tree/treeViewport";
import type { Tree, TreeCard } from "@/lib/tree/types";
import type { Size } from "@/types/geometry";

import { TreeDrawing } from "./TreeDrawing";

const DEFAULT_MIN_ZOOM = 0.5;
/** Above this zoom the tree is drawn at twice its size, because iOS scales text as a bitmap. */
const MAGNIFIED_ZOOM = 1.5;

export interface TreeCanvasHandle {
  recenterCamera: () => void;
}

interface TreeCanvasProps {
  ref: Ref<TreeCanvasHandle>;
  tree: Tree;
  canvasSize: Size;
  onCardPress: (card: TreeCard) => void;
}

/** Shows `tree` under the camera, which returns to the focus whenever the layout moves it. */
export function TreeCanvas({ ref, tree, canvasSize, onCardPress }: TreeCanvasProps) {
  const { x, y, zoom } = computeTreeViewport(tree, tree.focusPerson.id, canvasSize);
  const camera = useCamera({ x, y, zoom });
  const minZoom = Math.min(DEFAULT_MIN_ZOOM, computeFitZoom(tree, canvasSize));
  const { pan, pinch, hasStoppedFling } = useCameraGestures({ camera, canvasSize, minZoom });
  const gesture = useSimultaneousGestures(pan, pinch);
  const [scale, setScale] = useState(1);

  const recenterCamera = useCallback(
    () => scheduleOnUI(animateCamera, camera, { x, y, zoom }),
    [camera, x, y, zoom],
  );
  useEffect(recenterCamera, [recenterCamera]);
  useImperativeHandle(ref, () => ({ recenterCamera }), [recenterCamera]);

  useAnimatedReaction(
    () => (camera.viewport.get().zoom > MAGNIFIED_ZOOM ? 2 : 1),
    (newScale, oldScale) => {
      if (newScale !== oldScale) scheduleOnRN(setScale, newScale);
    },
  );

  const cameraStyle = useAnimatedStyle(() => {
    const viewport = camera.viewport.get();
    const origin = convertWorldToScreen({ x: 0, y: 0 }, viewport, canvasSize);
    return {
      transform: [{ translateX: origin.x }, { translateY: origin.y }, { scale: viewport.zoom }],
    };
  });

  const handleCardPress = useCallback(
    (card: TreeCard) => {
      if (!hasStoppedFling.get()) onCardPress(card);
    },
    [hasStoppedFling, onCardPress],
  );

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.touchArea}>
        <Animated.View
          testID="tree-world"
          style={[styles.layer, { width: tree.width, height: tree.height }, cameraStyle]}
        >
          <View style={[styles.layer, { transform: [{ scale: 1 / scale }] }]}>
            <TreeDrawing tree={tree} scale={scale} onCardPress={handleCardPress} />
          </View>
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  touchArea: { flex: 1, overflow: "hidden" },
  layer: { position: "absolute", left: 0, top: 0, transformOrigin: "top left" },
});
