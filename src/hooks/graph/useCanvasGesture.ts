import { useEffect } from "react";
import {
  useCompetingGestures,
  useLongPressGesture,
  useSimultaneousGestures,
  useTapGesture,
} from "react-native-gesture-handler";
import { useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import type { Camera } from "@/hooks/camera/camera";
import { TOUCH_SLOP, useCameraGestures } from "@/hooks/camera/useCameraGestures";
import { MIN_DIRECT_DRAG_ZOOM } from "@/lib/graph/detailLevel";
import { ORIGIN } from "@/lib/graph/geometry";
import { findNodeNear, type HitMap } from "@/lib/graph/hitMap";
import { TOUCH_RADIUS } from "@/lib/graph/hitTest";
import { convertScreenToWorld } from "@/lib/graph/viewport";
import type { Point, Size } from "@/types/geometry";

import type { NodeDrag } from "./useNodeDrag";

const LONG_PRESS_DURATION_MS = 400;

interface CanvasGestureOptions {
  camera: Camera;
  canvasSize: Size;
  minZoom: number;
  hitMap: HitMap;
  nodeDrag: NodeDrag;
  onTap: (screenPoint: Point, worldPoint: Point) => void;
}

/** Combines pan, pinch, node drag and tap. Every callback but `onTap` runs on the UI thread. */
export function useCanvasGesture(options: CanvasGestureOptions) {
  const { camera, canvasSize, minZoom, hitMap, nodeDrag, onTap } = options;
  const { isDragging, startDrag, updateDrag, endDrag } = nodeDrag;
  const sharedHitMap = useSharedValue(hitMap);
  const touchStartWorldPoint = useSharedValue(ORIGIN);

  useEffect(() => sharedHitMap.set(hitMap), [sharedHitMap, hitMap]);

  function getWorldPoint(screenPoint: Point): Point {
    "worklet";
    return convertScreenToWorld(screenPoint, camera.viewport.get(), canvasSize);
  }

  function startDragAtTouch() {
    "worklet";
    if (isDragging()) return;
    const point = touchStartWorldPoint.get();
    const hit = findNodeNear(sharedHitMap.get(), point, TOUCH_RADIUS / camera.viewport.get().zoom);
    if (hit) startDrag(hit, point);
  }

  const { pan, pinch, hasStoppedFling, hasPinched } = useCameraGestures({
    camera,
    canvasSize,
    minZoom,
    drag: {
      onTouchStart: (point) => {
        "worklet";
        touchStartWorldPoint.set(getWorldPoint(point));
      },
      onPanStart: () => {
        "worklet";
        if (camera.viewport.get().zoom >= MIN_DIRECT_DRAG_ZOOM) startDragAtTouch();
      },
      updateDrag: (point) => {
        "worklet";
        updateDrag(getWorldPoint(point));
      },
      isDragging,
      endDrag,
    },
  });

  const longPress = useLongPressGesture({
    testID: "canvas-long-press",
    minDuration: LONG_PRESS_DURATION_MS,
    maxDistance: TOUCH_SLOP,
    onActivate: () => {
      if (!camera.isGestureActive.get() && !hasPinched.get()) startDragAtTouch();
    },
  });

  const tap = useTapGesture({
    testID: "canvas-tap",
    maxDistance: TOUCH_SLOP,
    onActivate: ({ x, y }) => {
      if (!hasStoppedFling.get()) scheduleOnRN(onTap, { x, y }, getWorldPoint({ x, y }));
    },
  });

  return useCompetingGestures(useSimultaneousGestures(pan, pinch, longPress), tap);
}
