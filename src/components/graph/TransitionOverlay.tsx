import { memo, useEffect, useMemo } from "react";
import { StyleSheet } from "react-native";
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useDerivedValue,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import Svg from "react-native-svg";
import { scheduleOnRN } from "react-native-worklets";

import { useTheme } from "@/context/ThemeContext";
import type { Scene } from "@/lib/graph/scene";
import { planTransition, type LayoutTransition } from "@/lib/graph/transition";
import type { Size } from "@/types/geometry";

import { MovingDots, MovingEdges, MovingNode } from "./TransitionElements";

const MOVE_DURATION_MS = 600;
const FADE_DURATION_MS = 150;
const TOTAL_DURATION_MS = MOVE_DURATION_MS + FADE_DURATION_MS;

interface TransitionOverlayProps {
  scene: Scene;
  transition: LayoutTransition;
  canvasSize: Size;
  onEnd: () => void;
}

/** Covers the canvas while the nodes move, then fades to reveal the finished drawing under it. */
export const TransitionOverlay = memo(function TransitionOverlay(props: TransitionOverlayProps) {
  const { scene, transition, canvasSize, onEnd } = props;
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const elapsedMs = useSharedValue(0);
  const startZoom = transition.previousViewport.zoom;
  const endZoom = transition.viewport.zoom;
  const plan = useMemo(
    () => planTransition(scene, transition, canvasSize),
    [scene, transition, canvasSize],
  );

  // With Reduce Motion on, withTiming finishes at once.
  useEffect(() => {
    const timing = { duration: TOTAL_DURATION_MS, easing: Easing.linear };
    elapsedMs.set(0);
    elapsedMs.set(
      withTiming(TOTAL_DURATION_MS, timing, (isFinished) => {
        if (isFinished) scheduleOnRN(onEnd);
      }),
    );
  }, [transition, elapsedMs, onEnd]);

  const frame = useDerivedValue(() => {
    const progress = Easing.inOut(Easing.cubic)(Math.min(elapsedMs.get() / MOVE_DURATION_MS, 1));
    return { progress, zoom: interpolate(progress, [0, 1], [startZoom, endZoom]) };
  });
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: Math.min((TOTAL_DURATION_MS - elapsedMs.get()) / FADE_DURATION_MS, 1),
  }));

  if (isMotionReduced) return null;
  return (
    <Animated.View
      aria-hidden
      testID="layout-transition"
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.background }, fadeStyle]}
    >
      <Svg {...canvasSize} fill="none">
        {plan.edgeBatches.map(({ key, ...batch }) => (
          <MovingEdges key={key} {...batch} frame={frame} />
        ))}
        {plan.dotBatches.map(({ key, ...batch }) => (
          <MovingDots key={key} {...batch} frame={frame} />
        ))}
      </Svg>
      {plan.nodes.map(({ node, trajectory }) => (
        <MovingNode key={node.person.id} node={node} trajectory={trajectory} frame={frame} />
      ))}
    </Animated.View>
  );
});
