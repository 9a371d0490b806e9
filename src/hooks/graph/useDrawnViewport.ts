import { useEffect, useState } from "react";
import { useAnimatedReaction, useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import type { Camera } from "@/hooks/camera/camera";
import { isOutsideSurfaceMargin } from "@/lib/graph/surface";
import { areViewportsEqual } from "@/lib/graph/viewport";
import type { Size, Viewport } from "@/types/geometry";

/** Returns the viewport to draw. It updates when the camera stops or leaves the margin. */
export function useDrawnViewport(
  camera: Camera,
  initialViewport: Viewport,
  canvasSize: Size,
): Viewport {
  const [drawnViewport, setDrawnViewport] = useState(initialViewport);
  // Undefined while a redraw is pending, so that requests cannot queue up behind a slow one.
  const committedViewport = useSharedValue<Viewport | undefined>(undefined);

  useEffect(() => committedViewport.set(drawnViewport), [committedViewport, drawnViewport]);

  useAnimatedReaction(
    () => {
      const committed = committedViewport.get();
      if (!committed) return false;
      const isMoving = camera.isGestureActive.get() || camera.animation.get() !== undefined;
      return isMoving
        ? isOutsideSurfaceMargin(camera.viewport.get(), committed, canvasSize)
        : !areViewportsEqual(camera.viewport.get(), committed);
    },
    (needsRedraw) => {
      if (!needsRedraw) return;
      committedViewport.set(undefined);
      scheduleOnRN(setDrawnViewport, camera.viewport.get());
    },
  );

  return drawnViewport;
}
