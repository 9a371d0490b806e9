import Animated, {
  useAnimatedProps,
  useAnimatedStyle,
  type DerivedValue,
} from "react-native-reanimated";

import { useTheme } from "@/context/ThemeContext";
import { getDotDiameter } from "@/lib/graph/dotPaths";
import { interpolatePoint, ORIGIN } from "@/lib/graph/geometry";
import { NODE_DIAMETER } from "@/lib/graph/metrics";
import type { SceneNode } from "@/lib/graph/scene";
import type { PathStyle } from "@/lib/graph/svgPath";
import {
  formatMovingDots,
  formatMovingEdges,
  type Trajectory,
  type TrajectoryPair,
} from "@/lib/graph/transition";

import { AnimatedPath } from "./AnimatedPath";
import { NodeFigure } from "./NodeFigure";
import { getCenteredStyle } from "./canvasStyles";

/** The completed fraction of the movement, and the zoom that belongs to it. */
type TransitionFrame = DerivedValue<{ progress: number; zoom: number }>;

interface MovingNodeProps {
  node: SceneNode;
  trajectory: Trajectory;
  frame: TransitionFrame;
}

export function MovingNode({ node, trajectory, frame }: MovingNodeProps) {
  const { colors } = useTheme();
  const { person, isSelected, isDimmed } = node;
  const positionStyle = useAnimatedStyle(() => {
    const { progress, zoom } = frame.get();
    const { x, y } = interpolatePoint(trajectory.from, trajectory.to, progress);
    return { transform: [{ translateX: x }, { translateY: y }, { scale: zoom }] };
  });
  return (
    <Animated.View style={[getCenteredStyle(ORIGIN, NODE_DIAMETER), positionStyle]}>
      <NodeFigure
        person={person}
        isSelected={isSelected}
        isDimmed={isDimmed}
        backdropColor={colors.background}
        diameter={NODE_DIAMETER}
      />
    </Animated.View>
  );
}

interface MovingEdgesProps {
  style: PathStyle;
  trajectoryPairs: TrajectoryPair[];
  frame: TransitionFrame;
}

export function MovingEdges({ style, trajectoryPairs, frame }: MovingEdgesProps) {
  const animatedProps = useAnimatedProps(() => ({
    d: formatMovingEdges(trajectoryPairs, frame.get().progress),
  }));
  return <AnimatedPath {...style} animatedProps={animatedProps} />;
}

interface MovingDotsProps {
  style: PathStyle;
  trajectories: Trajectory[];
  frame: TransitionFrame;
}

export function MovingDots({ style, trajectories, frame }: MovingDotsProps) {
  const animatedProps = useAnimatedProps(() => ({
    d: formatMovingDots(trajectories, frame.get().progress),
    strokeWidth: getDotDiameter(frame.get().zoom),
  }));
  return <AnimatedPath {...style} animatedProps={animatedProps} />;
}
