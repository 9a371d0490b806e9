import { memo } from "react";
import { View } from "react-native";

import { useTheme } from "@/context/ThemeContext";
import { getTextScale } from "@/lib/graph/detailLevel";
import { LABEL_METRICS } from "@/lib/graph/metrics";
import type { Point } from "@/types/geometry";

import { CanvasText } from "./CanvasText";
import { getCenteredStyle } from "./canvasStyles";

/** The centre of the view about which the label scales. The label overflows it. */
const ANCHOR: Point = { x: 8, y: 8 };

interface EdgeLabelProps extends Point {
  text: string;
  color: string;
  zoom: number;
}

export const EdgeLabel = memo(function EdgeLabel({ x, y, text, color, zoom }: EdgeLabelProps) {
  const { colors } = useTheme();
  return (
    <View
      cssInterop={false}
      style={[getCenteredStyle({ x, y }, 2 * ANCHOR.x), { transform: [{ scale: 1 / zoom }] }]}
    >
      <CanvasText
        text={text}
        center={ANCHOR}
        metrics={LABEL_METRICS}
        scale={getTextScale(zoom)}
        borderColor={color}
        style={{ color: colors.textPrimary, backgroundColor: colors.background }}
      />
    </View>
  );
});
