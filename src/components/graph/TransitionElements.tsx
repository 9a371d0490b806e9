import Animated, {
  useAnimatedProps,
  useAnimatedStyle,
  type DerivedValue,
} from "react-native-reanimated";

import { getDotDiameter } from "@/lib/graph/dotPaths";
import { interpolatePoint, ORIGIN } from "@/lib/graph/geometry";
import { NAME_METRICS, NODE_DIAMETER } from "@/lib/graph/metrics";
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
type Motion = DerivedValue<{ progress: number; zoom: number }>;

interface MovingNodeProps {
  node: SceneNode;
  trajectory: Trajectory;
  motion: Motion;
}

export function MovingNode({ node, trajectory, motion }: MovingNodeProps) {
  const { person, isRinged, isDimmed } = node;
  const positionStyle = useAnimatedStyle(() => {
    const { progress, zoom } = motion.get();
    const { x, y } = interpolatePoint(trajectory.from, trajectory.to, progress);
    return { transform: [{ translateX: x }, { translateY: y }, { scale: zoom }] };
  });
  return (
    <Animated.View style={[getCenteredStyle(ORIGIN, NODE_DIAMETER), positionStyle]}>
      <NodeFigure
        person={person}
        isRinged={isRinged}
        isDimmed={isDimmed}
        scale={1}
        nameMetrics={NAME_METRICS}
      />
    </Animated.View>
  );
}

interface MovingEdgesProps {
  style: PathStyle;
  trajectoryPairs: TrajectoryPair[];
  motion: Motion;
}

export function MovingEdges({ style, trajectoryPairs, motion }: MovingEdgesProps) {
  const animatedProps = useAnimatedProps(() => ({
    d: formatMovingEdges(trajectoryPairs, motion.get().progress),
  }));
  return <AnimatedPath {...style} animatedProps={animatedProps} />;
}

interface MovingDotsProps {
  style: PathStyle;
  trajectories: Trajectory[];
  motion: Motion;
}

export function MovingDots({ style, trajectories, motion }: MovingDotsProps) {
  const animatedProps = useAnimatedProps(() => ({
    d: formatMovingDots(trajectories, motion.get().progress),
    strokeWidth: getDotDiameter(motion.get().zoom),
  }));
  return <AnimatedPath {...style} animatedProps={animatedProps} />;
}
