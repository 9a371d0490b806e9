import { memo } from "react";
import { View } from "react-native";

import { scaleNameMetrics } from "@/lib/graph/detailLevel";
import { NODE_DIAMETER } from "@/lib/graph/metrics";

import { NodeFigure, type NodeAppearance } from "./NodeFigure";
import { getCenteredStyle } from "./canvasStyles";

interface AvatarNodeProps extends NodeAppearance {
  layoutScale: number;
  isNameVisible: boolean;
  isHidden: boolean;
  onActivate: (personId: string) => void;
}

/** A node that scales with the zoom. */
export const AvatarNode = memo(function AvatarNode(props: AvatarNodeProps) {
  const { layoutScale, isNameVisible, isHidden, ...figureProps } = props;
  return (
    <View
      style={[
        getCenteredStyle(props.person, NODE_DIAMETER * layoutScale),
        { opacity: isHidden ? 0 : 1, transform: [{ scale: 1 / layoutScale }] },
      ]}
    >
      <NodeFigure
        {...figureProps}
        scale={layoutScale}
        nameMetrics={isNameVisible ? scaleNameMetrics(layoutScale) : undefined}
      />
    </View>
  );
});
