import { useEffect } from "react";
import {
  useCompetingGestures,
  useLongPressGesture,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from "react-native-gesture-handler";
import { useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { MIN_DIRECT_DRAG_ZOOM } from "@/lib/graph/detailLevel";
import { ORIGIN } from "@/lib/graph/geometry";
import { findNodeIndex, getNodePosition, type NodeHitMap } from "@/lib/graph/hitTest";
import { convertScreenToWorld, panViewport, scaleZoom, zoomViewport } from "@/lib/graph/viewport";
import type { Point, Size } from "@/types/geometry";

import { flingCamera, isCameraFlinging, stopCamera, type Camera } from "./camera";
import type { NodeDrag } from "./useNodeDrag";

/** A touch that moves further than this many points is a pan or a drag, not a tap. */
const TOUCH_SLOP = 8;
const LONG_PRESS_DURATION_MS = 400;

interface CanvasGestureOptions {
  camera: Camera;
  canvasSize: Size;
  minZoom: number;
  hitMap: NodeHitMap;
  nodeDrag: NodeDrag;
  onTap: (worldPoint: Point) => void;
}

/** Combines pan, pinch, node drag and tap. Every callback but `onTap` runs on the UI thread. */
export function useCanvasGesture(options: CanvasGestureOptions) {
  const { camera, canvasSize, minZoom, hitMap, nodeDrag, onTap } = options;
  const { isDragging, startDrag, updateDrag, endDrag } = nodeDrag;
  const sharedHitMap = useSharedValue(hitMap);
  const touchStartWorldPoint = useSharedValue(ORIGIN);
  // A touch that stops a camera animation is neither a tap nor the start of a direct drag.
  const hasStoppedFling = useSharedValue(false);
  // The pointer that remains after a pinch starts neither a drag nor a fling.
  const hasPinched = useSharedValue(false);

  useEffect(() => sharedHitMap.set(hitMap), [sharedHitMap, hitMap]);

  function getWorldPoint(screenPoint: Point): Point {
    "worklet";
    return convertScreenToWorld(screenPoint, camera.viewport.get(), canvasSize);
  }

  function startDragAtTouch() {
    "worklet";
    if (isDragging() || hasPinched.get()) return;
    const point = touchStartWorldPoint.get();
    const nodeIndex = findNodeIndex(sharedHitMap.get(), point, camera.viewport.get().zoom);
    if (nodeIndex === undefined) return;
    startDrag(nodeIndex, getNodePosition(sharedHitMap.get(), nodeIndex), point);
  }

  const pan = usePanGesture({
    testID: "canvas-pan",
    minDistance: TOUCH_SLOP,
    averageTouches: true,
    onBegin: (event) => {
      hasStoppedFling.set(isCameraFlinging(camera));
      stopCamera(camera);
      hasPinched.set(false);
      touchStartWorldPoint.set(getWorldPoint(event));
    },
    onActivate: ({ numberOfPointers }) => {
      const canDrag = camera.viewport.get().zoom >= MIN_DIRECT_DRAG_ZOOM;
      if (canDrag && numberOfPointers === 1 && !hasStoppedFling.get()) startDragAtTouch();
    },
    onUpdate: (event) => {
      if (event.numberOfPointers > 1) endDrag();
      if (isDragging()) {
        updateDrag(getWorldPoint(event));
      } else {
        const offset = { x: event.changeX, y: event.changeY };
        camera.isGestureActive.set(true);
        camera.viewport.set(panViewport(camera.viewport.get(), offset));
      }
    },
    onDeactivate: ({ canceled, velocityX, velocityY }) => {
      if (canceled || isDragging() || hasPinched.get()) return;
      flingCamera(camera, { x: velocityX, y: velocityY });
    },
    // This also runs when the pan never activated, as after a long press without movement.
    onFinalize: () => {
      endDrag();
      camera.isGestureActive.set(false);
    },
  });

  const pinch = usePinchGesture({
    testID: "canvas-pinch",
    onActivate: () => {
      hasPinched.set(true);
      endDrag();
    },
    onUpdate: ({ numberOfPointers, scaleChange, focalX, focalY }) => {
      // iOS continues a pinch with one touch, whose position it then reports as the focus.
      if (numberOfPointers === 1) return;
      const viewport = camera.viewport.get();
      const zoom = scaleZoom(viewport.zoom, scaleChange, minZoom);
      camera.isGestureActive.set(true);
      camera.viewport.set(zoomViewport(viewport, zoom, { x: focalX, y: focalY }, canvasSize));
    },
    onDeactivate: () => camera.isGestureActive.set(false),
  });

  const longPress = useLongPressGesture({
    testID: "canvas-long-press",
    minDuration: LONG_PRESS_DURATION_MS,
    maxDistance: TOUCH_SLOP,
    onActivate: () => {
      if (!camera.isGestureActive.get()) startDragAtTouch();
    },
  });

  const tap = useTapGesture({
    testID: "canvas-tap",
    maxDistance: TOUCH_SLOP,
    onActivate: (event) => {
      if (!hasStoppedFling.get()) scheduleOnRN(onTap, getWorldPoint(event));
    },
  });

  return useCompetingGestures(useSimultaneousGestures(pan, pinch, longPress), tap);
}
