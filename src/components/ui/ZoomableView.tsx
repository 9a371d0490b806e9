import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { GestureDetector, useSimultaneousGestures } from "react-native-gesture-handler";
import Animated, { useAnimatedReaction, useAnimatedStyle } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { writeViewport } from "@/hooks/camera/camera";
import { useCamera } from "@/hooks/camera/useCamera";
import { useCameraGestures } from "@/hooks/camera/useCameraGestures";
import { areViewportsEqual } from "@/lib/graph/viewport";
import type { Size, Viewport } from "@/types/geometry";
import { clampNumber } from "@/utils/clampNumber";

/** The origin of the world is the centre of the content. */
const INITIAL_VIEWPORT = { x: 0, y: 0, zoom: 1 };

interface ZoomableViewProps {
  size: Size;
  /** The size of the centred children at zoom 1. It is at most `size`. */
  contentSize: Size;
  /** Until the view is zoomed, it leaves one-finger gestures to its children. */
  renderContent: (isZoomed: boolean) => ReactNode;
}

/** Stops a pan at the content's edges, and centres the content on an axis that it does not fill. */
function clampViewport({ x, y, zoom }: Viewport, size: Size, contentSize: Size): Viewport {
  "worklet";
  const maxX = Math.max(contentSize.width - size.width / zoom, 0) / 2;
  const maxY = Math.max(contentSize.height - size.height / zoom, 0) / 2;
  return { x: clampNumber(x, -maxX, maxX), y: clampNumber(y, -maxY, maxY), zoom };
}

/** Lets a pinch magnify its content, and a pan then move it. */
export function ZoomableView({ size, contentSize, renderContent }: ZoomableViewProps) {
  const camera = useCamera(INITIAL_VIEWPORT);
  const [isZoomed, setIsZoomed] = useState(false);
  const { pan, pinch } = useCameraGestures({
    camera,
    canvasSize: size,
    minZoom: INITIAL_VIEWPORT.zoom,
    isPanEnabled: isZoomed,
  });
  const gesture = useSimultaneousGestures(pan, pinch);

  useAnimatedReaction(
    () => camera.viewport.get().zoom > INITIAL_VIEWPORT.zoom,
    (newIsZoomed, oldIsZoomed) => {
      if (newIsZoomed !== oldIsZoomed) scheduleOnRN(setIsZoomed, newIsZoomed);
    },
  );
  // Discards the movement beyond an edge, so that a pan back from it starts at once.
  useAnimatedReaction(
    () => camera.viewport.get(),
    (viewport) => {
      const clampedViewport = clampViewport(viewport, size, contentSize);
      if (!areViewportsEqual(viewport, clampedViewport)) {
        writeViewport(camera.viewport, clampedViewport);
      }
    },
  );

  const cameraStyle = useAnimatedStyle(() => {
    const { x, y, zoom } = clampViewport(camera.viewport.get(), size, contentSize);
    return { transform: [{ scale: zoom }, { translateX: -x }, { translateY: -y }] };
  });

  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        className="absolute items-center justify-center overflow-hidden"
        style={size}
      >
        <Animated.View testID="zoomable-content" style={[contentSize, cameraStyle]}>
          {renderContent(isZoomed)}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
