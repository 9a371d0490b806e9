import { usePanGesture, usePinchGesture } from "react-native-gesture-handler";
import { useSharedValue } from "react-native-reanimated";

import { panViewport, scaleZoom, zoomViewport } from "@/lib/graph/viewport";
import type { Point, Size } from "@/types/geometry";

import { flingCamera, isCameraFlinging, stopCamera, writeViewport, type Camera } from "./camera";

/** A touch that moves further than this many points is a pan or a drag, not a tap. */
export const TOUCH_SLOP = 8;

/**
 * Lets a one-finger pan drag an object instead. Points are in screen space.
 * @worklet
 */
interface DragHandlers {
  onTouchStart: (point: Point) => void;
  /** Starts a drag if the touch started on an object that can be dragged. */
  onPanStart: () => void;
  isDragging: () => boolean;
  updateDrag: (point: Point) => void;
  endDrag: () => void;
}

interface CameraGestureOptions {
  camera: Camera;
  canvasSize: Size;
  minZoom: number;
  isPanEnabled?: boolean;
  drag?: DragHandlers;
}

/** Returns the pan and the pinch that move `camera`. Their callbacks run on the UI thread. */
export function useCameraGestures({
  camera,
  canvasSize,
  minZoom,
  isPanEnabled = true,
  drag,
}: CameraGestureOptions) {
  // A touch that stops a fling is neither a tap nor the start of a drag.
  const hasStoppedFling = useSharedValue(false);
  // The pointer that remains after a pinch starts neither a drag nor a fling.
  const hasPinched = useSharedValue(false);

  const pan = usePanGesture({
    testID: "canvas-pan",
    enabled: isPanEnabled,
    minDistance: TOUCH_SLOP,
    averageTouches: true,
    onBegin: (event) => {
      hasStoppedFling.set(isCameraFlinging(camera));
      stopCamera(camera);
      hasPinched.set(false);
      drag?.onTouchStart(event);
    },
    onActivate: ({ numberOfPointers }) => {
      if (numberOfPointers === 1 && !hasStoppedFling.get() && !hasPinched.get()) drag?.onPanStart();
    },
    onUpdate: (event) => {
      if (event.numberOfPointers > 1) drag?.endDrag();
      if (drag?.isDragging()) {
        drag.updateDrag(event);
      } else {
        const offset = { x: event.changeX, y: event.changeY };
        camera.isGestureActive.set(true);
        writeViewport(camera.viewport, panViewport(camera.viewport.get(), offset));
      }
    },
    onDeactivate: ({ canceled, velocityX, velocityY }) => {
      if (canceled || drag?.isDragging() || hasPinched.get()) return;
      flingCamera(camera, { x: velocityX, y: velocityY });
    },
    // This also runs when the pan never activated, as after a long press without movement.
    onFinalize: () => {
      drag?.endDrag();
      camera.isGestureActive.set(false);
    },
  });

  const pinch = usePinchGesture({
    testID: "canvas-pinch",
    onActivate: () => {
      hasPinched.set(true);
      drag?.endDrag();
    },
    onUpdate: ({ numberOfPointers, scaleChange, focalX, focalY }) => {
      // iOS continues a pinch with one touch, whose position it then reports as the focus.
      if (numberOfPointers === 1) return;
      const viewport = camera.viewport.get();
      const zoom = scaleZoom(viewport.zoom, scaleChange, minZoom);
      camera.isGestureActive.set(true);
      writeViewport(
        camera.viewport,
        zoomViewport(viewport, zoom, { x: focalX, y: focalY }, canvasSize),
      );
    },
    onDeactivate: () => camera.isGestureActive.set(false),
  });

  return { pan, pinch, hasStoppedFling, hasPinched };
}
