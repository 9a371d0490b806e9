import { memo } from "react";
import Animated, { useAnimatedStyle, type DerivedValue } from "react-native-reanimated";

import { MARKER_DIAMETER, MARKER_NAME_METRICS } from "@/lib/graph/markers";
import { NODE_DIAMETER } from "@/lib/graph/metrics";

import { NodeFigure, type NodeAppearance } from "./NodeFigure";
import { getCenteredStyle } from "./canvasStyles";

interface MarkerNodeProps extends NodeAppearance {
  /** The scale that cancels the live zoom. */
  counterScale: DerivedValue<number>;
  isHidden: boolean;
  onActivate: (personId: string) => void;
}

/** A named node of the overview. It keeps its size on screen, during a pinch too. */
export const MarkerNode = memo(function MarkerNode(props: MarkerNodeProps) {
  const { counterScale, isHidden, ...figureProps } = props;
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: counterScale.get() }] }));
  return (
    <Animated.View
      style={[
        getCenteredStyle(props.person, MARKER_DIAMETER),
        { opacity: isHidden ? 0 : 1 },
        scaleStyle,
      ]}
    >
      <NodeFigure
        {...figureProps}
        scale={MARKER_DIAMETER / NODE_DIAMETER}
        nameMetrics={MARKER_NAME_METRICS}
      />
    </Animated.View>
  );
});
