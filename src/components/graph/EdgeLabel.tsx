import { memo } from "react";
import { View } from "react-native";

import { ConnectionLabel } from "@/components/connections/ConnectionLabel";
import { LABEL_METRICS } from "@/lib/graph/metrics";
import type { Point } from "@/types/geometry";

import { getCenteredStyle } from "./canvasStyles";

interface EdgeLabelProps extends Point {
  label: string;
  color: string;
}

export const EdgeLabel = memo(function EdgeLabel({ x, y, label, color }: EdgeLabelProps) {
  return (
    <View style={getCenteredStyle({ x, y }, LABEL_METRICS.maxWidth, LABEL_METRICS.height)}>
      <ConnectionLabel label={label} color={color} />
    </View>
  );
});
