import { memo } from "react";
import { View } from "react-native";

import { ConnectionLabel } from "@/components/connections/ConnectionLabel";
import { LABEL_METRICS } from "@/lib/graph/metrics";
import type { Point } from "@/types/geometry";

import { getCenteredStyle } from "./canvasStyles";

interface EdgeLabelProps extends Point {
  label: string;
  color: string;
  layoutScale: number;
}

export const EdgeLabel = memo(function EdgeLabel(props: EdgeLabelProps) {
  const { x, y, label, color, layoutScale } = props;
  const { maxWidth, height } = LABEL_METRICS;
  return (
    <View
      style={[
        getCenteredStyle({ x, y }, maxWidth * layoutScale, height * layoutScale),
        { transform: [{ scale: 1 / layoutScale }] },
      ]}
    >
      <ConnectionLabel label={label} color={color} scale={layoutScale} />
    </View>
  );
});
