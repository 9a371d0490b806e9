import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import Animated, { useAnimatedStyle, type SharedValue } from "react-native-reanimated";

import type { Size, Viewport } from "@/types/geometry";

interface WorldViewProps {
  viewport: SharedValue<Viewport>;
  canvasSize: Size;
  children: ReactNode;
}

/** Carries the viewport transform. Its children are positioned in world space. */
export function WorldView({ viewport, canvasSize: { width, height }, children }: WorldViewProps) {
  const transformStyle = useAnimatedStyle(() => {
    const { x, y, zoom } = viewport.get();
    return {
      transform: [{ scale: zoom }, { translateX: width / 2 - x }, { translateY: height / 2 - y }],
    };
  });

  return (
    <Animated.View
      testID="graph-world"
      pointerEvents="none"
      style={[StyleSheet.absoluteFill, transformStyle]}
    >
      {children}
    </Animated.View>
  );
}
