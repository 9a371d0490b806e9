import { useMemo } from "react";
import { useAnimatedReaction, useSharedValue } from "react-native-reanimated";

import { interpolateViewport } from "@/lib/graph/viewport";
import type { Viewport } from "@/types/geometry";

import { writeViewport, type Camera, type CameraAnimation } from "./camera";

export function useCamera(initialViewport: Viewport): Camera {
  const viewport = useSharedValue(initialViewport);
  const isGestureActive = useSharedValue(false);
  const animation = useSharedValue<CameraAnimation | undefined>(undefined);
  const animationProgress = useSharedValue(0);

  useAnimatedReaction(
    () => animationProgress.get(),
    (progress) => {
      const range = animation.get();
      if (range) writeViewport(viewport, interpolateViewport(range.from, range.to, progress));
    },
  );

  return useMemo(
    () => ({ viewport, isGestureActive, animation, animationProgress }),
    [viewport, isGestureActive, animation, animationProgress],
  );
}
