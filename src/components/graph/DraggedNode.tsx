import Animated, { useAnimatedStyle, type SharedValue } from "react-native-reanimated";

import { scaleNameMetrics } from "@/lib/graph/detailLevel";
import { ORIGIN } from "@/lib/graph/geometry";
import { NODE_DIAMETER } from "@/lib/graph/metrics";
import type { Person } from "@/types/entities";
import type { Point } from "@/types/geometry";

import { NodeFigure } from "./NodeFigure";
import { getCenteredStyle } from "./canvasStyles";

/** A smaller node would be hidden under the finger. */
const MIN_SCREEN_SCALE = 0.8;

interface DraggedNodeProps {
  person: Person;
  /** In world space. */
  position: SharedValue<Point>;
  zoom: number;
}

export function DraggedNode({ person, position, zoom }: DraggedNodeProps) {
  const scale = Math.max(zoom, MIN_SCREEN_SCALE);
  const positionStyle = useAnimatedStyle(() => {
    const { x, y } = position.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale: 1 / zoom }] };
  });

  return (
    <Animated.View
      aria-hidden
      style={[getCenteredStyle(ORIGIN, NODE_DIAMETER * scale), positionStyle]}
    >
      <NodeFigure
        person={person}
        isRinged
        isDimmed={false}
        scale={scale}
        nameMetrics={scaleNameMetrics(scale)}
      />
    </Animated.View>
  );
}
